import { marginsOf } from '@tresse/contract/availability/margins';
import { DAY, MINUTE } from '@tresse/contract/durations';

/** Half-open, in milliseconds since 1970. */
export interface Span {
  from: number;
  until: number;
}

/** Minutes after midnight on the provider's clock, up to 1440. */
export interface WallRange {
  startMin: number;
  endMin: number;
}

/** The span that a booking holds, and when the visit itself starts. */
export interface HeldSpan extends Span {
  start: number;
}

/** Everything that decides when a provider is free. Lists may be in any order and may overlap. */
export interface Diary {
  timezone: string;
  noticeMin: number;
  pauseMin: number;
  travelMin: number;
  /** The most visits that may start on one day. */
  dailyCap: number | null;
  /** When not empty, the only minutes of the day at which a visit may start. */
  fixedStarts: number[];
  hours: (WallRange & { weekday: number })[];
  extraHours: (WallRange & { day: number })[];
  timeOff: Span[];
  bookings: HeldSpan[];
}

/** With all its add-ons and extras. A diary is loaded only that far around the starts asked about. */
export const LONGEST_VISIT = DAY;

export interface Visit {
  durationMin: number;
  place: 'salon' | 'client';
}

/** The time that the provider spends on the road before a visit, and again after it. */
export const travelTime = (diary: Diary, visit: Visit): number =>
  marginsOf(diary, visit.place).journey * MINUTE;

/** What a visit keeps from other visits: itself, the journey both ways and the pause after. */
export function heldSpan(
  rules: Pick<Diary, 'travelMin' | 'pauseMin'>,
  visit: Visit,
  startAt: Date,
): { blockedFrom: Date; blockedUntil: Date } {
  const { journey, pause } = marginsOf(rules, visit.place);
  const end = startAt.getTime() + visit.durationMin * MINUTE;
  return {
    blockedFrom: new Date(startAt.getTime() - journey * MINUTE),
    blockedUntil: new Date(end + (journey + pause) * MINUTE),
  };
}

/** A booked visit and its journeys, which are as long each way. Only her pause may run past them. */
export const busySpan = ({
  blockedFrom,
  startAt,
  endAt,
}: Record<'blockedFrom' | 'startAt' | 'endAt', Date>): { from: number; until: number } => ({
  from: +blockedFrom,
  until: +endAt + (+startAt - +blockedFrom),
});

/** For moving a booking, which must not stand in its own way. No other has the same start. */
export const withoutBooking = (diary: Diary, { startAt }: { startAt: Date }): Diary => ({
  ...diary,
  bookings: diary.bookings.filter(({ start }) => start !== +startAt),
});
