import { useLingui } from '@lingui/react/macro';
import { type Booking, MAX_REASON_LENGTH, Reason } from '@tresse/contract/bookings/schemas';
import { type ReactNode, useState } from 'react';
import * as v from 'valibot';

import { api } from '@/platform/api/api';
import { useOnline } from '@/platform/connection/use-online';
import { FormSheet } from '@/platform/forms/form-sheet';
import { useForm } from '@/platform/forms/use-form';
import { Button } from '@/ui/button';
import { Chip, ChipWrap } from '@/ui/chip';
import { Field } from '@/ui/field';
import { joined } from '@/ui/joined';
import { Stack } from '@/ui/stack';
import { Text } from '@/ui/text';
import { useToast } from '@/ui/toast';

import { InTimeOff } from './in-time-off';
import { SHARING, StepButton, Steps } from './step-button';
import { useOtherParty } from './use-other-party';
import { useSummary } from './use-summary';

export function RequestAnswer({ booking }: { booking: Booking }): ReactNode {
  const { t } = useLingui();
  const online = useOnline();
  const { name } = useOtherParty(booking);
  const [accept] = api.acceptBooking.useMutation();
  const [declining, setDeclining] = useState(false);
  return (
    <Stack gap="md">
      <InTimeOff booking={booking} />
      <Steps>
        <Button
          variant="secondary"
          style={SHARING}
          label={t`Decline`}
          accessibilityLabel={t`Decline the request from ${name}`}
          disabled={!online}
          onPress={() => setDeclining(true)}
        />
        <StepButton
          style={SHARING}
          label={t`Accept`}
          accessibilityLabel={t`Accept the request from ${name}`}
          send={() => accept({ id: booking.id })}
          done={t`Accepted. ${name} has been notified.`}
        />
      </Steps>
      {declining && <DeclineSheet booking={booking} onClose={() => setDeclining(false)} />}
    </Stack>
  );
}

function DeclineSheet({ booking, onClose }: { booking: Booking; onClose: () => void }) {
  const { t } = useLingui();
  const { name } = useOtherParty(booking);
  const { day, hours } = useSummary(booking);
  const toast = useToast();
  const [decline] = api.declineBooking.useMutation();
  const form = useForm({
    schema: v.object({ reason: Reason }),
    defaultValues: { reason: '' },
    async onSubmit({ reason }) {
      await decline({ id: booking.id, reason }).unwrap();
      toast(t`Declined. ${name} has been notified.`);
      onClose();
    },
  });
  const usualReasons = [
    t`I’m not available at that time.`,
    t`This style needs more time.`,
    ...(booking.place === 'client' ? [t`It’s too far for me.`] : []),
  ];
  return (
    <FormSheet
      danger
      title={t`Decline the request`}
      action={t`Decline the request`}
      form={form}
      onClose={onClose}
    >
      <Text strong>{joined(name, day, hours)}</Text>
      <Field
        multiline
        label={t`Reason`}
        hint={t`${name} will see this.`}
        limit={MAX_REASON_LENGTH}
        {...form.field('reason')}
      />
      {['', ...usualReasons].includes(form.values.reason) && (
        <ChipWrap>
          {usualReasons.map((reason) => (
            <Chip
              key={reason}
              label={reason}
              selected={reason === form.values.reason}
              onPress={() => form.set('reason', reason)}
            />
          ))}
        </ChipWrap>
      )}
    </FormSheet>
  );
}
