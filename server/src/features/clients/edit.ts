import { randomUUID } from 'node:crypto';

import { clientsEndpoints } from '@tresse/contract/clients/endpoints';
import { MAX_BOOK_ENTRIES } from '@tresse/contract/clients/schemas';
import type { Input } from '@tresse/contract/endpoint';
import type { endpoints } from '@tresse/contract/endpoints';

import { invalidField, notFound, Refusal, requireRoom } from '../../platform/refusal';
import { inTransaction, type Call } from '../../platform/scope';
import { announce } from '../../platform/sockets/announce';
import { named } from '../accounts/names';
import { lockOwnProvider, type ProviderRow } from '../providers/lock';
import { findPhones } from './phones';
import { getClient, type ShownEntry } from './queries';

/** Writes to a book happen one at a time, and reach her other devices. */
export function changeBook<Result>(
  call: Call,
  change: (call: Call, provider: ProviderRow) => Promise<Result>,
): Promise<Result> {
  return inTransaction(call, async (call) => {
    const result = await change(call, await lockOwnProvider(call));
    await announce(call, [call.caller.id], [...clientsEndpoints.updateClient.changes]);
    return result;
  });
}

export function addClient(
  call: Call,
  { chosenId: id = randomUUID(), ...draft }: Input<typeof endpoints.addClient>,
): Promise<ShownEntry> {
  return changeBook(call, async (call, provider) => {
    const { userId: providerId } = provider;
    const typed = { ...draft, ...named(draft.name), phone: requirePhone(draft.phone, provider) };
    await call.db
      .insertInto('bookEntries')
      .values({ ...typed, id, providerId, origin: 'typed', createdAt: call.now })
      .onConflict((same) =>
        same.column('id').doUpdateSet(typed).where('bookEntries.providerId', '=', providerId),
      )
      .execute();
    const { size } = await call.db
      .selectFrom('bookEntries')
      .select((eb) => eb.fn.countAll<number>().as('size'))
      .where('providerId', '=', providerId)
      .executeTakeFirstOrThrow();
    requireRoom(size, MAX_BOOK_ENTRIES);
    return getClient(call, { id });
  });
}

export function updateClient(
  call: Call,
  { id, name, phone, ...changes }: Input<typeof endpoints.updateClient>,
): Promise<ShownEntry> {
  return changeBook(call, async (call, provider) => {
    const before = await getClient(call, { id });
    await call.db
      .updateTable('bookEntries')
      .set({ ...changes, ...named(name ?? before.name), phone: requirePhone(phone, provider) })
      .where('id', '=', id)
      .execute();
    return getClient(call, { id });
  });
}

export function removeClient(call: Call, { id }: { id: string }): Promise<void> {
  return changeBook(call, async ({ db, caller, now }) => {
    // Her diary would otherwise hold a visit with no name and no number to call.
    const open = await db
      .selectFrom('bookings')
      .select('id')
      .where('bookEntryId', '=', id)
      .where('providerId', '=', caller.id)
      .where('deadlineAt', '>', now)
      .where('endAt', '>', now)
      .executeTakeFirst();
    if (open) throw new Refusal('client_has_visit');
    await db
      .deleteFrom('bookEntries')
      .where('id', '=', id)
      .where('providerId', '=', caller.id)
      .returning('id')
      .executeTakeFirstOrThrow(notFound);
  });
}

/** Undefined leaves the stored number alone, and an empty text removes it. */
function requirePhone(typed: string | null | undefined, { countryCode }: ProviderRow) {
  if (!typed) return typed === undefined ? undefined : null;
  const { phones, saysMore } = findPhones(typed, countryCode);
  if (phones.length !== 1 || saysMore) throw invalidField('phone', 'not_phone');
  return phones[0];
}
