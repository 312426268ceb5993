import { useLingui } from '@lingui/react/macro';
import type { BookingDetail } from '@tresse/contract/bookings/schemas';
import { DisputeDraft, MAX_STATEMENT_LENGTH } from '@tresse/contract/curation/schemas';
import type { ReactNode } from 'react';

import { api } from '@/platform/api/api';
import { FormSheet } from '@/platform/forms/form-sheet';
import { useForm } from '@/platform/forms/use-form';
import { useMe } from '@/platform/session/session';
import { Field } from '@/ui/field';
import { Text } from '@/ui/text';
import { useToast } from '@/ui/toast';

/** Either side's account of a no-show. */
export function DisputeSheet({
  booking: { id, statement },
  onClose,
}: {
  booking: BookingDetail;
  onClose: () => void;
}): ReactNode {
  const { t } = useLingui();
  const toast = useToast();
  const [dispute] = api.disputeNoShow.useMutation();
  const [answer] = api.answerDispute.useMutation();
  const { send, explanation, ...labels } =
    useMe()?.role === 'provider'
      ? {
          send: answer,
          title: t`Give your side`,
          action: t`Send to the curators`,
          explanation: t`Only curators read this. If you write again before they decide, it replaces what you sent.`,
        }
      : {
          send: dispute,
          title: t`Dispute the no-show`,
          action: t`Send the dispute`,
          explanation: t`Say whether the visit took place, or whether it was the stylist who didn’t come. If a curator agrees, the no-show is removed. You can dispute it once.`,
        };
  const form = useForm({
    schema: DisputeDraft,
    defaultValues: { text: statement ?? '' },
    async onSubmit(draft) {
      await send({ id, ...draft }).unwrap();
      toast(t`Thank you. A curator will look at it.`);
      onClose();
    },
  });

  return (
    <FormSheet {...labels} form={form} onClose={onClose}>
      <Text muted>{explanation}</Text>
      <Field
        multiline
        label={t`What happened?`}
        limit={MAX_STATEMENT_LENGTH}
        {...form.field('text')}
      />
    </FormSheet>
  );
}
