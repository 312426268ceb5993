import { useLingui } from '@lingui/react/macro';
import type { ReportSubject } from '@tresse/contract/curation/schemas';

export function useReportTitle(subject: ReportSubject): string {
  const { t } = useLingui();
  return {
    review: t`Report this review`,
    photo: t`Report this photo`,
    message: t`Report this message`,
    profile: t`Report this profile`,
    booking: t`Report this appointment`,
  }[subject];
}
