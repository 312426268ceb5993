import { DAY, QUARTER_HOUR } from '@tresse/contract/durations';

import { dateOfDay } from './zone';

/**
 * Writing a thousand instants costs far more than finding them, and every answer draws on the same
 * few thousand quarter hours. Only days within the horizon get here, so this gains one a day.
 */
const written = new Map<number, { date: string; quarters: string[] }>();

function textsOf(day: number) {
  let texts = written.get(day);
  if (!texts) {
    const quarters = Array.from({ length: DAY / QUARTER_HOUR }, (_, quarter) =>
      new Date(day * DAY + quarter * QUARTER_HOUR).toISOString(),
    );
    written.set(day, (texts = { date: dateOfDay(day), quarters }));
  }
  return texts;
}

export const writeDay = (day: number): string => textsOf(day).date;

export function writeStart(start: number): string {
  const day = Math.floor(start / DAY);
  return textsOf(day).quarters[(start - day * DAY) / QUARTER_HOUR] ?? new Date(start).toISOString();
}
