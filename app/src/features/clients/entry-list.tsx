import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import type { BookEntry } from '@tresse/contract/clients/schemas';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { type ComponentProps, type ReactNode, useState } from 'react';

import { api } from '@/platform/api/api';
import { useSettled } from '@/platform/use-settled';
import { Badge } from '@/ui/badge';
import { useBreakpoint } from '@/ui/breakpoints';
import { Button } from '@/ui/button';
import { SearchField } from '@/ui/field';
import { joined, unbroken } from '@/ui/joined';
import { List } from '@/ui/list';
import { ListRow } from '@/ui/list-row';
import { SkeletonRows } from '@/ui/skeleton';
import { Stack } from '@/ui/stack';
import { InBar, Text } from '@/ui/text';
import { space } from '@/ui/tokens';

type RowAction = Omit<ComponentProps<typeof ListRow>, 'title'>;

interface EntryListProps {
  actionOf: (entry: BookEntry) => RowAction;
  /** Offers to add someone, given what she had searched for. */
  onAdd?: (typed: string) => void;
  /** For a book with nobody in it. */
  empty?: ReactNode;
  /** The id of someone to leave out. */
  except?: string;
  /** Takes a sheet's margins, and not a screen's. */
  inSheet?: boolean;
}

export const bookSearch = (q = ''): { q: string; limit: number } => ({ q, limit: 50 });

/** Her book under a search field. */
export function EntryList({ actionOf, onAdd, empty, except, inSheet }: EntryListProps): ReactNode {
  const { t } = useLingui();
  const { gutter } = useBreakpoint();
  const [typed, setTyped] = useState('');
  const q = useSettled(typed.trim());
  const nobody = (
    <Stack padding="xl">
      <Text muted align="center">
        {except ? t`Nobody else` : q ? t`Nobody matches “${q}”` : t`Your book is empty`}
      </Text>
    </Stack>
  );
  return (
    <Stack grow style={inSheet && { marginHorizontal: space.xl - gutter }}>
      <Stack style={{ paddingHorizontal: gutter, paddingVertical: space.sm }}>
        <InBar>
          <SearchField
            label={t`Name or phone`}
            maxLength={100}
            value={typed}
            onChangeText={setTyped}
          />
        </InBar>
      </Stack>
      <List
        key={q}
        query={api.listClients.useInfiniteQuery(bookSearch(q))}
        except={except}
        header={
          onAdd && (
            <Button
              variant="soft"
              icon={UserPlus}
              label={t`New client`}
              onPress={() => onAdd(typed.trim())}
            />
          )
        }
        loading={<SkeletonRows avatar />}
        failed={t`Could not load your client book`}
        empty={q ? nobody : (empty ?? nobody)}
        renderItem={(entry) => <EntryRow entry={entry} {...actionOf(entry)} />}
      />
    </Stack>
  );
}

function EntryRow({ entry, ...action }: { entry: BookEntry } & RowAction) {
  const { t } = useLingui();
  const { visits, noShows } = entry;
  const facts = [
    entry.phoneText ?? entry.email,
    visits > 0 && unbroken(plural(visits, { one: '# visit', other: '# visits' })),
  ];
  return (
    <ListRow
      strong
      chevron={false}
      title={entry.name}
      subtitle={joined(...facts) || (entry.userId ? t`Books on Tresse` : undefined)}
      avatar={{ name: entry.name, photo: entry.photo }}
      {...action}
    >
      {noShows > 0 && (
        <Badge tone="danger" label={plural(noShows, { one: '# no-show', other: '# no-shows' })} />
      )}
    </ListRow>
  );
}
