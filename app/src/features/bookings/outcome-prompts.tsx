import { useLingui } from '@lingui/react/macro';
import type { Booking } from '@tresse/contract/bookings/schemas';
import Star from 'lucide-react-native/icons/star';
import type { ReactNode } from 'react';

import { api } from '@/platform/api/api';
import { useNow } from '@/platform/clock';
import { useFormat } from '@/platform/i18n/use-format';
import { Button } from '@/ui/button';
import { Notice } from '@/ui/notice';
import { useToast } from '@/ui/toast';

import { Prompt } from './prompt';
import { SHARING, StepButton, Steps } from './step-button';
import { useDeadline } from './use-deadline';
import { useEndIfUnderWay } from './use-end-if-under-way';
import { useIsOver } from './use-is-over';
import { useIsStylist, useOtherParty } from './use-other-party';
import type { VisitProps } from './visit-props';

export function UnderWay(props: VisitProps): ReactNode {
  const { t } = useLingui();
  const end = useFormat().time(props.booking.endAt);
  const title = t`In progress until ${end}`;
  if (!props.booking.actions.includes('end-early'))
    return <Notice title={title} message={t`After the first 15 minutes, you can end it early.`} />;
  return (
    <Prompt
      title={title}
      message={t`Finished early, or no one there? Say so, and the rest of the time is freed.`}
    >
      <Outcomes {...props} />
    </Prompt>
  );
}

export function Closing(props: VisitProps): ReactNode {
  const { t } = useLingui();
  const { booking } = props;
  const { name } = useOtherParty(booking);
  const isStylist = useIsStylist(booking);
  const deadline = useDeadline(booking);
  if (!booking.actions.includes('complete')) {
    const message = t`You can leave a review once ${name} has marked this visit as completed. Otherwise, that happens automatically on ${deadline}.`;
    return !isStylist && !booking.enteredByProvider && <Notice message={message} />;
  }
  return (
    <Prompt
      title={t`How did it go?`}
      message={t`Unless you answer, it will be marked as completed on ${deadline}, at the booked price.`}
    >
      <Outcomes {...props} />
    </Prompt>
  );
}

function Outcomes({ booking, onOpen }: VisitProps) {
  const { t } = useLingui();
  const { id: readerId, name } = useOtherParty(booking);
  const endIfUnderWay = useEndIfUnderWay(booking);
  const [markNoShow] = api.markNoShow.useMutation();
  return (
    <Steps>
      <Button style={SHARING} label={t`Mark as completed`} onPress={() => onOpen('amount')} />
      <StepButton
        variant="secondary"
        style={SHARING}
        label={t`The client wasn’t there`}
        send={() => endIfUnderWay().then(() => markNoShow({ id: booking.id }))}
        question={{
          title: t`${name} wasn’t there?`,
          message: readerId
            ? t`The visit won’t count towards your revenue. ${name} will be notified, and has 30 days to dispute it.`
            : t`The visit won’t count towards your revenue.`,
          confirmLabel: t`Mark as a no-show`,
          cancelLabel: t`Back`,
          destructive: true,
        }}
      />
    </Steps>
  );
}

export function ReviewInvitation({ booking }: { booking: Booking }): ReactNode {
  const { t } = useLingui();
  const { name } = useOtherParty(booking);
  const day = useFormat().day(booking.startAt, 'long');
  return (
    <Prompt
      title={t`How was your visit on ${day}?`}
      message={t`Your review of ${name} helps others choose.`}
    >
      <Button icon={Star} label={t`Leave a review`} href={`/bookings/${booking.id}/review`} />
    </Prompt>
  );
}

export function NoShow({ booking, onOpen }: VisitProps): ReactNode {
  const { t } = useLingui();
  const { name } = useOtherParty(booking);
  const isStylist = useIsStylist(booking);
  const isOver = useIsOver(booking);
  const now = useNow();
  const toast = useToast();
  const [retract] = api.retractNoShow.useMutation();

  async function withdraw() {
    const answer = await retract({ id: booking.id });
    if (answer.data?.status === 'confirmed' && Date.parse(answer.data.endAt) <= now)
      toast(
        t`Another visit came in between. To hold the time that is left, add an appointment.`,
        'danger',
      );
    return answer;
  }
  if (booking.actions.includes('retract-no-show')) {
    return (
      <Steps>
        <StepButton
          variant="secondary"
          style={SHARING}
          label={isOver ? t`The client was there` : t`The client has arrived`}
          send={withdraw}
          question={{
            title: t`Withdraw the no-show?`,
            message: isOver
              ? t`The visit will be marked as completed, at the booked price. You can correct the amount afterwards.`
              : t`The visit goes ahead. If some of its time has been booked since, it will end sooner.`,
            confirmLabel: isOver ? t`Mark as completed` : t`Resume the visit`,
            cancelLabel: t`Back`,
          }}
        />
      </Steps>
    );
  }
  if (booking.actions.includes('dispute')) {
    return (
      <Notice
        tone="caution"
        message={t`${name} says you weren’t there. If that’s wrong, a curator can put it right.`}
        action={{ label: t`Dispute the no-show`, onPress: () => onOpen('dispute') }}
      />
    );
  }
  if (!booking.disputed) return null;
  const { statement } = booking;
  return booking.history.some(({ kind }) => kind === 'dispute_dismissed') ? (
    <Notice message={t`A curator looked at the dispute, and the no-show stands.`} />
  ) : (
    <Notice
      title={t`This no-show has been disputed. A curator will decide.`}
      message={statement ? t`You wrote: “${statement}”` : t`You have not given your side yet.`}
      action={
        isStylist
          ? {
              label: statement ? t`Edit your side` : t`Give your side`,
              onPress: () => onOpen('dispute'),
            }
          : undefined
      }
    />
  );
}
