import { type Booking, BookingEntry, MAX_AMOUNT } from '@tresse/contract/bookings/schemas';
import { priceToText, typedPrice } from '@tresse/contract/money/prices';
import { type Language, LocalDate, problem, WallTime } from '@tresse/contract/primitives';
import { extrasNamed, quote } from '@tresse/contract/services/quote';
import type { Service } from '@tresse/contract/services/schemas';
import * as v from 'valibot';

import type { Form } from '@/platform/forms/use-form';

const { entries } = BookingEntry;

/** A picker's value is empty text until something is chosen. */
const chosen = <Schema extends v.GenericSchema<string>>(schema: Schema) =>
  v.pipe(v.string(), v.minLength(1), schema);

/** What she says of a visit, whether she is entering it or amending it. */
export const visitEntries = (currency: string) => ({
  ...v.omit(BookingEntry, ['id', 'startAt', 'bookEntryId']).entries,
  serviceId: chosen(entries.serviceId),
  addOnIds: entries.addOnIds.wrapped,
  extraIds: entries.extraIds.wrapped,
  extraForNames: entries.extraForNames.wrapped,
  durationMin: entries.durationMin.wrapped,
  priceCents: typedPrice(currency, MAX_AMOUNT),
});
type VisitValues = v.InferInput<v.ObjectSchema<ReturnType<typeof visitEntries>, undefined>>;
export type VisitForm = Pick<Form<VisitValues>, 'values' | 'field' | 'set' | 'errorOf'>;

export const entrySchema = (services: Service[], currency: string) =>
  v.pipe(
    v.object({
      ...visitEntries(currency),
      bookEntryId: chosen(entries.bookEntryId),
      date: LocalDate,
      time: chosen(WallTime),
    }),
    v.forward(
      v.partialCheck(
        [['serviceId'], ['variantId']],
        ({ serviceId, variantId }) =>
          Boolean(variantId) || !services.find(({ id }) => id === serviceId)?.variants.length,
        problem('required'),
      ),
      ['variantId'],
    ),
  );
export type EntryValues = v.InferInput<ReturnType<typeof entrySchema>>;

export type Options = Pick<VisitValues, 'serviceId' | 'variantId' | 'addOnIds' | 'extraIds'>;
export type Choices = Options & Pick<VisitValues, 'place'>;

/** Those of an earlier visit's options that are still on the menu. */
export function stillOffered(services: Service[], earlier: Options): Options {
  const service = services.find(({ id }) => id === earlier.serviceId);
  return {
    serviceId: service?.id ?? '',
    variantId: service?.variants.find(({ id }) => id === earlier.variantId)?.id ?? null,
    addOnIds: earlier.addOnIds.filter((kept) => service?.addOns.some(({ id }) => id === kept)),
    extraIds: extrasNamed(earlier.extraIds, services).map(({ id }) => id),
  };
}

export type Terms = Pick<Booking, 'currency' | 'homeVisitFeeCents'>;

/** The price and duration that her menu gives for these choices, for her to keep or change. */
export function quoted(
  choices: Choices,
  services: Service[],
  terms: Terms,
  language: Language,
): Pick<VisitValues, 'priceCents' | 'durationMin'> {
  const service = services.find(({ id }) => id === choices.serviceId);
  const total = service && quote(service, terms, choices, services);
  return total
    ? {
        priceCents: priceToText(total.priceCents, terms.currency, language),
        durationMin: total.durationMin,
      }
    : { priceCents: '', durationMin: 60 };
}
