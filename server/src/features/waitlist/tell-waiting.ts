import { inTransaction, type Scope } from '../../platform/scope';
import { announce } from '../../platform/sockets/announce';
import { notify } from '../notifications/notify';
import { openWaits, type Whose } from './queries';
import { visitThatFits } from './room';

/**
 * Tells whoever's day has gone from full to having room. It compares each wait with its diary as
 * it is now, so it need not know what changed, and running it again sends nothing more.
 */
export async function tellWaiting(scope: Scope, whose: Whose = {}): Promise<void> {
  for (const wait of await openWaits(scope, whose)) {
    const visit = await visitThatFits(scope, wait);
    const hasRoom = visit !== null;
    if (hasRoom === wait.hadRoom) continue;

    await inTransaction(scope, async (scope) => {
      if (!(await noteRoom(scope, wait.id, hasRoom))) return;
      const { clientId, providerId, serviceId, date } = wait;
      if (!visit) return announce(scope, [clientId], ['waitlist']);
      const about = { providerId, serviceId, date, extraCount: visit.extras.length };
      await notify(scope, { userId: clientId, kind: 'slot_freed', ...about });
    });
  }
}

/** False if another run has noted it meanwhile, or she has left. */
async function noteRoom({ db }: Scope, id: string, hasRoom: boolean): Promise<boolean> {
  const { numUpdatedRows } = await db
    .updateTable('waits')
    .set({ hadRoom: hasRoom })
    .where('id', '=', id)
    .where('hadRoom', '<>', hasRoom)
    .executeTakeFirst();
  return numUpdatedRows > 0;
}
