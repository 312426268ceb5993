import * as v from 'valibot';

import { ChosenId, Id, Instant, integer, LocalDate, problem, text, WallTime } from '../primitives';
import { VisitPlace } from '../providers/places-offered';
import { ExtraIds } from '../services/extras';

/** Clients book within this many calendar days, the first being the provider's today. */
export const HORIZON_DAYS = 60;

/** Weekday 0 is Sunday. */
export const WeeklyRange = v.pipe(
  v.object({ weekday: integer(0, 6), start: WallTime, end: WallTime }),
  v.forward(
    v.check(({ start, end }) => start < end, problem('ends_before_start')),
    ['end'],
  ),
);
export type WeeklyRange = v.InferOutput<typeof WeeklyRange>;

export const WeeklyHours = v.object({ hours: v.pipe(v.array(WeeklyRange), v.maxLength(70)) });

export const ExtraHoursDraft = v.pipe(
  v.object({ date: LocalDate, start: WallTime, end: WallTime }),
  v.forward(
    v.check(({ start, end }) => start < end, problem('ends_before_start')),
    ['end'],
  ),
);

export const ExtraHours = v.object({ id: Id, date: LocalDate, start: WallTime, end: WallTime });
export type ExtraHours = v.InferOutput<typeof ExtraHours>;

export const OwnHours = v.object({
  timezone: v.string(),
  hours: v.array(WeeklyRange),
  /** From today on. */
  extraHours: v.array(ExtraHours),
  /** The longest visit that her hours and rules leave room for. A longer one fits nowhere. */
  longestVisitMin: v.number(),
  /** The same for a home visit. Left out if she does not travel. */
  longestHomeVisitMin: v.optional(v.number()),
});
export type OwnHours = v.InferOutput<typeof OwnHours>;

export const MAX_TIME_OFF_NOTE_LENGTH = 200;

/** Either two instants, or whole days in the provider's zone, `to` included. */
const TimeOffFields = v.object({
  startAt: v.optional(Instant),
  endAt: v.optional(Instant),
  from: v.optional(LocalDate),
  to: v.optional(LocalDate),
  note: v.nullish(text(0, MAX_TIME_OFF_NOTE_LENGTH)),
});
export type TimeOffDraft = v.InferOutput<typeof TimeOffFields>;

function flawOf({ startAt, endAt, from, to }: TimeOffDraft) {
  const flaw = (key: keyof TimeOffDraft, message?: string) => ({ key, message });
  if (!startAt && !from) return flaw('startAt', problem('required'));
  if (startAt && !endAt) return flaw('endAt', problem('required'));
  if (endAt && (from ?? to)) return flaw('from');
  if (startAt && endAt && Date.parse(startAt) >= Date.parse(endAt)) {
    return flaw('endAt', problem('ends_before_start'));
  }
  return from && to && from > to ? flaw('to', problem('ends_before_start')) : undefined;
}

const isOnePeriod = <Draft extends TimeOffDraft>() =>
  v.rawCheck<Draft>(({ dataset, addIssue }) => {
    const flaw = dataset.typed && flawOf(dataset.value);
    if (!flaw) return;
    const { key, message } = flaw;
    const input = dataset.value;
    addIssue({
      message,
      path: [{ type: 'object', origin: 'value', input, key, value: input[key] }],
    });
  });

export const TimeOffDraft = v.pipe(TimeOffFields, isOnePeriod());
export const NewTimeOff = v.pipe(
  v.object({ chosenId: ChosenId, ...TimeOffFields.entries }),
  isOnePeriod(),
);
export const TimeOffChange = v.pipe(v.object({ id: Id, ...TimeOffFields.entries }), isOnePeriod());

export const TimeOff = v.object({ id: Id, startAt: Instant, endAt: Instant, note: v.string() });
export type TimeOff = v.InferOutput<typeof TimeOff>;

/** A booking that a change of hours or time off leaves standing, for her to keep, move or cancel. */
export const Clash = v.object({
  id: Id,
  status: v.picklist(['requested', 'confirmed']),
  startAt: Instant,
  endAt: Instant,
  serviceName: v.string(),
  clientName: v.nullable(v.string()),
});
export type Clash = v.InferOutput<typeof Clash>;

/** Without a variant, the shortest is meant, and without a place, her salon if she has one. */
export const SlotSearch = v.object({
  id: Id,
  serviceId: Id,
  from: v.optional(LocalDate),
  to: v.optional(LocalDate),
  variantId: v.optional(Id),
  addOnIds: v.optional(v.pipe(v.array(Id), v.maxLength(12))),
  extraIds: v.optional(ExtraIds),
  place: v.optional(VisitPlace),
});

export const Slots = v.object({
  timezone: v.string(),
  /** Each day asked for that lies within the horizon. `full`: only bookings keep it from having a start. */
  days: v.array(v.object({ date: LocalDate, starts: v.array(Instant), full: v.boolean() })),
});
export type Slots = v.InferOutput<typeof Slots>;
