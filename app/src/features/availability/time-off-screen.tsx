import { useLingui } from '@lingui/react/macro';
import { instantAt } from '@tresse/contract/time/zones';
import X from 'lucide-react-native/icons/x';
import { type ReactNode, useState } from 'react';

import { api } from '@/platform/api/api';
import { useNow } from '@/platform/clock';
import { describeError } from '@/platform/i18n/describe-error';
import { describeProblem } from '@/platform/i18n/describe-problem';
import { useFormat } from '@/platform/i18n/use-format';
import { useMe } from '@/platform/session/session';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { SwitchRow } from '@/ui/choices';
import { DateRangeField } from '@/ui/date-field';
import { IconButton } from '@/ui/icon-button';
import { ListRow } from '@/ui/list-row';
import { Notice } from '@/ui/notice';
import { QueryView } from '@/ui/query-view';
import { Screen } from '@/ui/screen';
import { SkeletonRows } from '@/ui/skeleton';
import { Row, Stack } from '@/ui/stack';
import { Text } from '@/ui/text';
import { TimeField } from '@/ui/time-field';

import { Clashes } from './clashes';

export function TimeOffScreen(): ReactNode {
  const { t } = useLingui();
  const format = useFormat(useMe()?.timezone);
  const today = format.localDate(useNow());
  const query = api.listTimeOff.useQuery();
  const [add, adding] = api.addTimeOff.useMutation();
  const [remove, removing] = api.removeTimeOff.useMutation();
  const [days, setDays] = useState({ from: today, to: today });
  const [wholeDays, setWholeDays] = useState(true);
  const [start, setStart] = useState('12:00');
  const [end, setEnd] = useState('13:00');
  const range = {
    startAt: instantAt(days.from, start, format.zone),
    endAt: instantAt(days.to, end, format.zone),
  };
  const isBackwards = !wholeDays && range.endAt <= range.startAt;
  const error = adding.error ?? removing.error;

  return (
    <Screen title={t`Time off`} back="/account">
      <Card>
        <DateRangeField label={t`Days`} today={today} min={today} value={days} onChange={setDays} />
        <SwitchRow label={t`Whole days`} value={wholeDays} onChange={setWholeDays} />
        {!wholeDays && (
          <Row gap="sm" align="flex-start">
            <Stack grow>
              <TimeField label={t`Starts at`} value={start} onChange={setStart} />
            </Stack>
            <Stack grow>
              <TimeField
                label={t`Ends at`}
                max="24:00"
                value={end}
                onChange={setEnd}
                error={isBackwards ? describeProblem({ code: 'ends_before_start' }) : undefined}
              />
            </Stack>
          </Row>
        )}
        <Button
          label={t`Add time off`}
          busy={adding.isLoading}
          disabled={isBackwards}
          onPress={() => void add(wholeDays ? days : range)}
        />
      </Card>
      {error ? <Notice tone="danger" message={describeError(error)} /> : null}
      <QueryView
        query={query}
        loading={<SkeletonRows />}
        failed={t`Could not load your time off`}
        empty={{
          when: ({ items }) => items.length === 0,
          view: <Text muted>{t`No time off is planned.`}</Text>,
        }}
      >
        {({ items }) =>
          items.map(({ id, startAt, endAt, clashes }) => (
            <Stack key={id}>
              <ListRow
                title={`${format.dateTime(startAt)} – ${format.dateTime(endAt)}`}
                trailing={
                  <IconButton
                    icon={X}
                    label={t`Remove this time off`}
                    onPress={() => void remove({ id })}
                  />
                }
              />
              <Clashes clashes={clashes} />
            </Stack>
          ))
        }
      </QueryView>
    </Screen>
  );
}
