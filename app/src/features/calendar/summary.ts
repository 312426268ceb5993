import { plural, t } from '@lingui/core/macro';
import type { HeldBooking } from '@tresse/contract/calendar/schemas';

import type { Format } from '@/platform/i18n/use-format';
import { joined, timeSpan, unbroken } from '@/ui/joined';

import type { DayPlan } from './day-plan';

/** `3 appointments · 9 h 30 · €245`. Requests and no-shows are counted apart. */
export function summaryOf(days: DayPlan[], format: Format): string {
  const all = days
    .flatMap(({ visits }) => visits)
    .filter(({ continued }) => !continued)
    .map(({ booking }) => booking);
  const booked = all.filter(({ status }) => status === 'confirmed' || status === 'completed');
  const count = booked.length;
  const waiting = all.filter(({ status }) => status === 'requested').length;
  const missed = all.filter(({ status }) => status === 'no_show').length;

  const takings = new Map<string, number>();
  for (const { currency, paidCents, priceCents } of booked) {
    takings.set(currency, (takings.get(currency) ?? 0) + (paidCents ?? priceCents));
  }
  const parts = [
    count > 0 && plural(count, { one: '# appointment', other: '# appointments' }),
    count > 0 && format.duration(booked.reduce((sum, { durationMin }) => sum + durationMin, 0)),
    ...[...takings].map(([currency, cents]) => format.price(cents, currency)),
    waiting > 0 && plural(waiting, { one: '# request', other: '# requests' }),
    missed > 0 && plural(missed, { one: '# no-show', other: '# no-shows' }),
  ];
  return joined(...parts.map((part) => part && unbroken(part))) || t`No appointments`;
}

/** `10:00 – 12:00 · Nadia Sy` */
export const visitInWords = (visit: HeldBooking, format: Format): string =>
  joined(
    timeSpan(format.time(visit.startAt), format.time(visit.endAt)),
    visit.clientName ?? visit.serviceName,
    visit.status === 'no_show' && t`No-show`,
  );
