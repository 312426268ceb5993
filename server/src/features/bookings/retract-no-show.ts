import type { Call, Scope } from '../../platform/scope';
import { changeBooking } from './change';
import { firstClash } from './free-start';
import type { ShownBooking } from './present';
import { takeStep, type Particulars } from './step';
import { endingAt, lastQuarter, type StoredBooking } from './stored';

export function retractNoShow(call: Call, { id }: { id: string }): Promise<ShownBooking> {
  return changeBooking(call, id, async (call, booking) => {
    const changes = await withTimeRestored(call, booking);
    await takeStep(call, booking, 'provider', 'retract-no-show', { changes });
  });
}

/** A visit that was cut short for a no-show, and did take place, runs again up to the next one. */
export async function withTimeRestored(
  scope: Scope,
  booking: StoredBooking,
): Promise<Particulars['changes']> {
  if (!booking.bookedEndAt) return {};
  const whole = endingAt(booking, +booking.bookedEndAt);
  const next = await firstClash(scope, booking, { ...booking, ...whole });
  if (!next) return { ...whole, bookedEndAt: null };
  const room = +next.blockedFrom - +booking.blockedUntil;
  return endingAt(booking, lastQuarter(+booking.endAt + room));
}
