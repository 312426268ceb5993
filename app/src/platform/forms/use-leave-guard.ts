import { useLingui } from '@lingui/react/macro';
import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';

import { useConfirm } from '@/ui/confirm';

import { useUnloadWarning } from './use-unload-warning';

/** Asks before a screen with unsaved changes is left, by a button, a swipe or Android's back. */
export function useLeaveGuard(unsaved: boolean): void {
  const { t } = useLingui();
  const navigation = useNavigation();
  const confirm = useConfirm();

  useUnloadWarning(unsaved);
  usePreventRemove(unsaved, ({ data }) => {
    void confirm({
      title: t`Leave without saving?`,
      message: t`Your changes will be lost.`,
      confirmLabel: t`Leave`,
      cancelLabel: t`Keep editing`,
      destructive: true,
    }).then((leave) => {
      if (leave) navigation.dispatch(data.action);
    });
  });
}
