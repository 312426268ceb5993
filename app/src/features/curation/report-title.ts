import { useLingui } from '@lingui/react/macro';
import type { ReportSubject } from '@tresse/contract/curation/schemas';

/** A reply is reported as part of its review. */
export type Reportable = ReportSubject | 'reply';

export function useReportTitle(subject: Reportable): string {
  const { t } = useLingui();
  return {
    review: t`Report this review`,
    reply: t`Report this reply`,
    photo: t`Report this photo`,
    message: t`Report this message`,
    profile: t`Report this profile`,
    booking: t`Report this appointment`,
  }[subject];
}
