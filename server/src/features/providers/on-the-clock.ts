import { wallTimeOfMinute } from '@tresse/contract/time/dates';

interface StoredRange {
  startMinute: number;
  endMinute: number;
}

/** A row of weekly or extra hours as the contract gives it: minute 570 is `09:30`. */
export function onTheClock<Row extends StoredRange>({ startMinute, endMinute, ...rest }: Row) {
  return { ...rest, start: wallTimeOfMinute(startMinute), end: wallTimeOfMinute(endMinute) };
}
