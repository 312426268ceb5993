import { notFound, Refusal } from '../../platform/refusal';
import { inTransaction, type Call } from '../../platform/scope';
import { announce } from '../../platform/sockets/announce';
import { liftSuspension, setSuspension } from '../accounts/suspension';
import { endOpenBookings } from '../bookings/end-open';
import { lockAccount } from '../bookings/lock';
import { correspondentsOf } from '../chat/queries';
import { notify } from '../notifications/notify';
import { record } from './log';

interface Decision {
  id: string;
  note: string;
}

/** Suspending again changes nothing, the reason included. */
export function suspendAccount(call: Call, { id, note }: Decision): Promise<void> {
  return inTransaction(call, async (call) => {
    if (await suspend(call, id, note)) await record(call, { action: 'suspend', userId: id, note });
  });
}

/** False if she was suspended already. */
export async function suspend(call: Call, id: string, reason: string): Promise<boolean> {
  // She could not reinstate herself, and there may be no other curator.
  if (id === call.caller.id) throw new Refusal('not_possible');
  await lockLivingAccount(call, id);
  await endOpenBookings(call, id, { recordedAs: 'curator' });
  const changed = await setSuspension(call, id, reason);
  if (changed) await tell(call, id, 'account_suspended');
  return changed;
}

/** The bookings that the suspension ended stay ended. */
export function reinstateAccount(call: Call, { id, note }: Decision): Promise<void> {
  return inTransaction(call, async (call) => {
    await lockLivingAccount(call, id);
    if (!(await liftSuspension(call, id))) return;
    await tell(call, id, 'account_reinstated');
    await record(call, { action: 'reinstate', userId: id, note });
  });
}

async function lockLivingAccount(call: Call, id: string): Promise<void> {
  if ((await lockAccount(call, id)).deletedAt) throw notFound();
}

/** Those she chats with see the conversation close, or open again. */
async function tell(call: Call, userId: string, kind: 'account_suspended' | 'account_reinstated') {
  await notify(call, { userId, kind });
  await announce(call, await correspondentsOf(call, userId), ['threads']);
}
