import type { Person } from '@tresse/contract/accounts/schemas';
import type { Page, Paging } from '@tresse/contract/primitives';

import { keysetPage } from '../../platform/db/paging';
import type { Call } from '../../platform/scope';
import { photoOf } from '../photos/select';

export function listBlocks(
  { caller, db }: Call,
  { userId, ...paging }: Paging & { userId?: string },
): Promise<Page<Person>> {
  let blocked = db
    .selectFrom('blocks')
    .innerJoin('users', 'users.id', 'blocks.blockedId')
    .select(['users.id', 'users.displayName', photoOf('users.photoId').as('photo')])
    .where('blockerId', '=', caller.id);
  if (userId) blocked = blocked.where('blockedId', '=', userId);
  return keysetPage(blocked, paging, { by: ['blocks.createdAt', 'users.id'], direction: 'desc' });
}
