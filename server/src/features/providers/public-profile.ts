import { Id } from '@tresse/contract/primitives';
import type { ProviderProfile } from '@tresse/contract/providers/schemas';
import { sql } from 'kysely';
import { jsonArrayFrom } from 'kysely/helpers/postgres';
import * as v from 'valibot';

import { prepared, type Param } from '../../platform/db/prepared';
import { notFound } from '../../platform/refusal';
import type { Caller, Db, Scope } from '../../platform/scope';
import { photoOf } from '../photos/select';
import { isListed, mayPreview } from './listing';
import { onTheClock } from './on-the-clock';
import { SERVICE_COLUMNS } from './service-columns';

const profiles = (db: Db) =>
  db
    .selectFrom('providers')
    .innerJoin('users', 'users.id', 'providers.userId')
    .leftJoin('ratings', 'ratings.providerId', 'providers.userId')
    .select(['users.id', 'handle', 'bio', 'skills', 'mode', 'town', 'lat', 'lng', 'timezone'])
    .select(['currency', 'travelRadiusKm', 'homeVisitFeeCents', isListed.as('listed')])
    .select((eb) => [
      sql<string>`coalesce(users.display_name, '')`.as('displayName'),
      photoOf('users.photoId').as('photo'),
      sql<string | null>`case when address_is_public then address_text end`.as('salonAddress'),
      sql<number | null>`round(star_sum::numeric / nullif(review_count, 0), 2)`.as('ratingAvg'),
      sql<number>`coalesce(review_count, 0)`.as('ratingCount'),
      sql<number[]>`coalesce(breakdown, '{0,0,0,0,0}')`.as('ratingBreakdown'),
      jsonArrayFrom(
        eb
          .selectFrom('services')
          .select(SERVICE_COLUMNS)
          .whereRef('services.providerId', '=', 'providers.userId')
          .where(sql<boolean>`active`)
          .orderBy('position'),
      ).as('services'),
      jsonArrayFrom(
        eb
          .selectFrom('portfolioItems as item')
          .innerJoin('photos', 'photos.id', 'item.photoId')
          .leftJoin('services', (join) =>
            join.onRef('services.id', '=', 'item.serviceId').on(sql<boolean>`services.active`),
          )
          .select(['item.id', 'item.caption', 'item.skill', 'services.id as serviceId'])
          .select(photoOf('item.photoId').$notNull().as('photo'))
          .whereRef('item.providerId', '=', 'providers.userId')
          .where(sql<boolean>`not photos.hidden and photos.audience <> 'nobody'`)
          .orderBy('item.position'),
      ).as('portfolio'),
      jsonArrayFrom(
        eb
          .selectFrom('weeklyHours')
          .select(['weekday', 'startMinute', 'endMinute'])
          .whereRef('weeklyHours.providerId', '=', 'providers.userId')
          .orderBy('weekday')
          .orderBy('startMinute'),
      ).as('hours'),
    ])
    .where('users.deletedAt', 'is', null);

const selectById = prepared((db, param: Param<{ id: string }>) =>
  profiles(db).where('providers.userId', '=', param('id')),
);
const selectByHandle = prepared((db, param: Param<{ id: string }>) =>
  profiles(db).where('handle', '=', param('id')),
);

/** `id` is her id or her handle. */
export async function readProfile(
  { db, caller }: Pick<Scope, 'db'> & { caller: Caller | null },
  { id }: { id: string },
): Promise<ProviderProfile> {
  const [found] = await (v.is(Id, id) ? selectById : selectByHandle)(db, { id });
  if (!found) throw notFound();
  const { listed, hours, ...profile } = found;
  if (!listed && !mayPreview(caller, profile.id)) throw notFound();

  return { ...profile, hours: hours.map(onTheClock) };
}
