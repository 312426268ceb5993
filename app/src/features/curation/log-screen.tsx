import { useLingui } from '@lingui/react/macro';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import type { ReactNode } from 'react';

import { api } from '@/platform/api/api';
import { EmptyState } from '@/ui/empty-state';
import { List } from '@/ui/list';
import { Screen } from '@/ui/screen';
import { SkeletonRows } from '@/ui/skeleton';

import { LogRow } from './log-row';

export function LogScreen(): ReactNode {
  const { t } = useLingui();
  const query = api.listCuratorActions.useInfiniteQuery();
  return (
    <Screen title={t`Action log`} width="wide" scroll={false}>
      <List
        query={query}
        loading={<SkeletonRows />}
        failed={t`Could not load the log`}
        empty={
          <EmptyState
            icon={ScrollText}
            title={t`Nothing has been decided yet`}
            message={t`Every curator’s action is kept here.`}
          />
        }
        renderItem={(entry) => <LogRow entry={entry} />}
      />
    </Screen>
  );
}
