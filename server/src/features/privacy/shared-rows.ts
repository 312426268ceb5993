import { sql } from 'kysely';

import type { Db } from '../../platform/scope';
import { anyEntryMadeBy, isFiledUnder } from '../bookings/stored';
import { releasePhotos } from '../photos/audience';
import { copied, naming, type Treatment } from './treatment';

// Rows that belong to two people: each may read her side, and the other's side outlives her.

const bookingIdsOf = (db: Db, id: string) =>
  db
    .selectFrom('bookings')
    .select('id')
    .where(naming(id, 'clientId', 'providerId'));

const amongBookingsOf = (db: Db, id: string) => sql<string>`any(array(${bookingIdsOf(db, id)}))`;

const threadIdsOf = (db: Db, id: string) =>
  db
    .selectFrom('threads')
    .select('id')
    .where(naming(id, 'clientId', 'providerId'));

/** A stylist has a claim to a home's address, and to the note, only where she typed them. */
const ifHers = (id: string, column: 'addressText' | 'lat' | 'lng' | 'note' | 'photoIds') =>
  sql`case when client_id = ${id} or entered_by_provider then ${sql.ref(column)} end`.as(column);

export const bookings: Treatment = {
  copy: (db, id) =>
    db
      .selectFrom('bookings')
      .leftJoin('users as client', 'client.id', 'clientId')
      .leftJoin('users as provider', 'provider.id', 'providerId')
      .select(['bookings.id', 'client.displayName as client', 'provider.displayName as provider'])
      .select(['status', 'reason', 'startAt', 'endAt', 'timezone', 'proposedStartAt', 'attendance'])
      .select(['serviceName', 'variantName', 'addOns', 'priceCents', 'paidCents', 'currency'])
      .select(['place', 'town', 'forName', 'lookId', 'disputedAt', 'bookings.createdAt'])
      .select(['extras', 'extraForNames'])
      .select(sql`case when provider_id = ${id} then book_entry_id end`.as('bookEntryId'))
      .select(
        (['addressText', 'lat', 'lng', 'note', 'photoIds'] as const).map((column) =>
          ifHers(id, column),
        ),
      )
      .where(naming(id, 'clientId', 'providerId'))
      .orderBy('startAt'),
  async erase({ db }, id) {
    // What was entered during a block was never hers to read, but it may name her all the same.
    const hers = db
      .updateTable('bookings')
      .where((eb) => eb.or([naming(id, 'clientId', 'providerId'), isFiledUnder(id)]));
    await hers
      .set({ town: null, addressText: null, lat: null, lng: null, forName: null })
      .set({ extraForNames: [], photoIds: [], lookId: null })
      .where((eb) => eb.or([eb('clientId', '=', id), eb('enteredByProvider', '=', true)]))
      .execute();
    // Free text may name her, whoever wrote it.
    await hers.set({ note: '', reason: null }).execute();
  },
};

export const bookingEvents: Treatment = {
  copy: (db, id) =>
    db
      .selectFrom('bookingEvents')
      .selectAll()
      .where('bookingId', 'in', bookingIdsOf(db, id))
      .orderBy('id'),
};

export const reminders: Treatment = {
  copy: (db, id) =>
    db
      .selectFrom('reminders')
      .selectAll()
      .where('bookingId', 'in', bookingIdsOf(db, id).where('clientId', '=', id)),
};

export const reviews: Treatment = {
  copy: (db, id) =>
    db
      .selectFrom('reviews')
      .select([
        'bookingId',
        'stars',
        'text',
        'photoIds',
        'reply',
        'repliedAt',
        'hidden',
        'createdAt',
      ])
      .where(naming(id, 'clientId', 'providerId'))
      .where((eb) => eb.or([eb('clientId', '=', id), eb('hidden', '=', false)])),
  async erase(scope, id) {
    const { db } = scope;
    await db
      .updateTable('reviews')
      .set({ clientId: null, photoIds: [] })
      .where('clientId', '=', id)
      .execute();

    // With her profile gone they have no reader. The row stays, so that the visit stays reviewed.
    const aboutHer = await db
      .selectFrom('reviews')
      .select('photoIds')
      .where('providerId', '=', id)
      .execute();
    await releasePhotos(
      scope,
      aboutHer.flatMap(({ photoIds }) => photoIds),
    );
    await db
      .updateTable('reviews')
      .set({ text: '', photoIds: [], reply: null, repliedAt: null })
      .where('providerId', '=', id)
      .execute();
  },
};

/** A conversation goes whole, since either side of it may hold her name or her address. */
export const messages: Treatment = {
  copy: (db, id) =>
    db
      .selectFrom('messages')
      .innerJoin('users', 'users.id', 'senderId')
      .select([
        'threadId',
        'displayName as sender',
        'text',
        'messages.photoId',
        'messages.createdAt',
      ])
      .where('threadId', 'in', threadIdsOf(db, id))
      .where((eb) => eb.or([eb('senderId', '=', id), eb('hidden', '=', false)]))
      .orderBy('threadId')
      .orderBy('seq'),
  async erase(scope, id) {
    const { db } = scope;
    const pictures = await db
      .selectFrom('messages')
      .select('photoId')
      .where('threadId', 'in', threadIdsOf(db, id))
      .where('photoId', 'is not', null)
      .$narrowType<{ photoId: string }>()
      .execute();
    await releasePhotos(
      scope,
      pictures.map(({ photoId }) => photoId),
    );
    await db.deleteFrom('threads').where('id', 'in', threadIdsOf(db, id)).execute();
  },
};

/** A stylist's notes on a client are the stylist's, so only she gets a copy. */
export const bookEntries: Treatment = {
  ...copied('bookEntries', 'providerId', [
    'id',
    'name',
    'phone',
    'email',
    'notes',
    'origin',
    'createdAt',
  ]),
  async erase({ db }, id) {
    await db
      .deleteFrom('bookEntries')
      .where((eb) => eb.or([eb('providerId', '=', id), eb('id', '=', anyEntryMadeBy(id))]))
      .execute();
    await db.updateTable('bookEntries').set({ userId: null }).where('userId', '=', id).execute();
  },
};

export const reports: Treatment = {
  ...copied('reports', 'reporterId', ['subject', 'reason', 'text', 'createdAt']),
  async erase({ db }, id) {
    // Leaving does not withdraw a report: it stays, without her words.
    await db
      .updateTable('reports')
      .set({ text: '' })
      .where((eb) =>
        eb.or([eb('reporterId', '=', id), eb('subjectId', '=', amongBookingsOf(db, id))]),
      )
      .execute();
    // A review that she wrote and a no-show outlive her, and still need a decision.
    const dismissal = db
      .updateTable('reports')
      .set({ outcome: 'dismiss' })
      .where('outcome', 'is', null);
    await dismissal
      .where('reportedId', '=', id)
      .where('subject', 'not in', ['review', 'no_show'])
      .execute();
    await dismissal
      .where('subjectId', 'in', db.selectFrom('reviews').select('id').where('providerId', '=', id))
      .execute();
    await db
      .updateTable('reports')
      .set({ text: '', reportedId: null })
      .where('reportedId', '=', id)
      .execute();
  },
};

export const curatorActions: Treatment = {
  // She is told neither of a report that came to nothing, nor what curators wrote for each other.
  copy: (db, id) =>
    db
      .selectFrom('curatorActions')
      .select(['action', 'subject', 'at'])
      .select(sql`case when action in ('approve', 'reject', 'suspend') then note end`.as('note'))
      .where('userId', '=', id)
      .where(sql<boolean>`(action not in ('keep', 'dismiss') or subject = 'no_show')`),
  erase: ({ db }, id) =>
    db
      .updateTable('curatorActions')
      .set({ note: '' })
      .where((eb) => eb.or([eb('userId', '=', id), eb('subjectId', '=', amongBookingsOf(db, id))]))
      .execute(),
};
