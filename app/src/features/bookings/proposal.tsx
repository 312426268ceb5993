import { useLingui } from '@lingui/react/macro';
import type { Booking, BookingDetail } from '@tresse/contract/bookings/schemas';
import { localDateOf } from '@tresse/contract/time/zones';
import type { ReactNode } from 'react';

import { api } from '@/platform/api/api';
import { Button } from '@/ui/button';
import { joined } from '@/ui/joined';

import { Prompt } from './prompt';
import { SHARING, StepButton, Steps } from './step-button';
import { useIsStylist, useOtherParty } from './use-other-party';
import { useSummary } from './use-summary';

export function Proposal({
  booking,
  proposal,
}: {
  booking: BookingDetail;
  proposal: NonNullable<Booking['proposal']>;
}): ReactNode {
  const { t } = useLingui();
  const { name } = useOtherParty(booking);
  const isStylist = useIsStylist(booking);
  const [accept] = api.acceptMove.useMutation();
  const [decline] = api.declineMove.useMutation();
  const [withdraw] = api.withdrawMove.useMutation();
  const { id, proposalIsGone: isGone } = booking;
  const { day, hours, localStart } = useSummary({ ...booking, ...proposal });
  const time = joined(day, hours) + (localStart ? `\n${localStart}` : '');
  // The server ends such a proposal within a minute.
  const another = isGone && (
    <Button style={SHARING} label={t`Suggest another time`} href={`/bookings/${id}/move`} />
  );
  const gone = t`This time is no longer free, so the original one stands.`;

  if (booking.actions.includes('withdraw-move')) {
    return (
      <Prompt
        title={t`You suggested a new time`}
        subject={time}
        message={isGone ? gone : t`The original time stands until ${name} accepts.`}
      >
        <Steps>
          {another}
          <StepButton
            variant="secondary"
            style={SHARING}
            label={t`Withdraw my suggestion`}
            send={() => withdraw({ id })}
          />
        </Steps>
      </Prompt>
    );
  }
  return (
    <Prompt
      title={t`${name} suggests a new time`}
      subject={time}
      message={isGone ? gone : t`The original time stands until you accept.`}
    >
      <Steps>
        {another || (
          <StepButton
            style={SHARING}
            label={t`Accept the new time`}
            send={() => accept({ id, startAt: proposal.startAt })}
            done={t`Appointment moved.`}
          />
        )}
        <StepButton
          variant="secondary"
          style={SHARING}
          label={t`Keep the original time`}
          send={() => decline({ id })}
          done={t`${name} has been notified.`}
        />
        {isGone && isStylist && (
          <Button
            variant="quiet"
            style={SHARING}
            label={t`See that day`}
            href={`/calendar?date=${localDateOf(proposal.startAt, booking.timezone)}`}
          />
        )}
      </Steps>
    </Prompt>
  );
}
