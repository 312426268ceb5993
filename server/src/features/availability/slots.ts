import type { availabilityEndpoints } from '@tresse/contract/availability/endpoints';
import type { Slots } from '@tresse/contract/availability/schemas';
import type { Input } from '@tresse/contract/endpoint';
import { placesOffered } from '@tresse/contract/providers/places-offered';
import { quote } from '@tresse/contract/services/quote';
import { sql } from 'kysely';

import { prepared, type Param } from '../../platform/db/prepared';
import { notFound, Refusal } from '../../platform/refusal';
import type { Call, Caller } from '../../platform/scope';
import { isListed, mayPreview } from '../providers/listing';
import { extrasOnOffer } from '../services/extras-on-offer';
import type { Diary, Visit } from './diary';
import { freeStarts } from './free-starts';
import { boundsOf, diaryColumn, parseDiary, windowOfDates, type DiaryBounds } from './load-diaries';
import { writeDay, writeStart } from './write-starts';
import { dayOfDate } from './zone';

const selectOffer = prepared((db, param: Param<DiaryBounds & { id: string; serviceId: string }>) =>
  db
    .selectFrom('services')
    .innerJoin('providers', 'providers.userId', 'services.providerId')
    .innerJoin('users', 'users.id', 'providers.userId')
    .select(['services.priceCents', 'services.durationMin', 'variants', 'addOns', 'active', 'mode'])
    .select([
      'homeVisitFeeCents',
      isListed.as('listed'),
      diaryColumn(param, sql`providers.user_id`).as('diary'),
    ])
    .where('services.id', '=', param('serviceId'))
    .where('services.providerId', '=', param('id'))
    .where(sql<boolean>`users.deleted_at is null`),
);

export async function listSlots(
  call: Call<Caller | null>,
  search: Input<typeof availabilityEndpoints.getSlots>,
): Promise<Slots> {
  const { db, now, caller } = call;
  const { id, serviceId, from, to } = search;
  const bounds = boundsOf(now, windowOfDates(now, from, to));
  const [offer] = await selectOffer(db, { ...bounds, id, serviceId });
  if (!offer || !(offer.listed || mayPreview(caller, id))) throw notFound();

  const places = placesOffered(offer.mode);
  const place = search.place ?? places[0];
  if (!places.includes(place)) throw new Refusal('place_not_offered');
  const quoted =
    offer.active &&
    quote(offer, offer, search, await extrasOnOffer(call, { ...search, providerId: id }));
  if (!quoted) throw new Refusal('service_unavailable');

  return slotsOf(parseDiary(offer.diary), { ...quoted, place }, { now, from, to });
}

/** The free starts as the API gives them. `from` and `to` are the provider's dates, inclusive. */
export function slotsOf(
  diary: Diary,
  visit: Visit,
  { now, from, to }: { now: Date; from?: string; to?: string },
): Slots {
  const search = {
    now,
    firstDay: from ? dayOfDate(from) : undefined,
    lastDay: to ? dayOfDate(to) : undefined,
  };
  const unbooked = freeStarts({ ...diary, bookings: [] }, visit, search);
  return {
    timezone: diary.timezone,
    days: freeStarts(diary, visit, search).map(({ day, starts }, index) => ({
      date: writeDay(day),
      starts: starts.map(writeStart),
      full: starts.length === 0 && Boolean(unbooked[index]?.starts.length),
    })),
  };
}
