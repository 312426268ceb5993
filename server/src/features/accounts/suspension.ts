import type { Scope } from '../../platform/scope';
import { announce } from '../../platform/sockets/announce';

/** Marks the account only: ending its bookings is the caller's to do. False if nothing changed. */
export function setSuspension(scope: Scope, userId: string, reason: string): Promise<boolean> {
  return change(scope, userId, { suspendedAt: scope.now, suspensionReason: reason });
}

/** False if the account was not suspended. */
export function liftSuspension(scope: Scope, userId: string): Promise<boolean> {
  return change(scope, userId, { suspendedAt: null, suspensionReason: null });
}

async function change(
  scope: Scope,
  userId: string,
  suspension: { suspendedAt: Date | null; suspensionReason: string | null },
): Promise<boolean> {
  const changed = await scope.db
    .updateTable('users')
    .set(suspension)
    .where('id', '=', userId)
    .where('deletedAt', 'is', null)
    .where('suspendedAt', suspension.suspendedAt ? 'is' : 'is not', null)
    .returning('id')
    .executeTakeFirst();
  if (changed) await announce(scope, [userId], ['me', 'provider']);
  return changed !== undefined;
}
