import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import type { Clash, TimeOff } from '@tresse/contract/availability/schemas';
import { useLocalSearchParams } from 'expo-router';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactNode, useState } from 'react';

import { useStudioHome, WithOwnProvider } from '@/features/providers/with-own-provider';
import { api } from '@/platform/api/api';
import type { Back } from '@/ui/back-button';
import { Badge } from '@/ui/badge';
import { Button } from '@/ui/button';
import { Ruled } from '@/ui/divider';
import { EmptyState } from '@/ui/empty-state';
import { ListRow } from '@/ui/list-row';
import { QueryView } from '@/ui/query-view';
import { Screen } from '@/ui/screen';
import { SkeletonRows } from '@/ui/skeleton';
import { Row, Stack } from '@/ui/stack';
import { space } from '@/ui/tokens';

import { Clashes } from './clashes';
import { periodInWords } from './period';
import { TimeOffSheet } from './time-off-sheet';
import { useHerTime } from './use-her-time';

export function TimeOffScreen(): ReactNode {
  const { t } = useLingui();
  const frame = { title: t`Time off`, back: useStudioHome() };
  return <WithOwnProvider {...frame}>{() => <TimeOffList {...frame} />}</WithOwnProvider>;
}

function TimeOffList(frame: { title: string; back: Back }) {
  const { t } = useLingui();
  const query = api.listTimeOff.useQuery();
  const [sheet, setSheet] = useState<{ timeOff?: TimeOff }>();
  // Only a period that she has just saved, or asks about: she may have kept the others' visits.
  const [reviewed, setReviewed] = useState(useLocalSearchParams<{ review?: string }>().review);
  const [kept, setKept] = useState<string[]>([]);
  const clashes = query.data?.items.find(({ id }) => id === reviewed)?.clashes ?? [];
  const undecided = clashes.filter(({ id }) => !kept.includes(id));
  function review(id: string) {
    setReviewed(id);
    setKept([]);
  }

  return (
    <Screen
      // Starts again from the top, where the visits are listed.
      key={reviewed}
      {...frame}
      onRefresh={query.refetch}
      footer={<Button icon={Plus} label={t`Add time off`} onPress={() => setSheet({})} />}
    >
      <Clashes
        title={t`During your time off`}
        clashes={undecided}
        onKeep={(id) => setKept([...kept, id])}
      />
      <QueryView
        query={query}
        loading={<SkeletonRows />}
        failed={t`Could not load your time off`}
        empty={{
          when: ({ items }) => items.length === 0,
          view: (
            <EmptyState
              icon={CalendarOff}
              title={t`No time off planned`}
              message={t`Block an hour, a day or a holiday, and nobody can book it.`}
            />
          ),
        }}
      >
        {({ items }) => (
          <Ruled>
            {items.map((item) => (
              <TimeOffRow
                key={item.id}
                timeOff={item}
                onEdit={() => setSheet({ timeOff: item })}
                onReview={
                  item.id === reviewed && undecided.length > 0 ? undefined : () => review(item.id)
                }
              />
            ))}
          </Ruled>
        )}
      </QueryView>
      {sheet && <TimeOffSheet {...sheet} onClashes={review} onClose={() => setSheet(undefined)} />}
    </Screen>
  );
}

interface TimeOffRowProps {
  timeOff: TimeOff & { clashes: Clash[] };
  onEdit: () => void;
  onReview: (() => void) | undefined;
}

function TimeOffRow({ timeOff, onEdit, onReview }: TimeOffRowProps) {
  const { t } = useLingui();
  const period = periodInWords(timeOff, useHerTime().format);
  const count = timeOff.clashes.length;
  return (
    <Stack>
      <ListRow strong chevron title={period} subtitle={timeOff.note} onPress={onEdit} />
      {count > 0 && (
        <Row wrap gap="xs" style={{ paddingBottom: space.md }}>
          <Row>
            <Badge
              tone="caution"
              label={plural(count, {
                one: 'Covers # appointment',
                other: 'Covers # appointments',
              })}
            />
          </Row>
          {onReview && (
            <Button
              compact
              variant="quiet"
              label={t`Decide what to do`}
              accessibilityLabel={t`Decide what to do: ${period}`}
              onPress={onReview}
            />
          )}
        </Row>
      )}
    </Stack>
  );
}
