import { useLingui } from '@lingui/react/macro';
import { type Booking, MAX_AMOUNT } from '@tresse/contract/bookings/schemas';
import { priceToText, typedPrice } from '@tresse/contract/money/prices';
import type { ReactNode } from 'react';
import * as v from 'valibot';

import { api } from '@/platform/api/api';
import { FormSheet } from '@/platform/forms/form-sheet';
import { useForm } from '@/platform/forms/use-form';
import { useFormat } from '@/platform/i18n/use-format';
import { PriceField } from '@/ui/field';
import { useToast } from '@/ui/toast';

import { useEndIfUnderWay } from './use-end-if-under-way';

/** Asks what was really paid, to complete a visit or to correct a completed one. */
export function AmountSheet({
  booking,
  onClose,
}: {
  booking: Booking;
  onClose: () => void;
}): ReactNode {
  const { t } = useLingui();
  const { id, currency, paidCents, priceCents, status } = booking;
  const format = useFormat();
  const toast = useToast();
  const endIfUnderWay = useEndIfUnderWay(booking);
  const [complete] = api.completeBooking.useMutation();
  const [correct] = api.correctAmount.useMutation();
  const isDone = status === 'completed';
  const form = useForm({
    schema: v.object({ paidCents: typedPrice(currency, MAX_AMOUNT) }),
    defaultValues: { paidCents: priceToText(paidCents ?? priceCents, currency, format.language) },
    currency,
    async onSubmit(paid) {
      await endIfUnderWay();
      await (isDone ? correct : complete)({ id, ...paid }).unwrap();
      const amount = format.price(paid.paidCents, currency);
      toast(isDone ? t`Amount corrected.` : t`${amount} counts towards your revenue.`);
      onClose();
    },
  });
  const booked = format.price(priceCents, currency);
  return (
    <FormSheet
      title={isDone ? t`Correct the amount` : t`Mark as completed`}
      action={isDone ? t`Save` : t`Confirm`}
      form={form}
      onClose={onClose}
    >
      <PriceField
        selectTextOnFocus
        currency={currency}
        label={t`Amount paid`}
        hint={t`Booked at ${booked}.`}
        onSubmitEditing={form.submit}
        {...form.field('paidCents')}
      />
    </FormSheet>
  );
}
