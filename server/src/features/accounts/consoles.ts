import type { Scope } from '../../platform/scope';
import { announce } from '../../platform/sockets/announce';

/** Makes every curator's open console refetch. */
export async function refreshConsoles(scope: Scope): Promise<void> {
  const { curatorEmails } = scope.config;
  if (curatorEmails.length === 0) return;
  const curators = await scope.db
    .selectFrom('users')
    .select('id')
    .where('email', 'in', curatorEmails)
    .execute();
  await announce(
    scope,
    curators.map(({ id }) => id),
    ['curation'],
  );
}
