import type { Language } from '@tresse/contract/primitives';

/** What a mail says. Every string is plain text: the layout escapes it. */
export interface Mail {
  to: string;
  language: Language;
  subject: string;
  /** The subject, if left out. */
  heading?: string;
  paragraphs: string[];
  /** Shown large, to be typed elsewhere. */
  code?: string;
  facts?: { label: string; value: string }[];
  /** The first is the main one. */
  actions?: { label: string; url: string }[];
  footnote?: string;
  /** What the local mailer prints, one line each. Without it, nothing of the mail is printed. */
  printed?: string[];
}
