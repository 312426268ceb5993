import { useLingui } from '@lingui/react/macro';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import type { ReactNode } from 'react';

import { InboxBell } from '@/features/notifications/inbox-bell';
import { api } from '@/platform/api/api';
import { EmptyState } from '@/ui/empty-state';
import { TwoPane } from '@/ui/panes';
import { Screen } from '@/ui/screen';
import { Stack } from '@/ui/stack';

import { ThreadList } from './thread-list';

export function MessagesScreen(): ReactNode {
  const { t } = useLingui();
  const firstPage = api.listThreads.useInfiniteQuery({}).currentData?.pages[0];
  const placeholder = (
    <Stack grow justify="center">
      <EmptyState icon={MessageCircle} title={t`Choose a conversation`} />
    </Stack>
  );
  return (
    <Screen title={t`Messages`} actions={<InboxBell />} width="wide" scroll={false}>
      {firstPage?.items.length === 0 ? (
        <ThreadList />
      ) : (
        <TwoPane list={<ThreadList />} detail={null} placeholder={placeholder} />
      )}
    </Screen>
  );
}
