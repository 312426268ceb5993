import * as v from 'valibot';

import { LOCALES } from '../time/locales';
import { memoize } from '../time/memoize';
import { type Language, problem } from '../primitives';
import { minorDigits, priceCap } from './currencies';

const UNIT = String.raw`(?:[€$£₦]|[a-z]{3}|euros?|e|francs?|f|f?cfa|f?cfp)`;
const AROUND_THE_NUMBER = new RegExp(`^${UNIT}|${UNIT}$`, 'g');

/**
 * Reads a price as people type it (`45,50`, `45 €`, `45€50`, `1 000`, `1,000.50`), in minor units.
 * Null when it is not a price.
 */
export function parsePrice(typed: string, currency: string): number | null {
  const digits = minorDigits(currency);
  const bare = typed
    .toLowerCase()
    .replace(/(\d)\s*€\s*(\d\d)\s*$/, '$1,$2')
    .replace(/(\d)[\s'’](?=\d{3}(?!\d))/g, '$1')
    .replace(/\s+(?!\d)|(^|\D)\s+/g, '$1')
    .replace(AROUND_THE_NUMBER, '');

  const plain = /^(\d{1,12})(?:[.,](\d*))?$/.exec(bare);
  const grouped = /^([1-9]\d{0,2}(?:([.,])\d{3})(?:\2\d{3}){0,2})(?:(?!\2)[.,](\d+))?$/.exec(bare);
  // `1,000` is a thousand, except in a currency that counts in thousandths.
  const [whole, fraction = ''] =
    grouped && !(plain && digits === 3) ? [grouped[1], grouped[3]] : [plain?.[1], plain?.[2]];

  const significant = fraction.replace(/0+$/, '');
  if (whole === undefined || significant.length > digits) return null;
  return Number(whole.replace(/\D/g, '') + significant.padEnd(digits, '0'));
}

/** A form's price field: text in, minor units out. `cap` is in minor units. */
export const typedPrice = (currency: string, cap = priceCap(currency)) =>
  v.pipe(
    v.string(),
    v.trim(),
    v.minLength(1),
    v.transform((typed) => parsePrice(typed, currency) ?? NaN),
    v.number(problem('not_price')),
    v.maxValue(cap),
  );

/** What a price field shows for a stored amount: `45,50` or `45`. */
export function priceToText(cents: number, currency: string, language: Language): string {
  const digits = minorDigits(currency);
  const amount = cents / 10 ** digits;
  const text = Number.isInteger(amount) ? String(amount) : amount.toFixed(digits);
  return language === 'fr' ? text.replace('.', ',') : text;
}

const priceFormat = memoize(
  (language: Language, currency: string, digits: number) =>
    new Intl.NumberFormat(LOCALES[language], {
      style: 'currency',
      currency,
      minimumFractionDigits: digits,
      maximumFractionDigits: digits,
    }),
);

/** `85 €` or `45,50 €`: a whole amount shows no cents. */
export function formatPrice(cents: number, currency: string, language: Language): string {
  const digits = minorDigits(currency);
  const amount = cents / 10 ** digits;
  return priceFormat(language, currency, Number.isInteger(amount) ? 0 : digits).format(amount);
}

/** `francs CFA (BCEAO)`. Read from an amount, since Hermes has no `Intl.DisplayNames`. */
export const currencyName = memoize((currency: string, language: Language): string =>
  new Intl.NumberFormat(LOCALES[language], { style: 'currency', currency, currencyDisplay: 'name' })
    .format(2)
    .replace(/^[\d\s.,]+/, ''),
);
