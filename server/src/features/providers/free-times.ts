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

/** Call it after any change that may open a slot in a provider's diary. */
export const announceFreeTimes = (scope: Scope, providerId: string): Promise<void> =>
  recheck(scope, providerId, 'waitlist.timeFreed');

/** Call it after a change, other than a new booking, that can only close one. */
export const announceClosedTimes = (scope: Scope, providerId: string): Promise<void> =>
  recheck(scope, providerId, 'waitlist.timeClosed');

/** For a change on the clients' side: every diary that these waits are for. */
export async function announceToWaits(
  scope: Scope,
  which: { clientId: string } | { place: 'client' },
  announceTo = announceFreeTimes,
): Promise<void> {
  const awaited = await scope.db
    .selectFrom('waits')
    .select('providerId')
    .distinct()
    .where((eb) => eb.and(which))
    .execute();
  for (const { providerId } of awaited) await announceTo(scope, providerId);
}

async function recheck(
  scope: Scope,
  providerId: string,
  job: 'waitlist.timeFreed' | 'waitlist.timeClosed',
) {
  await announce(scope, [providerId], ['availability']);
  const [wait] = await selectAnyWait(scope.db, { providerId, now: scope.now });
  if (wait) await enqueue(scope, job, { providerId }, { key: `${job}:${providerId}` });
}
