import { randomUUID } from 'node:crypto';

import { sql } from 'kysely';

import { unseen, type Param } from '../../platform/db/prepared';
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

export interface Filing {
  bookEntryId: string;
  /** Of an entry that is still to be written, with the booking. */
  newEntry?: ReturnType<typeof named>;
}

/** Within another statement, which saves a round trip. Without a name it writes nothing. */
export const savingEntry = (
  db: Db,
  param: Param<Record<keyof Pair | 'bookEntryId' | 'name' | 'nameKey' | 'createdAt', unknown>>,
) =>
  db
    .insertInto('bookEntries')
    .columns(['id', 'providerId', 'userId', 'origin', 'name', 'nameKey', 'createdAt'])
    .expression(sql`
      select ${param('bookEntryId')}, ${param('providerId')}, ${param('clientId')}, 'booking',
        ${param('name')}, ${param('nameKey')}, ${param('createdAt')}
      where ${unseen(param('name'), 'text')} is not null`);

/**
 * Gives someone who books through the marketplace an entry in that provider's book. Her account and
 * the diary must be locked, so that a deletion leaves no name behind.
 */
export async function fileClient(
  { db }: Scope,
  pair: Pair,
  { name, unlinked }: { name: string; unlinked: UnlinkedEntry[] },
): Promise<Filing> {
  // A family can share an address, so the name must agree too.
  const hers = unlinked.find((entry) => namesAgree(entry.name, name));
  if (hers) {
    await db
      .updateTable('bookEntries')
      .set({ userId: pair.clientId })
      .where('id', '=', hers.id)
      .execute();
    return { bookEntryId: hers.id };
  }
  return { bookEntryId: randomUUID(), newEntry: named(name) };
}
