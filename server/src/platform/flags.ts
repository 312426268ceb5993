import { DEFAULT_FLAGS, type FlagName, type Flags } from '@tresse/contract/system/flags';

import { prepared } from './db/prepared';
import type { Scope } from './scope';

const selectFlags = prepared((db) => db.selectFrom('flags').select(['name', 'enabled']));

export async function readFlags({ db }: Pick<Scope, 'db'>): Promise<Flags> {
  const rows = await selectFlags(db, {});
  return { ...DEFAULT_FLAGS, ...Object.fromEntries(rows.map((row) => [row.name, row.enabled])) };
}

export async function setFlag(
  { db }: Pick<Scope, 'db'>,
  name: FlagName,
  enabled: boolean,
): Promise<void> {
  await db
    .insertInto('flags')
    .values({ name, enabled })
    .onConflict((conflict) => conflict.column('name').doUpdateSet({ enabled }))
    .execute();
}
