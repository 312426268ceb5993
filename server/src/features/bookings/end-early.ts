import { QUARTER_HOUR } from '@tresse/contract/durations';

import type { Call, Scope } from '../../platform/scope';
import { clashes } from './free-start';
import type { ShownBooking } from './present';
import { takeStep, type Particulars } from './step';
import { endingAt, type StoredBooking } from './stored';
import { changeBooking } from './transition';

/** She can then complete it or mark a no-show, as after any visit's end. */
export function endBookingEarly(call: Call, { id }: { id: string }): Promise<ShownBooking> {
  const lastQuarter = +call.now - (+call.now % QUARTER_HOUR);
  return changeBooking(call, id, (call, booking) =>
    takeStep(call, booking, 'provider', 'end-early', {
      changes: { ...endingAt(booking, lastQuarter), bookedEndAt: booking.endAt },
    }),
  );
}

export function retractNoShow(call: Call, { id }: { id: string }): Promise<ShownBooking> {
  return changeBooking(call, id, async (call, booking) => {
    const changes = await wholeAgain(call, booking);
    await takeStep(call, booking, 'provider', 'retract-no-show', { changes });
  });
}

/** A visit that was cut short for a no-show, and did take place, gets its length back if that is free. */
export async function wholeAgain(
  scope: Scope,
  booking: StoredBooking,
): Promise<Particulars['changes']> {
  if (!booking.bookedEndAt) return {};
  const whole = endingAt(booking, +booking.bookedEndAt);
  return (await clashes(scope, booking, { ...booking, ...whole }))
    ? {}
    : { ...whole, bookedEndAt: null };
}
