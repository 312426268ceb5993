import * as v from 'valibot';

import { Id, text } from '../primitives';

export const MAX_STATEMENT_LENGTH = 1000;

export const REPORT_SUBJECTS = ['review', 'photo', 'message', 'profile', 'booking'] as const;
export type ReportSubject = (typeof REPORT_SUBJECTS)[number];

export const REPORT_REASONS = ['abusive', 'misleading', 'privacy', 'spam', 'other'] as const;
export type ReportReason = (typeof REPORT_REASONS)[number];

export const ReportDraft = v.object({
  reason: v.picklist(REPORT_REASONS),
  text: v.optional(text(0, MAX_STATEMENT_LENGTH), ''),
});

export const NewReport = v.object({
  subject: v.picklist(REPORT_SUBJECTS),
  /** A profile's id is its owner's. */
  subjectId: Id,
  ...ReportDraft.entries,
});

export const DisputeDraft = v.object({ text: text(1, MAX_STATEMENT_LENGTH) });
