import { asBooked, choiceOf, floored } from '@tresse/contract/bookings/as-booked';
import type { Amendment } from '@tresse/contract/bookings/schemas';
import { MINUTE } from '@tresse/contract/durations';
import type { Quote } from '@tresse/contract/services/quote';
import type * as v from 'valibot';

import { Refusal } from '../../platform/refusal';
import type { Call } from '../../platform/scope';
import { heldSpan } from '../availability/diary';
import { findOwnProvider, type ProviderRow } from '../providers/lock';
import { changeBooking } from './change';
import { requireEnterable, requireNoClash } from './free-start';
import { notedHome } from './home-visit';
import { copyOf, findOwnService, requireQuote } from './offer';
import type { ShownBooking } from './present';
import { applyStep, requireStep } from './step';
import { endingAt, type StoredBooking } from './stored';

type Amended = v.InferOutput<typeof Amendment>;

export function amendBooking(call: Call, amendment: Amended): Promise<ShownBooking> {
  const { id, forName, note } = amendment;
  return changeBooking(call, id, async (call, booking) => {
    const step = requireStep(call, booking, 'provider', 'amend');
    const { place = booking.place, serviceId } = amendment;
    const extraForNames = amendment.extraForNames ?? (serviceId ? [] : booking.extraForNames);
    const provider = await findOwnProvider(call);
    const { service, quote } = await requote(call, provider, booking, { ...amendment, place });

    const quoted = floored(quote);
    const durationMin = amendment.durationMin ?? quoted.durationMin;
    requireEnterable(durationMin);
    const isElsewhere = place !== booking.place;
    const timing = {
      ...endingAt(booking, +booking.startAt + durationMin * MINUTE),
      ...(isElsewhere && heldSpan(provider, { durationMin, place }, booking.startAt)),
    };
    await requireNoClash(call, booking, { ...booking, ...timing });

    const isReaddressed = isElsewhere || amendment.addressText !== undefined;
    const home = place === 'client' ? await notedHome(call, amendment) : {};
    const changes = {
      ...copyOf(service, quote, extraForNames),
      ...timing,
      ...(+timing.endAt !== +booking.endAt && { bookedEndAt: null }),
      place,
      priceCents: amendment.priceCents ?? quoted.priceCents,
      ...(isReaddressed && { addressText: home.addressText ?? null, town: home.town ?? null }),
      ...(forName !== undefined && { forName: forName || null }),
      ...(note !== undefined && { note: note ?? '' }),
    };
    await applyStep(call, booking, 'provider', step, { changes });
  });
}

async function requote(
  call: Call,
  provider: ProviderRow,
  booking: StoredBooking,
  amendment: Amended,
) {
  const { serviceId = booking.serviceId, place } = amendment;
  const named = await findOwnService(call, serviceId);
  const durationMin = (+booking.endAt - +booking.startAt) / MINUTE;
  const service =
    serviceId === booking.serviceId ? asBooked(named, { ...booking, durationMin }) : named;
  const choice = amendment.serviceId ? amendment : { ...choiceOf(booking), place };
  const terms = booking.place === 'client' ? booking : provider;
  const quote = await requireQuote(call, service, terms, choice, booking.extras);
  if (booking.currency !== provider.currency && takesNewPrice(booking, service.id, quote))
    throw new Refusal('not_possible');
  return { service, quote };
}

/** Whether any part comes from today's menu or rules, and not from the booking's own copy. */
function takesNewPrice(booking: StoredBooking, serviceId: string, quote: Quote): boolean {
  const isNewTo = (booked: { id: string }[]) => (part: { id: string }) =>
    !booked.some(({ id }) => id === part.id);
  return (
    serviceId !== booking.serviceId ||
    (quote.variant?.id ?? null) !== booking.variantId ||
    quote.addOns.some(isNewTo(booking.addOns)) ||
    quote.extras.some(isNewTo(booking.extras)) ||
    quote.homeVisitFeeCents > booking.homeVisitFeeCents
  );
}
