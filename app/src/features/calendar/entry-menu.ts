import { asBooked, floored } from '@tresse/contract/bookings/as-booked';
import { type Booking, MAX_AMOUNT } from '@tresse/contract/bookings/schemas';
import { priceToText, typedPrice } from '@tresse/contract/money/prices';
import type { Language } from '@tresse/contract/primitives';
import type { Extra } from '@tresse/contract/services/extras';
import { extrasOn, quote, stillOnMenu } from '@tresse/contract/services/quote';
import type { Service } from '@tresse/contract/services/schemas';
import * as v from 'valibot';

import { asSent } from '@/features/booking-flow/named-extras';

import type { Choices, Figures, Options } from './entry-form';

type Terms = Pick<Booking, 'currency' | 'homeVisitFeeCents'>;

/** What she can choose from in a visit's form. */
export interface Menu extends Terms {
  /** For its first service. */
  services: Service[];
  /** For a further one. */
  active: Service[];
  extras: Extra[];
}

/** For a visit that she amends, it still holds all that was booked. */
export function menuOf(all: Service[], terms: Terms, booked?: Booking): Menu {
  const active = all.filter((service) => service.active);
  return {
    currency: terms.currency,
    homeVisitFeeCents: terms.homeVisitFeeCents,
    services: all
      .map((service) => (service.id === booked?.serviceId ? asBooked(service, booked) : service))
      .filter((service) => service.active),
    active,
    extras: [...(booked?.extras ?? []), ...extrasOn(active)],
  };
}

/** Those of an earlier visit's options that are still on the menu. */
export function stillOffered({ services, extras }: Menu, earlier: Options): Options {
  const service = services.find(({ id }) => id === earlier.serviceId);
  const kept = stillOnMenu(service, { ...earlier, ...asSent(earlier.extras) }, extras);
  return {
    serviceId: service?.id ?? '',
    variantId: kept.variantId ?? null,
    addOnIds: kept.addOnIds,
    extras: earlier.extras.filter(({ id }) => kept.extraIds.includes(id)),
    forName: earlier.forName,
  };
}

function quoteOf(menu: Menu, choices: Choices) {
  const service = menu.services.find(({ id }) => id === choices.serviceId);
  return service && quote(service, menu, { ...choices, ...asSent(choices.extras) }, menu.extras);
}

/** The price and duration that her menu gives for these choices, for her to keep or change. */
export function quoted(menu: Menu, choices: Choices, language: Language): Figures {
  const total = quoteOf(menu, choices);
  if (!total) return { priceCents: '', durationMin: 60 };
  const { priceCents, durationMin } = floored(total);
  return { priceCents: priceToText(priceCents, menu.currency, language), durationMin };
}

/** Another service starts from her menu again. Anything else only adds to, or takes from, what she set. */
export function requoted(
  menu: Menu,
  before: Choices & Figures,
  after: Choices,
  language: Language,
): Figures {
  // A booked option bears her own figures, so two options are compared on today's menu.
  const today = { ...menu, services: menu.active };
  const isOtherOption = before.variantId !== after.variantId && quoteOf(today, before);
  const [was, now] = [before, after].map((choices) =>
    quoteOf(isOtherOption ? today : menu, choices),
  );
  const isSameService = before.serviceId === after.serviceId;
  const typed = v.safeParse(typedPrice(menu.currency, MAX_AMOUNT), before.priceCents);
  if (!was || !now || !isSameService || !typed.success) return quoted(menu, after, language);

  // What she set before choosing any option is for the style that she had in mind.
  const isFirstOption = was.needsVariant && !now.needsVariant;
  const carried = (hers: number, figure: 'priceCents' | 'durationMin') =>
    isFirstOption && hers !== was[figure] ? hers : hers + now[figure] - was[figure];
  const priceCents = carried(typed.output, 'priceCents');
  const durationMin = carried(before.durationMin, 'durationMin');
  // Her figure for the whole may be less than the part that she takes away.
  const ofMenu = quoted(menu, after, language);
  return {
    priceCents:
      priceCents < 0 ? ofMenu.priceCents : priceToText(priceCents, menu.currency, language),
    durationMin: durationMin > 0 ? durationMin : ofMenu.durationMin,
  };
}
