import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import type { ReportReason } from '@tresse/contract/curation/schemas';

export const REASON_NAMES: Record<ReportReason, MessageDescriptor> = {
  abusive: msg`Abusive or offensive`,
  misleading: msg`False, misleading or stolen`,
  privacy: msg`Shows someone without their consent`,
  spam: msg`Spam or a scam`,
  other: msg`Something else`,
};
