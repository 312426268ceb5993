import * as v from 'valibot';

import { Photo } from '../photos/schemas';
import { Email, Id, Instant, text } from '../primitives';

export const MAX_BOOK_ENTRIES = 20_000;
export const MAX_NAME_LENGTH = 100;
export const MAX_NOTES_LENGTH = 2000;
/** A phone's address book carries its photos. */
export const MAX_IMPORT_BYTES = 25_000_000;
export const MAX_IMPORT_ROWS = 10_000;
export const MAX_REPORTED_ROWS = 200;
/** Begins a line of notes that is a street address, in any language. */
export const ADDRESS_MARK = '📍 ';

export const EntryDraft = v.object({
  name: text(1, MAX_NAME_LENGTH),
  /** In any spelling. The server reads it in the provider's country. */
  phone: v.nullish(text(0, 40)),
  email: v.nullish(
    v.pipe(
      v.string(),
      v.trim(),
      v.transform((typed) => typed || null),
      v.nullable(Email),
    ),
  ),
  notes: v.optional(text(0, MAX_NOTES_LENGTH)),
});
export type EntryDraft = v.InferOutput<typeof EntryDraft>;

export const BookEntry = v.object({
  id: Id,
  name: v.string(),
  /** In E.164. */
  phone: v.nullable(v.string()),
  /** As she would dial it. */
  phoneText: v.nullable(v.string()),
  email: v.nullable(v.string()),
  notes: v.string(),
  /** Null until this person has booked her through the marketplace. */
  userId: v.nullable(Id),
  /** It bears the account's name, and goes with that account. */
  madeByBooking: v.boolean(),
  photo: v.nullable(Photo),
  visits: v.number(),
  noShows: v.number(),
  lastVisitAt: v.nullable(Instant),
  nextVisitAt: v.nullable(Instant),
});
export type BookEntry = v.InferOutput<typeof BookEntry>;

export const ROW_REMARKS = [
  // The row was skipped.
  'already_in_book',
  'repeated_in_file',
  'no_name',
  // The person was kept, and what could not be read went into her notes.
  'phone_unreadable',
  'phone_rounded',
  'email_unreadable',
  'notes_cut',
] as const;
export type RowRemark = (typeof ROW_REMARKS)[number];

const ReportedRow = v.object({
  /** The spreadsheet's row, or the card's rank, from 1. */
  row: v.number(),
  name: v.string(),
  /** The phone or mail in question. */
  value: v.string(),
});
export type ReportedRow = v.InferOutput<typeof ReportedRow>;

/** `rows` holds the first `MAX_REPORTED_ROWS`. */
const Tally = v.object({ count: v.number(), rows: v.array(ReportedRow) });

export const ImportReport = v.object({
  added: Tally,
  /** Already in the book, which gained a phone, mail or notes that it lacked. */
  completed: Tally,
  remarks: v.array(v.object({ reason: v.picklist(ROW_REMARKS), ...Tally.entries })),
});
export type ImportReport = v.InferOutput<typeof ImportReport>;
