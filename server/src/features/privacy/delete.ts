import { DAY } from '@tresse/contract/durations';
import { TOPICS } from '@tresse/contract/topics';

import { inTransaction, type Call, type Scope } from '../../platform/scope';
import { announce } from '../../platform/sockets/announce';
import { endOpenBookings } from '../bookings/end-open';
import { correspondentsOf } from '../chat/queries';
import { PERSONAL_TABLES } from './personal-tables';

/** A request that was under way as the account went may still write. The second pass takes that. */
const SECOND_PASS_AFTER = DAY;

export function deleteAccount(call: Call): Promise<void> {
  return inTransaction(call, async (call) => {
    const { db, now, caller } = call;
    await endOpenBookings(call, caller.id, { isLeaving: true });
    await announce(call, await correspondentsOf(call, caller.id), TOPICS);
    await erase(call, caller.id);
    await db
      .insertInto('deletionRequests')
      .values({ userId: caller.id, requestedAt: now })
      .onConflict((conflict) => conflict.doNothing())
      .execute();
  });
}

export async function completeDeletions(scope: Scope): Promise<void> {
  const due = await scope.db
    .selectFrom('deletionRequests')
    .select('userId')
    .where('completedAt', 'is', null)
    .where('requestedAt', '<=', new Date(+scope.now - SECOND_PASS_AFTER))
    .execute();
  for (const { userId } of due) {
    await inTransaction(scope, async (scope) => {
      await erase(scope, userId);
      await scope.db
        .updateTable('deletionRequests')
        .set({ completedAt: scope.now })
        .where('userId', '=', userId)
        .execute();
    });
  }
}

async function erase(scope: Scope, id: string): Promise<void> {
  for (const table of Object.values(PERSONAL_TABLES)) await table.erase?.(scope, id);
}
