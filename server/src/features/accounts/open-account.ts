import { randomUUID } from 'node:crypto';

import type { Language } from '@tresse/contract/primitives';

import type { Scope } from '../../platform/scope';

/** The id of this address's account, which is created, without a role, if there is none. */
export async function openAccount(
  { db, now }: Scope,
  { email, language }: { email: string; language: Language },
): Promise<string> {
  const { id } = await db
    .insertInto('users')
    .values({ id: randomUUID(), email, language, createdAt: now })
    // Changes nothing, but unlike `do nothing` it returns the row that exists.
    .onConflict((conflict) =>
      conflict.column('email').doUpdateSet((eb) => ({ language: eb.ref('users.language') })),
    )
    .returning('id')
    .executeTakeFirstOrThrow();
  return id;
}
