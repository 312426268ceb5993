import { useLingui } from '@lingui/react/macro';
import type { Booking } from '@tresse/contract/bookings/schemas';
import { priceToText } from '@tresse/contract/money/prices';
import type { ReactNode } from 'react';
import * as v from 'valibot';

import { optionsOf } from '@/features/bookings/options-of';
import { api } from '@/platform/api/api';
import { errorCodeOf } from '@/platform/api/call-error';
import { FormSheet } from '@/platform/forms/form-sheet';
import { useForm } from '@/platform/forms/use-form';
import { useLanguage } from '@/ui/language';
import { Waiting } from '@/ui/query-view';
import { SkeletonRows } from '@/ui/skeleton';
import { useToast } from '@/ui/toast';

import { namesOf, visitEntries } from './entry-form';
import { EntryPeople } from './entry-people';
import { EntryService } from './entry-service';

interface AmendSheetProps {
  booking: Booking;
  onClose: () => void;
}

export function AmendSheet({ booking, onClose }: AmendSheetProps): ReactNode {
  const { t } = useLingui();
  const toast = useToast();
  const [amend, amending] = api.amendBooking.useMutation();
  const menu = api.listServices.useQuery();
  const { id, currency, place, durationMin, note, extras } = booking;
  const booked = optionsOf(booking);
  const bookedServices = [booking, ...extras].map(({ serviceId }) => serviceId);
  const services = menu.data?.items.filter((it) => it.active || bookedServices.includes(it.id));

  const form = useForm({
    schema: v.object(visitEntries(currency)),
    defaultValues: {
      ...booked,
      place,
      durationMin,
      priceCents: priceToText(booking.priceCents, currency, useLanguage()),
      addressText: booking.addressText ?? '',
      ...namesOf(booking),
      note,
    },
    currency,
    async onSubmit({ serviceId, variantId, addOnIds, extraIds, ...details }) {
      // What was booked may have left her menu since, so it is sent only if she changes it.
      const options = { serviceId, variantId, addOnIds, extraIds };
      const isSame = JSON.stringify(options) === JSON.stringify(booked);
      await amend({ id, ...details, ...(!isSame && options) }).unwrap();
      toast(t`Details changed`);
      onClose();
    },
  });
  const overlaps = form.error && errorCodeOf(amending.error) === 'slot_taken';
  const error = overlaps ? t`At that length, it would run into your next appointment.` : form.error;
  const noteHint = booking.clientId
    ? t`Your client sees this note, and is told of any change.`
    : undefined;
  return (
    <FormSheet
      title={t`Edit the details`}
      action={t`Save`}
      form={{ ...form, error, submit: form.isDirty ? form.submit : onClose }}
      onClose={onClose}
    >
      {services ? (
        <>
          <EntryService {...{ form, services }} terms={booking} places={[place]} />
          <EntryPeople {...{ form, services, noteHint }} />
        </>
      ) : (
        <Waiting query={menu} loading={<SkeletonRows />} failed={t`Could not load your services`} />
      )}
    </FormSheet>
  );
}
