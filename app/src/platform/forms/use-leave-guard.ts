import { useLingui } from '@lingui/react/macro';
import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';

import { useConfirm } from '@/ui/confirm';

import { useHistoryGuard } from './use-history-guard';
import { useUnloadWarning } from './use-unload-warning';

/** Makes another way out, such as closing a Sheet, ask the same question first. */
export type Guarded = (leave: () => void) => () => void;

/** Asks before a screen with unsaved changes is left, by a button, a swipe or Android's back. */
export function useLeaveGuard(unsaved: boolean): Guarded {
  const { t } = useLingui();
  const navigation = useNavigation();
  const confirm = useConfirm();

  async function ask(leave: () => void) {
    const isSure = await confirm({
      title: t`Leave without saving?`,
      message: t`Your changes will be lost.`,
      confirmLabel: t`Leave`,
      cancelLabel: t`Keep editing`,
      destructive: true,
    });
    if (isSure) leave();
  }

  useUnloadWarning(unsaved);
  useHistoryGuard(unsaved, (leave) => void ask(leave));
  usePreventRemove(unsaved, ({ data }) => void ask(() => navigation.dispatch(data.action)));
  return (leave) => (unsaved ? () => void ask(leave) : leave);
}
