import { useLingui } from '@lingui/react/macro';
import type { BookEntry } from '@tresse/contract/clients/schemas';
import type { ReactNode } from 'react';

import { api } from '@/platform/api/api';
import { describeError } from '@/platform/i18n/describe-error';
import { useConfirm } from '@/ui/confirm';
import { Sheet } from '@/ui/sheet';
import { useToast } from '@/ui/toast';

import { EntryList } from './entry-list';

interface MergeSheetProps {
  entry: BookEntry;
  onClose: () => void;
}

export function MergeSheet({ entry: { id, name }, onClose }: MergeSheetProps): ReactNode {
  const { t } = useLingui();
  const confirm = useConfirm();
  const toast = useToast();
  const [merge] = api.mergeClients.useMutation();

  async function askToMerge({ id: otherId, name: other }: BookEntry) {
    const sure = await confirm({
      title: t`Are ${name} and ${other} the same person?`,
      message: t`Their details, notes and visits will be combined. This can’t be undone.`,
      confirmLabel: t`Merge`,
    });
    if (!sure) return;
    onClose();
    const { error } = await merge({ id, otherId });
    if (error) return toast(describeError(error), 'danger');
    toast(t`The two entries are now one.`);
  }

  return (
    <Sheet open tall scroll={false} title={t`Merge with a duplicate`} onClose={onClose}>
      <EntryList except={id} actionOf={(other) => ({ onPress: () => void askToMerge(other) })} />
    </Sheet>
  );
}
