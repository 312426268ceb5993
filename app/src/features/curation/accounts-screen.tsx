import { useLingui } from '@lingui/react/macro';
import { useIsFocused, useLocalSearchParams } from 'expo-router';
import UserSearch from 'lucide-react-native/icons/user-search';
import { type ReactNode, useState } from 'react';

import { api, itemsOf } from '@/platform/api/api';
import { useSettled } from '@/platform/use-settled';
import { EmptyState } from '@/ui/empty-state';
import { SearchField } from '@/ui/field';
import { List } from '@/ui/list';
import { ListRow } from '@/ui/list-row';
import { SkeletonRows } from '@/ui/skeleton';

import { AccountFile, Standing } from './account-file';
import { Desk } from './desk';

export function AccountsScreen(): ReactNode {
  const { t } = useLingui();
  const [typed, setTyped] = useState('');
  const query = api.searchAccounts.useInfiniteQuery({ q: useSettled(typed) });

  // An account opened from another desk must not stand beside an earlier search for someone else.
  const { open } = useLocalSearchParams<{ open?: string }>();
  const isFocused = useIsFocused();
  const [wasFocused, setWasFocused] = useState(isFocused);
  if (isFocused !== wasFocused) {
    setWasFocused(isFocused);
    if (isFocused && open && !itemsOf(query.data).some(({ id }) => id === open)) setTyped('');
  }

  return (
    <Desk
      title={t`Accounts`}
      list={(rowOf) => (
        <List
          query={query}
          header={<SearchField label={t`Name or email`} value={typed} onChangeText={setTyped} />}
          loading={<SkeletonRows avatar />}
          failed={t`Could not load the accounts`}
          empty={
            <EmptyState
              icon={UserSearch}
              title={t`No account matches`}
              message={t`Try part of the name or email.`}
            />
          }
          renderItem={(account) => (
            <ListRow
              strong
              chevron
              avatar={{ name: account.displayName ?? account.email, photo: account.photo }}
              title={account.displayName ?? account.email}
              subtitle={account.displayName ? account.email : undefined}
              {...rowOf(account.id)}
            >
              <Standing account={account} />
            </ListRow>
          )}
        />
      )}
      detail={(opened) => <AccountFile key={opened.id} opened={opened} />}
      placeholder={
        <EmptyState
          icon={UserSearch}
          title={t`Choose an account`}
          message={t`See its history, suspend it or reinstate it.`}
        />
      }
    />
  );
}
