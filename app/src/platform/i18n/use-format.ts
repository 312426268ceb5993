import { formatPrice } from '@tresse/contract/money/prices';
import type { Language } from '@tresse/contract/primitives';
import {
  type DateStyle,
  formatDate,
  formatDateTime,
  formatDuration,
} from '@tresse/contract/time/format';
import { LOCALES } from '@tresse/contract/time/locales';
import { memoize } from '@tresse/contract/time/memoize';
import { localDateOf, type Moment, wallTimeOf } from '@tresse/contract/time/zones';
import { useMemo } from 'react';

import { useLanguage } from '@/ui/language';

import { useDeviceZone } from '../device-zone';

export interface Format {
  language: Language;
  zone: string;
  /** `85 €` */
  price: (cents: number, currency: string) => string;
  /** `4,8`, with exactly this many decimals. */
  number: (value: number, decimals?: number) => string;
  /** `3 h 30` */
  duration: (minutes: number) => string;
  /** `sam. 6 mars`, from a calendar day such as `2027-03-06`. */
  date: (date: string, style?: DateStyle) => string;
  /** `sam. 6 mars`, from an instant. */
  day: (moment: Moment, style?: DateStyle) => string;
  /** `10:00` */
  time: (moment: Moment) => string;
  /** `sam. 6 mars à 10:00` */
  dateTime: (moment: Moment, style?: DateStyle) => string;
  /** `2027-03-06`, to compare or group instants by day. */
  localDate: (moment: Moment) => string;
}

const numberFormat = memoize(
  (language: Language, decimals: number) =>
    new Intl.NumberFormat(LOCALES[language], {
      minimumFractionDigits: decimals,
      maximumFractionDigits: decimals,
    }),
);

/** Formats in the reader's language, and in the device's zone unless another is given. */
export function useFormat(inZone?: string | null): Format {
  const language = useLanguage();
  const deviceZone = useDeviceZone();
  const zone = inZone ?? deviceZone;
  return useMemo(
    () => ({
      language,
      zone,
      price: (cents, currency) => formatPrice(cents, currency, language),
      number: (value, decimals = 0) => numberFormat(language, decimals).format(value),
      duration: formatDuration,
      date: (date, style) => formatDate(date, language, style),
      day: (moment, style) => formatDate(localDateOf(moment, zone), language, style),
      time: (moment) => wallTimeOf(moment, zone),
      dateTime: (moment, style) => formatDateTime(moment, zone, language, style),
      localDate: (moment) => localDateOf(moment, zone),
    }),
    [language, zone],
  );
}
