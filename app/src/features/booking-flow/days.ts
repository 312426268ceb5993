import type { Slots } from '@tresse/contract/availability/schemas';
import { datesFrom, daysBetween } from '@tresse/contract/time/dates';
import { localDateOf } from '@tresse/contract/time/zones';

export type Day = Slots['days'][number];

/** The server's days are the stylist's. These are the reader's, with no gap between them. */
export function daysIn(zone: string, { days }: Slots): Day[] {
  const startsByDate = new Map<string, string[]>(days.map(({ date }) => [date, []]));
  const dateOf = (start: string) => localDateOf(start, zone);
  for (const { starts } of days) {
    // Reading a zone's clock is slow on phones, and most days fall on one date.
    const [first, last] = [starts[0], starts.at(-1)].map((start) => start && dateOf(start));
    for (const start of starts) {
      const date = first && first === last ? first : dateOf(start);
      startsByDate.set(date, [...(startsByDate.get(date) ?? []), start]);
    }
  }

  const dates = [...startsByDate.keys()].sort();
  const [first, last] = [dates[0], dates.at(-1)];
  if (!first || !last) return [];
  const full = new Set(days.filter((day) => day.full).map(({ date }) => date));
  return datesFrom(first, daysBetween(first, last) + 1).map((date) => ({
    date,
    starts: startsByDate.get(date) ?? [],
    full: full.has(date),
  }));
}

export const isFree = ({ starts }: Day): boolean => starts.length > 0;

/** A full day can be opened too, to say so and offer its waitlist. */
export const isOpen = (day: Day): boolean => isFree(day) || day.full;
