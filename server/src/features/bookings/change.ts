import { inTransaction, type Call } from '../../platform/scope';
import { readBookingNotifications } from '../notifications/inbox';
import { lockOwnBooking } from './lock';
import type { ShownBooking } from './present';
import { findBooking } from './queries';
import type { StoredBooking } from './stored';

/** Locks one of the caller's bookings, changes it, and answers with the result. */
export function changeBooking(
  call: Call,
  id: string,
  change: (call: Call, booking: StoredBooking) => Promise<void>,
): Promise<ShownBooking> {
  return inTransaction(call, async (call) => {
    await change(call, await lockOwnBooking(call, id));
    await readBookingNotifications(call, id);
    return findBooking(call, id);
  });
}
