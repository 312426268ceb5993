import type { Amendment } from '@tresse/contract/bookings/schemas';
import { MINUTE, QUARTER_HOUR } from '@tresse/contract/durations';
import type * as v from 'valibot';

import type { Call } from '../../platform/scope';
import { requireNoClash } from './free-start';
import { notedHome } from './home-visit';
import { copyOf, findOwnService, namesFor, requireQuote } from './offer';
import type { ShownBooking } from './present';
import { applyStep, requireStep, takeStep } from './step';
import type { StoredBooking } from './stored';
import { changeBooking } from './transition';

type Amended = v.InferOutput<typeof Amendment>;

export function amendBooking(call: Call, amendment: Amended): Promise<ShownBooking> {
  const { id, priceCents, addressText, forName, extraForNames, note } = amendment;
  return changeBooking(call, id, async (call, booking) => {
    const step = requireStep(call, booking, 'provider', 'amend');
    const offer = await requote(call, booking, amendment);
    const durationMin = amendment.durationMin ?? offer?.quote.durationMin;
    const end = durationMin ? +booking.startAt + durationMin * MINUTE : +booking.endAt;
    const timing = end === +booking.endAt ? undefined : endingAt(booking, end);
    if (timing) await requireNoClash(call, booking, { ...booking, ...timing });

    const home =
      booking.place === 'client' && addressText !== undefined && (await notedHome(call, amendment));
    const changes = {
      ...(offer && copyOf(offer.service, offer.quote, extraForNames)),
      ...timing,
      ...(home && { addressText: home.addressText ?? null, town: home.town ?? null }),
      ...(priceCents !== undefined && { priceCents }),
      ...(forName !== undefined && { forName: forName || null }),
      ...(extraForNames && !offer && { extraForNames: namesFor(booking.extras, extraForNames) }),
      ...(note !== undefined && { note: note ?? '' }),
    };
    await applyStep(call, booking, 'provider', step, { changes });
  });
}

async function requote(call: Call, booking: StoredBooking, { serviceId, ...choice }: Amended) {
  if (!serviceId) return undefined;
  const service = await findOwnService(call, serviceId);
  const quote = await requireQuote(call, service, booking, { ...choice, place: booking.place });
  return { service, quote };
}

/** She can then complete it or mark a no-show, as after any visit's end. */
export function endBookingEarly(call: Call, { id }: { id: string }): Promise<ShownBooking> {
  const lastQuarter = +call.now - (+call.now % QUARTER_HOUR);
  return changeBooking(call, id, (call, booking) =>
    takeStep(call, booking, 'provider', 'end-early', { changes: endingAt(booking, lastQuarter) }),
  );
}

/** The journey back and the break keep their lengths. */
const endingAt = ({ endAt, blockedUntil }: StoredBooking, end: number) => ({
  endAt: new Date(end),
  blockedUntil: new Date(end + (+blockedUntil - +endAt)),
});
