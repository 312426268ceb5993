import { DAY, HOUR, QUARTER_HOUR } from '../durations';
import type { NotificationKind } from '../notifications/kinds';

export const STATUSES = [
  'requested',
  'confirmed',
  'declined',
  'cancelled_client',
  'cancelled_provider',
  'completed',
  'no_show',
] as const;
export type Status = (typeof STATUSES)[number];

export const SIDES = ['client', 'provider'] as const;
export type Side = (typeof SIDES)[number];

export const ACTORS = [...SIDES, 'curator', 'system'] as const;
export type Actor = (typeof ACTORS)[number];

/** What the rules need to know of a booking. */
export interface Facts {
  status: Status;
  statusChangedAt: Date;
  startAt: Date;
  endAt: Date;
  /** What `endAt` was, if the visit was ended early. */
  bookedEndAt: Date | null;
  proposedStartAt: Date | null;
  proposedBy: Side | null;
  attendance: 'asked' | 'confirmed' | null;
  /** Null for someone without an account. */
  clientId: string | null;
  enteredByProvider: boolean;
  disputedAt: Date | null;
  reviewed: boolean;
  /** Of a completed visit: its stylist has deleted her account. */
  providerHasLeft: boolean;
}

const ANSWER_WITHIN = 24 * HOUR;
/** A client who is less late than this cannot yet be given up on. */
export const MAY_END_AFTER = QUARTER_HOUR;
const COMPLETES_AFTER = 48 * HOUR;
export const REVIEW_OR_DISPUTE_WITHIN = 30 * DAY;

type Condition = (booking: Facts, now: Date, actor: Actor) => boolean;

const beforeStart: Condition = ({ startAt }, now) => now < startAt;
const afterEnd: Condition = ({ endAt }, now) => now >= endAt;
const underWay: Condition = ({ startAt, endAt }, now) =>
  +now >= +startAt + MAY_END_AFTER && now < endAt;
const beforeBookedEnd: Condition = ({ bookedEndAt }, now) =>
  bookedEndAt !== null && now < bookedEndAt;
const recent: Condition = ({ statusChangedAt }, now) =>
  +now < +statusChangedAt + REVIEW_OR_DISPUTE_WITHIN;
const hasAccount: Condition = ({ clientId }) => clientId !== null;
const noAccount: Condition = ({ clientId }) => clientId === null;
const entered: Condition = ({ enteredByProvider }) => enteredByProvider;
const bookedByClient: Condition = ({ enteredByProvider }) => !enteredByProvider;
const notReviewed: Condition = ({ reviewed }) => !reviewed;
const providerIsThere: Condition = ({ providerHasLeft }) => !providerHasLeft;
const disputed: Condition = ({ disputedAt }) => disputedAt !== null;
const notDisputed: Condition = ({ disputedAt }) => disputedAt === null;
const attendanceAsked: Condition = ({ attendance }) => attendance === 'asked';
/** Beside a suggested time, “Yes, I’ll be there” would seem to accept it. */
const noProposal: Condition = (booking, now) => proposer(booking, now) === null;
/** Even one whose time has passed. */
const anyProposal: Condition = ({ proposedBy }) => proposedBy !== null;
const ownProposal: Condition = (booking, now, actor) => proposer(booking, now) === actor;
const othersProposal: Condition = (booking, now, actor) =>
  ![null, actor].includes(proposer(booking, now));

export interface Step {
  action: string;
  by: readonly Actor[];
  from: Status;
  /** Left out by a step that keeps the status. */
  to?: Status;
  when?: readonly Condition[];
  /** What the history calls it. */
  event?: string;
  /** Sent to the other side, or to the client when neither side acted. A verb tells anyone else. */
  tells?: NotificationKind;
}

/** Everything that can happen to a booking. The server enforces it and the app draws its buttons. */
// prettier-ignore
const LIFECYCLE = [
  { action: 'accept',             by: ['provider'], from: 'requested', to: 'confirmed',          event: 'accepted',             tells: 'booking_confirmed' },
  { action: 'decline',            by: ['provider'], from: 'requested', to: 'declined',           event: 'declined',             tells: 'booking_declined' },
  { action: 'cancel',             by: ['client'],   from: 'requested', to: 'cancelled_client',   event: 'withdrawn',            tells: 'booking_cancelled' },
  { action: 'lapse',              by: ['system'],   from: 'requested', to: 'declined',           event: 'expired',              tells: 'booking_declined' },

  { action: 'confirm-attendance', by: ['client'],   from: 'confirmed',                           event: 'attendance_confirmed', tells: 'attendance_confirmed', when: [beforeStart, attendanceAsked, noProposal] },
  { action: 'accept-move',        by: SIDES,        from: 'confirmed',                           event: 'moved',                tells: 'booking_moved',        when: [othersProposal] },
  { action: 'decline-move',       by: SIDES,        from: 'confirmed',                           event: 'move_declined',        tells: 'move_declined',        when: [othersProposal] },
  { action: 'withdraw-move',      by: SIDES,        from: 'confirmed',                           event: 'move_withdrawn',       tells: 'move_withdrawn',       when: [ownProposal] },
  // Its verb tells whoever made the proposal, which `tells` cannot say.
  { action: 'drop-move',          by: ['system'],   from: 'confirmed',                           event: 'move_dropped',                                        when: [anyProposal] },
  { action: 'move',               by: SIDES,        from: 'confirmed',                           event: 'move_proposed',        tells: 'move_proposed',        when: [beforeStart, hasAccount] },
  { action: 'move',               by: ['provider'], from: 'confirmed',                           event: 'moved',                                               when: [noAccount] },
  { action: 'amend',              by: ['provider'], from: 'confirmed',                           event: 'amended',              tells: 'booking_amended',      when: [entered] },
  { action: 'end-early',          by: ['provider'], from: 'confirmed',                           event: 'ended_early',                                         when: [underWay] },
  { action: 'complete',           by: ['provider'], from: 'confirmed', to: 'completed',          event: 'completed',            tells: 'booking_completed',    when: [afterEnd] },
  { action: 'no-show',            by: ['provider'], from: 'confirmed', to: 'no_show',            event: 'no_show',              tells: 'booking_no_show',      when: [afterEnd] },
  { action: 'cancel',             by: ['client'],   from: 'confirmed', to: 'cancelled_client',   event: 'cancelled',            tells: 'booking_cancelled',    when: [beforeStart] },
  { action: 'cancel',             by: ['provider'], from: 'confirmed', to: 'cancelled_provider', event: 'cancelled',            tells: 'booking_cancelled',    when: [beforeStart] },
  { action: 'cancel',             by: ['provider'], from: 'confirmed', to: 'cancelled_provider', event: 'cancelled',            tells: 'booking_cancelled',    when: [entered] },
  { action: 'lapse',              by: ['system'],   from: 'confirmed', to: 'completed',          event: 'completed',            tells: 'booking_completed' },

  { action: 'review',             by: ['client'],   from: 'completed',                                                                                         when: [bookedByClient, notReviewed, providerIsThere, recent] },
  { action: 'correct-amount',     by: ['provider'], from: 'completed',                           event: 'amount_corrected' },
  { action: 'cancel',             by: ['provider'], from: 'completed', to: 'cancelled_provider', event: 'cancelled',                                           when: [noAccount] },
  { action: 'retract-no-show',    by: ['provider'], from: 'no_show',   to: 'confirmed',          event: 'no_show_retracted',    tells: 'booking_resumed',      when: [notDisputed, beforeBookedEnd] },
  { action: 'retract-no-show',    by: ['provider'], from: 'no_show',   to: 'completed',          event: 'no_show_retracted',    tells: 'counted_as_attended',  when: [notDisputed, recent] },
  { action: 'dispute',            by: ['client'],   from: 'no_show',                             event: 'disputed',             tells: 'no_show_disputed',     when: [notDisputed, recent] },
  { action: 'uphold-dispute',     by: ['curator'],  from: 'no_show',   to: 'completed',          event: 'dispute_upheld',       tells: 'counted_as_attended',  when: [disputed] },
  { action: 'lift-no-show',       by: ['curator'],  from: 'no_show',   to: 'cancelled_provider', event: 'no_show_lifted',       tells: 'no_show_lifted',       when: [disputed] },
  { action: 'dismiss-dispute',    by: ['curator'],  from: 'no_show',                             event: 'dispute_dismissed',    tells: 'dispute_dismissed',    when: [disputed] },
] as const satisfies readonly Step[];

type Row = (typeof LIFECYCLE)[number];
export type Action = Row['action'];
export const ACTIONS: Action[] = [...new Set(LIFECYCLE.map(({ action }) => action))];

/** The first three begin a history, and the rest are steps. */
export type EventKind =
  'requested' | 'instant' | 'entered' | Extract<Row, { event: string }>['event'];
export const EVENT_KINDS: EventKind[] = [
  'requested',
  'instant',
  'entered',
  ...new Set(LIFECYCLE.flatMap((step) => ('event' in step ? [step.event] : []))),
];

export type KnownStep = Step & { action: Action; event?: EventKind };
const steps: readonly KnownStep[] = LIFECYCLE;

function allows(step: Step, booking: Facts, actor: Actor, now: Date): boolean {
  return (
    step.from === booking.status &&
    step.by.includes(actor) &&
    (step.when ?? []).every((holds) => holds(booking, now, actor))
  );
}

/** The step that this action takes, if it is allowed. Apply `lapseOf` first. */
export function stepFor(
  booking: Facts,
  actor: Actor,
  action: Action,
  now: Date,
): KnownStep | undefined {
  return steps.find((step) => step.action === action && allows(step, booking, actor, now));
}

export function actionsFor(booking: Facts, side: Side, now: Date): Action[] {
  const allowed = steps.filter((step) => allows(step, booking, side, now));
  return [...new Set(allowed.map(({ action }) => action))];
}

/** The new time that awaits an answer. A proposal dies when either time arrives. */
export function proposedStart(
  { proposedStartAt, startAt }: Pick<Facts, 'proposedStartAt' | 'startAt'>,
  now: Date,
): Date | null {
  return proposedStartAt && now < proposedStartAt && now < startAt ? proposedStartAt : null;
}

/** Who is waiting for that answer. */
export function proposer(booking: Facts, now: Date): Actor | null {
  return proposedStart(booking, now) && booking.proposedBy;
}

type Timed = Pick<Facts, 'status' | 'statusChangedAt' | 'startAt' | 'endAt'>;

/** When the present status lapses by itself, if it does. */
export function deadlineOf({ status, statusChangedAt, startAt, endAt }: Timed): Date | null {
  if (status === 'requested') return new Date(Math.min(+statusChangedAt + ANSWER_WITHIN, +startAt));
  // A visit entered after the fact still leaves her time to say what was paid.
  if (status === 'confirmed') return new Date(Math.max(+endAt, +statusChangedAt) + COMPLETES_AFTER);
  return null;
}

/** Requested or confirmed, so with a step still to come. */
export const isOpen = ({ deadlineAt }: { deadlineAt: Date | string | null }): boolean =>
  deadlineAt !== null;

/** The step that a passed deadline has already taken, whether or not its job has run, and when. */
export function lapseOf(booking: Facts, now: Date): { step: KnownStep; at: Date } | undefined {
  const at = deadlineOf(booking);
  const step = at && at <= now && stepFor(booking, 'system', 'lapse', now);
  return step ? { step, at } : undefined;
}
