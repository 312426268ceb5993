import { useLingui } from '@lingui/react/macro';
import LogOut from 'lucide-react-native/icons/log-out';
import { type ReactNode, useState } from 'react';

import { selectOutbox } from '@/features/chat/outbox-slice';
import { describeError } from '@/platform/i18n/describe-error';
import { signOut } from '@/platform/session/session';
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
      toast(t`You’re still signed in. ${reason}`, 'danger');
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
