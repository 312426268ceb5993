import { prepared, type Param } from '../../platform/db/prepared';
import { enqueue } from '../../platform/jobs/queue';
import type { Scope } from '../../platform/scope';
import { announce } from '../../platform/sockets/announce';

const selectAnyWait = prepared((db, param: Param<{ providerId: string; now: Date }>) =>
  db
    .selectFrom('waits')
    .select('id')
    .where('providerId', '=', param('providerId'))
    .where('dayEnd', '>', param('now'))
    .limit(1),
);

/** Call it after any change but a new booking that may open or close a slot in a provider's diary. */
export async function announceFreeTimes(scope: Scope, providerId: string): Promise<void> {
  await announce(scope, [providerId], ['availability']);
  const [wait] = await selectAnyWait(scope.db, { providerId, now: scope.now });
  if (!wait) return;
  await enqueue(scope, 'waitlist.timeFreed', { providerId }, { key: `time-freed:${providerId}` });
}
