import { type Booking, BookingEntry, MAX_AMOUNT } from '@tresse/contract/bookings/schemas';
import { priceToText, typedPrice } from '@tresse/contract/money/prices';
import { type Language, LocalDate, problem, WallTime } from '@tresse/contract/primitives';
import { extrasNamed, quote } from '@tresse/contract/services/quote';
import type { Service } from '@tresse/contract/services/schemas';
import * as v from 'valibot';

import { inEveryPlace } from '@/features/booking-flow/for-whom';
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

/** The first names of an earlier visit, as the form holds them. */
export const namesOf = (visit?: Booking): Pick<VisitValues, 'forName' | 'extraForNames'> => ({
  forName: visit?.forName ?? '',
  extraForNames: inEveryPlace(visit?.extras.map(({ forName }) => forName)),
});

export type Terms = Pick<Booking, 'currency' | 'homeVisitFeeCents'>;

type Figures = Pick<VisitValues, 'priceCents' | 'durationMin'>;

function quoteOf(choices: Choices, services: Service[], terms: Terms) {
  const service = services.find(({ id }) => id === choices.serviceId);
  return service && quote(service, terms, choices, services);
}

/** The price and duration that her menu gives for these choices, for her to keep or change. */
export function quoted(
  choices: Choices,
  services: Service[],
  terms: Terms,
  language: Language,
): Figures {
  const total = quoteOf(choices, services, terms);
  return total
    ? {
        priceCents: priceToText(total.priceCents, terms.currency, language),
        durationMin: total.durationMin,
      }
    : { priceCents: '', durationMin: 60 };
}

/** Another style starts from her menu again. Anything else only adds to, or takes from, what she set. */
export function requoted(
  before: Choices & Figures,
  after: Choices,
  services: Service[],
  terms: Terms,
  language: Language,
): Figures {
  const [was, now] = [before, after].map((choices) => quoteOf(choices, services, terms));
  const isSameStyle = before.serviceId === after.serviceId && before.variantId === after.variantId;
  const typed = v.safeParse(typedPrice(terms.currency, MAX_AMOUNT), before.priceCents);
  if (!was || !now || !isSameStyle || !typed.success)
    return quoted(after, services, terms, language);
  const priceCents = Math.max(0, typed.output + now.priceCents - was.priceCents);
  return {
    priceCents: priceToText(priceCents, terms.currency, language),
    durationMin: Math.max(15, before.durationMin + now.durationMin - was.durationMin),
  };
}
