import type { Language } from '../primitives';
import { LOCALES } from './locales';
import { memoize } from './memoize';
import { localDateOf, type Moment, wallTimeOf } from './zones';

const DATE_STYLES = {
  /** sam. 6 mars */
  short: { weekday: 'short', day: 'numeric', month: 'short' },
  /** samedi 6 mars */
  long: { weekday: 'long', day: 'numeric', month: 'long' },
  /** samedi 6 mars 2027 */
  full: { weekday: 'long', day: 'numeric', month: 'long', year: 'numeric' },
  /** 6 mars */
  dayMonth: { day: 'numeric', month: 'short' },
  /** 6 sept. 2027 */
  compact: { day: 'numeric', month: 'short', year: 'numeric' },
  /** 6 mars 2027 */
  dayMonthYear: { day: 'numeric', month: 'long', year: 'numeric' },
  /** mars 2027 */
  monthYear: { month: 'long', year: 'numeric' },
  month: { month: 'long' },
  monthShort: { month: 'short' },
  weekday: { weekday: 'long' },
  weekdayShort: { weekday: 'short' },
} as const satisfies Record<string, Intl.DateTimeFormatOptions>;
export type DateStyle = keyof typeof DATE_STYLES;

const dateFormat = memoize(
  (language: Language, style: DateStyle) =>
    new Intl.DateTimeFormat(LOCALES[language], { ...DATE_STYLES[style], timeZone: 'UTC' }),
);

/** Words a calendar day given as `2027-03-06`. For an instant, take its `localDateOf` first. */
export function formatDate(date: string, language: Language, style: DateStyle = 'short'): string {
  // Engines disagree on the comma after an English weekday.
  const text = dateFormat(language, style).format(new Date(date)).replace(',', '');
  return language === 'fr' ? text.replace(/(^|\s)1(?=\s)/, '$11er') : text;
}

/** `sam. 6 mars à 10:00` */
export function formatDateTime(
  moment: Moment,
  zone: string,
  language: Language,
  style: DateStyle = 'short',
): string {
  const day = formatDate(localDateOf(moment, zone), language, style);
  return `${day} ${language === 'fr' ? 'à' : 'at'} ${wallTimeOf(moment, zone)}`;
}

/** `45 min`, `3 h` or `3 h 30`, which never breaks across lines. */
export function formatDuration(minutes: number): string {
  const hours = Math.floor(minutes / 60);
  const rest = minutes % 60;
  if (hours === 0) return `${rest}\u00a0min`;
  return rest === 0 ? `${hours}\u00a0h` : `${hours}\u00a0h\u00a0${String(rest).padStart(2, '0')}`;
}
