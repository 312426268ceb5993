import { useLingui } from '@lingui/react/macro';
import type { Booking, BookingDetail } from '@tresse/contract/bookings/schemas';
import Star from 'lucide-react-native/icons/star';
import type { ReactNode } from 'react';

import { PushOffer } from '@/features/notifications/push-offer';
import { api } from '@/platform/api/api';
import { useNow } from '@/platform/clock';
import { useFormat } from '@/platform/i18n/use-format';
import { Button } from '@/ui/button';
import { Notice } from '@/ui/notice';

import { Prompt } from './prompt';
import { Proposal } from './proposal';
import { RequestAnswer } from './request-answer';
import { ComingButton } from './shortcuts';
import { SHARING, StepButton, Steps } from './step-button';
import { useIsOver } from './use-is-over';
import { useOtherParty } from './use-other-party';

export type SheetName = 'cancel' | 'amount' | 'dispute';

export interface VisitProps {
  booking: BookingDetail;
  onOpen: (sheet: SheetName) => void;
}

/** What the booking asks of the reader now, or tells her about its state. */
export function Prompts(props: VisitProps): ReactNode {
  const { booking } = props;
  const { actions, proposal, status } = booking;
  const isOver = useIsOver(booking) || actions.includes('complete');
  return (
    <>
      {status === 'requested' && <Request booking={booking} />}
      {proposal && <Proposal booking={booking} proposal={proposal} />}
      {status === 'confirmed' && (isOver ? <Closing {...props} /> : <Attendance {...props} />)}
      {actions.includes('review') && <ReviewInvitation booking={booking} />}
      {status === 'no_show' && <NoShow {...props} />}
      <Ending booking={booking} />
    </>
  );
}

function useDeadline({ deadlineAt }: Booking) {
  const format = useFormat();
  return deadlineAt ? format.dateTime(deadlineAt, 'long') : '';
}

function Request({ booking }: { booking: Booking }) {
  const { t } = useLingui();
  const { name } = useOtherParty(booking);
  const deadline = useDeadline(booking);
  if (booking.actions.includes('accept')) {
    return (
      <Prompt title={t`New request`} message={t`Unless you answer, it expires on ${deadline}.`}>
        <RequestAnswer booking={booking} />
      </Prompt>
    );
  }
  return (
    <>
      <Notice
        tone="positive"
        title={t`Your request has been sent`}
        message={t`This time is held for you. ${name} has until ${deadline} to answer.`}
      />
      <PushOffer about="answer" />
    </>
  );
}

function Attendance({ booking, onOpen }: VisitProps) {
  const { t } = useLingui();
  const { name, side } = useOtherParty(booking);
  const { id, actions, attendance } = booking;
  const end = useFormat().time(booking.endAt);
  const hasBegun = Date.parse(booking.startAt) <= useNow();
  if (hasBegun && side === 'client')
    return (
      <Notice
        title={t`In progress`}
        message={t`From ${end}, you can mark this visit as done or as a no-show.`}
      />
    );
  if (attendance === null) return null;

  if (attendance === 'confirmed') {
    const message = side === 'client' ? t`${name} will be there.` : t`${name} knows you’re coming.`;
    return <Notice tone="positive" message={message} />;
  }
  if (side === 'client')
    return <Notice tone="caution" message={t`${name} has not answered “Still on?” yet.`} />;
  if (!actions.includes('confirm-attendance')) return null;
  return (
    <Prompt title={t`Still on?`} message={t`${name} is holding this time for you.`}>
      <Steps>
        <ComingButton booking={booking} />
        <Button
          variant="secondary"
          style={SHARING}
          label={t`Move it`}
          href={`/bookings/${id}/move`}
        />
        <Button
          variant="secondary"
          style={SHARING}
          label={t`Cancel it`}
          onPress={() => onOpen('cancel')}
        />
      </Steps>
    </Prompt>
  );
}

function Closing({ booking, onOpen }: VisitProps) {
  const { t } = useLingui();
  const { id: readerId, name, side } = useOtherParty(booking);
  const deadline = useDeadline(booking);
  const [markNoShow] = api.markNoShow.useMutation();
  if (!booking.actions.includes('complete')) {
    const message = t`You can leave a review once ${name} has marked this visit as done. Otherwise, that happens automatically on ${deadline}.`;
    return side === 'provider' && !booking.enteredByProvider && <Notice message={message} />;
  }
  return (
    <Prompt
      title={t`How did it go?`}
      message={t`Unless you answer, it will be marked as done on ${deadline}, at the booked price.`}
    >
      <Steps>
        <Button style={SHARING} label={t`Mark as done`} onPress={() => onOpen('amount')} />
        <StepButton
          variant="secondary"
          style={SHARING}
          label={t`The client didn’t come`}
          send={() => markNoShow({ id: booking.id })}
          question={{
            title: t`${name} didn’t come?`,
            message: readerId
              ? t`The visit won’t count towards your revenue. ${name} will be notified, and has 30 days to dispute it.`
              : t`The visit won’t count towards your revenue.`,
            confirmLabel: t`Mark as a no-show`,
            cancelLabel: t`Back`,
            destructive: true,
          }}
        />
      </Steps>
    </Prompt>
  );
}

function ReviewInvitation({ booking }: { booking: Booking }) {
  const { t } = useLingui();
  const { name } = useOtherParty(booking);
  return (
    <Prompt title={t`How was your visit?`} message={t`Your review helps others choose ${name}.`}>
      <Button icon={Star} label={t`Leave a review`} href={`/bookings/${booking.id}/review`} />
    </Prompt>
  );
}

function NoShow({ booking, onOpen }: VisitProps) {
  const { t } = useLingui();
  const { name, side } = useOtherParty(booking);
  if (booking.actions.includes('dispute')) {
    return (
      <Notice
        tone="caution"
        message={t`${name} says you didn’t come. If you did, a curator can put it right.`}
        action={{ label: t`Dispute the no-show`, onPress: () => onOpen('dispute') }}
      />
    );
  }
  if (!booking.disputed) return null;
  return booking.history.some(({ kind }) => kind === 'dispute_dismissed') ? (
    <Notice message={t`A curator looked at the dispute, and the no-show stands.`} />
  ) : (
    <Notice
      message={t`This no-show has been disputed. A curator will decide.`}
      action={
        side === 'client'
          ? { label: t`Give your side`, onPress: () => onOpen('dispute') }
          : undefined
      }
    />
  );
}

function Ending({ booking }: { booking: Booking }) {
  const { t } = useLingui();
  const reason = booking.declineReason ?? booking.cancelReason;
  if (booking.expired) return <Notice message={t`This request was not answered in time.`} />;
  return reason ? <Notice title={t`Reason`} message={reason} /> : null;
}
