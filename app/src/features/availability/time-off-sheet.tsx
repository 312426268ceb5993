import { useLingui } from '@lingui/react/macro';
import {
  MAX_TIME_OFF_NOTE_LENGTH,
  type TimeOff,
  TimeOffDraft,
} from '@tresse/contract/availability/schemas';
import { instantAt } from '@tresse/contract/time/zones';
import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import * as v from 'valibot';

import { api } from '@/platform/api/api';
import { useNow } from '@/platform/clock';
import { FormSheet } from '@/platform/forms/form-sheet';
import { useForm } from '@/platform/forms/use-form';
import { newId } from '@/platform/ids';
import { Button } from '@/ui/button';
import { SwitchRow } from '@/ui/choices';
import { DateRangeField } from '@/ui/date-field';
import { Field } from '@/ui/field';
import { Notice } from '@/ui/notice';
import { useToast } from '@/ui/toast';

import { type Period, periodInWords, periodOf } from './period';
import { TimeRange, timesFrom } from './time-range';
import { useHerTime } from './use-her-time';
import { useRemoveTimeOff } from './use-remove-time-off';

const Picked = v.object({
  days: v.object({ from: v.string(), to: v.string() }),
  wholeDays: v.boolean(),
  times: v.object({ start: v.string(), end: v.string() }),
  note: v.string(),
});

const spanOf = ({ days, times }: Period, zone: string) => ({
  startAt: instantAt(days.from, times.start, zone),
  endAt: instantAt(days.to, times.end, zone),
});

const draftOf = (
  { note, ...period }: v.InferOutput<typeof Picked>,
  zone: string,
): TimeOffDraft => ({
  ...(period.wholeDays ? period.days : spanOf(period, zone)),
  note,
});

const openClashes = (id: string) => router.push(`/studio/time-off?review=${id}`);

interface Props {
  /** The one to change. Without it, a new one starts at `date` and `time`. */
  timeOff?: TimeOff;
  date?: string;
  /** Without one, the sheet opens on whole days. */
  time?: string;
  /** Called once it is saved, if bookings stand inside it. By default their list opens. */
  onClashes?: (id: string) => void;
  onClose: () => void;
}

export function TimeOffSheet({
  timeOff,
  date,
  time,
  onClashes = openClashes,
  onClose,
}: Props): ReactNode {
  const { t } = useLingui();
  const toast = useToast();
  const { format, today } = useHerTime();
  const [chosenId] = useState(newId);
  const [add] = api.addTimeOff.useMutation();
  const [change] = api.changeTimeOff.useMutation();
  const remove = useRemoveTimeOff(onClose);
  const form = useForm({
    schema: v.pipe(
      Picked,
      v.transform((picked) => draftOf(picked, format.zone)),
      TimeOffDraft,
    ),
    defaultValues: timeOff
      ? { ...periodOf(timeOff, format.zone), note: timeOff.note }
      : {
          days: { from: date ?? today, to: date ?? today },
          wholeDays: time === undefined,
          times: timesFrom(time ?? '12:00', 60),
          note: '',
        },
    async onSubmit(draft) {
      const saving = timeOff ? change({ ...draft, id: timeOff.id }) : add({ ...draft, chosenId });
      const { id, clashes } = await saving.unwrap();
      toast(timeOff ? t`Time off changed.` : t`Time off added.`);
      onClose();
      if (clashes.length > 0) onClashes(id);
    },
  });
  const { days, wholeDays, times } = form.values;
  const now = useNow();
  const span = spanOf(form.values, format.zone);
  const isOver = !wholeDays && Date.parse(span.endAt) <= now;
  const period = periodInWords(span, format);
  const firstDay = timeOff ? format.localDate(timeOff.startAt) : today;

  return (
    <FormSheet
      title={timeOff ? t`Edit time off` : t`New time off`}
      action={t`Save`}
      form={form}
      onClose={onClose}
    >
      <DateRangeField
        label={t`Days`}
        today={today}
        // Time off that has begun can be lengthened without losing its first days.
        min={firstDay < today ? firstDay : today}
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
      {!wholeDays && days.from < days.to && <Notice message={t`Without a break: ${period}`} />}
      {isOver && <Notice tone="caution" message={t`This time has already passed.`} />}
      <Field
        label={t`Note (optional)`}
        hint={t`Only you can see it.`}
        limit={MAX_TIME_OFF_NOTE_LENGTH}
        {...form.field('note')}
      />
      {timeOff && (
        <Button
          variant="quietDanger"
          label={t`Remove this time off`}
          onPress={() => void remove(timeOff)}
        />
      )}
    </FormSheet>
  );
}
