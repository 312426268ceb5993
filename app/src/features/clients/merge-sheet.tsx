import { useLingui } from '@lingui/react/macro';
import type { BookEntry } from '@tresse/contract/clients/schemas';
import type { ReactNode } from 'react';

import { Sheet } from '@/ui/sheet';

import { EntryList } from './entry-list';
import { useMerge } from './use-merge';

interface MergeSheetProps {
  entry: BookEntry;
  onClose: () => void;
}

export function MergeSheet({ entry, onClose }: MergeSheetProps): ReactNode {
  const { t } = useLingui();
  const askToMerge = useMerge(entry, onClose);
  return (
    <Sheet open tall scroll={false} title={t`Merge with a duplicate`} onClose={onClose}>
      <EntryList
        inSheet
        except={entry.id}
        actionOf={(other) => ({ onPress: () => void askToMerge(other) })}
      />
    </Sheet>
  );
}
