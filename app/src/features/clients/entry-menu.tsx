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

interface EntryMenuProps {
  entry: BookEntry;
  onEdit: () => void;
  onMerge: () => void;
  onRemoved: () => void;
}

export function EntryMenu({
  entry: { id, name, nextVisitAt },
  onEdit,
  onMerge,
  onRemoved,
}: EntryMenuProps): ReactNode {
  const { t } = useLingui();
  const confirm = useConfirm();
  const toast = useToast();
  const [open, setOpen] = useState(false);
  const [remove] = api.removeClient.useMutation();
  const close = () => setOpen(false);

  async function askToRemove() {
    const sure = await confirm({
      title: t`Remove ${name} from your book?`,
      message: t`Their details and your notes will be deleted. Past visits stay in your revenue.`,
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

  const closing = (act: () => void) => () => {
    close();
    act();
  };
  return (
    <>
      <IconButton icon={Ellipsis} label={t`More actions`} onPress={() => setOpen(true)} />
      <Sheet open={open} title={name} onClose={close}>
        <Ruled>
          <ListRow icon={Pencil} title={t`Edit details`} onPress={closing(onEdit)} />
          <ListRow icon={Merge} title={t`Merge with a duplicate`} onPress={closing(onMerge)} />
          <ListRow
            icon={Trash}
            title={t`Remove from my book`}
            {...(nextVisitAt
              ? { subtitle: describeError({ code: 'client_has_visit' }) }
              : { danger: true, onPress: () => void askToRemove() })}
          />
        </Ruled>
      </Sheet>
    </>
  );
}
