import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import type { CaseSubject, ReportReason } from '@tresse/contract/curation/schemas';
import type { FlagName } from '@tresse/contract/system/flags';

export const REASON_NAMES: Record<ReportReason, MessageDescriptor> = {
  abusive: msg`Abusive or offensive`,
  misleading: msg`False, misleading or stolen`,
  privacy: msg`Exposes someone without their consent`,
  absent: msg`The other person didn’t come`,
  price: msg`The agreed price wasn’t kept`,
  spam: msg`Spam or a scam`,
  other: msg`Something else`,
};

const SUBJECT_NAMES: Record<CaseSubject, MessageDescriptor> = {
  review: msg`Reported review`,
  photo: msg`Reported photo`,
  message: msg`Reported message`,
  profile: msg`Reported profile`,
  booking: msg`Reported appointment`,
  no_show: msg`Disputed no-show`,
};

export const nameOfCase = (subject: CaseSubject, isAboutReply: boolean): MessageDescriptor =>
  isAboutReply ? msg`Reported reply` : SUBJECT_NAMES[subject];

export const FLAG_WORDS: Record<FlagName, Record<'name' | 'effect', MessageDescriptor>> = {
  mobileMode: {
    name: msg`Appointments at home`,
    effect: msg`When off, no new home visit can be booked. Those already booked go ahead.`,
  },
};

export const DELETED_ACCOUNT = msg`Deleted account`;
