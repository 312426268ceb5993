import { randomUUID } from 'node:crypto';

import { prepared, type Param } from '../../platform/db/prepared';
import type { Db, Scope } from '../../platform/scope';
import { named, namesAgree } from '../accounts/names';

interface Pair {
  providerId: string;
  clientId: string;
}

type Which = Pair | { providerId: string; bookEntryId: string };

/** Puts a provider's bookings under an entry of her client book. Her diary must be locked. */
export async function fileBookings({ db }: Scope, which: Which, entryId: string): Promise<void> {
  await db
    .updateTable('bookings')
    .set({ bookEntryId: entryId })
    .where((eb) => eb.and(which))
    .execute();
}

export interface UnlinkedEntry {
  id: string;
  name: string;
}

/** The entries that a provider has typed or imported with this address. */
export const unlinkedEntries = (db: Db, param: Param<{ providerId: string; email: string }>) =>
  db
    .selectFrom('bookEntries')
    .select(['id', 'name'])
    .where('providerId', '=', param('providerId'))
    .where('email', '=', param('email'))
    .where('userId', 'is', null);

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

/**
 * Gives someone who books through the marketplace an entry in that provider's book, and returns its
 * id. Her account and the diary must be locked, so that a deletion leaves no name behind.
 */
export async function fileClient(
  { db, now }: Scope,
  pair: Pair,
  { name, unlinked }: { name: string; unlinked: UnlinkedEntry[] },
): Promise<string> {
  // A family can share an address, so the name must agree too.
  const hers = unlinked.find((entry) => namesAgree(entry.name, name));
  if (hers) {
    await db
      .updateTable('bookEntries')
      .set({ userId: pair.clientId })
      .where('id', '=', hers.id)
      .execute();
    return hers.id;
  }
  const id = randomUUID();
  await insertEntry(db, { ...pair, ...named(name), id, now });
  return id;
}
