import { randomUUID } from 'node:crypto';

import { sql } from 'kysely';

import { prepared, type Param } from '../../platform/db/prepared';
import { inTransaction, type Scope } from '../../platform/scope';
import { announce } from '../../platform/sockets/announce';
import { fileBookings } from '../bookings/file';
import { lockProvider } from '../providers/lock';
import { named, namesAgree } from './names';

interface Pair {
  providerId: string;
  clientId: string;
}

/**
 * Locked, so that an account being deleted leaves no name behind. The commit need not wait for the
 * disk, and hold up bookings meanwhile: if a crash loses it, the job's end is lost too and it runs again.
 */
const lockAccounts = prepared((db, param: Param<Pair>) =>
  db
    .selectFrom('users')
    .select(['id', 'displayName', 'email'])
    .select(sql`set_config('synchronous_commit', 'off', true)`.as('setting'))
    .where('id', 'in', [param('clientId'), param('providerId')])
    .where('deletedAt', 'is', null)
    .forShare(),
);

const selectKnown = prepared((db, param: Param<Pair & { email: string }>) =>
  db
    .selectFrom('bookEntries')
    .select(['id', 'name', 'userId'])
    .where('providerId', '=', param('providerId'))
    .where((eb) =>
      eb('userId', '=', param('clientId')).or(
        eb('email', '=', param('email')).and('userId', 'is', null),
      ),
    ),
);

const insertEntry = prepared(
  (db, param: Param<Pair & ReturnType<typeof named> & { id: string; now: Date }>) =>
    db.insertInto('bookEntries').values({
      id: param('id'),
      providerId: param('providerId'),
      userId: param('clientId'),
      origin: 'booking',
      name: param('name'),
      nameKey: param('nameKey'),
      createdAt: param('now'),
    }),
);

/** Gives someone who has booked through the marketplace an entry in that provider's book. */
export function fileClient(scope: Scope, pair: Pair): Promise<void> {
  return inTransaction(scope, async (scope) => {
    const accounts = await lockAccounts(scope.db, pair);
    const { displayName: name, email } = accounts.find(({ id }) => id === pair.clientId) ?? {};
    if (accounts.length < 2 || !name || !email) return;

    await lockProvider(scope, pair.providerId);
    await fileBookings(scope, pair, await entryFor(scope, pair, { name, email }));
    await announce(scope, [pair.providerId], ['clients', 'bookings']);
  });
}

async function entryFor(
  { db, now }: Scope,
  pair: Pair,
  { name, email }: { name: string; email: string },
): Promise<string> {
  const userId = pair.clientId;
  const known = await selectKnown(db, { ...pair, email });
  const linked = known.find((entry) => entry.userId === userId);
  if (linked) return linked.id;

  // A family can share an address, so the name must agree too.
  const hers = known.find((entry) => namesAgree(entry.name, name));
  if (hers) {
    await db.updateTable('bookEntries').set({ userId }).where('id', '=', hers.id).execute();
    return hers.id;
  }
  const id = randomUUID();
  await insertEntry(db, { ...pair, ...named(name), id, now });
  return id;
}
