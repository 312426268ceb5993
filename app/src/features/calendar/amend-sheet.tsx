import { useLingui } from '@lingui/react/macro';
import type { Booking } from '@tresse/contract/bookings/schemas';
import { priceToText } from '@tresse/contract/money/prices';
import { placesOffered } from '@tresse/contract/providers/places-offered';
import type { ReactNode } from 'react';

import { asSent } from '@/features/booking-flow/named-extras';
import { api } from '@/platform/api/api';
import { errorCodeOf } from '@/platform/api/call-error';
import { FormSheet } from '@/platform/forms/form-sheet';
import { useForm } from '@/platform/forms/use-form';
import { useLanguage } from '@/ui/language';
import { Waiting } from '@/ui/query-view';
import { SkeletonRows } from '@/ui/skeleton';
import { useToast } from '@/ui/toast';

import { optionsOf, visitSchema, whereOf } from './entry-form';
import { menuOf } from './entry-menu';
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
  const services = api.listServices.useQuery();
  const own = api.getOwnProvider.useQuery();
  const provider = own.data;
  // A home visit keeps the fee that it was booked with.
  const terms = booking.place === 'client' ? booking : { ...booking, ...provider?.rules };
  const menu = services.data && provider && menuOf(services.data.items, terms, booking);
  const offered = placesOffered(provider?.mode ?? 'both');
  const places = offered.includes(booking.place) ? offered : placesOffered('both');
  const { id, currency, durationMin, note } = booking;

  const form = useForm({
    schema: visitSchema(menu?.services ?? [], currency),
    defaultValues: {
      ...optionsOf(booking),
      ...whereOf(booking, places),
      durationMin,
      priceCents: priceToText(booking.priceCents, currency, useLanguage()),
      note,
    },
    currency,
    async onSubmit({ extras, ...details }) {
      await amend({ id, ...details, ...asSent(extras) }).unwrap();
      toast(t`Details changed.`);
      onClose();
    },
  });
  const overlaps = form.error && errorCodeOf(amending.error) === 'slot_taken';
  const error = overlaps
    ? t`It would run into another appointment. Shorten it, or move one of the two first.`
    : form.error;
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
      {menu ? (
        <>
          <EntryService
            {...{ form, menu, places }}
            bookEntryId={booking.bookEntryId ?? undefined}
          />
          <EntryPeople {...{ form, menu, noteHint }} />
        </>
      ) : (
        <Waiting
          query={services.data ? own : services}
          loading={<SkeletonRows />}
          failed={t`Could not load your services`}
        />
      )}
    </FormSheet>
  );
}
