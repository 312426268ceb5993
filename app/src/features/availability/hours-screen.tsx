import { useLingui } from '@lingui/react/macro';
import { WeeklyHours, type WeeklyRange } from '@tresse/contract/availability/schemas';
import { addDays, weekdayOf } from '@tresse/contract/time/dates';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';

import { api } from '@/platform/api/api';
import { useForm } from '@/platform/forms/use-form';
import { useFormat } from '@/platform/i18n/use-format';
import { Button } from '@/ui/button';
import { IconButton } from '@/ui/icon-button';
import { Notice } from '@/ui/notice';
import { Waiting } from '@/ui/query-view';
import { Screen } from '@/ui/screen';
import { Section } from '@/ui/section';
import { SkeletonRows } from '@/ui/skeleton';
import { Row, Stack } from '@/ui/stack';
import { TimeField } from '@/ui/time-field';
import { useToast } from '@/ui/toast';

import { Clashes } from './clashes';

const A_WEEK = Array.from({ length: 7 }, (_, days) => addDays('2024-01-01', days));

export function HoursScreen(): ReactNode {
  const { t } = useLingui();
  const query = api.getHours.useQuery();
  if (query.data) return <HoursForm saved={query.data.hours} />;
  return (
    <Screen title={t`Weekly hours`} back="/account">
      <Waiting query={query} loading={<SkeletonRows />} failed={t`Could not load your hours`} />
    </Screen>
  );
}

function HoursForm({ saved }: { saved: WeeklyRange[] }) {
  const { t } = useLingui();
  const format = useFormat();
  const toast = useToast();
  const [save, { data }] = api.saveHours.useMutation();
  const form = useForm({
    schema: WeeklyHours,
    defaultValues: { hours: saved },
    onSubmit: (valid) =>
      save(valid)
        .unwrap()
        .then(() => toast(t`Hours saved`)),
  });
  const { hours } = form.values;
  const openDays = [...new Set(hours.map(({ weekday }) => weekday))];

  return (
    <Screen
      title={t`Weekly hours`}
      back="/account"
      footer={
        <>
          {form.error ? <Notice tone="danger" message={form.error} /> : null}
          <Button label={t`Save`} busy={form.isSubmitting} onPress={form.submit} />
        </>
      }
    >
      <Clashes clashes={data?.clashes ?? []} />
      {A_WEEK.map((date) => {
        const weekday = weekdayOf(date);
        const day = format.date(date, 'weekday');
        const ranges = hours.filter((range) => range.weekday === weekday);
        const added =
          ranges.length > 0 ? { start: '18:00', end: '20:00' } : { start: '09:00', end: '17:00' };
        return (
          <Section
            key={date}
            title={day}
            hint={ranges.length > 0 ? undefined : t`Closed`}
            action={
              <Button
                compact
                variant="quiet"
                label={t`Add hours`}
                accessibilityLabel={t`Add hours: ${day}`}
                onPress={() => form.set('hours', [...hours, { weekday, ...added }])}
              />
            }
          >
            {hours.map(
              (range, index) =>
                range.weekday === weekday && (
                  <Row key={index} gap="sm" align="flex-end">
                    <Stack grow>
                      <TimeField
                        label={t`Starts at`}
                        value={range.start}
                        onChange={(time) => form.set(`hours.${index}.start`, time)}
                      />
                    </Stack>
                    <Stack grow>
                      <TimeField
                        label={t`Ends at`}
                        max="24:00"
                        value={range.end}
                        error={form.errorOf(`hours.${index}.end`)}
                        onChange={(time) => form.set(`hours.${index}.end`, time)}
                      />
                    </Stack>
                    <IconButton
                      icon={X}
                      label={t`Remove these hours`}
                      onPress={() =>
                        form.set(
                          'hours',
                          hours.filter((other) => other !== range),
                        )
                      }
                    />
                  </Row>
                ),
            )}
            {ranges.length > 0 && openDays.length > 1 && (
              <Button
                compact
                variant="quiet"
                label={t`Copy to the other open days`}
                onPress={() =>
                  form.set(
                    'hours',
                    openDays.flatMap((other) =>
                      ranges.map((range) => ({ ...range, weekday: other })),
                    ),
                  )
                }
              />
            )}
          </Section>
        );
      })}
    </Screen>
  );
}
