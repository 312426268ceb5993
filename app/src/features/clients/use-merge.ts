import { useLingui } from '@lingui/react/macro';
import type { BookEntry } from '@tresse/contract/clients/schemas';

import { api } from '@/platform/api/api';
import { describeError } from '@/platform/i18n/describe-error';
import { useConfirm } from '@/ui/confirm';
import { useToast } from '@/ui/toast';

/** Asks, then merges another entry into this one. */
export function useMerge(
  { id, name }: BookEntry,
  onSure?: () => void,
): (other: BookEntry) => Promise<void> {
  const { t } = useLingui();
  const confirm = useConfirm();
  const toast = useToast();
  const [merge] = api.mergeClients.useMutation();

  return async ({ id: otherId, name: other }) => {
    const sure = await confirm({
      title: t`Are ${name} and ${other} the same person?`,
      message: t`Their details, notes and visits will be combined. This can’t be undone.`,
      confirmLabel: t`Merge`,
    });
    if (!sure) return;
    onSure?.();
    const { error } = await merge({ id, otherId });
    if (error) return toast(describeError(error), 'danger');
    toast(t`The two entries are now one.`);
  };
}
