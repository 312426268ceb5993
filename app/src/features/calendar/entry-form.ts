import { choiceOf } from '@tresse/contract/bookings/as-booked';
import { type Booking, BookingEntry, MAX_AMOUNT } from '@tresse/contract/bookings/schemas';
import { typedPrice } from '@tresse/contract/money/prices';
import { LocalDate, problem, WallTime } from '@tresse/contract/primitives';
import type { placesOffered } from '@tresse/contract/providers/places-offered';
import type { Service } from '@tresse/contract/services/schemas';
import * as v from 'valibot';

import { NamedExtra, namedExtrasOf } from '@/features/booking-flow/named-extras';
import type { Form } from '@/platform/forms/use-form';

const { entries } = BookingEntry;

/** A picker's value is empty text until something is chosen. */
const chosen = <Schema extends v.GenericSchema<string>>(schema: Schema) =>
  v.pipe(v.string(), v.minLength(1), schema);

/** What she says of a visit, whether she is entering it or amending it. */
const visitEntries = (currency: string) => ({
  ...v.omit(BookingEntry, ['id', 'startAt', 'bookEntryId', 'extraIds', 'extraForNames']).entries,
  serviceId: chosen(entries.serviceId),
  addOnIds: entries.addOnIds.wrapped,
  extras: v.array(NamedExtra),
  durationMin: entries.durationMin.wrapped,
  priceCents: typedPrice(currency, MAX_AMOUNT),
});
type VisitValues = v.InferInput<v.ObjectSchema<ReturnType<typeof visitEntries>, undefined>>;
export type VisitForm = Pick<Form<VisitValues>, 'values' | 'field' | 'set' | 'errorOf'>;

/** The chosen service has options, and none of them is chosen. */
export const lacksOption = (
  services: Service[],
  { serviceId, variantId }: Pick<VisitValues, 'serviceId' | 'variantId'>,
): boolean =>
  !variantId && services.some(({ id, variants }) => id === serviceId && variants.length > 0);

export const visitSchema = (services: Service[], currency: string) =>
  v.pipe(
    v.object(visitEntries(currency)),
    v.forward(
      v.partialCheck(
        [['serviceId'], ['variantId']],
        (choice) => !lacksOption(services, choice),
        problem('required'),
      ),
      ['variantId'],
    ),
  );

export const entrySchema = (services: Service[], currency: string) =>
  v.intersect([
    visitSchema(services, currency),
    v.object({ bookEntryId: chosen(entries.bookEntryId), date: LocalDate, time: chosen(WallTime) }),
  ]);
export type EntryValues = v.InferInput<ReturnType<typeof entrySchema>>;

export type Options = Pick<
  VisitValues,
  'serviceId' | 'variantId' | 'addOnIds' | 'extras' | 'forName'
>;
export type Choices = Options & Pick<VisitValues, 'place' | 'addressText'>;
export type Places = ReturnType<typeof placesOffered>;
export type Figures = Pick<VisitValues, 'priceCents' | 'durationMin'>;

/** What a visit took from the menu and for whom, as the form holds it. */
export const optionsOf = (visit: Booking): Options => ({
  serviceId: visit.serviceId,
  variantId: visit.variantId,
  addOnIds: choiceOf(visit).addOnIds,
  extras: namedExtrasOf(visit.extras),
  forName: visit.forName ?? '',
});

/** Where a visit was, if she still works that way. */
export function whereOf(
  visit: Booking | undefined,
  places: Places,
): Pick<VisitValues, 'place' | 'addressText'> {
  const place = places.find((offered) => offered === visit?.place) ?? places[0];
  return { place, addressText: (visit?.place === 'client' && visit.addressText) || '' };
}
