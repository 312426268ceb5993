import fc from 'fast-check';
import { Temporal } from 'temporal-polyfill';
import { expect, test } from 'vitest';

import { addDays, firstOfMonth, mondayOf, wallTimeOfMinute } from './dates';
import { formatDate, formatDateTime, formatDuration } from './format';
import { clocksAgree, instantAt, localDateOf, wallTimeOf } from './zones';

test('days are added across months and clock changes', () => {
  expect(addDays('2027-03-27', 5)).toBe('2027-04-01');
  expect(mondayOf('2027-03-28')).toBe('2027-03-22');
  expect(mondayOf('2027-03-22')).toBe('2027-03-22');
  expect(firstOfMonth('2027-01-31', -1)).toBe('2026-12-01');
});

test('an instant has the day and time of its zone', () => {
  expect(localDateOf('2027-02-08T23:00:00Z', 'Europe/Paris')).toBe('2027-02-09');
  expect(wallTimeOf('2027-02-08T23:00:00Z', 'Europe/Paris')).toBe('00:00');
  expect(localDateOf('2027-02-08T23:00:00Z', 'America/Martinique')).toBe('2027-02-08');
  expect(clocksAgree('2027-02-08T23:00:00Z', 'Europe/Paris', 'Europe/Brussels')).toBe(true);
  expect(clocksAgree('2027-02-08T23:00:00Z', 'Europe/Paris', 'Europe/London')).toBe(false);
});

test('the day on which clocks go forward lasts 23 hours', () => {
  expect(instantAt('2027-03-28', '00:00', 'Europe/Paris')).toBe('2027-03-27T23:00:00.000Z');
  expect(instantAt('2027-03-28', '24:00', 'Europe/Paris')).toBe('2027-03-28T22:00:00.000Z');
});

test('wall times around clock changes agree with Temporal, a skipped one being the change', () => {
  const zones = ['Europe/Paris', 'America/Toronto', 'America/Havana', 'Australia/Lord_Howe'];
  const changes = ['03-14', '03-28', '04-04', '10-03', '10-31', '11-07'];
  fc.assert(
    fc.property(
      fc.constantFrom(...zones),
      fc.constantFrom(...changes),
      fc.nat(20),
      (zone, day, quarter) => {
        const time = wallTimeOfMinute(quarter * 15);
        const wall = Temporal.PlainDateTime.from(`2027-${day}T${time}`);
        const earlier = wall.toZonedDateTime(zone, { disambiguation: 'earlier' });
        const expected = wall.equals(earlier) ? earlier : earlier.getTimeZoneTransition('next');
        expect(Date.parse(instantAt(`2027-${day}`, time, zone))).toBe(expected?.epochMilliseconds);
      },
    ),
    { seed: 1, numRuns: 500 },
  );
});

test('dates and durations read as people write them', () => {
  expect(formatDate('2027-03-06', 'fr')).toBe('sam. 6 mars');
  expect(formatDate('2027-03-01', 'fr', 'long')).toBe('lundi 1er mars');
  expect(formatDate('2027-03-06', 'en')).toBe('Sat 6 Mar');
  expect(formatDateTime('2027-03-28T08:00:00Z', 'Europe/Paris', 'fr')).toBe('dim. 28 mars à 10:00');
  expect([45, 180, 210].map(formatDuration).join().replaceAll('\u00a0', ' ')).toBe(
    '45 min,3 h,3 h 30',
  );
});
