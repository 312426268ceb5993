import type { Topic } from '@tresse/contract/topics';
import { sql, type RawBuilder } from 'kysely';

import { prepared, unseen, type Param } from '../db/prepared';
import type { Scope } from '../scope';

export const SOCKETS_CHANNEL = 'sockets';

/** What one process tells the others. A trigger on `sessions` sends the second form. */
export type Announcement = { userIds: string[]; topics: Topic[] } | { endedSessionId: string };

/** NOTIFY takes less than 8,000 bytes, and an id costs 39. */
const IDS_PER_ANNOUNCEMENT = 150;

/** Makes these people's open screens refetch, on whichever process, once the transaction commits. */
export async function announce(
  scope: Pick<Scope, 'db'>,
  userIds: readonly (string | null)[],
  topics: readonly Topic[],
): Promise<void> {
  await send(scope.db, { payloads: payloadsFor(userIds, topics) });
}

const send = prepared(
  (_db, param: Param<{ payloads: string[] }>) => sql`select ${sending(param('payloads'))}`,
);

/** The same as an expression, which saves a round trip when it is added to another statement. */
export function announcing(
  userIds: readonly (string | null)[],
  topics: readonly Topic[],
): RawBuilder<unknown> {
  return sending(sql.val(payloadsFor(userIds, topics)));
}

/** For a prepared statement, which takes `payloadsFor` as a parameter. */
export const sending = (payloads: RawBuilder<string[]>): RawBuilder<unknown> => sql`(
  select count(pg_notify(${sql.lit(SOCKETS_CHANNEL)}, payload))
  from unnest(${unseen(payloads, 'text[]')}) as payload
)`;

export function payloadsFor(
  userIds: readonly (string | null)[],
  topics: readonly Topic[],
): string[] {
  const ids = [...new Set(userIds)].filter((id) => id !== null);
  const payloads: string[] = [];
  for (let from = 0; from < ids.length; from += IDS_PER_ANNOUNCEMENT) {
    const some = ids.slice(from, from + IDS_PER_ANNOUNCEMENT);
    payloads.push(JSON.stringify({ userIds: some, topics: [...topics] } satisfies Announcement));
  }
  return payloads;
}
