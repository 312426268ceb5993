import * as v from 'valibot';

import { Me, Person } from '../accounts/schemas';
import { Booking, BookingEvent } from '../bookings/schemas';
import { Photo } from '../photos/schemas';
import { Id, Instant, text } from '../primitives';
import { FlagName } from '../system/flags';

export const MAX_STATEMENT_LENGTH = 1000;
export const MAX_NOTE_LENGTH = 500;

const REPORT_SUBJECTS = ['review', 'photo', 'message', 'profile', 'booking'] as const;
export type ReportSubject = (typeof REPORT_SUBJECTS)[number];

/** A disputed no-show waits in the same queue as the reports. */
const CaseSubject = v.picklist([...REPORT_SUBJECTS, 'no_show']);
export type CaseSubject = v.InferOutput<typeof CaseSubject>;

export const CONTENT_REASONS = ['abusive', 'misleading', 'privacy', 'spam', 'other'] as const;
export const VISIT_REASONS = ['absent', 'price', 'abusive', 'spam', 'other'] as const;
const ReportReason = v.picklist([...new Set([...CONTENT_REASONS, ...VISIT_REASONS])]);
export type ReportReason = v.InferOutput<typeof ReportReason>;

export const ReportDraft = v.object({
  reason: ReportReason,
  text: v.optional(text(0, MAX_STATEMENT_LENGTH), ''),
});

export const NewReport = v.object({
  subject: v.picklist(REPORT_SUBJECTS),
  /** A profile's id is its owner's. */
  subjectId: Id,
  ...ReportDraft.entries,
});
export type NewReport = v.InferOutput<typeof NewReport>;

export const DisputeDraft = v.object({ text: text(1, MAX_STATEMENT_LENGTH) });

export const Note = text(0, MAX_NOTE_LENGTH);
/** Why someone is rejected or suspended. She reads it. */
export const Explanation = v.object({ note: text(1, MAX_NOTE_LENGTH) });

const OUTCOMES = ['hide', 'hide_reply', 'keep', 'dismiss', 'suspend', 'uphold', 'lift'] as const;
export const Outcome = v.picklist(OUTCOMES);
export type Outcome = v.InferOutput<typeof Outcome>;

export const Application = v.object({
  ...Person.entries,
  town: v.string(),
  appliedAt: Instant,
  /** The note of an earlier rejection. */
  curatorNote: v.nullable(v.string()),
});
export type Application = v.InferOutput<typeof Application>;

export const Account = v.object({
  ...v.pick(Me, ['id', 'displayName', 'photo', 'email', 'role', 'providerStatus', 'suspension'])
    .entries,
  createdAt: Instant,
});
export type Account = v.InferOutput<typeof Account>;

export const AccountDetail = v.object({
  ...Account.entries,
  /** The requests and visits that a suspension would end. */
  upcomingBookings: v.number(),
  /** Those that stand against a client, or that a stylist has marked against an account. */
  noShows: v.number(),
  timesReported: v.number(),
});
export type AccountDetail = v.InferOutput<typeof AccountDetail>;

/** The open reports about one thing, under the id of the first. One decision closes them all. */
export const Case = v.object({
  id: Id,
  subject: CaseSubject,
  /** Of a review: it is the stylist's reply that was reported. */
  isAboutReply: v.boolean(),
  /** Null for a dispute. */
  reason: v.nullable(ReportReason),
  reported: v.nullable(Person),
  reportCount: v.number(),
  createdAt: Instant,
});
export type Case = v.InferOutput<typeof Case>;

/** The reported thing as it stands now. It is empty if its owner has since removed it. */
export const Evidence = v.object({
  text: v.string(),
  photos: v.array(Photo),
  stars: v.optional(v.number()),
  reply: v.nullish(v.string()),
  /** The stylist whom a review is about, and whose reply it is. */
  reviewed: v.nullish(Person),
  visit: v.optional(
    v.object({
      /** With their options. */
      services: v.string(),
      /** The booked total. */
      priceCents: v.number(),
      place: Booking.entries.place,
      startAt: Instant,
      timezone: v.string(),
      currency: v.string(),
      history: v.array(BookingEvent),
    }),
  ),
});
export type Evidence = v.InferOutput<typeof Evidence>;

export const CaseDetail = v.object({
  ...Case.entries,
  evidence: Evidence,
  statements: v.array(
    v.object({
      id: Id,
      reporter: v.nullable(Person),
      reason: v.nullable(ReportReason),
      text: v.string(),
      createdAt: Instant,
    }),
  ),
  /** The reported account is suspended already. */
  isSuspended: v.boolean(),
  /** What a curator may decide, the mildest first. */
  outcomes: v.array(Outcome),
});
export type CaseDetail = v.InferOutput<typeof CaseDetail>;

export const LogEntry = v.object({
  id: v.number(),
  action: v.picklist([...OUTCOMES, 'approve', 'reject', 'reinstate', 'switch_on', 'switch_off']),
  /** Null once that curator has deleted her account. */
  curatorEmail: v.nullable(v.string()),
  person: v.nullable(Person),
  subject: v.nullable(CaseSubject),
  isAboutReply: v.boolean(),
  flag: v.nullable(FlagName),
  note: v.string(),
  at: Instant,
});
export type LogEntry = v.InferOutput<typeof LogEntry>;
