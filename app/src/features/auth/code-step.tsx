import { Trans, useLingui } from '@lingui/react/macro';
import { CODE_LENGTH, CODE_MINUTES, CodeSignIn, SignInCode } from '@tresse/contract/auth/schemas';
import { SECOND } from '@tresse/contract/durations';
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';
import * as v from 'valibot';

import { api } from '@/platform/api/api';
import { currentTime, useNow } from '@/platform/clock';
import { useForm } from '@/platform/forms/use-form';
import { describeError } from '@/platform/i18n/describe-error';
import { useAppDispatch } from '@/platform/store/hooks';
import { Button } from '@/ui/button';
import { Field } from '@/ui/field';
import { useLanguage } from '@/ui/language';
import { Notice } from '@/ui/notice';
import { Stack } from '@/ui/stack';
import { Text, typeStyles } from '@/ui/text';
import { useToast } from '@/ui/toast';
import { space } from '@/ui/tokens';

import { codeSent } from './awaited-code';
import { useSignIn } from './use-sign-in';

/** An address gets five mails an hour, which impatience would soon use up. */
const SECONDS_BETWEEN_MAILS = 30;

interface Props {
  email: string;
  next: string | undefined;
  onChangeAddress: () => void;
}

export function CodeStep({ email, next, onChangeAddress }: Props): ReactNode {
  const { t } = useLingui();
  const signIn = useSignIn();
  const [signInWithCode] = api.signInWithCode.useMutation();
  const form = useForm({
    schema: v.pick(CodeSignIn, ['code']),
    defaultValues: { code: '' },
    guard: false,
    onSubmit: ({ code }) => signIn((options) => signInWithCode({ email, code, ...options })),
  });
  const field = form.field('code');

  return (
    <>
      <Stack gap="sm">
        <Text variant="display" level={2}>{t`Check your email`}</Text>
        <Text muted>
          <Trans>
            We sent a code and a link to{' '}
            <Text strong color="ink">
              {email}
            </Text>
            . Use either within {CODE_MINUTES} minutes.
          </Trans>
        </Text>
      </Stack>
      <Stack gap="lg">
        <Field
          {...field}
          label={t`${CODE_LENGTH}-digit code`}
          keypad="code"
          autoFocus
          style={styles.code}
          error={field.error && t`Enter the ${CODE_LENGTH} digits from the email.`}
          onSubmitEditing={form.submit}
          onChangeText={(typed) => {
            field.onChangeText(typed);
            if (v.is(SignInCode, typed)) form.submit();
          }}
        />
        {form.error && <Notice tone="danger" message={form.error} />}
        <Button label={t`Continue`} busy={form.isSubmitting} onPress={form.submit} />
      </Stack>
      <Stack gap="xs">
        <Text variant="small" muted align="center">{t`Nothing yet? Check your spam folder.`}</Text>
        <Resend email={email} next={next} onSent={() => form.reset({ code: '' })} />
        <Button label={t`Use another address`} variant="quiet" onPress={onChangeAddress} />
      </Stack>
    </>
  );
}

function Resend({ email, next, onSent }: Omit<Props, 'onChangeAddress'> & { onSent: () => void }) {
  const { t } = useLingui();
  const toast = useToast();
  const dispatch = useAppDispatch();
  const language = useLanguage();
  const [requestCode, { isLoading, error }] = api.requestCode.useMutation();
  const [sentAt, setSentAt] = useState(currentTime);
  const elapsed = Math.max(0, useNow(SECOND) - sentAt);
  const seconds = SECONDS_BETWEEN_MAILS - Math.floor(elapsed / SECOND);

  async function resend() {
    if ((await requestCode({ email, language, next })).error) return;
    dispatch(codeSent(email));
    setSentAt(currentTime());
    toast(t`A new code is on its way.`);
    onSent();
  }

  return (
    <>
      {error && <Notice tone="danger" message={describeError(error)} />}
      <Button
        label={seconds > 0 ? t`Send a new code in ${seconds} s` : t`Send a new code`}
        variant="quiet"
        busy={isLoading}
        disabled={seconds > 0}
        onPress={() => void resend()}
      />
    </>
  );
}

const styles = StyleSheet.create({
  code: { ...typeStyles.figure, letterSpacing: space.sm, textAlign: 'center' },
});
