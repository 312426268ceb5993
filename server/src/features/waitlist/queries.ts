import type { Wait } from '@tresse/contract/waitlist/schemas';
import { sql } from 'kysely';

import type { Call, Scope } from '../../platform/scope';
import { eitherBlocks } from '../accounts/blocked';
import { photoOf } from '../photos/select';

const BOOKED_THAT_DAY = sql`
  select from bookings
  where bookings.provider_id = waits.provider_id
    and bookings.start_at >= waits.day_start and bookings.start_at < waits.day_end`;

/** Of a row of `bookings`: when it took its present time. */
const PLACED_AT = sql`coalesce(
  (select max(at) from booking_events where booking_id = bookings.id and kind = 'moved'), bookings.created_at
)`;

/** Once the time she was told of has passed, or may have gone to someone else, the next one is news again. */
export const isStillTold = (now: Date) => sql<boolean>`(
  waits.told_at is not null and waits.told_until >= ${now}
  and not exists (${BOOKED_THAT_DAY} and ${PLACED_AT} > waits.told_at)
)`;

/** The waits that can still lead to a booking, and have not led to one. */
export function openWaits({ db, now }: Scope) {
  const isServed = sql<boolean>`exists (
    ${BOOKED_THAT_DAY} and bookings.client_id = waits.client_id and ${PLACED_AT} > waits.created_at
  )`;
  return db
    .selectFrom('waits')
    .innerJoin('listedProviders as provider', 'provider.userId', 'waits.providerId')
    .innerJoin('services', 'services.id', 'waits.serviceId')
    .where('waits.dayEnd', '>', now)
    .where('services.active', '=', true)
    .where((eb) => eb.not(eb.or([isServed, eitherBlocks('waits.clientId', 'waits.providerId')])));
}

export async function listWaits(call: Call): Promise<{ items: Wait[] }> {
  const items = await openWaits(call)
    .select(['waits.id', 'waits.date', 'waits.providerId', 'waits.serviceId'])
    .select(['waits.variantId', 'waits.addOnIds', 'waits.extraIds', 'waits.place'])
    .select('services.name as serviceName')
    .select(['provider.displayName as providerName', isStillTold(call.now).as('opened')])
    .select(photoOf('provider.photoId').as('providerPhoto'))
    .where('waits.clientId', '=', call.caller.id)
    .orderBy('waits.date')
    .orderBy('waits.id')
    .execute();
  return { items };
}
