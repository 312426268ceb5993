import { useLingui } from '@lingui/react/macro';
import { TimeOffDraft } from '@tresse/contract/availability/schemas';
import { instantAt } from '@tresse/contract/time/zones';
import type { ReactNode } from 'react';
import * as v from 'valibot';

import { api } from '@/platform/api/api';
import { FormSheet } from '@/platform/forms/form-sheet';
import { useForm } from '@/platform/forms/use-form';
import { SwitchRow } from '@/ui/choices';
import { DateRangeField } from '@/ui/date-field';
import { Field } from '@/ui/field';
import { useToast } from '@/ui/toast';

import { TimeRange, timesFrom } from './time-range';
import { useHerTime } from './use-her-time';

const Picked = v.object({
  days: v.object({ from: v.string(), to: v.string() }),
  wholeDays: v.boolean(),
  times: v.object({ start: v.string(), end: v.string() }),
  note: v.string(),
});

function draftOf(picked: v.InferOutput<typeof Picked>, zone: string): TimeOffDraft {
  const { days, wholeDays, times, note } = picked;
  if (wholeDays) return { ...days, note };
  return {
    startAt: instantAt(days.from, times.start, zone),
    endAt: instantAt(days.to, times.end, zone),
    note,
  };
}

interface Props {
  date?: string;
  /** Without one, the sheet opens on whole days. */
  time?: string;
  /** Called once it is saved, if bookings stand inside it. */
  onClashes: (id: string) => void;
  onClose: () => void;
}

export function TimeOffSheet({ date, time, onClashes, onClose }: Props): ReactNode {
  const { t } = useLingui();
  const toast = useToast();
  const { format, today } = useHerTime();
  const [add] = api.addTimeOff.useMutation();
  const form = useForm({
    schema: v.pipe(
      Picked,
      v.transform((picked) => draftOf(picked, format.zone)),
      TimeOffDraft,
    ),
    defaultValues: {
      days: { from: date ?? today, to: date ?? today },
      wholeDays: time === undefined,
      times: timesFrom(time ?? '12:00', 60),
      note: '',
    },
    async onSubmit(draft) {
      const { id, clashes } = await add(draft).unwrap();
      toast(t`Time off added`);
      onClose();
      if (clashes.length > 0) onClashes(id);
    },
  });
  const { days, wholeDays, times } = form.values;

  return (
    <FormSheet title={t`New time off`} action={t`Save`} form={form} onClose={onClose}>
      <DateRangeField
        label={t`Days`}
        today={today}
        min={today}
        value={days}
        onChange={(range) => {
          form.set('days', range);
          if (range.from === range.to && times.end <= times.start) {
            form.set('times', timesFrom(times.start, 60));
          }
        }}
      />
      <SwitchRow
        label={t`Whole days`}
        value={wholeDays}
        onChange={(whole) => form.set('wholeDays', whole)}
      />
      {!wholeDays && (
        <TimeRange
          overnight={days.from < days.to}
          value={times}
          onChange={(range) => form.set('times', range)}
        />
      )}
      <Field
        label={t`Note (optional)`}
        hint={t`Only you see it.`}
        limit={200}
        {...form.field('note')}
      />
    </FormSheet>
  );
}
