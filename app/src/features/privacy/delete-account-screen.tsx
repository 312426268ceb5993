import { useLingui } from '@lingui/react/macro';
import { isConfirmationWord } from '@tresse/contract/privacy/endpoints';
import { router } from 'expo-router';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import Download from 'lucide-react-native/icons/download';
import Eraser from 'lucide-react-native/icons/eraser';
import Archive from 'lucide-react-native/icons/archive';
import { type ReactNode, useState } from 'react';

import { useRequireSignIn } from '@/features/auth/require-sign-in';
import { api } from '@/platform/api/api';
import { useOnline } from '@/platform/connection/use-online';
import { describeError } from '@/platform/i18n/describe-error';
import { forgetSession, useMe, useUserId } from '@/platform/session/session';
import { useAppDispatch } from '@/platform/store/hooks';
import { Button } from '@/ui/button';
import { Ruled } from '@/ui/divider';
import { Field } from '@/ui/field';
import { ListRow } from '@/ui/list-row';
import { Notice } from '@/ui/notice';
import { Screen } from '@/ui/screen';
import { useToast } from '@/ui/toast';

/** The stores link here, so it explains itself to someone who is signed out. */
export function DeleteAccountScreen(): ReactNode {
  const { t } = useLingui();
  const userId = useUserId();
  const requireSignIn = useRequireSignIn();
  return (
    <Screen title={t`Delete my account`} back="/account" width="form">
      <Consequences />
      {userId && <Confirmation key={userId} />}
      {userId === null && (
        <Button label={t`Sign in to delete my account`} onPress={() => requireSignIn()} />
      )}
    </Screen>
  );
}

function Confirmation() {
  const { t } = useLingui();
  const toast = useToast();
  const online = useOnline();
  const dispatch = useAppDispatch();
  const [confirm, setConfirm] = useState('');
  const [deleteMe, { isLoading, error }] = api.deleteMe.useMutation();

  async function leave() {
    const outcome = await deleteMe({ confirm });
    if (outcome.error) return;
    dispatch(forgetSession());
    router.dismissTo('/');
    toast(t`Your account has been deleted.`);
  }

  return (
    <>
      <Field
        label={t`Type DELETE to confirm`}
        hint={t`This can’t be undone. You can start afresh later with the same email address.`}
        value={confirm}
        onChangeText={setConfirm}
        autoCapitalize="characters"
        autoCorrect={false}
        autoComplete="off"
      />
      {error && <Notice tone="danger" message={describeError(error)} />}
      <Button
        variant="danger"
        label={t`Delete my account for good`}
        busy={isLoading}
        disabled={online ? !isConfirmationWord(confirm) : t`You’re offline.`}
        onPress={() => void leave()}
      />
    </>
  );
}

function Consequences() {
  const { t } = useLingui();
  const stylist = useMe()?.role === 'provider';
  return (
    <Ruled>
      <ListRow
        icon={CalendarX}
        title={t`Your upcoming appointments are cancelled`}
        subtitle={
          stylist
            ? t`We’ll notify clients who have an account. Let the others know yourself.`
            : t`We’ll let your stylists know.`
        }
      />
      <ListRow
        icon={Eraser}
        title={t`Your details are erased`}
        subtitle={
          stylist
            ? t`Your profile, services, photos, reviews, conversations and client book.`
            : t`Your name, addresses, photos, notes and conversations.`
        }
      />
      <ListRow
        icon={Archive}
        title={t`What stays, without your name`}
        subtitle={
          stylist
            ? t`Your clients keep the date, service and price of their visits.`
            : t`The stars and text of your reviews, signed “Former client”. Stylists keep the date, service and price of your visits.`
        }
      />
      <ListRow icon={Download} title={t`Download my data first`} href="/account/data" />
    </Ruled>
  );
}
