import { useLingui } from '@lingui/react/macro';
import { type Booking, MAX_REASON_LENGTH } from '@tresse/contract/bookings/schemas';
import { text } from '@tresse/contract/primitives';
import type { ReactNode } from 'react';
import * as v from 'valibot';

import { api } from '@/platform/api/api';
import { FormSheet } from '@/platform/forms/form-sheet';
import { useForm } from '@/platform/forms/use-form';
import { Field } from '@/ui/field';
import { joined } from '@/ui/joined';
import { Stack } from '@/ui/stack';
import { Text } from '@/ui/text';
import { useToast } from '@/ui/toast';

import { useIsOver } from './use-is-over';
import { useOtherParty } from './use-other-party';
import { useSummary } from './use-summary';

export function useCancelLabel({ status }: Booking): string {
  const { t } = useLingui();
  return status === 'requested' ? t`Withdraw the request` : t`Cancel the appointment`;
}

export function CancelSheet({
  booking,
  onClose,
}: {
  booking: Booking;
  onClose: () => void;
}): ReactNode {
  const { t } = useLingui();
  const toast = useToast();
  const label = useCancelLabel(booking);
  const { id: readerId, name } = useOtherParty(booking);
  const { day, hours, localStart, service, forWhom, extras, price } = useSummary(booking);
  const isOver = useIsOver(booking);
  const [cancel] = api.cancelBooking.useMutation();
  const form = useForm({
    schema: v.object({ reason: text(0, MAX_REASON_LENGTH) }),
    defaultValues: { reason: '' },
    async onSubmit({ reason }) {
      await cancel({ id: booking.id, reason: reason || undefined }).unwrap();
      toast(readerId ? t`Cancelled. ${name} has been notified.` : t`Appointment cancelled.`);
      onClose();
    },
  });
  const unreachable = isOver
    ? undefined
    : t`${name} doesn’t see this appointment on Tresse, so let them know yourself.`;
  return (
    <FormSheet danger title={label} action={label} form={form} onClose={onClose}>
      <Stack gap="xxs">
        <Text strong>{joined(name, day, hours)}</Text>
        {localStart && <Text muted>{localStart}</Text>}
        <Text>{[joined(service, forWhom), ...extras].join('\n')}</Text>
        {booking.status === 'completed' && (
          <Text color="caution">{t`${price} will be taken off your revenue.`}</Text>
        )}
        <Text variant="small" muted>
          {t`This can’t be undone.`}
        </Text>
      </Stack>
      <Field
        multiline
        label={t`Reason (optional)`}
        hint={readerId ? t`${name} will see this.` : unreachable}
        limit={MAX_REASON_LENGTH}
        {...form.field('reason')}
      />
    </FormSheet>
  );
}
