import { setImmediate as letOthersRun } from 'node:timers/promises';

import { MAX_BOOK_ENTRIES, type ImportReport } from '@tresse/contract/clients/schemas';
import { SECOND } from '@tresse/contract/durations';
import { sql } from 'kysely';
import { Piscina } from 'piscina';

import { Refusal, requireRoom } from '../../../platform/refusal';
import type { Call } from '../../../platform/scope';
import { shipped } from '../../../platform/shipped';
import { named } from '../../accounts/names';
import { findOwnProvider } from '../../providers/lock';
import { changeBook } from '../edit';
import type { Outcome, Task } from './contacts.worker';
import type { Entry } from './matcher';
import { Plan } from './plan';

const GIVE_UP_AFTER = 60 * SECOND;
const BATCH = 500;

const reader = new Piscina<Task, Outcome>({
  filename: shipped.worker('contacts'),
  minThreads: 0,
  maxThreads: 1,
  idleTimeout: 10 * SECOND,
});

/** All of the file or none of it. Accounts are never looked at, so none can be revealed. */
export async function importClients(call: Call, bytes: Uint8Array): Promise<ImportReport> {
  const { countryCode } = await findOwnProvider(call);
  const signal = AbortSignal.timeout(GIVE_UP_AFTER);
  const read = await reader.run({ bytes, countryCode }, { signal });
  if ('code' in read) throw new Refusal(read.code, read.details);

  return changeBook(call, async (call) => {
    const book = await call.db
      .selectFrom('bookEntries')
      .select(['id', 'name', 'phone', 'email', 'notes'])
      .where('providerId', '=', call.caller.id)
      .orderBy('id')
      .execute();
    const plan = new Plan(countryCode);
    await inBatches(book, (entries) => entries.forEach((entry) => plan.matcher.add(entry)));
    await inBatches(read.people, (people) => people.forEach((person) => plan.place(person)));
    requireRoom(book.length + plan.added.size, MAX_BOOK_ENTRIES);
    await inBatches([...plan.added, ...plan.completed], (entries) => write(call, entries));
    return plan.report();
  });
}

async function inBatches<Item>(items: Item[], work: (batch: Item[]) => unknown): Promise<void> {
  for (let start = 0; start < items.length; start += BATCH) {
    await work(items.slice(start, start + BATCH));
    await letOthersRun();
  }
}

async function write({ caller, db, now }: Call, entries: Entry[]): Promise<void> {
  const rows = JSON.stringify(
    entries.map((entry) => ({ ...entry, key: named(entry.name).nameKey })),
  );
  await sql`
    insert into book_entries (id, provider_id, origin, name, name_key, phone, email, notes, created_at)
    select id, ${caller.id}, 'imported', name, key, phone, email, notes, ${now}
    from json_to_recordset(${rows}) as entry (id uuid, name text, key text, phone text, email text, notes text)
    on conflict (id) do update set
      phone = excluded.phone, email = excluded.email, notes = excluded.notes,
      origin = case book_entries.origin when 'booking' then 'imported' else book_entries.origin end`.execute(
    db,
  );
}
