import { useLingui } from '@lingui/react/macro';
import LogOut from 'lucide-react-native/icons/log-out';
import { type ReactNode, useState } from 'react';

import { selectOutbox } from '@/features/chat/outbox-slice';
import { describeError } from '@/platform/i18n/describe-error';
import { refusePushes } from '@/platform/push/push';
import { USES_COOKIE } from '@/platform/session/credentials';
import { forgetSession, signOut } from '@/platform/session/session';
import { useAppDispatch, useAppSelector } from '@/platform/store/hooks';
import { Button } from '@/ui/button';
import { useConfirm } from '@/ui/confirm';
import { useToast } from '@/ui/toast';

export function SignOutButton(): ReactNode {
  const { t } = useLingui();
  const toast = useToast();
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const hasUnsent = useAppSelector((state) => selectOutbox(state).some(({ seq }) => !seq));
  const [busy, setBusy] = useState(false);

  /** Without this, a phone whose server has closed could never leave it. */
  async function leaveWithoutServer() {
    const question = {
      title: t`The server isn’t answering`,
      message: t`You can sign out without it, but this phone may still get some of your notifications.`,
      confirmLabel: t`Sign out anyway`,
      cancelLabel: t`Stay signed in`,
      destructive: true,
    };
    if (!(await confirm(question))) return;
    refusePushes().catch(console.warn);
    dispatch(forgetSession());
    toast(t`You’re signed out.`);
  }

  async function leave() {
    const question = {
      title: t`Some messages haven’t been sent`,
      message: t`Signing out erases them from this device.`,
      confirmLabel: t`Sign out`,
      destructive: true,
    };
    if (hasUnsent && !(await confirm(question))) return;
    setBusy(true);
    try {
      await dispatch(signOut());
      toast(t`You’re signed out.`);
    } catch (error) {
      const reason = describeError(error);
      if (USES_COOKIE) toast(t`You’re still signed in. ${reason}`, 'danger');
      else await leaveWithoutServer();
    }
    setBusy(false);
  }

  return (
    <Button
      label={t`Sign out`}
      icon={LogOut}
      variant="secondary"
      busy={busy}
      onPress={() => void leave()}
    />
  );
}
