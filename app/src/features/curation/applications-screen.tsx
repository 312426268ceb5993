import { useLingui } from '@lingui/react/macro';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import type { ReactNode } from 'react';

import { api, itemsOf } from '@/platform/api/api';
import { useFormat } from '@/platform/i18n/use-format';
import { EmptyState } from '@/ui/empty-state';
import { joined, unbroken } from '@/ui/joined';
import { List } from '@/ui/list';
import { ListRow } from '@/ui/list-row';
import { SkeletonRows } from '@/ui/skeleton';

import { Applicant } from './applicant';
import { Desk } from './desk';

export function ApplicationsScreen(): ReactNode {
  const { t } = useLingui();
  const format = useFormat();
  const query = api.listApplications.useInfiniteQuery();
  const queue = itemsOf(query.data);
  return (
    <Desk
      title={t`Applications`}
      queue={queue}
      list={(rowOf) => (
        <List
          query={query}
          loading={<SkeletonRows avatar />}
          failed={t`Could not load the applications`}
          empty={
            <EmptyState
              icon={ClipboardCheck}
              title={t`No applications to review`}
              message={t`A stylist appears here once their profile is saved.`}
            />
          }
          renderItem={({ id, displayName, photo, town, appliedAt }) => (
            <ListRow
              strong
              chevron
              avatar={{ name: displayName ?? '', photo }}
              title={displayName ?? ''}
              subtitle={joined(town, unbroken(format.day(appliedAt)))}
              {...rowOf(id)}
            />
          )}
        />
      )}
      detail={(opened) => (
        <Applicant
          key={opened.id}
          opened={opened}
          earlierNote={queue.find(({ id }) => id === opened.id)?.curatorNote}
        />
      )}
      placeholder={
        (!query.data || queue.length > 0) && (
          <EmptyState
            icon={ClipboardCheck}
            title={t`Choose an application`}
            message={t`The oldest is at the top.`}
          />
        )
      }
    />
  );
}
