import { Trans, useLingui } from '@lingui/react/macro';
import { CodeRequest } from '@tresse/contract/auth/schemas';
import type { ReactNode } from 'react';
import * as v from 'valibot';

import { api } from '@/platform/api/api';
import { useForm } from '@/platform/forms/use-form';
import { useAppDispatch } from '@/platform/store/hooks';
import { Button } from '@/ui/button';
import { Field } from '@/ui/field';
import { useLanguage } from '@/ui/language';
import { Notice } from '@/ui/notice';
import { Stack } from '@/ui/stack';
import { Text } from '@/ui/text';
import { TextLink } from '@/ui/text-link';

import { codeSent } from './awaited-code';
import { isBooking } from './next';

interface Props {
  email: string;
  next: string | undefined;
  onSent: (email: string) => void;
}

export function EmailStep({ email, next, onSent }: Props): ReactNode {
  const { t } = useLingui();
  const dispatch = useAppDispatch();
  const language = useLanguage();
  const [requestCode] = api.requestCode.useMutation();
  const form = useForm({
    schema: v.pick(CodeRequest, ['email']),
    defaultValues: { email },
    guard: false,
    async onSubmit(valid) {
      await requestCode({ ...valid, language, next }).unwrap();
      dispatch(codeSent(valid.email));
      onSent(valid.email);
    },
  });
  const booking = isBooking(next);

  return (
    <>
      <Stack gap="sm">
        <Text variant="display" level={2}>
          {booking ? t`One more step` : t`Your hair, in good hands`}
        </Text>
        <Text muted>
          {booking
            ? t`Your choices are kept. Enter your email address and we’ll send you a code.`
            : t`New or returning, client or stylist: enter your email address and we’ll send you a code. No password needed.`}
        </Text>
      </Stack>
      <Stack gap="lg">
        <Field
          label={t`Email address`}
          keypad="email"
          enterKeyHint="send"
          onSubmitEditing={form.submit}
          {...form.field('email')}
        />
        {form.error && <Notice tone="danger" message={form.error} />}
        <Button label={t`Send me a code`} busy={form.isSubmitting} onPress={form.submit} />
        <Text variant="small" muted>
          <Trans>
            By continuing you accept the <TextLink href="/legal/terms">terms of use</TextLink>. Our{' '}
            <TextLink href="/legal/privacy">privacy policy</TextLink> says what we keep and why.
          </Trans>
        </Text>
      </Stack>
    </>
  );
}
