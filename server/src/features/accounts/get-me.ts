import type { Me } from '@tresse/contract/accounts/schemas';

import { prepared, type Param } from '../../platform/db/prepared';
import { Refusal } from '../../platform/refusal';
import type { Call } from '../../platform/scope';
import { photoOf } from '../photos/select';
import { roleOf } from './roles';

const findAccount = prepared((db, param: Param<{ id: string }>) =>
  db
    .selectFrom('users')
    .leftJoin('clientProfiles as home', 'home.userId', 'users.id')
    .leftJoin('providers', 'providers.userId', 'users.id')
    .select([
      'users.id',
      'users.email',
      'users.role',
      'users.displayName',
      'users.language',
      'users.notificationsEnabled',
      'users.suspendedAt',
      'users.suspensionReason',
      photoOf('users.photoId').as('photo'),
      'home.addressText',
      'home.lat',
      'home.lng',
      'providers.status as providerStatus',
      'providers.timezone',
    ])
    .where('users.id', '=', param('id')),
);

export async function getMe({ db, config, caller }: Call): Promise<Me> {
  const [found] = await findAccount(db, { id: caller.id });
  if (!found?.email) throw new Refusal('signed_out');

  const { suspendedAt, suspensionReason, providerStatus, ...account } = found;
  return {
    ...account,
    email: found.email,
    role: roleOf(config, account),
    providerStatus: providerStatus && suspendedAt ? 'suspended' : providerStatus,
    suspension: suspendedAt && { reason: suspensionReason ?? '' },
  };
}
