import { inTransaction, type Scope } from '../../platform/scope';
import { announce } from '../../platform/sockets/announce';
import { notify } from '../notifications/notify';
import { openWaits, type Which } from './queries';

const BATCH = 500;

export async function tellAllWaiting(scope: Scope): Promise<void> {
  const ids = (await scope.db.selectFrom('waits').select('id').execute()).map(({ id }) => id);
  for (let from = 0; from < ids.length; from += BATCH) {
    await tellWaiting(scope, { ids: ids.slice(from, from + BATCH) });
  }
}

/**
 * Tells whoever's day has gone from full to having room. It compares each wait with its diary as
 * it is now, so it need not know what changed, and running it again sends nothing more.
 */
export async function tellWaiting(scope: Scope, which: Which): Promise<void> {
  const waits = await openWaits(scope, which);
  const filled = waits.filter(({ hadRoom, fitting }) => hadRoom && !fitting);
  const opened = waits.filter(({ hadRoom, fitting }) => !hadRoom && fitting);
  if (filled.length + opened.length === 0) return;

  await inTransaction(scope, async (scope) => {
    const waitingAgain = await noteRoom(scope, filled, false);
    await announce(
      scope,
      waitingAgain.map(({ clientId }) => clientId),
      ['waitlist'],
    );
    const toTell = await noteRoom(scope, opened, true);
    await notify(
      scope,
      toTell.map(({ clientId, providerId, serviceId, date, fitting }) => ({
        userId: clientId,
        kind: 'slot_freed' as const,
        providerId,
        serviceId,
        date,
        extraCount: fitting?.extras.length,
      })),
    );
  });
}

/** Returns those that it noted. Another run may be noting the rest, or have done so. */
async function noteRoom<Row extends { id: string }>(
  { db }: Scope,
  waits: Row[],
  hadRoom: boolean,
): Promise<Row[]> {
  if (waits.length === 0) return [];
  const unnoted = db
    .selectFrom('waits')
    .select('id')
    .where(
      'id',
      'in',
      waits.map(({ id }) => id),
    )
    .where('hadRoom', '<>', hadRoom)
    .forNoKeyUpdate()
    .skipLocked();
  const noted = await db
    .updateTable('waits')
    .set({ hadRoom })
    .where('id', 'in', unnoted)
    .returning('id')
    .execute();
  return waits.filter((wait) => noted.some(({ id }) => id === wait.id));
}
