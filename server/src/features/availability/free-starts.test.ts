import { DAY, HOUR, MINUTE } from '@tresse/contract/durations';
import { minuteOfWallTime } from '@tresse/contract/time/dates';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { heldSpan, withoutBooking, type Diary, type Visit } from './diary';
import { firstFreeStart, freeStarts, judgeStart, type Search } from './free-starts';
import cases from './free-starts.cases.json';
import { dayOfDate } from './zone';

const emptyDiary: Diary = {
  timezone: 'Europe/Paris',
  noticeMin: 120,
  pauseMin: 0,
  travelMin: 0,
  dailyCap: null,
  fixedStarts: [],
  hours: [],
  extraHours: [],
  timeOff: [],
  bookings: [],
};

const startsOf = (diary: Diary, visit: Visit, search: Search) =>
  freeStarts(diary, visit, search).flatMap(({ starts }) => starts);

describe.each(['timeOff', 'bookings'] as const)('with busy spans as %s', (kind) => {
  test.each(cases)('$name', ({ timezone, now, hours, busy, durationMin, from, to, starts }) => {
    const diary = {
      ...emptyDiary,
      timezone,
      hours: hours.map(({ weekday, start, end }) => ({
        weekday,
        startMin: minuteOfWallTime(start),
        endMin: minuteOfWallTime(end),
      })),
      [kind]: busy.map(({ startAt, endAt }) => ({
        id: startAt,
        start: Date.parse(startAt),
        from: Date.parse(startAt),
        until: Date.parse(endAt),
      })),
    };
    const search = { now: new Date(now), firstDay: dayOfDate(from), lastDay: dayOfDate(to) };

    expect(startsOf(diary, { durationMin, place: 'salon' }, search)).toEqual(
      starts.map((start) => Date.parse(start)),
    );
  });
});

describe('on a Monday from 09:00 to 17:00', () => {
  const now = new Date('2027-03-01T05:00:00Z');
  const at = (time: string) => new Date(`2027-03-08T${time}+01:00`);
  const inSalon: Visit = { durationMin: 60, place: 'salon' };
  const atHome: Visit = { durationMin: 60, place: 'client' };
  const rules = { pauseMin: 15, travelMin: 30 };
  const { blockedFrom, blockedUntil } = heldSpan(rules, atHome, at('12:00'));
  const diary: Diary = {
    ...emptyDiary,
    ...rules,
    hours: [{ weekday: 1, startMin: 540, endMin: 1020 }],
    bookings: [{ start: +at('12:00'), from: +blockedFrom, until: +blockedUntil }],
  };

  test('a home visit holds its journeys and the pause', () => {
    expect([blockedFrom, blockedUntil]).toEqual([at('11:30'), at('13:45')]);
  });

  test.each([
    ['10:15', inSalon, 'free'],
    ['10:30', inSalon, 'taken'],
    ['13:45', inSalon, 'free'],
    ['14:00', atHome, 'taken'],
    ['16:00', inSalon, 'free'],
    ['16:00', atHome, 'not_offered'],
    ['09:00', atHome, 'not_offered'],
    ['09:07', inSalon, 'not_offered'],
  ])('%s for %o is %s', (time, visit, verdict) => {
    expect(judgeStart(diary, visit, at(time), now)).toBe(verdict);
  });

  test('a booking blocks its own move neither by its span nor by the daily cap', () => {
    const capped = { ...diary, dailyCap: 1 };

    expect(judgeStart(capped, atHome, at('15:00'), now)).toBe('taken');
    expect(
      judgeStart(withoutBooking(capped, { startAt: at('12:00') }), atHome, at('12:30'), now),
    ).toBe('free');
  });
});

describe('beside a reference that tries every quarter hour', () => {
  const QUARTER = 15 * MINUTE;
  /** Each with a day on which its clocks change, if they ever do. */
  const ZONES = [
    ['Europe/Paris', '2027-03-28'],
    ['Europe/Paris', '2027-10-31'],
    ['America/Santiago', '2027-04-04'],
    ['America/Santiago', '2027-09-05'],
    ['America/Havana', '2027-11-07'],
    ['America/St_Johns', '2027-03-14'],
    ['Australia/Lord_Howe', '2027-04-04'],
    ['Pacific/Chatham', '2027-09-26'],
    ['Africa/Casablanca', '2027-02-07'],
    ['Asia/Kathmandu', '2027-12-31'],
    ['Pacific/Kiritimati', '2028-02-29'],
    ['Pacific/Marquesas', '2027-06-15'],
  ] as const;

  /** Each quarter hour around the day, with the latest time that Intl has shown on the wall. */
  function clockAround(timezone: string, date: string) {
    const format = new Intl.DateTimeFormat('sv', {
      timeZone: timezone,
      dateStyle: 'short',
      timeStyle: 'short',
    });
    const clock = new Map<number, { day: number; minute: number; weekday: number }>();
    let wall = 0;
    for (let time = Date.parse(date) - 66 * DAY; time < Date.parse(date) + 7 * DAY;) {
      wall = Math.max(wall, Date.parse(`${format.format(time).replace(' ', 'T')}Z`));
      const weekday = new Date(wall).getUTCDay();
      clock.set(time, { day: Math.floor(wall / DAY), minute: (wall % DAY) / MINUTE, weekday });
      time += QUARTER;
    }
    return (time: number) => clock.get(time - (time % QUARTER)) ?? expect.unreachable();
  }

  function referenceStarts(
    diary: Diary,
    visit: Visit,
    { now, firstDay, lastDay }: Required<Omit<Search, 'limit'>>,
    clock: ReturnType<typeof clockAround>,
  ): number[] {
    const travel = visit.place === 'client' ? diary.travelMin * MINUTE : 0;
    const wallAt = (time: number) => clock(time).day * 1440 + clock(time).minute;
    const isOpen = (time: number) => {
      const { day, minute, weekday } = clock(time);
      return [
        ...diary.hours.filter((range) => range.weekday === weekday),
        ...diary.extraHours.filter((range) => range.day === day),
      ].some(({ startMin, endMin }) => startMin <= minute && minute < endMin);
    };
    const isFree = (start: number) => {
      const { day } = clock(start);
      const leaves = start - travel;
      const returns = start + visit.durationMin * MINUTE + travel;
      const rested = returns + diary.pauseMin * MINUTE;
      const reaches = (minute: number) =>
        wallAt(start - QUARTER) < day * 1440 + minute && day * 1440 + minute <= wallAt(start);
      const visitsThatDay = diary.bookings.filter((booking) => clock(booking.start).day === day);
      for (let time = leaves; time < returns; time += QUARTER) if (!isOpen(time)) return false;
      return (
        day >= firstDay &&
        day <= lastDay &&
        day < clock(+now).day + 60 &&
        start >= +now + diary.noticeMin * MINUTE &&
        (diary.fixedStarts.length === 0 || diary.fixedStarts.some(reaches)) &&
        visitsThatDay.length < (diary.dailyCap ?? Infinity) &&
        diary.timeOff.every(({ from, until }) => returns <= from || until <= leaves) &&
        diary.bookings.every(({ from, until }) => rested <= from || until <= leaves)
      );
    };

    const starts = [];
    for (let time = (firstDay - 1) * DAY; time < (lastDay + 2) * DAY; time += QUARTER) {
      if (isFree(time)) starts.push(time);
    }
    return starts;
  }

  const quarters = (min: number, max: number) => fc.integer({ min, max }).map((n) => n * 15);
  const edge = fc.oneof(quarters(0, 96), quarters(0, 14), fc.constantFrom(0, 1440));
  const range = fc
    .tuple(edge, edge)
    .filter(([a, b]) => a !== b)
    .map(([a, b]) => ({ startMin: Math.min(a, b), endMin: Math.max(a, b) }));
  const rangesOn = <When extends object>(when: fc.Arbitrary<When>, min: number, max: number) =>
    fc.array(
      fc.tuple(when, range).map(([on, minutes]) => ({ ...on, ...minutes })),
      { minLength: min, maxLength: max },
    );

  test.each(ZONES)('the same starts in %s around %s', (timezone, date) => {
    const clock = clockAround(timezone, date);
    const day = fc.integer({ min: -2, max: 2 }).map((n) => dayOfDate(date) + n);
    const onGrid = quarters(-3 * 96, 3 * 96).map((n) => Date.parse(date) + n * MINUTE);
    const instant = fc.oneof(
      onGrid,
      fc.tuple(onGrid, fc.integer({ min: -1000, max: QUARTER })).map(([time, off]) => time + off),
    );
    const diaries = fc.record({
      timezone: fc.constant(timezone),
      noticeMin: fc.constantFrom(120, 120, 360, 1440),
      pauseMin: quarters(0, 4),
      travelMin: quarters(0, 6),
      dailyCap: fc.constantFrom(null, null, 1, 2),
      fixedStarts: fc.oneof(
        fc.constant<number[]>([]),
        fc.array(fc.oneof(quarters(0, 14), quarters(0, 95))),
      ),
      hours: rangesOn(fc.record({ weekday: fc.nat(6) }), 6, 14),
      extraHours: rangesOn(fc.record({ day }), 0, 3),
      timeOff: fc.array(
        fc
          .tuple(instant, quarters(1, 100))
          .map(([from, length]) => ({ from, until: from + length * MINUTE })),
        { maxLength: 3 },
      ),
      bookings: fc.array(
        fc.tuple(onGrid, quarters(0, 4), quarters(1, 24)).map(([start, before, after]) => ({
          start,
          from: start - before * MINUTE,
          until: start + after * MINUTE,
        })),
        { maxLength: 8 },
      ),
    });
    const visits = fc.record({
      durationMin: fc.oneof(quarters(1, 8), quarters(1, 48)),
      place: fc.constantFrom('salon', 'client'),
    });
    const searches = fc
      .tuple(instant, fc.constantFrom(0, 3, 3, 59), day, day)
      .map(([time, daysEarlier, a, b]) => ({
        now: new Date(time - daysEarlier * DAY - 2 * HOUR),
        firstDay: Math.min(a, b),
        lastDay: Math.max(a, b),
      }));

    let startsCompared = 0;
    fc.assert(
      fc.property(diaries, visits, searches, (diary, visit, search) => {
        const expected = referenceStarts(diary, visit, search, clock);
        startsCompared += expected.length;

        expect(startsOf(diary, visit, search)).toEqual(expected);
        expect(firstFreeStart(diary, visit, search)?.getTime()).toBe(expected[0]);
      }),
      { seed: 2027, numRuns: 250 },
    );
    expect(startsCompared).toBeGreaterThan(1000);
  });
});
