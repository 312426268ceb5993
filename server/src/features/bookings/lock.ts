import { lapseOf } from '@tresse/contract/bookings/lifecycle';

import { notFound } from '../../platform/refusal';
import type { Call, Scope } from '../../platform/scope';
import { lockProvider, type ProviderRow } from '../providers/lock';
import { applyStep } from './step';
import { belongsTo, storedBookings, type StoredBooking } from './stored';

/**
 * Every write to a provider's bookings starts here, inside a transaction: they then happen one at a
 * time, and none of them sees a booking whose deadline has passed.
 */
export async function lockDiary(scope: Scope, providerId: string): Promise<ProviderRow> {
  const provider = await lockProvider(scope, providerId);
  const overdue = await storedBookings(scope.db)
    .where('providerId', '=', providerId)
    .where('deadlineAt', '<=', scope.now)
    .execute();
  for (const booking of overdue) {
    const lapse = lapseOf(booking, scope.now);
    if (lapse) await applyStep(scope, booking, 'system', lapse.step, { at: lapse.at });
  }
  return provider;
}

/** One of the caller's own bookings, as it stands once its diary is locked. */
export async function lockOwnBooking(call: Call, id: string): Promise<StoredBooking> {
  return lockBooking(call, id, belongsTo(call.caller));
}

export async function lockBooking(
  scope: Scope,
  id: string,
  visible: ReturnType<typeof belongsTo> = (eb) => eb.lit(true),
): Promise<StoredBooking> {
  const { providerId } = await scope.db
    .selectFrom('bookings')
    .select('providerId')
    .where('id', '=', id)
    .where(visible)
    .executeTakeFirstOrThrow(notFound);
  await lockDiary(scope, providerId);
  return storedBookings(scope.db).where('id', '=', id).executeTakeFirstOrThrow();
}

/**
 * Keeps an account's bookings with different providers in single file. Take it before any diary, or
 * two transactions could wait for each other.
 */
export function lockAccount({ db }: Scope, userId: string) {
  return db
    .selectFrom('users')
    .select(['suspendedAt', 'deletedAt'])
    .where('id', '=', userId)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(notFound);
}
