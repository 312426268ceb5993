import { useLingui } from '@lingui/react/macro';
import type { Booking } from '@tresse/contract/bookings/schemas';
import { visitName } from '@tresse/contract/bookings/visit-name';
import {
  MAX_REVIEW_LENGTH,
  MAX_REVIEW_PHOTOS,
  ReviewDraft,
} from '@tresse/contract/reviews/schemas';
import type { ReactNode } from 'react';
import * as v from 'valibot';

import { OtherAvatar } from '@/features/bookings/other-avatar';
import { PhotosField } from '@/features/photos/photos-field';
import { useUploads } from '@/features/photos/use-uploads';
import { api } from '@/platform/api/api';
import { useOnline } from '@/platform/connection/use-online';
import { useForm } from '@/platform/forms/use-form';
import { useLeaveGuard } from '@/platform/forms/use-leave-guard';
import { useFormat } from '@/platform/i18n/use-format';
import { Button } from '@/ui/button';
import { Field } from '@/ui/field';
import { joined } from '@/ui/joined';
import { Notice } from '@/ui/notice';
import { Screen } from '@/ui/screen';
import { Row, Stack } from '@/ui/stack';
import { StarInput } from '@/ui/stars';
import { Text } from '@/ui/text';

const Typed = v.object({
  stars: v.pipe(v.nullable(v.number()), ReviewDraft.entries.stars),
  text: ReviewDraft.entries.text,
});

interface ReviewFormProps {
  booking: Booking;
  onSend: () => void;
  onPublished: () => void;
}

export function ReviewForm({ booking, onSend, onPublished }: ReviewFormProps): ReactNode {
  const { t } = useLingui();
  const format = useFormat();
  const online = useOnline();
  const uploads = useUploads({ max: MAX_REVIEW_PHOTOS });
  const [publish] = api.reviewBooking.useMutation();
  const form = useForm({
    schema: Typed,
    defaultValues: { stars: null, text: '' },
    guard: false,
    async onSubmit(typed) {
      onSend();
      await publish({ id: booking.id, ...typed, photoIds: uploads.photoIds }).unwrap();
      onPublished();
    },
  });
  useLeaveGuard(form.isDirty || uploads.items.length > 0);

  const { stars } = form.values;
  // The stars may be out of sight, and the summary of a form's faults would not name them.
  const fault = form.errorOf('stars') ? t`Give a rating first.` : form.error;
  const verdicts = [t`Very poor`, t`Disappointing`, t`Fair`, t`Very good`, t`Excellent`];
  return (
    <Screen
      width="form"
      title={t`Leave a review`}
      back={`/bookings/${booking.id}`}
      footer={
        <>
          {fault && <Notice tone="danger" message={fault} />}
          <Button
            label={t`Publish review`}
            busy={form.isSubmitting}
            disabled={online ? uploads.unsettled : t`You’re offline.`}
            onPress={form.submit}
          />
        </>
      }
    >
      <Row gap="md">
        <OtherAvatar booking={booking} />
        <Stack grow>
          <Text variant="name">{booking.providerName}</Text>
          <Text variant="small" muted>
            {joined(visitName(booking), format.day(booking.startAt))}
          </Text>
        </Stack>
      </Row>
      <StarInput
        label={t`How was your visit?`}
        hint={stars ? verdicts[stars - 1] : t`Choose from 1 to 5 stars.`}
        error={form.errorOf('stars') && t`Choose from 1 to 5 stars.`}
        value={stars}
        onChange={(chosen) => form.set('stars', chosen)}
      />
      <Text variant="small" muted>
        {t`Your review is public, with your name, today’s date, the service and the month of your visit. It can’t be changed afterwards.`}
      </Text>
      <Field
        multiline
        label={t`Tell others about it (optional)`}
        placeholder={t`The result, the welcome, the time it took…`}
        limit={MAX_REVIEW_LENGTH}
        {...form.field('text')}
      />
      <PhotosField
        label={t`Photos of the result (optional)`}
        hint={t`Up to ${MAX_REVIEW_PHOTOS}. If someone else is in them, get their consent.`}
        uploads={uploads}
      />
    </Screen>
  );
}
