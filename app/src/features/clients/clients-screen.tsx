import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import BookUser from 'lucide-react-native/icons/book-user';
import FileUp from 'lucide-react-native/icons/file-up';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { api } from '@/platform/api/api';
import { useBreakpoint } from '@/ui/breakpoints';
import { Button } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import { focusOnOpen } from '@/ui/focus';
import { TwoPane } from '@/ui/panes';
import { Screen } from '@/ui/screen';

import { EntryDetail } from './entry-detail';
import { bookSearch, EntryList } from './entry-list';
import { EntrySheet } from './entry-sheet';

export function ClientsScreen(): ReactNode {
  const { t } = useLingui();
  const { wide } = useBreakpoint();
  const [openId, setOpenId] = useState<string>();
  const book = api.listClients.useInfiniteQuery(bookSearch());
  const isEmpty = book.data?.pages[0]?.items.length === 0;
  const [adding, setAdding] = useState<{ typed: string }>();

  return (
    <Screen
      title={t`Clients`}
      width="wide"
      scroll={false}
      actions={
        <Button compact variant="quiet" icon={FileUp} label={t`Import`} href="/clients/import" />
      }
    >
      <TwoPane
        list={
          <EntryList
            actionOf={({ id }) =>
              wide
                ? { selected: id === openId, onPress: () => setOpenId(id) }
                : { href: `/clients/${id}` }
            }
            onAdd={(typed) => setAdding({ typed })}
            empty={
              <EmptyState
                icon={BookUser}
                title={t`Your book is empty`}
                message={t`Bring in the clients you already have. Anyone who books you on Tresse is added automatically.`}
                action={{ label: t`Import my contacts`, href: '/clients/import' }}
              />
            }
          />
        }
        detail={
          wide && openId ? (
            // By Tab alone, the person would come after every row of the book.
            <View key={openId} ref={focusOnOpen} tabIndex={-1} style={{ flex: 1 }}>
              <EntryDetail id={openId} onRemoved={() => setOpenId(undefined)} />
            </View>
          ) : null
        }
        placeholder={
          !isEmpty && (
            <EmptyState
              icon={BookUser}
              title={t`Choose someone`}
              message={t`Their details, notes and history will appear here.`}
            />
          )
        }
      />
      {adding && (
        <EntrySheet
          {...adding}
          onSaved={({ id }) => (wide ? setOpenId(id) : router.push(`/clients/${id}`))}
          onClose={() => setAdding(undefined)}
        />
      )}
    </Screen>
  );
}
