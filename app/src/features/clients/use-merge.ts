import { useLingui } from '@lingui/react/macro';
import { namingEntry } from '@tresse/contract/clients/naming';
import type { BookEntry } from '@tresse/contract/clients/schemas';

import { api } from '@/platform/api/api';
import { describeError } from '@/platform/i18n/describe-error';
import { useConfirm } from '@/ui/confirm';
import { unbroken } from '@/ui/joined';
import { useToast } from '@/ui/toast';

/** Two entries often bear the same name. */
function withContact({ name, phoneText, email }: BookEntry): string {
  const contact = phoneText ?? email;
  return contact ? `${name} (${unbroken(contact)})` : name;
}

/** Asks, then merges another entry into this one. */
export function useMerge(
  entry: BookEntry,
  onSure?: () => void,
): (other: BookEntry) => Promise<void> {
  const { t } = useLingui();
  const confirm = useConfirm();
  const toast = useToast();
  const [merge] = api.mergeClients.useMutation();

  return async (duplicate) => {
    const [name, other] = [withContact(entry), withContact(duplicate)];
    const kept = withContact(namingEntry(entry, duplicate));
    const sure = await confirm({
      title: t`Are ${name} and ${other} the same person?`,
      message: t`Their details, notes and visits will be combined in one entry: ${kept}. A second name or number goes in the notes. This can’t be undone.`,
      confirmLabel: t`Merge`,
    });
    if (!sure) return;
    onSure?.();
    const { error } = await merge({ id: entry.id, otherId: duplicate.id });
    if (error) return toast(describeError(error), 'danger');
    toast(t`The two entries are now one.`);
  };
}
