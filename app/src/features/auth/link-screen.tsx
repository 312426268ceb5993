import { useLingui } from '@lingui/react/macro';
import { CODE_MINUTES } from '@tresse/contract/auth/schemas';
import { useRoute } from 'expo-router';
import Unlink from 'lucide-react-native/icons/unlink';
import { type ReactNode, useState } from 'react';

import { WaitingForAccount } from '@/features/navigation/role-gate';
import { api } from '@/platform/api/api';
import { errorCodeOf } from '@/platform/api/call-error';
import { describeError } from '@/platform/i18n/describe-error';
import { useAppSelector } from '@/platform/store/hooks';
import { Button } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import { Notice } from '@/ui/notice';
import { Screen } from '@/ui/screen';
import { Stack } from '@/ui/stack';
import { Text } from '@/ui/text';

import { selectAwaitedEmail } from './awaited-code';
import { isBooking, safeNext } from './next';
import { useMoveOnOnceSignedIn, useSignIn } from './use-sign-in';

/** Reads the fragment from the route: `useLocalSearchParams` would decode the `&`s within `next`. */
function useMailedLink() {
  const params: { '#'?: string } = useRoute().params ?? {};
  const fragment = new URLSearchParams(params['#']);
  return { token: fragment.get('token'), next: safeNext(fragment.get('next')) };
}

/** Mail scanners open links, so nothing is spent until the button is pressed. */
export function LinkScreen(): ReactNode {
  const { t } = useLingui();
  const { token, next } = useMailedLink();
  const signIn = useSignIn();
  const [signInWithLink, { isLoading }] = api.signInWithLink.useMutation();
  const [outcome, setOutcome] = useState<{ token?: string; done?: boolean; error?: unknown }>({});
  const { done = false, error } = outcome.token === token ? outcome : {};
  useMoveOnOnceSignedIn(next, done);
  const [wasAskedHere] = useState(useAppSelector(selectAwaitedEmail) !== undefined);

  const spend = (spent: string) =>
    signIn((options) => signInWithLink({ token: spent, ...options })).then(
      () => setOutcome({ token: spent, done: true }),
      (failure: unknown) => setOutcome({ token: spent, error: failure }),
    );

  return (
    <Screen title={t`Sign in`} width="form" back="/">
      {done ? (
        <WaitingForAccount />
      ) : !token || errorCodeOf(error) === 'code_invalid' ? (
        <EmptyState
          icon={Unlink}
          title={t`This link no longer works`}
          message={t`A link works once, for ${CODE_MINUTES} minutes.`}
          action={{
            label: t`Get a new one`,
            href: { pathname: '/sign-in', params: next ? { next } : {} },
            replace: true,
          }}
        />
      ) : (
        <>
          <Stack gap="sm">
            <Text variant="display" level={2}>{t`Welcome to Tresse`}</Text>
            <Text muted>{t`If you asked for this link, one tap signs you in on this device.`}</Text>
          </Stack>
          {isBooking(next) && !wasAskedHere && (
            <Notice
              tone="caution"
              title={t`You started booking somewhere else`}
              message={t`Your service and time will follow you here, but not a note, address or name that you typed. To keep those, go back there and enter the code from the email.`}
            />
          )}
          {error !== undefined && <Notice tone="danger" message={describeError(error)} />}
          <Button label={t`Sign me in`} busy={isLoading} onPress={() => void spend(token)} />
        </>
      )}
    </Screen>
  );
}
