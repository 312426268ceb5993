import { placesBookable } from '@tresse/contract/providers/places-offered';
import type { Wait } from '@tresse/contract/waitlist/schemas';
import { sql } from 'kysely';

import { readFlags } from '../../platform/flags';
import type { Call, Scope } from '../../platform/scope';
import { eitherBlocks } from '../accounts/blocked';
import { diaryOfRow } from '../availability/load-diaries';
import { photoOf } from '../photos/select';
import { extrasOnOffer } from '../services/extras-on-offer';
import { visitThatFits } from './room';

const ON_THAT_DAY = sql`(bookings.start_at >= waits.day_start and bookings.start_at < waits.day_end)`;
const IS_CALLED_OFF = sql`(bookings.status in ('declined', 'cancelled_client', 'cancelled_provider')
  and bookings.status_changed_at > waits.created_at)`;

/**
 * Since she joined, a booking of hers with that stylist has come onto that day, left it or been
 * called off. She then has her time, or knows of the one that was freed.
 */
export const IS_SETTLED = sql<boolean>`exists (
  select from bookings
  where (bookings.client_id, bookings.provider_id) = (waits.client_id, waits.provider_id)
    and case when bookings.id = any(waits.earlier_booking_ids)
      then not ${ON_THAT_DAY} or ${IS_CALLED_OFF}
      else ${ON_THAT_DAY}
    end
)`;

export type Which = { clientId: string } | { providerId: string } | { ids: string[] };

/**
 * The waits that can still lead to a booking and have not led to one, soonest first. `fitting` is
 * the visit, if its day has room for it now.
 */
export async function openWaits(scope: Scope, which: Which) {
  const waits = await scope.db
    .selectFrom('waits')
    .innerJoin('users as client', 'client.id', 'waits.clientId')
    .innerJoin('listedProviders as provider', 'provider.userId', 'waits.providerId')
    .innerJoin('services', 'services.id', 'waits.serviceId')
    .selectAll('waits')
    .select(['services.name as serviceName', 'services.priceCents', 'services.durationMin'])
    .select(['variants', 'addOns', 'provider.mode', 'provider.homeVisitFeeCents'])
    .select('provider.displayName as providerName')
    .select(photoOf('provider.photoId').as('providerPhoto'))
    .select(diaryOfRow(scope.now, 'waits.providerId', 'waits.dayStart', 'waits.dayEnd').as('diary'))
    .where((eb) => {
      if ('ids' in which) return eb('waits.id', 'in', which.ids);
      if ('clientId' in which) return eb('waits.clientId', '=', which.clientId);
      return eb('waits.providerId', '=', which.providerId);
    })
    .where('waits.dayEnd', '>', scope.now)
    .where('services.active', '=', true)
    .where('client.suspendedAt', 'is', null)
    .where('client.deletedAt', 'is', null)
    .where((eb) => eb.not(eb.or([IS_SETTLED, eitherBlocks('waits.clientId', 'waits.providerId')])))
    .orderBy('waits.date')
    .orderBy('waits.id')
    .execute();
  const { mobileMode } = await readFlags(scope);
  const onOffer = await extrasOnOffer(scope, ...waits);
  return waits
    .filter(({ mode, place }) => placesBookable(mode, mobileMode).includes(place))
    .map((wait) => ({ ...wait, fitting: visitThatFits(wait, onOffer, scope.now) }));
}

export async function listWaits(call: Call): Promise<{ items: Wait[] }> {
  const waits = await openWaits(call, { clientId: call.caller.id });
  return { items: waits.map((wait) => ({ ...wait, opened: wait.fitting !== null })) };
}
