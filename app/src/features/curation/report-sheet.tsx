import { useLingui } from '@lingui/react/macro';
import {
  CONTENT_REASONS,
  MAX_STATEMENT_LENGTH,
  ReportDraft,
  type ReportReason,
  VISIT_REASONS,
} from '@tresse/contract/curation/schemas';
import type { ReactNode } from 'react';

import { api } from '@/platform/api/api';
import { FormSheet } from '@/platform/forms/form-sheet';
import { useForm } from '@/platform/forms/use-form';
import { RadioGroup } from '@/ui/choices';
import { Field } from '@/ui/field';
import { useToast } from '@/ui/toast';

import { type Reportable, useReportTitle } from './report-title';
import { REASON_NAMES } from './words';

interface ReportSheetProps {
  subject: Reportable;
  id: string;
  isAhead?: boolean;
  onClose: () => void;
}

export function ReportSheet({ subject, id, isAhead, onClose }: ReportSheetProps): ReactNode {
  const { t, i18n } = useLingui();
  const toast = useToast();
  const title = useReportTitle(subject);
  const reasons =
    subject === 'booking'
      ? VISIT_REASONS.filter((reason) => !(isAhead && reason === 'absent'))
      : CONTENT_REASONS;
  const [fileReport] = api.fileReport.useMutation();
  const form = useForm({
    schema: ReportDraft,
    // No reason is chosen for her, and the schema refuses a form without one.
    defaultValues: { reason: undefined as unknown as ReportReason, text: '' },
    async onSubmit(draft) {
      await fileReport({
        subject: subject === 'reply' ? 'review' : subject,
        subjectId: id,
        ...draft,
      }).unwrap();
      toast(t`Thank you. A curator will look at it.`);
      onClose();
    },
  });

  return (
    <FormSheet title={title} action={t`Send the report`} form={form} onClose={onClose}>
      <RadioGroup
        plain
        label={t`What’s wrong?`}
        options={reasons.map((value) => ({ value, label: i18n._(REASON_NAMES[value]) }))}
        value={form.values.reason}
        error={form.errorOf('reason') && t`Choose a reason.`}
        onChange={(reason) => form.set('reason', reason)}
      />
      <Field
        multiline
        label={t`Details (optional)`}
        hint={
          subject === 'message'
            ? t`Curators will see this message, and none of the others. The sender isn’t notified.`
            : t`Only curators read this. The person isn’t notified of your report.`
        }
        limit={MAX_STATEMENT_LENGTH}
        {...form.field('text')}
      />
    </FormSheet>
  );
}
