import { randomUUID } from 'node:crypto';

import { inTransaction, type Scope } from '../../platform/scope';
import { announce } from '../../platform/sockets/announce';
import { fileBookings } from '../bookings/file';
import { lockProvider } from '../providers/lock';
import { named, namesAgree } from './names';

interface Pair {
  providerId: string;
  clientId: string;
}

/** Gives someone who has booked through the marketplace an entry in that provider's book. */
export function fileClient(scope: Scope, pair: Pair): Promise<void> {
  return inTransaction(scope, async (scope) => {
    // Locked, so that an account being deleted leaves no name behind.
    const accounts = await scope.db
      .selectFrom('users')
      .select(['id', 'displayName', 'email'])
      .where('id', 'in', [pair.clientId, pair.providerId])
      .where('deletedAt', 'is', null)
      .forShare()
      .execute();
    const { displayName: name, email } = accounts.find(({ id }) => id === pair.clientId) ?? {};
    if (accounts.length < 2 || !name || !email) return;

    await lockProvider(scope, pair.providerId);
    await fileBookings(scope, pair, await entryFor(scope, pair, { name, email }));
    await announce(scope, [pair.providerId], ['clients', 'bookings']);
  });
}

async function entryFor(
  { db, now }: Scope,
  { providerId, clientId: userId }: Pair,
  { name, email }: { name: string; email: string },
): Promise<string> {
  const known = await db
    .selectFrom('bookEntries')
    .select(['id', 'name', 'userId'])
    .where('providerId', '=', providerId)
    .where((eb) => eb('userId', '=', userId).or(eb.and({ email }).and('userId', 'is', null)))
    .execute();
  const linked = known.find((entry) => entry.userId === userId);
  if (linked) return linked.id;

  // A family can share an address, so the name must agree too.
  const hers = known.find((entry) => namesAgree(entry.name, name));
  if (hers) {
    await db.updateTable('bookEntries').set({ userId }).where('id', '=', hers.id).execute();
    return hers.id;
  }
  const id = randomUUID();
  await db
    .insertInto('bookEntries')
    .values({ id, providerId, userId, origin: 'booking', ...named(name), createdAt: now })
    .execute();
  return id;
}
