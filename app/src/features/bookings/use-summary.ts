import { useLingui } from '@lingui/react/macro';
import type { Booking } from '@tresse/contract/bookings/schemas';
import { MINUTE } from '@tresse/contract/durations';
import { clocksAgree, zoneName } from '@tresse/contract/time/zones';

import { spellsTown } from '@/features/places/complete-address';
import { useNow } from '@/platform/clock';
import { useFormat } from '@/platform/i18n/use-format';
import { joined, timeSpan } from '@/ui/joined';

import { useIsStylist } from './use-other-party';

interface Summary {
  /** `samedi 6 mars`, with the year unless it is this one. */
  day: string;
  /** `10:00 – 13:30`, in the zone asked for, or else the device's. */
  hours: string;
  duration: string;
  /** The start on the stylist's clock, when that differs. */
  localStart: string | undefined;
  /** The new time that awaits an answer. */
  suggestion: string | undefined;
  /** The service with its variant. */
  service: string;
  forWhom: string | undefined;
  /** A line for each further service. */
  extras: string[];
  place: string;
  /** As much of it as the reader may see. */
  address: string;
  price: string;
}

export function useForWhom(): (line: Pick<Booking, 'forName'>) => string | undefined {
  const { t } = useLingui();
  return ({ forName }) => (forName ? t`For ${forName}` : undefined);
}

export function useSuggestion(booking: Booking | undefined, shownIn?: string): string | undefined {
  const { t } = useLingui();
  const format = useFormat(shownIn);
  const suggested = booking?.proposal && format.dateTime(booking.proposal.startAt);
  return suggested ? t`Would move to ${suggested}` : undefined;
}

/** A booking's facts, worded the same in every row, card and screen. */
export function useSummary(booking: Booking, shownIn?: string): Summary {
  const { t } = useLingui();
  const format = useFormat(shownIn);
  const there = useFormat(booking.timezone);
  const now = useNow();
  const { startAt, endAt, timezone, addressText, town } = booking;
  const yearOf = (moment: string | number) => format.localDate(moment).slice(0, 4);
  const zone = zoneName(timezone);
  const time =
    there.localDate(startAt) === format.localDate(startAt)
      ? there.time(startAt)
      : there.dateTime(startAt);
  const suggestion = useSuggestion(booking, shownIn);
  const forWhom = useForWhom();
  const places = useIsStylist(booking)
    ? { salon: t`At your place`, client: t`At the client’s home` }
    : { salon: t`At the stylist’s`, client: t`At your home` };
  return {
    day: format.day(startAt, yearOf(startAt) === yearOf(now) ? 'long' : 'full'),
    hours: timeSpan(format.time(startAt), format.time(endAt)),
    duration: format.duration((Date.parse(endAt) - Date.parse(startAt)) / MINUTE),
    localStart: clocksAgree(startAt, format.zone, timezone) ? undefined : t`${time}, ${zone} time`,
    suggestion,
    service: joined(booking.serviceName, booking.variantName),
    forWhom: forWhom(booking),
    extras: booking.extras.map((extra) =>
      joined(`+ ${extra.serviceName}`, extra.variantName, forWhom(extra)),
    ),
    place: places[booking.place],
    address: joined(addressText, !(town && addressText && spellsTown(addressText, town)) && town),
    price: format.price(booking.paidCents ?? booking.priceCents, booking.currency),
  };
}
