import { MAX_WAITING_REQUESTS, type BookingRequest } from '@tresse/contract/bookings/schemas';
import type * as v from 'valibot';

import { notFound, Refusal } from '../../platform/refusal';
import { inTransaction, type Call } from '../../platform/scope';
import { parseDiary } from '../availability/load-diaries';
import { attachPhotos } from '../photos/audience';
import { fileBookings, fileClient } from './file';
import { requireFreeStart } from './free-start';
import { locateHome } from './home-visit';
import { insertBooking } from './insert';
import { lockParties } from './lock';
import { requireBookablePlace, requireQuote } from './offer';
import type { ShownBooking } from './present';
import { findBooking } from './queries';
import { settleAndReadStanding } from './standing';

type Request = v.InferOutput<typeof BookingRequest>;

export function requestBooking(call: Call, request: Request): Promise<ShownBooking> {
  return inTransaction(call, async (call) => {
    const { id, serviceId, photoIds, lookId = null } = request;
    const { expectedPriceCents, expectedDurationMin } = request;
    const { account, provider } = await lockParties(call, serviceId);
    const providerId = provider.userId;
    const startAt = new Date(request.startAt);
    const standing = await settleAndReadStanding(call, {
      id,
      serviceId,
      providerId,
      startAt,
      lookId,
    });
    if (standing.isRetry) return findBooking(call, id);

    if (account.deletedAt) throw new Refusal('signed_out');
    if (account.suspendedAt) throw new Refusal('suspended');
    if (!standing.isListed) throw notFound();
    if (standing.isBlocked) throw new Refusal('blocked');

    await requireBookablePlace(call, provider, request.place);
    const home = request.place === 'client' ? await locateHome(call, provider, request) : null;
    const quote = await requireQuote(call, standing.service, provider, request);
    requireFreeStart(
      parseDiary(standing.diary),
      { ...quote, place: request.place },
      startAt,
      call.now,
    );
    if (expectedPriceCents !== undefined && expectedPriceCents !== quote.priceCents) {
      throw new Refusal('price_changed', { figures: { priceCents: quote.priceCents } });
    }
    if (expectedDurationMin !== undefined && expectedDurationMin !== quote.durationMin) {
      throw new Refusal('duration_changed', { figures: { durationMin: quote.durationMin } });
    }

    const isInstant =
      provider.confirmsReturningClients && standing.hasVisited && !home?.isApproximate;
    if (!isInstant && standing.waitingRequests >= MAX_WAITING_REQUESTS) {
      throw new Refusal('too_many_requests_waiting', { figures: { limit: MAX_WAITING_REQUESTS } });
    }

    await attachPhotos(call, photoIds, { sharedWith: providerId });
    const pair = { providerId, clientId: call.caller.id };
    const person = { name: account.displayName ?? '', unlinked: standing.unlinked };
    const { bookEntryId } = standing;
    const filing = bookEntryId ? { bookEntryId } : await fileClient(call, pair, person);
    await insertBooking(call, {
      ...request,
      beginning: isInstant ? 'instant' : 'requested',
      clientId: call.caller.id,
      ...filing,
      provider,
      service: standing.service,
      lookId: standing.lookId,
      quote,
      startAt,
      home,
    });
    if (standing.hasUnfiled) await fileBookings(call, pair, filing.bookEntryId);
    return findBooking(call, id);
  });
}
