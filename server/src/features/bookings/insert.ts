import { deadlineOf } from '@tresse/contract/bookings/lifecycle';
import { MINUTE } from '@tresse/contract/durations';
import type { Quote } from '@tresse/contract/services/quote';
import { sql, type RawBuilder } from 'kysely';

import { prepared, type Param } from '../../platform/db/prepared';
import { enqueuing, specsFor } from '../../platform/jobs/queue';
import { notFound, Refusal } from '../../platform/refusal';
import type { Scope } from '../../platform/scope';
import { sending } from '../../platform/sockets/announce';
import { heldSpan } from '../availability/diary';
import { savingNotices, type News } from '../notifications/notify';
import { savingEntry, type Filing } from './file';
import type { Home } from './home-visit';
import type { Terms } from './lock';
import { copyOf, type ServiceRow } from './offer';
import { jobsOf, writeReminders } from './plan';
import { newsOfBooking } from './tell';

/** The three ways in which a booking begins. */
const BEGINNINGS = {
  requested: { status: 'requested', actor: 'client', tells: 'booking_requested' },
  instant: { status: 'confirmed', actor: 'client', tells: 'booking_instant' },
  entered: { status: 'confirmed', actor: 'provider', tells: 'booking_entered' },
} as const;

interface NewBooking {
  id: string;
  beginning: keyof typeof BEGINNINGS;
  provider: Terms;
  clientId: string | null;
  bookEntryId: string | null;
  newEntry?: Filing['newEntry'];
  service: ServiceRow;
  quote: Quote;
  startAt: Date;
  home: Partial<Home> | null;
  note?: string | null;
  forName?: string | null;
  extraForNames?: string[];
  photoIds?: string[];
  lookId?: string | null;
}

/** Writes a booking whose rules have been checked, under the lock of its diary. */
export async function insertBooking(scope: Scope, draft: NewBooking): Promise<void> {
  const { actor, tells } = BEGINNINGS[draft.beginning];
  const row = rowOf(draft, scope.now);
  insertRow ??= prepareInsert(row);
  const jobs = specsFor(jobsOf(row, scope.now), scope.now);
  // A visit entered after the fact is no news to the client.
  const news = newsOfBooking(row, actor, row.startAt > scope.now ? tells : undefined, scope.now);
  const [inserted] = await insertRow(scope.db, {
    ...row,
    ...news,
    name: draft.newEntry?.name ?? null,
    nameKey: draft.newEntry?.nameKey ?? null,
    actor,
    beginning: draft.beginning,
    jobs,
  });
  if (!inserted)
    throw (await bookingExists(scope, row.id)) ? notFound() : new Refusal('slot_taken');

  await writeReminders(scope, row);
}

type Row = ReturnType<typeof rowOf>;
type Values = Row &
  News &
  Record<'actor' | 'beginning' | 'jobs', string> &
  Record<'name' | 'nameKey', string | null>;

let insertRow: ReturnType<typeof prepareInsert> | undefined;

/** Every row has the same columns, so the first one can name them. */
function prepareInsert(first: Row) {
  return prepared((db, param: Param<Values>) => {
    const columns = Object.keys(first) as (keyof Row)[];
    const values = Object.fromEntries(columns.map((column) => [column, param(column)]));
    return db
      .with('booked', (db) =>
        db
          .insertInto('bookings')
          .values(values as { [Column in keyof Row]: RawBuilder<Row[Column]> })
          // This is what refuses an entered visit that overlaps. A plain insert could deadlock.
          .onConflict((conflict) => conflict.doNothing())
          .returning(['id', 'createdAt']),
      )
      .with('filed', () => savingEntry(db, param))
      .with('saved', () => savingNotices(param('notices'), sql`exists (select from booked)`))
      .insertInto('bookingEvents')
      .columns(['bookingId', 'at', 'actor', 'kind'])
      .expression(sql`select id, created_at, ${param('actor')}, ${param('beginning')} from booked`)
      .returning([enqueuing(param('jobs')).as('jobs'), sending(param('payloads')).as('sent')]);
  });
}

export async function bookingExists({ db }: Scope, id: string): Promise<boolean> {
  return (
    (await db.selectFrom('bookings').select('id').where('id', '=', id).executeTakeFirst()) !==
    undefined
  );
}

function rowOf({ provider, service, quote, startAt, home, ...draft }: NewBooking, now: Date) {
  const place = home ? ('client' as const) : ('salon' as const);
  const timing = {
    status: BEGINNINGS[draft.beginning].status,
    statusChangedAt: now,
    startAt,
    endAt: new Date(+startAt + quote.durationMin * MINUTE),
  };
  return {
    id: draft.id,
    providerId: provider.userId,
    clientId: draft.clientId,
    bookEntryId: draft.bookEntryId,
    enteredByProvider: draft.beginning === 'entered',
    ...timing,
    ...heldSpan(provider, { durationMin: quote.durationMin, place }, startAt),
    deadlineAt: deadlineOf(timing),
    timezone: provider.timezone,
    ...copyOf(service, quote, draft.extraForNames),
    currency: provider.currency,
    place,
    town: home?.town ?? null,
    addressText: home?.addressText ?? null,
    lat: home?.lat ?? null,
    lng: home?.lng ?? null,
    note: draft.note ?? '',
    forName: draft.forName || null,
    photoIds: draft.photoIds ?? [],
    lookId: draft.lookId ?? null,
    createdAt: now,
  };
}
