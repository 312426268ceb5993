import type { Application } from '@tresse/contract/curation/endpoints';
import type { Page } from '@tresse/contract/primitives';

import { keysetPage } from '../../platform/db/paging';
import type { Answer } from '../../platform/http/route';
import type { Call } from '../../platform/scope';

export function listApplications(
  { db }: Call,
  paging: { cursor?: string; limit: number },
): Promise<Page<Answer<Application>>> {
  const pending = db
    .selectFrom('providers')
    .innerJoin('users', 'users.id', 'providers.userId')
    .select(['users.id', 'displayName', 'town', 'appliedAt'])
    .where('status', '=', 'pending')
    .where('deletedAt', 'is', null)
    .$narrowType<{ displayName: string }>();
  return keysetPage(pending, paging, { by: ['appliedAt', 'userId'], direction: 'asc' });
}
