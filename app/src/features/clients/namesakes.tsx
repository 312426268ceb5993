import { useLingui } from '@lingui/react/macro';
import type { BookEntry } from '@tresse/contract/clients/schemas';
import Merge from 'lucide-react-native/icons/merge';
import type { ReactNode } from 'react';

import { api, itemsOf } from '@/platform/api/api';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { joined } from '@/ui/joined';
import { ListRow } from '@/ui/list-row';
import { Text } from '@/ui/text';

import { useMerge } from './use-merge';

/** A regular's first booking makes a blank entry, apart from the one that holds her notes. */
export function Namesakes({ entry }: { entry: BookEntry }): ReactNode {
  const { t } = useLingui();
  const askToMerge = useMerge(entry);
  const skip = !entry.userId || Boolean(entry.phone ?? entry.email);
  const query = api.listClients.useInfiniteQuery({ namesakesOf: entry.id, limit: 4 }, { skip });
  const namesakes = itemsOf(query.currentData);
  if (skip || namesakes.length === 0) return null;
  return (
    <Card tone="accent" padding="md" gap="none">
      <Text variant="small" strong>{t`Already in your book?`}</Text>
      <Text variant="small">{t`If it’s the same person, tap the name to merge the two entries.`}</Text>
      {namesakes.map((other) => (
        <ListRow
          key={other.id}
          chevron
          icon={Merge}
          title={other.name}
          subtitle={joined(other.phoneText, other.email)}
          onPress={() => void askToMerge(other)}
        />
      ))}
      {query.hasNextPage && (
        <Button
          variant="quiet"
          label={t`Show others with this name`}
          busy={query.isFetchingNextPage}
          onPress={() => void query.fetchNextPage()}
        />
      )}
    </Card>
  );
}
