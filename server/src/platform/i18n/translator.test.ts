import { expect, test } from 'vitest';

import { translator } from './translator';

const inLanguage = translator({
  'Hello {name}': 'Bonjour {name}',
  '{count, plural, one {# pack} other {# packs}}': '{count, plural, one {# lot} other {# lots}}',
});

test('words a sentence with the plural rules of each language', () => {
  const packs = '{count, plural, one {# pack} other {# packs}}';
  expect(inLanguage('fr')._(packs, { count: 0 })).toBe('0 lot');
  expect(inLanguage('en')._(packs, { count: 0 })).toBe('0 packs');
});

test.each(['\\x0a', '\\u0000', 'a\\b', '{name}', "l'{x}' #"])('keeps %s as typed', (name) => {
  expect(inLanguage('fr')._('Hello {name}', { name })).toBe(`Bonjour ${name}`);
});
