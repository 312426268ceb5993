import type { Application } from '@tresse/contract/curation/schemas';
import type { Page, Paging } from '@tresse/contract/primitives';

import { keysetPage } from '../../platform/db/paging';
import type { Answer } from '../../platform/http/route';
import { inTransaction, type Call, type Db } from '../../platform/scope';
import { photoOf } from '../photos/select';
import { approveApplication, rejectApplication } from '../providers/application';
import { record } from './log';

export function pendingApplications(db: Db) {
  return db
    .selectFrom('providers')
    .innerJoin('users', 'users.id', 'providers.userId')
    .where('status', '=', 'pending')
    .where('suspendedAt', 'is', null)
    .where('deletedAt', 'is', null);
}

export function listApplications({ db }: Call, paging: Paging): Promise<Page<Answer<Application>>> {
  const pending = pendingApplications(db)
    .select(['users.id', 'displayName', 'town', 'appliedAt', 'curatorNote'])
    .select(photoOf('users.photoId').as('photo'));
  return keysetPage(pending, paging, { by: ['appliedAt', 'userId'], direction: 'asc' });
}

const VERDICTS = { approve: approveApplication, reject: rejectApplication };

export function decideApplication(
  call: Call,
  action: keyof typeof VERDICTS,
  { id, note }: { id: string; note?: string | null },
): Promise<void> {
  return inTransaction(call, async (call) => {
    const changed = await VERDICTS[action](call, { id, note });
    if (changed) await record(call, { action, userId: id, note });
  });
}
