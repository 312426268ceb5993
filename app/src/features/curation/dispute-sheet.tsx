import { useLingui } from '@lingui/react/macro';
import { DisputeDraft, MAX_STATEMENT_LENGTH } from '@tresse/contract/curation/schemas';
import type { ReactNode } from 'react';

import { api } from '@/platform/api/api';
import { FormSheet } from '@/platform/forms/form-sheet';
import { useForm } from '@/platform/forms/use-form';
import { Field } from '@/ui/field';
import { Text } from '@/ui/text';
import { useToast } from '@/ui/toast';

export function DisputeSheet({
  bookingId,
  onClose,
}: {
  bookingId: string;
  onClose: () => void;
}): ReactNode {
  const { t } = useLingui();
  const toast = useToast();
  const [dispute] = api.disputeNoShow.useMutation();
  const form = useForm({
    schema: DisputeDraft,
    defaultValues: { text: '' },
    async onSubmit(draft) {
      await dispute({ id: bookingId, ...draft }).unwrap();
      toast(t`Thank you. A curator will look at it.`);
      onClose();
    },
  });

  return (
    <FormSheet
      title={t`Dispute the no-show`}
      action={t`Send the dispute`}
      form={form}
      onClose={onClose}
    >
      <Text muted>
        {t`If a curator agrees that you came, the appointment counts as attended and you can review it. You can dispute it once.`}
      </Text>
      <Field
        multiline
        label={t`What happened?`}
        limit={MAX_STATEMENT_LENGTH}
        {...form.field('text')}
      />
    </FormSheet>
  );
}
