import { CHECKLIST_PHOTOS, type OwnProvider } from '@tresse/contract/providers/schemas';
import { wallTimeOfMinute } from '@tresse/contract/time/dates';
import { sql } from 'kysely';

import type { Answer } from '../../platform/http/route';
import type { Call } from '../../platform/scope';
import { profileNeeded } from './lock';

const checklist = sql<OwnProvider['checklist']>`json_build_object(
  'photo', exists (select from photos where id = users.photo_id and not hidden),
  'bio', providers.bio <> '',
  'services', exists (select from services where provider_id = providers.user_id and active),
  'hours', exists (select from weekly_hours where provider_id = providers.user_id),
  'portfolio', ${sql.lit(CHECKLIST_PHOTOS)} <= (
    select count(*) from portfolio_items join photos on photos.id = portfolio_items.photo_id
    where provider_id = providers.user_id and not photos.hidden
  )
)`;

export async function readOwnProvider({ db, caller }: Call): Promise<Answer<OwnProvider>> {
  const { pauseMin, travelMin, homeVisitFeeCents, noticeHours, dailyCap, ...rest } = await db
    .selectFrom('providers')
    .innerJoin('users', 'users.id', 'providers.userId')
    .select(['users.id', 'handle', 'status', 'curatorNote', 'appliedAt', 'bio', 'skills', 'mode'])
    .select(['addressText', 'addressIsPublic', 'exactLat as lat', 'exactLng as lng', 'town'])
    .select(['travelRadiusKm', 'countryCode', 'timezone', 'currency', checklist.as('checklist')])
    .select(['pauseMin', 'travelMin', 'homeVisitFeeCents', 'noticeHours', 'dailyCap'])
    .select(['fixedStartMinutes', 'confirmsReturningClients'])
    .where('userId', '=', caller.id)
    .executeTakeFirstOrThrow(profileNeeded);
  const { fixedStartMinutes, confirmsReturningClients, ...profile } = rest;

  return {
    ...profile,
    rules: {
      pauseMin,
      travelMin,
      homeVisitFeeCents,
      noticeHours,
      dailyCap,
      fixedStarts: fixedStartMinutes.map(wallTimeOfMinute),
      confirmsReturningClients,
    },
  };
}
