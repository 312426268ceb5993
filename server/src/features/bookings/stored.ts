import type { Side } from '@tresse/contract/bookings/lifecycle';
import { QUARTER_HOUR } from '@tresse/contract/durations';
import { sql, type ExpressionBuilder, type Selectable } from 'kysely';

import type { DB } from '../../platform/db/schema.generated';
import type { Caller, Db } from '../../platform/scope';

/** A row of `bookings`, with the other facts that the lifecycle asks about. */
export type StoredBooking = Selectable<DB['bookings']> & {
  reviewed: boolean;
  providerHasLeft: boolean;
};

export type Held = Pick<StoredBooking, 'blockedFrom' | 'blockedUntil'>;

/** Without `offset 0`, a long history may have the planner read every review into a hash. */
const IS_REVIEWED = sql<boolean>`exists (select from reviews where booking_id = bookings.id offset 0)`;

const PROVIDER_HAS_LEFT = sql<boolean>`(bookings.status = 'completed' and exists (
  select from users where users.id = bookings.provider_id and deleted_at is not null offset 0
))`;

export function storedBookings(db: Db) {
  return db
    .selectFrom('bookings')
    .selectAll('bookings')
    .select([IS_REVIEWED.as('reviewed'), PROVIDER_HAS_LEFT.as('providerHasLeft')]);
}

export const sideOf = (caller: Caller): Side =>
  caller.role === 'provider' ? 'provider' : 'client';

export function belongsTo(caller: Caller) {
  return (eb: ExpressionBuilder<DB, 'bookings'>) =>
    eb(sideOf(caller) === 'provider' ? 'bookings.providerId' : 'bookings.clientId', '=', caller.id);
}

/** Follows `id =`. The entries that her own bookings made in stylists' books, which leave with her. */
export const anyEntryMadeBy = (userId: string) => sql<string>`any(array(
  select id from book_entries where user_id = ${userId} and origin = 'booking'
))`;

/** This includes those entered while she could not be reached, which name no account. */
export const isFiledUnder = (userId: string) =>
  sql<boolean>`bookings.book_entry_id = ${anyEntryMadeBy(userId)}`;

/** The statuses in which a booking takes up the diary, as in the constraint against overlaps. */
const HOLDING = ['requested', 'confirmed', 'completed', 'no_show'] as const;

/** Written as the constraint's own expression, so that its index answers. */
export function holdsTimeBetween(from: Date, until: Date) {
  return sql<boolean>`(
    bookings.status in (${sql.join(HOLDING.map((status) => sql.lit(status)))})
    and tstzrange(bookings.blocked_from, bookings.blocked_until) && tstzrange(${from}, ${until})
  )`;
}

export const lastQuarter = (time: number): number => time - (time % QUARTER_HOUR);

/** The journey back and the break keep their lengths. */
export const endingAt = ({ endAt, blockedUntil }: StoredBooking, end: number) => ({
  endAt: new Date(end),
  blockedUntil: new Date(end + (+blockedUntil - +endAt)),
});
