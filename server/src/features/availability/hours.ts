import { randomUUID } from 'node:crypto';

import type {
  Clash,
  ExtraHours,
  OwnHours,
  WeeklyRange,
} from '@tresse/contract/availability/schemas';
import { joinRanges } from '@tresse/contract/availability/weekly-ranges';
import { DAY } from '@tresse/contract/durations';
import { placesOffered } from '@tresse/contract/providers/places-offered';
import { minuteOfWallTime, wallTimeOfMinute } from '@tresse/contract/time/dates';

import type { Answer } from '../../platform/http/route';
import { invalidField, notFound, requireRoom } from '../../platform/refusal';
import { inTransaction, type Call } from '../../platform/scope';
import { diaryChanged } from '../providers/diary-changed';
import { findOwnProvider, lockOwnProvider } from '../providers/lock';
import { onTheClock } from '../providers/on-the-clock';
import { leftOutside, standingBookings } from './clashes';
import type { Diary, Visit } from './diary';
import { firstFreeStart } from './free-starts';
import { loadDiary } from './load-diaries';
import { localDate } from './zone';

const MAX_EXTRA_HOURS = 200;

interface Clashes {
  clashes: Answer<Clash>[];
}

export async function readHours(call: Call): Promise<OwnHours> {
  const { mode, timezone } = await findOwnProvider(call);
  const diary = await loadDiary(call, call.caller.id);
  const extraHours = await upcomingExtraHours(call, timezone);
  return {
    timezone,
    hours: joinRanges(
      diary.hours.map(({ weekday, startMin, endMin }) => ({
        weekday,
        start: wallTimeOfMinute(startMin),
        end: wallTimeOfMinute(endMin),
      })),
    ),
    extraHours,
    longestVisitMin: longestVisit(diary, placesOffered(mode)[0], call.now),
    ...(mode !== 'salon' && { longestHomeVisitMin: longestVisit(diary, 'client', call.now) }),
  };
}

export function saveHours(
  call: Call,
  { hours }: { hours: WeeklyRange[] },
): Promise<OwnHours & Clashes> {
  return inTransaction(call, async (call) => {
    const { userId: providerId } = await lockOwnProvider(call);
    const rows = joinRanges(hours).map(({ weekday, start, end }) => ({
      providerId,
      weekday,
      startMinute: minuteOfWallTime(start),
      endMinute: minuteOfWallTime(end),
    }));
    const clashes = await watchingClashes(call, async () => {
      await call.db.deleteFrom('weeklyHours').where('providerId', '=', providerId).execute();
      if (rows.length > 0) await call.db.insertInto('weeklyHours').values(rows).execute();
    });
    await diaryChanged(call, providerId);
    return { ...(await readHours(call)), clashes };
  });
}

export function addExtraHours(call: Call, draft: Omit<ExtraHours, 'id'>): Promise<ExtraHours> {
  return inTransaction(call, async (call) => {
    const { userId: providerId, timezone } = await lockOwnProvider(call);
    const { date, start, end } = draft;
    if (date < localDate(timezone, call.now)) throw invalidField('date', 'invalid');
    const upcoming = await upcomingExtraHours(call, timezone);
    const same = upcoming.find((it) => it.date === date && it.start === start && it.end === end);
    if (same) return same;
    requireRoom(upcoming.length + 1, MAX_EXTRA_HOURS);

    const id = randomUUID();
    const minutes = { startMinute: minuteOfWallTime(start), endMinute: minuteOfWallTime(end) };
    await call.db
      .insertInto('extraHours')
      .values({ id, providerId, date, ...minutes })
      .execute();
    await diaryChanged(call, providerId);
    return { id, ...draft };
  });
}

export function removeExtraHours(call: Call, { id }: { id: string }): Promise<Clashes> {
  return inTransaction(call, async (call) => {
    await lockOwnProvider(call);
    const clashes = await watchingClashes(call, () =>
      call.db
        .deleteFrom('extraHours')
        .where('id', '=', id)
        .where('providerId', '=', call.caller.id)
        .returning('id')
        .executeTakeFirstOrThrow(notFound),
    );
    await diaryChanged(call, call.caller.id);
    return { clashes };
  });
}

/** Makes a change of hours, and returns the bookings that it leaves outside them. */
async function watchingClashes(call: Call, change: () => Promise<unknown>) {
  const bookings = await standingBookings(call);
  const window = { until: new Date(+(bookings.at(-1)?.endAt ?? call.now) + DAY) };
  const before = await loadDiary(call, call.caller.id, window);
  await change();
  return leftOutside(before, await loadDiary(call, call.caller.id, window), bookings);
}

async function upcomingExtraHours(call: Call, timezone: string): Promise<ExtraHours[]> {
  const rows = await call.db
    .selectFrom('extraHours')
    .select(['id', 'date', 'startMinute', 'endMinute'])
    .where('providerId', '=', call.caller.id)
    .where('date', '>=', localDate(timezone, call.now))
    .orderBy('date')
    .orderBy('startMinute')
    .execute();
  return rows.map(onTheClock);
}

/** Up to a whole day, found by asking the slot function about a diary with nothing in it. */
function longestVisit(diary: Diary, place: Visit['place'], now: Date): number {
  const empty = { ...diary, bookings: [], timeOff: [] };
  let longest = 0;
  for (let step = 64 * 15; step >= 15; step /= 2) {
    const durationMin = longest + step;
    if (durationMin <= 24 * 60 && firstFreeStart(empty, { durationMin, place }, { now })) {
      longest = durationMin;
    }
  }
  return longest;
}
