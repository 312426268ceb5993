import { BookingEntry, MAX_AMOUNT } from '@tresse/contract/bookings/schemas';
import { priceToText, typedPrice } from '@tresse/contract/money/prices';
import { type Language, LocalDate, problem, WallTime } from '@tresse/contract/primitives';
import type { OwnProvider } from '@tresse/contract/providers/schemas';
import { quote } from '@tresse/contract/services/quote';
import type { Service } from '@tresse/contract/services/schemas';
import * as v from 'valibot';

const { entries } = BookingEntry;

/** A picker's value is empty text until something is chosen. */
const chosen = <Schema extends v.GenericSchema<string>>(schema: Schema) =>
  v.pipe(v.string(), v.minLength(1), schema);

export const entrySchema = (services: Service[], currency: string) =>
  v.pipe(
    v.object({
      ...v.omit(BookingEntry, ['id', 'startAt']).entries,
      bookEntryId: chosen(entries.bookEntryId),
      serviceId: chosen(entries.serviceId),
      addOnIds: entries.addOnIds.wrapped,
      date: LocalDate,
      time: chosen(WallTime),
      durationMin: entries.durationMin.wrapped,
      priceCents: typedPrice(currency, MAX_AMOUNT),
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

export type Choices = Pick<EntryValues, 'serviceId' | 'variantId' | 'addOnIds' | 'place'>;

/** Those of an earlier visit's options that are still on the menu. */
export const stillOffered = (
  service: Service | undefined,
  earlier: Pick<Choices, 'variantId' | 'addOnIds'>,
): Omit<Choices, 'place'> => ({
  serviceId: service?.id ?? '',
  variantId: service?.variants.find(({ id }) => id === earlier.variantId)?.id ?? null,
  addOnIds: earlier.addOnIds.filter((kept) => service?.addOns.some(({ id }) => id === kept)),
});

/** The price and duration that her menu gives for these choices, for her to keep or change. */
export function quoted(
  choices: Choices,
  services: Service[],
  { rules, currency }: OwnProvider,
  language: Language,
): Pick<EntryValues, 'priceCents' | 'durationMin'> {
  const service = services.find(({ id }) => id === choices.serviceId);
  const total = service && quote(service, rules, choices);
  return total
    ? {
        priceCents: priceToText(total.priceCents, currency, language),
        durationMin: total.durationMin,
      }
    : { priceCents: '', durationMin: 60 };
}
