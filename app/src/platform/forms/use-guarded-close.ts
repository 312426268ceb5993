import { useLingui } from '@lingui/react/macro';

import { useConfirm } from '@/ui/confirm';

/** For a form in a Sheet: asks before closing it with unsaved changes. */
export function useGuardedClose(unsaved: boolean, close: () => void): () => Promise<void> {
  const { t } = useLingui();
  const confirm = useConfirm();
  return async () => {
    const leave =
      !unsaved ||
      (await confirm({
        title: t`Leave without saving?`,
        message: t`Your changes will be lost.`,
        confirmLabel: t`Leave`,
        cancelLabel: t`Keep editing`,
        destructive: true,
      }));
    if (leave) close();
  };
}
