import { useLingui } from '@lingui/react/macro';
import type { BookEntry } from '@tresse/contract/clients/schemas';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Merge from 'lucide-react-native/icons/merge';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactNode, useState } from 'react';

import { api } from '@/platform/api/api';
import { describeError } from '@/platform/i18n/describe-error';
import { useConfirm } from '@/ui/confirm';
import { Ruled } from '@/ui/divider';
import { IconButton } from '@/ui/icon-button';
import { ListRow } from '@/ui/list-row';
import { Sheet } from '@/ui/sheet';
import { useToast } from '@/ui/toast';

import { EntryList } from './entry-list';

interface EntryMenuProps {
  entry: BookEntry;
  onEdit: () => void;
  onRemoved: () => void;
}

export function EntryMenu({ entry: { id, name }, onEdit, onRemoved }: EntryMenuProps): ReactNode {
  const { t } = useLingui();
  const confirm = useConfirm();
  const toast = useToast();
  const [step, setStep] = useState<'menu' | 'merging'>();
  const [remove] = api.removeClient.useMutation();
  const [merge] = api.mergeClients.useMutation();
  const close = () => setStep(undefined);

  async function askToRemove() {
    const sure = await confirm({
      title: t`Remove ${name} from your book?`,
      message: t`Their details and your notes are erased. Past visits stay in your takings.`,
      confirmLabel: t`Remove`,
      destructive: true,
    });
    if (!sure) return;
    close();
    const { error } = await remove({ id });
    if (error) return toast(describeError(error), 'danger');
    toast(t`${name} was removed from your book.`);
    onRemoved();
  }

  async function askToMerge({ id: otherId, name: other }: BookEntry) {
    const sure = await confirm({
      title: t`Are ${name} and ${other} the same person?`,
      message: t`Their details, notes and visits will be joined. This can’t be undone.`,
      confirmLabel: t`Merge`,
    });
    if (!sure) return;
    close();
    const { error } = await merge({ id, otherId });
    if (error) return toast(describeError(error), 'danger');
    toast(t`The two entries are now one.`);
  }

  const merging = step === 'merging';
  return (
    <>
      <IconButton icon={Ellipsis} label={t`More actions`} onPress={() => setStep('menu')} />
      <Sheet
        open={step !== undefined}
        tall={merging}
        scroll={!merging}
        title={merging ? t`Merge ${name} with…` : name}
        onClose={close}
      >
        {merging ? (
          <EntryList
            actionOf={(other) => (other.id === id ? {} : { onPress: () => void askToMerge(other) })}
          />
        ) : (
          <Ruled>
            <ListRow
              icon={Pencil}
              title={t`Edit details`}
              onPress={() => {
                close();
                onEdit();
              }}
            />
            <ListRow
              icon={Merge}
              title={t`Merge with a duplicate`}
              onPress={() => setStep('merging')}
            />
            <ListRow
              danger
              icon={Trash}
              title={t`Remove from my book`}
              onPress={() => void askToRemove()}
            />
          </Ruled>
        )}
      </Sheet>
    </>
  );
}
