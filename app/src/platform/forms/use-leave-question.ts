import { useLingui } from '@lingui/react/macro';

import { useConfirm } from '@/ui/confirm';

/** Gives a function that asks whether unsaved changes may be lost. */
export function useLeaveQuestion(): () => Promise<boolean> {
  const { t } = useLingui();
  const confirm = useConfirm();
  return () =>
    confirm({
      title: t`Leave without saving?`,
      message: t`Your changes will be lost.`,
      confirmLabel: t`Leave`,
      cancelLabel: t`Keep editing`,
      destructive: true,
    });
}
