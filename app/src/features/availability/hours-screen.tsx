import { useLingui } from '@lingui/react/macro';
import { type Clash, type OwnHours, WeeklyHours } from '@tresse/contract/availability/schemas';
import { joinRanges } from '@tresse/contract/availability/weekly-ranges';
import { datesFrom, weekdayOf } from '@tresse/contract/time/dates';
import { zoneName } from '@tresse/contract/time/zones';
import { type ReactNode, useState } from 'react';

import { useStudioHome, WithOwnProvider } from '@/features/providers/with-own-provider';
import { api } from '@/platform/api/api';
import { SaveBar } from '@/platform/forms/save-bar';
import { useForm } from '@/platform/forms/use-form';
import { useFormat } from '@/platform/i18n/use-format';
import type { Back } from '@/ui/back-button';
import { Button } from '@/ui/button';
import { Ruled } from '@/ui/divider';
import { Waiting } from '@/ui/query-view';
import { Screen } from '@/ui/screen';
import { SkeletonRows } from '@/ui/skeleton';
import { Stack } from '@/ui/stack';
import { Text } from '@/ui/text';
import { useToast } from '@/ui/toast';

import { Clashes } from './clashes';
import { CopySheet, type Weekday } from './copy-sheet';
import { DayHours } from './day-hours';
import { ExtraHoursList } from './extra-hours-list';
import type { Times } from './time-range';
import { UsualWeeks } from './usual-weeks';

const MONDAY_TO_SUNDAY = datesFrom('2024-01-01', 7);
/** Long enough for the longest style among the templates. */
const FULL_DAY = [{ start: '09:00', end: '19:00' }];

interface Frame {
  title: string;
  back: Back;
}

export function HoursScreen(): ReactNode {
  const { t } = useLingui();
  const frame = { title: t`Weekly hours`, back: useStudioHome() };
  return <WithOwnProvider {...frame}>{() => <WithHours {...frame} />}</WithOwnProvider>;
}

function WithHours(frame: Frame) {
  const { t } = useLingui();
  const query = api.getHours.useQuery();
  if (query.data) return <HoursForm {...frame} saved={query.data} />;
  return (
    <Screen {...frame}>
      <Waiting query={query} loading={<SkeletonRows />} failed={t`Could not load your hours`} />
    </Screen>
  );
}

function HoursForm({ saved, ...frame }: Frame & { saved: OwnHours }) {
  const { t } = useLingui();
  const format = useFormat();
  const toast = useToast();
  const [save] = api.saveHours.useMutation();
  const [clashes, setClashes] = useState<Clash[]>([]);
  const [copied, setCopied] = useState<Weekday>();
  const form = useForm({
    schema: WeeklyHours,
    defaultValues: { hours: saved.hours },
    async onSubmit(hours) {
      setClashes((await save(hours).unwrap()).clashes);
      toast(t`Hours saved.`);
    },
  });
  const { hours } = form.values;
  const week = MONDAY_TO_SUNDAY.map((date) => ({
    weekday: weekdayOf(date),
    name: format.date(date, 'weekday'),
    ranges: hours.filter(({ weekday }) => weekday === weekdayOf(date)),
  }));
  const usual = week.find(({ ranges }) => ranges.length > 0)?.ranges ?? FULL_DAY;

  function setDays(weekdays: number[], ranges: Times[]) {
    form.set('hours', [
      ...hours.filter(({ weekday }) => !weekdays.includes(weekday)),
      ...weekdays.flatMap((weekday) => ranges.map(({ start, end }) => ({ weekday, start, end }))),
    ]);
  }

  // They take the form's place, since above it they would be out of sight.
  if (clashes.length > 0) {
    return (
      <Screen
        key="clashes"
        {...frame}
        footer={<Button label={t`Done`} onPress={() => setClashes([])} />}
      >
        <Clashes
          title={t`Now outside your hours`}
          clashes={clashes}
          onKeep={(id) => setClashes(clashes.filter((clash) => clash.id !== id))}
        />
      </Screen>
    );
  }

  const place = zoneName(saved.timezone);
  return (
    <Screen {...frame} footer={<SaveBar form={form} label={t`Save`} />}>
      <Stack gap="md">
        <Text muted>
          {t`Clients can book any visit that fits in these hours (${place} time). Add a second set of hours to leave a break.`}
        </Text>
        {hours.length === 0 && <UsualWeeks onChoose={(weekdays) => setDays(weekdays, usual)} />}
        <Ruled>
          {week.map((day) => (
            <DayHours
              key={day.weekday}
              day={day.name}
              ranges={day.ranges}
              usual={usual}
              onChange={(ranges) => setDays([day.weekday], ranges)}
              onCopy={() => setCopied(day)}
            />
          ))}
        </Ruled>
        {joinRanges(hours).length < hours.length && (
          <Text variant="small" muted>{t`Hours that touch or overlap are joined together.`}</Text>
        )}
      </Stack>
      <ExtraHoursList items={saved.extraHours} onClashes={setClashes} />
      {copied && (
        <CopySheet
          source={copied}
          week={week}
          onClose={() => setCopied(undefined)}
          onCopy={(weekdays) => {
            setDays(weekdays, copied.ranges);
            setCopied(undefined);
          }}
        />
      )}
    </Screen>
  );
}
