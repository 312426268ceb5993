import { expect, test } from 'vitest';

import { findPhones, showPhone } from './phones';

test.each([
  '06 12 34 56 78',
  '06.12.34.56.78',
  '06-12-34-56-78',
  '06/12/34/56/78',
  '+33 (0)6 12 34 56 78',
  '+330612345678',
  '0033 6 12 34 56 78',
  '(+33) 6 12 34 56 78',
  '33612345678',
  '612345678',
  '612 345 678',
  '612,345,678',
  '612345678.0',
  '612345678,00',
  '\u202a+33\u00a06\u00a012\u00a034\u00a056\u00a078\u202c',
  'Port. 06 12 34 56 78',
])('%s is a French mobile, in Paris and in Martinique', (written) => {
  for (const country of ['FR', 'MQ']) {
    expect(findPhones(written, country)).toEqual({ phones: ['+33612345678'], saysMore: false });
  }
});

test.each(['0612345678-0755667711', '06 12 34 56 78 07 55 66 77 11'])('%s is two', (written) => {
  expect(findPhones(written, 'FR').phones).toEqual(['+33612345678', '+33755667711']);
});

test.each([
  ['06 12 34 56 78 90', 'FR', null],
  ['06.12.34.56.00', 'FR', '+33612345600'],
  ['0171 2345678 (2. Tochter)', 'DE', '+491712345678'],
  ['+1 (212) 555-0123', 'FR', '+12125550123'],
  ['depuis le 12/03/2019', 'BE', null],
  ['0690 12 34 56', 'FR', '+590690123456'],
  ['+33 6 90 12 34 56', 'FR', '+590690123456'],
  ['696201234', 'GP', '+596696201234'],
  ['0596 30 12 34', 'FR', '+596596301234'],
  ['0694 20 12 34', 'GF', '+594694201234'],
  ['0692 12 34 56', 'YT', '+262692123456'],
  ['0639 01 23 45', 'FR', '+262639012345'],
  ['590690123456', 'FR', '+590690123456'],
  ['221771234567', 'FR', '+221771234567'],
  ['77 123 45 67', 'SN', '+221771234567'],
  ['0470 12 34 56', 'BE', '+32470123456'],
  ['(514) 234-5678', 'CA', '+15142345678'],
  ['06 12 34', 'FR', null],
  ['06 12 34 56 78 90', 'FR', null],
  ['ask her sister', 'FR', null],
])('%s in %s is %s', (written, country, stored) => {
  expect(findPhones(written, country).phones[0] ?? null).toBe(stored);
});

test('a number is shown as she would dial it', () => {
  expect(showPhone('+590690123456', 'FR')).toBe('0690 12 34 56');
  expect(showPhone('+32470123456', 'FR')).toBe('+32 470 12 34 56');
  expect(showPhone('+33612345678', 'BE')).toBe('+33 6 12 34 56 78');
});
