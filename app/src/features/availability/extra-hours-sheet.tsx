import { useLingui } from '@lingui/react/macro';
import { ExtraHoursDraft } from '@tresse/contract/availability/schemas';
import type { ReactNode } from 'react';

import { api } from '@/platform/api/api';
import { FormSheet } from '@/platform/forms/form-sheet';
import { useForm } from '@/platform/forms/use-form';
import { DateField } from '@/ui/date-field';
import { Notice } from '@/ui/notice';
import { Text } from '@/ui/text';
import { useToast } from '@/ui/toast';

import { TimeRange, timesFrom } from './time-range';
import { useHerTime } from './use-her-time';

interface Props {
  date?: string;
  time?: string;
  onClose: () => void;
}

export function ExtraHoursSheet({ date, time = '18:00', onClose }: Props): ReactNode {
  const { t } = useLingui();
  const toast = useToast();
  const { today } = useHerTime();
  const [add] = api.addExtraHours.useMutation();
  const form = useForm({
    schema: ExtraHoursDraft,
    defaultValues: { date: date ?? today, ...timesFrom(time, 180) },
    guard: false,
    async onSubmit(extra) {
      await add(extra).unwrap();
      toast(t`Extra hours added.`);
      onClose();
    },
  });
  const fixedStarts = api.getOwnProvider.useQuery().data?.rules.fixedStarts ?? [];
  const { start, end } = form.values;
  const hasNoStart = fixedStarts.length > 0 && !fixedStarts.some((at) => start <= at && at < end);
  const times = fixedStarts.join(', ');
  return (
    <FormSheet title={t`Extra hours`} action={t`Open these hours`} form={form} onClose={onClose}>
      <Text muted>{t`Clients can book them on top of your usual hours.`}</Text>
      <DateField
        label={t`Day`}
        today={today}
        min={today}
        value={form.values.date}
        error={form.errorOf('date')}
        onChange={(day) => form.set('date', day)}
      />
      <TimeRange
        value={form.values}
        onChange={(range) => {
          form.set('start', range.start);
          form.set('end', range.end);
        }}
      />
      {hasNoStart && (
        <Notice
          tone="caution"
          message={t`Clients start only at your fixed times (${times}), and none falls within these hours. Add one in your booking rules, or enter the appointment yourself.`}
        />
      )}
    </FormSheet>
  );
}
