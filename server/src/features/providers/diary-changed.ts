import { prepared, type Param } from '../../platform/db/prepared';
import { enqueue } from '../../platform/jobs/queue';
import type { Scope } from '../../platform/scope';
import { announce } from '../../platform/sockets/announce';

/** Few diaries are waited for, and the others need no job. */
const selectAnyWait = prepared((db, param: Param<{ providerId: string; now: Date }>) =>
  db
    .selectFrom('waits')
    .select('id')
    .where('providerId', '=', param('providerId'))
    .where('dayEnd', '>', param('now'))
    .limit(1),
);

/**
 * For a change to her hours, time off or rules, or a booking that gives time back. It refreshes her
 * other devices, and has her waitlist checked at once. The waitlist's sweep finds all other changes.
 */
export async function diaryChanged(scope: Scope, providerId: string): Promise<void> {
  await announce(scope, [providerId], ['availability']);
  const [wait] = await selectAnyWait(scope.db, { providerId, now: scope.now });
  if (wait)
    await enqueue(scope, 'waitlist.diary', { providerId }, { key: `waitlist:${providerId}` });
}
