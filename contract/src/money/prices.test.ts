import fc from 'fast-check';
import * as v from 'valibot';
import { describe, expect, test } from 'vitest';

import { fieldProblems } from '../field-problems';
import { LANGUAGES } from '../primitives';
import { CURRENCIES, currencyOfCountry, priceCap } from './currencies';
import { formatPrice, parsePrice, priceToText, typedPrice } from './prices';

describe('a typed price', () => {
  test.each([
    ['45,50', 4550],
    ['19,99', 1999],
    ['19.9', 1990],
    ['45 €', 4500],
    [' € 45 ', 4500],
    ['45€50', 4550],
    ['45 euros', 4500],
    ['45,', 4500],
    ['0', 0],
    ['1 000', 100_000],
    ['1\u202f000,00\u00a0€', 100_000],
    ['1,000', 100_000],
    ['1.000,50', 100_050],
  ])('%s is %i cents', (typed, cents) => {
    expect(parsePrice(typed, 'EUR')).toBe(cents);
  });

  test.each(['', 'free', '-5', '45 50', '4,5,6', '1e3', '0,505', '40-60'])(
    '%s is none',
    (typed) => {
      expect(parsePrice(typed, 'EUR')).toBeNull();
    },
  );

  test('follows the minor unit of its currency', () => {
    expect(parsePrice('15 000 F CFA', 'XOF')).toBe(15_000);
    expect(parsePrice('15.000', 'XOF')).toBe(15_000);
    expect(parsePrice('150,50', 'XOF')).toBeNull();
    expect(parsePrice('45,500', 'TND')).toBe(45_500);
  });

  test.each([
    ['1000,01', { code: 'too_large', limit: 100_000 }],
    ['ask me', { code: 'not_price' }],
    [' ', { code: 'required' }],
  ])('%s is refused with its reason', (typed, problem) => {
    expect(fieldProblems(v.safeParse(typedPrice('EUR'), typed).issues ?? [])['']).toEqual(problem);
  });

  test('reads back what a price field shows', () => {
    const anyPrice = fc.tuple(
      fc.nat(1_000_000),
      fc.constantFrom(...CURRENCIES),
      fc.constantFrom(...LANGUAGES),
    );
    fc.assert(
      fc.property(anyPrice, ([cents, currency, language]) => {
        expect(parsePrice(priceToText(cents, currency, language), currency)).toBe(cents);
      }),
      { seed: 1, numRuns: 500 },
    );
  });
});

test('a price shows cents only when it has some', () => {
  expect(formatPrice(8500, 'EUR', 'fr')).toBe('85\u00a0€');
  expect(formatPrice(4550, 'EUR', 'fr')).toBe('45,50\u00a0€');
  expect(formatPrice(4550, 'EUR', 'en')).toBe('€45.50');
  expect(formatPrice(15_000, 'XOF', 'fr')).toMatch(/^15\s000\sF\sCFA$/);
});

test('a country has its currency, and a currency its cap', () => {
  const countries = ['FR', 'GP', 'SN', 'CM', 'NC', 'CA', 'HT'];
  expect(countries.map(currencyOfCountry).join()).toBe('EUR,EUR,XOF,XAF,XPF,CAD,HTG');
  expect([priceCap('EUR'), priceCap('XOF')]).toEqual([100_000, 1_000_000]);
});
