import { TREND_WEEKS, type Dashboard } from '@tresse/contract/dashboard/schemas';
import { addDays, firstOfMonth, mondayOf } from '@tresse/contract/time/dates';
import { sql, type Expression } from 'kysely';

import type { Call } from '../../platform/scope';
import { startOfDate } from '../availability/zone';
import { earnedCents } from '../bookings/earned';
import { averageOf } from '../reviews/ratings';

type Here = Pick<Dashboard, 'timezone' | 'currency' | 'date'>;
type MonthFigures = Pick<
  Dashboard,
  | 'monthRevenueCents'
  | 'monthVisitCount'
  | 'monthExpectedCents'
  | 'previousMonthRevenueCents'
  | 'otherMonthRevenue'
>;

/** As a float, which is exact far past 32 bits and which the driver reads as a number. */
const total = (values: Expression<unknown>) => sql<number>`coalesce(sum(${values}), 0)::float8`;

/** Counted from zero, among the periods that begin at these instants. */
const periodOf = (column: string, starts: Date[]) =>
  sql<number>`width_bucket(${sql.ref(column)}, ${starts}::timestamptz[]) - 1`;

/** Her bookings, summed by currency and by the period that they start in. The last date ends them. */
function sumsBetween({ caller, db, now }: Call, timezone: string, dates: string[]) {
  const starts = dates.map((date) => startOfDate(timezone, date));
  const expected = sql`case when status = 'confirmed' and deadline_at > ${now} then price_cents end`;
  return db
    .selectFrom('bookings')
    .select([
      'currency',
      periodOf('startAt', starts).as('period'),
      total(earnedCents(now)).as('cents'),
      total(expected).as('expectedCents'),
      sql<number>`count(${earnedCents(now)})::integer`.as('visitCount'),
    ])
    .where('providerId', '=', caller.id)
    .where('startAt', '>=', new Date(Math.min(...starts.map(Number))))
    .where('startAt', '<', new Date(Math.max(...starts.map(Number))))
    .groupBy(['currency', 'period'])
    .execute();
}

export async function monthFigures(
  call: Call,
  { timezone, currency, date }: Here,
): Promise<MonthFigures> {
  const firsts = [-1, 0, 1].map((months) => firstOfMonth(date, months));
  const sums = await sumsBetween(call, timezone, firsts);
  const [previous, current] = [0, 1].map((period) =>
    sums.find((sum) => sum.period === period && sum.currency === currency),
  );
  return {
    monthRevenueCents: current?.cents ?? 0,
    monthVisitCount: current?.visitCount ?? 0,
    monthExpectedCents: current?.expectedCents ?? 0,
    previousMonthRevenueCents: previous?.cents ?? 0,
    otherMonthRevenue: sums.filter(
      (sum) => sum.period === 1 && sum.currency !== currency && sum.cents > 0,
    ),
  };
}

export async function weeklyFigures(
  call: Call,
  { timezone, currency, date }: Here,
): Promise<Dashboard['weeks']> {
  const nextMonday = addDays(mondayOf(date), 7);
  const mondays = Array.from({ length: TREND_WEEKS }, (_, week) =>
    addDays(nextMonday, 7 * (week - TREND_WEEKS)),
  );
  const [sums, reviews] = await Promise.all([
    sumsBetween(call, timezone, [...mondays, nextMonday]),
    starsSince(
      call,
      mondays.map((monday) => startOfDate(timezone, monday)),
    ),
  ]);
  return mondays.map((monday, week) => {
    const stars = reviews.find(({ period }) => period === week);
    return {
      monday,
      revenueCents:
        sums.find((sum) => sum.period === week && sum.currency === currency)?.cents ?? 0,
      ratingAvg: stars ? averageOf(stars) : null,
    };
  });
}

function starsSince({ caller, db }: Call, starts: Date[]) {
  return db
    .selectFrom('reviews')
    .select([
      periodOf('createdAt', starts).as('period'),
      total(sql.ref('stars')).as('starSum'),
      sql<number>`count(*)::integer`.as('reviewCount'),
    ])
    .where('providerId', '=', caller.id)
    .where('createdAt', '>=', new Date(Math.min(...starts.map(Number))))
    .where('hidden', '=', false)
    .groupBy('period')
    .execute();
}
