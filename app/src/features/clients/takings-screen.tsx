import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import type { Output } from '@tresse/contract/endpoint';
import type { Endpoints } from '@tresse/contract/endpoints';
import { addDays, firstOfMonth, mondayOf } from '@tresse/contract/time/dates';
import Download from 'lucide-react-native/icons/download';
import { type ReactNode, useState } from 'react';

import { useHerTime } from '@/features/availability/use-her-time';
import { WithOwnProvider } from '@/features/providers/with-own-provider';
import { api } from '@/platform/api/api';
import { useOnline } from '@/platform/connection/use-online';
import { describeError } from '@/platform/i18n/describe-error';
import { useFormat } from '@/platform/i18n/use-format';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { RadioChips } from '@/ui/chip';
import { DateRangeField } from '@/ui/date-field';
import { List } from '@/ui/list';
import { Notice } from '@/ui/notice';
import { QueryView } from '@/ui/query-view';
import { Screen } from '@/ui/screen';
import { Skeleton, SkeletonRows } from '@/ui/skeleton';
import { Stack } from '@/ui/stack';
import { Text } from '@/ui/text';
import { space } from '@/ui/tokens';

import { VisitRow } from './visit-row';

export function TakingsScreen(): ReactNode {
  const { t } = useLingui();
  const frame = { title: t`Revenue`, back: '/account' } as const;
  return <WithOwnProvider {...frame}>{() => <Takings {...frame} />}</WithOwnProvider>;
}

/** Whole months, counted from today's. */
const months = (today: string, start: number, count: number) => ({
  from: firstOfMonth(today, start),
  to: addDays(firstOfMonth(today, start + count), -1),
});

function Takings(frame: { title: string; back: '/account' }) {
  const { t } = useLingui();
  const { today } = useHerTime();
  const online = useOnline();
  const month = Number(today.slice(5, 7)) - 1;
  const [period, setPeriod] = useState(months(today, 0, 1));
  const monday = mondayOf(today);
  const presets = [
    { label: t`This week`, from: monday, to: addDays(monday, 6) },
    { label: t`This month`, ...months(today, 0, 1) },
    { label: t`Last month`, ...months(today, -1, 1) },
    // The self-employed in France declare by month or by quarter.
    { label: t`Last quarter`, ...months(today, -(month % 3) - 3, 3) },
    { label: t`This year`, ...months(today, -month, 12) },
    { label: t`Last year`, ...months(today, -month - 12, 12) },
  ];
  const { from, to } = period;
  const takings = api.getTakings.useQuery({ from, to });
  const visits = api.listTakings.useInfiniteQuery({ from, to });
  const [download, { isLoading, error }] = api.downloadTakings.useMutation();

  return (
    <Screen
      {...frame}
      scroll={false}
      footer={
        <>
          {error && <Notice tone="danger" message={describeError(error)} />}
          <Button
            icon={Download}
            label={t`Download the spreadsheet`}
            busy={isLoading}
            disabled={
              online ? visits.currentData?.pages[0]?.items.length === 0 : t`You’re offline.`
            }
            onPress={() => void download({ from, to, filename: t`revenue-${from}-${to}.csv` })}
          />
        </>
      }
    >
      <List
        query={{ ...visits, data: visits.currentData }}
        header={
          <>
            <RadioChips
              label={t`Period`}
              options={presets.map(({ label }, value) => ({ label, value }))}
              value={presets.findIndex((preset) => preset.from === from && preset.to === to)}
              onChange={(index) => setPeriod(presets[index] ?? period)}
            />
            <DateRangeField
              label={t`Dates`}
              today={today}
              dateStyle="compact"
              value={period}
              onChange={setPeriod}
            />
            <QueryView
              query={{ ...takings, data: takings.currentData }}
              loading={<Skeleton height={space.huge + space.xxl} shape="control" />}
              failed={t`Could not load your revenue`}
              empty={null}
            >
              {({ totals }) => totals.length > 0 && <Totals totals={totals} />}
            </QueryView>
          </>
        }
        loading={<SkeletonRows />}
        failed={t`Could not load the visits`}
        empty={<Notice message={t`No completed visits in this period.`} />}
        renderItem={(booking) => <VisitRow named booking={booking} />}
      />
    </Screen>
  );
}

function Totals({ totals }: Output<Endpoints['getTakings']>) {
  const format = useFormat();
  return (
    <Card padding="xl" gap="lg">
      {totals.map(({ currency, paidCents, visits }) => (
        <Stack key={currency} gap="xxs">
          <Text variant="figure">{format.price(paidCents, currency)}</Text>
          <Text muted>
            {plural(visits, { one: '# completed visit', other: '# completed visits' })}
          </Text>
        </Stack>
      ))}
    </Card>
  );
}
