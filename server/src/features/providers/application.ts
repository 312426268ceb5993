import type { OwnProvider } from '@tresse/contract/providers/schemas';

import type { Answer } from '../../platform/http/route';
import { Refusal } from '../../platform/refusal';
import { inTransaction, type Call, type Scope } from '../../platform/scope';
import { refreshConsoles } from '../accounts/consoles';
import { notify } from '../notifications/notify';
import { lockOwnProvider, lockProvider } from './lock';
import { readOwnProvider } from './own-profile';

interface Decision {
  id: string;
  note?: string | null;
}

/** She goes to the back of the queue, and the curator's note stays for whoever looks next. */
export function applyAgain(call: Call): Promise<Answer<OwnProvider>> {
  return inTransaction(call, async (call) => {
    const { userId, status } = await lockOwnProvider(call);
    if (status === 'approved') throw new Refusal('not_possible');
    if (status === 'rejected') {
      await call.db
        .updateTable('providers')
        .set({ status: 'pending', appliedAt: call.now })
        .where('userId', '=', userId)
        .execute();
      await refreshConsoles(call);
    }
    return readOwnProvider(call);
  });
}

/** False if she was approved already, in which case nothing happens. */
export const approveApplication = (scope: Scope, decision: Decision): Promise<boolean> =>
  decide(scope, 'approved', decision);

/** False if she was rejected already. An approved provider is suspended, never rejected. */
export const rejectApplication = (scope: Scope, decision: Decision): Promise<boolean> =>
  decide(scope, 'rejected', decision);

function decide(scope: Scope, status: 'approved' | 'rejected', { id, note }: Decision) {
  return inTransaction(scope, async (scope) => {
    const provider = await lockProvider(scope, id);
    if (provider.status === status) return false;
    if (provider.status === 'approved') throw new Refusal('not_possible');

    await scope.db
      .updateTable('providers')
      .set({ status, curatorNote: note?.length ? note : null })
      .where('userId', '=', id)
      .execute();
    await notify(scope, { userId: id, kind: `application_${status}` });
    return true;
  });
}
