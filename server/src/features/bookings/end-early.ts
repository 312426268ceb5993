import type { Call } from '../../platform/scope';
import { changeBooking } from './change';
import type { ShownBooking } from './present';
import { takeStep } from './step';
import { endingAt, lastQuarter } from './stored';

/** She can then complete it or mark a no-show, as after any visit's end. */
export function endBookingEarly(call: Call, { id }: { id: string }): Promise<ShownBooking> {
  return changeBooking(call, id, (call, booking) =>
    takeStep(call, booking, 'provider', 'end-early', {
      changes: {
        ...endingAt(booking, lastQuarter(+call.now)),
        bookedEndAt: booking.bookedEndAt ?? booking.endAt,
      },
    }),
  );
}
