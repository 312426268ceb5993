import { useLingui } from '@lingui/react/macro';
import { type ReactNode, useState } from 'react';

import { api } from '@/platform/api/api';
import { List } from '@/ui/list';
import { QueryView } from '@/ui/query-view';
import { SkeletonRows } from '@/ui/skeleton';
import { Stack } from '@/ui/stack';
import { Text } from '@/ui/text';

import { EntryCard } from './entry-card';
import { MergeSheet } from './merge-sheet';
import { VisitRow } from './visit-row';

/** One person, then all of their appointments, latest first. It scrolls by itself. */
export function EntryDetail({ id, onRemoved }: { id: string; onRemoved: () => void }): ReactNode {
  const { t } = useLingui();
  const [merging, setMerging] = useState(false);
  const history = api.listBookings.useInfiniteQuery({ bookEntryId: id });
  return (
    <QueryView
      query={api.getClient.useQuery({ id })}
      loading={
        <Stack padding="lg">
          <SkeletonRows avatar />
        </Stack>
      }
      failed={t`Could not load this person`}
      empty={null}
    >
      {(entry) => (
        <>
          <List
            query={history}
            header={
              <Stack gap="xl">
                <EntryCard entry={entry} onMerge={() => setMerging(true)} onRemoved={onRemoved} />
                <Text variant="heading" level={2}>{t`History`}</Text>
              </Stack>
            }
            loading={<SkeletonRows />}
            failed={t`Could not load the history`}
            empty={<Text muted>{t`No appointments yet.`}</Text>}
            renderItem={(booking) => <VisitRow booking={booking} />}
          />
          {/* Inside the history's list, a browser would give the sheet's own list no scrolling. */}
          {merging && <MergeSheet entry={entry} onClose={() => setMerging(false)} />}
        </>
      )}
    </QueryView>
  );
}
