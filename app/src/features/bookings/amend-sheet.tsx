import { useLingui } from '@lingui/react/macro';
import {
  Amendment,
  type Booking,
  MAX_AMOUNT,
  MAX_ENTERED_MINUTES,
  MAX_VISIT_NOTE_LENGTH,
} from '@tresse/contract/bookings/schemas';
import { priceToText, typedPrice } from '@tresse/contract/money/prices';
import type { ReactNode } from 'react';
import * as v from 'valibot';

import { api } from '@/platform/api/api';
import { errorCodeOf } from '@/platform/api/call-error';
import { FormSheet } from '@/platform/forms/form-sheet';
import { useForm } from '@/platform/forms/use-form';
import { Field, PriceField } from '@/ui/field';
import { useLanguage } from '@/ui/language';
import { SideBySide } from '@/ui/panes';
import { DurationField } from '@/ui/time-field';
import { useToast } from '@/ui/toast';

export function AmendSheet({
  booking,
  onClose,
}: {
  booking: Booking;
  onClose: () => void;
}): ReactNode {
  const { t } = useLingui();
  const toast = useToast();
  const [amend, amending] = api.amendBooking.useMutation();
  const { id, currency, durationMin, note } = booking;
  const form = useForm({
    schema: v.object({ ...Amendment.entries, priceCents: typedPrice(currency, MAX_AMOUNT) }),
    defaultValues: {
      id,
      durationMin,
      priceCents: priceToText(booking.priceCents, currency, useLanguage()),
      addressText: booking.addressText ?? '',
      forName: booking.forName ?? '',
      note,
    },
    currency,
    async onSubmit(amendment) {
      await amend(amendment).unwrap();
      toast(t`Details changed`);
      onClose();
    },
  });
  const overlaps = form.error && errorCodeOf(amending.error) === 'slot_taken';
  const error = overlaps ? t`At that length, it would run into your next appointment.` : form.error;
  return (
    <FormSheet
      title={t`Edit the details`}
      action={t`Save`}
      form={{ ...form, error, submit: form.isDirty ? form.submit : onClose }}
      onClose={onClose}
    >
      <SideBySide>
        <DurationField
          label={t`Duration`}
          max={MAX_ENTERED_MINUTES}
          value={form.values.durationMin}
          onChange={(minutes) => form.set('durationMin', minutes)}
        />
        <PriceField label={t`Price`} currency={currency} {...form.field('priceCents')} />
      </SideBySide>
      {booking.place === 'client' && (
        <Field label={t`Address (optional)`} {...form.field('addressText')} />
      )}
      <Field label={t`For someone else (optional)`} keypad="name" {...form.field('forName')} />
      <Field
        multiline
        label={t`Note (optional)`}
        hint={
          booking.clientId ? t`Your client sees this note, and is told of any change.` : undefined
        }
        limit={MAX_VISIT_NOTE_LENGTH}
        {...form.field('note')}
      />
    </FormSheet>
  );
}
