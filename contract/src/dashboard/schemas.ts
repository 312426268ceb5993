import * as v from 'valibot';

import { Booking } from '../bookings/schemas';
import { LocalDate } from '../primitives';

export const TREND_WEEKS = 12;

const Week = v.object({
  monday: LocalDate,
  revenueCents: v.number(),
  /** Of the reviews written that week. Null without any. */
  ratingAvg: v.nullable(v.number()),
});

/** Days, weeks and months are those of her zone, and amounts are in her present currency. */
export const Dashboard = v.object({
  timezone: v.string(),
  currency: v.string(),
  date: LocalDate,

  requestCount: v.number(),
  /** The most urgent few. */
  requests: v.array(Booking),
  /** The visits for which a client suggests a new time. */
  moves: v.array(Booking),
  /** The agreed visits that start today. */
  today: v.array(Booking),
  /** Her no-shows that a client disputes, until a curator has decided. */
  disputes: v.array(Booking),
  /** On other days: visits to close, and "Still on?" left unanswered. */
  followUps: v.array(Booking),

  monthRevenueCents: v.number(),
  monthVisitCount: v.number(),
  /** This month's confirmed visits that are not completed yet. */
  monthExpectedCents: v.number(),
  previousMonthRevenueCents: v.number(),
  /** What this month brought in a currency that she has since left. */
  otherMonthRevenue: v.array(v.object({ currency: v.string(), cents: v.number() })),

  ratingAvg: v.nullable(v.number()),
  ratingCount: v.number(),
  /** Oldest first, ending with this week. */
  weeks: v.array(Week),
});
export type Dashboard = v.InferOutput<typeof Dashboard>;
