import { useLingui } from '@lingui/react/macro';
import { MAX_REVIEW_LENGTH, ReplyDraft, type Review } from '@tresse/contract/reviews/schemas';
import type { ReactNode } from 'react';

import { api } from '@/platform/api/api';
import { FormSheet } from '@/platform/forms/form-sheet';
import { useForm } from '@/platform/forms/use-form';
import { Field } from '@/ui/field';
import { Stack } from '@/ui/stack';
import { Stars } from '@/ui/stars';
import { Text } from '@/ui/text';
import { useToast } from '@/ui/toast';

export function ReplySheet({
  review,
  onClose,
}: {
  review: Review;
  onClose: () => void;
}): ReactNode {
  const { t } = useLingui();
  const toast = useToast();
  const [reply] = api.replyToReview.useMutation();
  const form = useForm({
    schema: ReplyDraft,
    defaultValues: { text: '' },
    async onSubmit(draft) {
      await reply({ id: review.id, ...draft }).unwrap();
      toast(t`Your reply is published.`);
      onClose();
    },
  });
  const name = review.authorName ?? t`Former client`;

  return (
    <FormSheet title={t`Reply to ${name}`} action={t`Publish reply`} form={form} onClose={onClose}>
      <Stack gap="xs">
        <Stars value={review.stars} />
        {review.text ? (
          <Text variant="small" muted numberOfLines={4}>
            {review.text}
          </Text>
        ) : null}
      </Stack>
      <Field
        multiline
        label={t`Your reply`}
        hint={t`It is public. You can reply once, and can’t change it afterwards.`}
        limit={MAX_REVIEW_LENGTH}
        {...form.field('text')}
      />
    </FormSheet>
  );
}
