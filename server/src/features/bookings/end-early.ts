import { QUARTER_HOUR } from '@tresse/contract/durations';

import type { Call } from '../../platform/scope';
import { clashes } from './free-start';
import type { ShownBooking } from './present';
import { takeStep } from './step';
import { endingAt } from './stored';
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

/** The client was only late, so a visit that was cut short gets its length back if that is still free. */
export function retractNoShow(call: Call, { id }: { id: string }): Promise<ShownBooking> {
  return changeBooking(call, id, async (call, booking) => {
    const whole = booking.bookedEndAt && endingAt(booking, +booking.bookedEndAt);
    const isFree = whole && !(await clashes(call, booking, { ...booking, ...whole }));
    await takeStep(call, booking, 'provider', 'retract-no-show', { changes: isFree ? whole : {} });
  });
}
