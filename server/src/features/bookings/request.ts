import { MAX_WAITING_REQUESTS, type BookingRequest } from '@tresse/contract/bookings/schemas';
import { placesOffered } from '@tresse/contract/providers/places-offered';
import { sql } from 'kysely';
import type * as v from 'valibot';

import { prepared, type Param } from '../../platform/db/prepared';
import { readFlags } from '../../platform/flags';
import { notFound, Refusal } from '../../platform/refusal';
import { inTransaction, type Call } from '../../platform/scope';
import { eitherBlocks } from '../accounts/blocked';
import { boundsOf, diaryColumn, parseDiary, type DiaryBounds } from '../availability/load-diaries';
import { attachPhotos } from '../photos/audience';
import type { ProviderRow } from '../providers/lock';
import { fileBookings, fileClient } from './file';
import { requireFreeStart } from './free-start';
import { locateHome, requireWithinReach, type Home } from './home-visit';
import { insertBooking } from './insert';
import { lockAccount, lockDiary } from './lock';
import { findService, requireQuote } from './offer';
import type { ShownBooking } from './present';
import { findBooking } from './queries';

type Request = v.InferOutput<typeof BookingRequest>;

export function requestBooking(call: Call, request: Request): Promise<ShownBooking> {
  return inTransaction(call, async (call) => {
    const { id, photoIds, expectedPriceCents } = request;
    const service = await findService(call, request.serviceId);
    const { providerId } = service;
    const account = await lockAccount(call, call.caller.id);
    const provider = await lockDiary(call, providerId);
    const startAt = new Date(request.startAt);
    const standing = await readStanding(call, { id, providerId }, startAt);
    if (standing.isRetry) return findBooking(call, id);

    if (account.deletedAt) throw new Refusal('signed_out');
    if (account.suspendedAt) throw new Refusal('suspended');
    if (!standing.isListed) throw notFound();
    if (standing.isBlocked) throw new Refusal('blocked');

    const home = await requirePlace(call, provider, request);
    const quote = requireQuote(service, provider, request);
    requireFreeStart(
      parseDiary(standing.diary),
      { ...quote, place: request.place },
      startAt,
      call.now,
    );
    if (expectedPriceCents !== undefined && expectedPriceCents !== quote.priceCents) {
      throw new Refusal('price_changed', { figures: { priceCents: quote.priceCents } });
    }

    const isInstant = provider.confirmsReturningClients && standing.hasVisited;
    if (!isInstant && standing.waitingRequests >= MAX_WAITING_REQUESTS) {
      throw new Refusal('too_many_requests_waiting', { figures: { limit: MAX_WAITING_REQUESTS } });
    }

    await attachPhotos(call, photoIds, { sharedWith: providerId });
    const pair = { providerId, clientId: call.caller.id };
    const person = { name: account.displayName ?? '', email: call.caller.email };
    const bookEntryId = standing.bookEntryId ?? (await fileClient(call, pair, person));
    if (standing.hasUnfiled) await fileBookings(call, pair, bookEntryId);
    await insertBooking(call, {
      ...request,
      beginning: isInstant ? 'instant' : 'requested',
      clientId: call.caller.id,
      bookEntryId,
      provider,
      service,
      quote,
      startAt,
      home,
    });
    return findBooking(call, id);
  });
}

/** The client's home for a home visit, and null for a visit at the provider's. */
async function requirePlace(
  call: Call,
  provider: ProviderRow,
  request: Request,
): Promise<Home | null> {
  const isOffered =
    placesOffered(provider.mode).includes(request.place) &&
    (request.place === 'salon' || (await readFlags(call)).mobileMode);
  if (!isOffered) throw new Refusal('place_not_offered');
  if (request.place === 'salon') return null;

  const home = await locateHome(call, request);
  requireWithinReach(provider, home);
  return home;
}

interface Standing {
  isRetry: boolean;
  isListed: boolean;
  isBlocked: boolean;
  hasVisited: boolean;
  waitingRequests: number;
  bookEntryId: string | null;
  /** Earlier bookings of hers, whose entry the provider has removed. */
  hasUnfiled: boolean;
  diary: string;
}

const selectStanding = prepared(
  (_, param: Param<DiaryBounds & { id: string; clientId: string; providerId: string }>) => {
    const client = param('clientId');
    const provider = param('providerId');
    return sql<Standing>`
    select
      exists (select from bookings where id = ${param('id')}) as is_retry,
      exists (select from listed_providers where user_id = ${provider}) as is_listed,
      ${eitherBlocks(client, provider)} as is_blocked,
      exists (
        select from bookings
        where provider_id = ${provider} and client_id = ${client} and status = 'completed'
      ) as has_visited,
      (
        select count(*) from bookings
        where client_id = ${client} and start_at > ${param('now')}
          and status = 'requested' and deadline_at > ${param('now')}
      ) as waiting_requests,
      (select id from book_entries where provider_id = ${provider} and user_id = ${client}) as book_entry_id,
      exists (
        select from bookings
        where provider_id = ${provider} and client_id = ${client} and book_entry_id is null
      ) as has_unfiled,
      ${diaryColumn(param, provider)} as diary`;
  },
);

/** Where the client stands with this provider, and her diary around the start, in one round trip. */
async function readStanding(
  { caller, db, now }: Call,
  booking: { id: string; providerId: string },
  startAt: Date,
): Promise<Standing> {
  const [standing] = await selectStanding(db, {
    ...booking,
    ...boundsOf(now, { from: startAt, until: startAt }),
    clientId: caller.id,
  });
  if (!standing) throw new Error('A select without a table returns one row');
  return standing;
}
