import type { endpoints } from '@tresse/contract/endpoints';
import type { Input } from '@tresse/contract/endpoint';
import { lapseOf, type EventKind } from '@tresse/contract/bookings/lifecycle';
import { saidOnce } from '@tresse/contract/bookings/preparations';
import type { BookingDetail, Preparation } from '@tresse/contract/bookings/schemas';
import type { Photo } from '@tresse/contract/photos/schemas';
import type { Page } from '@tresse/contract/primitives';
import { sql, type ExpressionBuilder } from 'kysely';

import { keysetPage } from '../../platform/db/paging';
import { prepared, type Param } from '../../platform/db/prepared';
import type { DB } from '../../platform/db/schema.generated';
import type { Answer } from '../../platform/http/route';
import { notFound } from '../../platform/refusal';
import type { Call, Db } from '../../platform/scope';
import { photoOf, photosOf } from '../photos/select';
import { isProposalGone } from './new-time';
import { present, type ShownBooking } from './present';
import { belongsTo, sideOf, storedBookings } from './stored';

const LOOK = sql<Photo | null>`(
  select ${photoOf('look.photoId')} from portfolio_items look where look.id = bookings.look_id
)`;

/** From the rows at hand: asked of `listed_providers`, a long history has them all read into a hash. */
const IS_LISTED = sql<boolean>`is_listed(providers.status, provider.suspended_at, provider.deleted_at)`;

/** As by a suspension. Its status then names the side that was suspended. */
const ENDED_BY_CURATOR = sql<boolean>`(
  bookings.status in ('declined', 'cancelled_client', 'cancelled_provider') and exists (
    select from booking_events where booking_id = bookings.id and actor = 'curator'
      and kind in ('declined', 'withdrawn', 'cancelled') offset 0
  )
)`;

/** Bookings with what `present` needs of both parties. */
export function joinedBookings(db: Db) {
  return storedBookings(db)
    .innerJoin('providers', 'providers.userId', 'bookings.providerId')
    .innerJoin('users as provider', 'provider.id', 'bookings.providerId')
    .leftJoin('users as client', 'client.id', 'bookings.clientId')
    .leftJoin('bookEntries', 'bookEntries.id', 'bookings.bookEntryId')
    .select([
      'provider.displayName as providerName',
      photoOf('provider.photoId').as('providerPhoto'),
      IS_LISTED.as('providerIsListed'),
      'client.displayName as clientName',
      photoOf('client.photoId').as('clientPhoto'),
      'bookEntries.name as bookName',
      LOOK.as('look'),
      ENDED_BY_CURATOR.as('endedByCurator'),
      'providers.town as salonTown',
      'providers.addressText as salonAddress',
      'providers.addressIsPublic as salonIsPublic',
      'providers.exactLat as salonLat',
      'providers.exactLng as salonLng',
    ]);
}

const selectOwn = prepared((db, param: Param<{ id: string; callerId: string }>) =>
  joinedBookings(db)
    .where('bookings.id', '=', param('id'))
    .where((eb) =>
      eb(param('callerId'), 'in', [eb.ref('bookings.clientId'), eb.ref('bookings.providerId')]),
    ),
);

export async function findBooking({ caller, db, now }: Call, id: string): Promise<ShownBooking> {
  const [booking] = await selectOwn(db, { id, callerId: caller.id });
  if (!booking) throw notFound();
  return present(booking, sideOf(caller), now);
}

export async function getBooking(
  call: Call,
  { id }: { id: string },
): Promise<Answer<BookingDetail>> {
  const { caller, db, now } = call;
  const booking = await joinedBookings(db)
    .select([
      sql<Preparation[]>`preparations_of(service_id, service_name, extras)`.as('preparations'),
      sql<string | null>`(
        select text from reports
        where (subject_id, subject, reporter_id) = (bookings.id, 'no_show', ${caller.id}) and outcome is null
      )`.as('statement'),
      photosOf('bookings.photoIds').as('photos'),
    ])
    .where('bookings.id', '=', id)
    .where(belongsTo(caller))
    .executeTakeFirstOrThrow(notFound);
  const history = await historyOf(db, id);
  const reminders = await db
    .selectFrom('reminders')
    .select(['kind', 'sendAt'])
    .where('bookingId', '=', id)
    .where('sentAt', 'is', null)
    .orderBy('sendAt')
    .execute();

  const shown = present(booking, sideOf(caller), now);
  const lapse = lapseOf(booking, now);
  if (lapse?.step.event) {
    history.push({
      at: lapse.at,
      actor: 'system',
      kind: lapse.step.event,
      startAt: null,
      amountCents: shown.paidCents,
    });
  }
  return {
    ...booking,
    ...shown,
    preparations: saidOnce(booking.preparations),
    proposalIsGone: await isProposalGone(call, booking),
    history,
    reminders,
  };
}

export function historyOf(db: Db, bookingId: string) {
  return db
    .selectFrom('bookingEvents')
    .select(['at', 'actor', 'kind', 'startAt', 'amountCents'])
    .$narrowType<{ kind: EventKind }>()
    .where('bookingId', '=', bookingId)
    .orderBy('id')
    .execute();
}

type Search = Input<typeof endpoints.listBookings>;

export async function listBookings(
  { caller, db, now }: Call,
  search: Search,
): Promise<Page<ShownBooking>> {
  const { view, userId, bookEntryId } = search;
  const side = sideOf(caller);
  let query = joinedBookings(db).where(belongsTo(caller));
  if (view) query = query.where(inView(view, now));
  if (userId)
    query = query.where(
      side === 'client' ? 'bookings.providerId' : 'bookings.clientId',
      '=',
      userId,
    );
  if (bookEntryId)
    query = query
      .where('bookEntries.id', '=', bookEntryId)
      .where('bookEntries.providerId', '=', caller.id);

  const page = await keysetPage(query, search, {
    by: [view === 'requests' ? 'bookings.deadlineAt' : 'bookings.startAt', 'bookings.id'],
    direction: view === undefined || view === 'past' ? 'desc' : 'asc',
  });
  return { ...page, items: page.items.map((booking) => present(booking, side, now)) };
}

export function inView(view: NonNullable<Search['view']>, now: Date) {
  return (eb: ExpressionBuilder<DB, 'bookings'>) => {
    const open = eb('bookings.deadlineAt', '>', now);
    const over = eb('bookings.endAt', '<=', now);
    switch (view) {
      case 'requests':
        return open.and('bookings.status', '=', 'requested');
      case 'upcoming':
        return open.and(eb.not(over));
      case 'to_close':
        return open.and(over);
      case 'past':
        return eb.or([eb('bookings.deadlineAt', 'is', null), eb.not(open), over]);
    }
  };
}
