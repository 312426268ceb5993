import type { Selectable } from 'kysely';

import { prepared, type Param } from '../../platform/db/prepared';
import type { Providers } from '../../platform/db/schema.generated';
import { notFound, Refusal } from '../../platform/refusal';
import type { Call, Scope } from '../../platform/scope';

export type ProviderRow = Selectable<Providers>;

const selectLocked = prepared((db, param: Param<{ id: string }>) =>
  db.selectFrom('providers').selectAll().where('userId', '=', param('id')).forNoKeyUpdate(),
);

/** Every write to a provider's diary or menu holds this lock until its transaction ends. */
export async function lockProvider({ db }: Scope, id: string): Promise<ProviderRow> {
  const [provider] = await selectLocked(db, { id });
  if (!provider) throw notFound();
  return provider;
}

export const profileNeeded = (): Refusal => new Refusal('profile_needed');

export async function lockOwnProvider({ db, caller }: Call): Promise<ProviderRow> {
  const [provider] = await selectLocked(db, { id: caller.id });
  if (!provider) throw profileNeeded();
  return provider;
}

export const findOwnProvider = ({ db, caller }: Call): Promise<ProviderRow> =>
  db
    .selectFrom('providers')
    .selectAll()
    .where('userId', '=', caller.id)
    .executeTakeFirstOrThrow(profileNeeded);
