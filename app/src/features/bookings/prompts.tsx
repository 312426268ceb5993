import { useLingui } from '@lingui/react/macro';
import type { Booking } from '@tresse/contract/bookings/schemas';
import type { ReactNode } from 'react';

import { PushOffer } from '@/features/notifications/push-offer';
import { useNow } from '@/platform/clock';
import { Button } from '@/ui/button';
import { Notice } from '@/ui/notice';

import { InTimeOff } from './in-time-off';
import { Closing, NoShow, ReviewInvitation, UnderWay } from './outcome-prompts';
import { Prompt } from './prompt';
import { Proposal } from './proposal';
import { RequestAnswer } from './request-answer';
import { ComingButton } from './shortcuts';
import { SHARING, Steps } from './step-button';
import { useDeadline } from './use-deadline';
import { useIsOver } from './use-is-over';
import { useIsStylist, useOtherParty } from './use-other-party';
import type { VisitProps } from './visit-props';

/** What the booking asks of the reader now, or tells her about its state. */
export function Prompts(props: VisitProps): ReactNode {
  const { booking } = props;
  const { actions, proposal, status } = booking;
  const isOver = useIsOver(booking) || actions.includes('complete');
  const isStylist = useIsStylist(booking);
  const Ahead = Date.parse(booking.startAt) <= useNow() && isStylist ? UnderWay : Attendance;
  return (
    <>
      {status === 'requested' && <Request booking={booking} />}
      {status === 'confirmed' && isStylist && <InTimeOff booking={booking} />}
      {proposal && <Proposal booking={booking} proposal={proposal} />}
      {status === 'confirmed' && (isOver ? <Closing {...props} /> : <Ahead {...props} />)}
      {actions.includes('review') && <ReviewInvitation booking={booking} />}
      {status === 'no_show' && <NoShow {...props} />}
      <Ending booking={booking} />
    </>
  );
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
  const { name } = useOtherParty(booking);
  const isStylist = useIsStylist(booking);
  const { id, actions, attendance } = booking;
  if (attendance === null) return null;

  if (attendance === 'confirmed') {
    const message = isStylist ? t`${name} will be there.` : t`${name} knows you’ll be there.`;
    return <Notice tone="positive" message={message} />;
  }
  if (isStylist && !booking.proposal)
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

function Ending({ booking }: { booking: Booking }) {
  const { t } = useLingui();
  const isStylist = useIsStylist(booking);
  const isOff = booking.status === 'declined' || booking.status === 'cancelled_provider';
  const reason = booking.declineReason ?? booking.cancelReason;
  if (booking.expired) return <Notice message={t`This request was not answered in time.`} />;
  if (!reason && isOff && !isStylist && !booking.providerIsListed) {
    const message = booking.providerName
      ? t`This stylist is not taking bookings on Tresse at present.`
      : t`This stylist has left Tresse.`;
    const action = { label: t`Find a stylist`, href: '/' };
    return <Notice message={message} action={action} />;
  }
  return reason ? <Notice title={t`Reason`} message={reason} /> : null;
}
