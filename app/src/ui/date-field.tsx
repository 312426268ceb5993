import { useLingui } from '@lingui/react/macro';
import Calendar from 'lucide-react-native/icons/calendar';
import { type ReactNode, useState } from 'react';

import { type DateStyle, formatDate } from '@tresse/contract/time/format';

import { Button } from './button';
import { unbroken } from './joined';
import { useLanguage } from './language';
import { type DayLimits, MonthGrid } from './month-grid';
import { PickerField, type PickerLabels } from './picker-field';
import { Text } from './text';

interface Picked<Value> extends PickerLabels, Omit<DayLimits, 'isDisabled'> {
  value: Value | null | undefined;
  onChange: (value: Value) => void;
}

export function DateField({
  value,
  onChange,
  today,
  min,
  max,
  ...labels
}: Picked<string>): ReactNode {
  const language = useLanguage();
  return (
    <PickerField {...labels} icon={Calendar} text={value ? formatDate(value, language) : undefined}>
      {(close) => (
        <MonthGrid
          {...{ value, today, min, max }}
          onChange={(date) => {
            close();
            onChange(date);
          }}
        />
      )}
    </PickerField>
  );
}

/** Both days are included. */
interface DateRange {
  from: string;
  to: string;
}

export function DateRangeField({
  value,
  onChange,
  today,
  min,
  max,
  dateStyle,
  ...labels
}: Picked<DateRange> & { dateStyle?: DateStyle }): ReactNode {
  const language = useLanguage();
  const days = value && [...new Set([value.from, value.to])];
  const text = days?.map((date) => unbroken(formatDate(date, language, dateStyle))).join(' – ');
  return (
    <PickerField {...labels} icon={Calendar} text={text}>
      {(close) => <RangePicker {...{ value, text, onChange, today, min, max }} onDone={close} />}
    </PickerField>
  );
}

function RangePicker({
  value,
  onChange,
  text,
  onDone,
  ...limits
}: Omit<Picked<DateRange>, keyof PickerLabels> & { text: string | undefined; onDone: () => void }) {
  const { t } = useLingui();
  const [first, setFirst] = useState<string>();
  const [isClosed, setClosed] = useState(false);
  function choose(date: string) {
    const closes = first !== undefined && date >= first;
    onChange({ from: closes ? first : date, to: date });
    setFirst(closes ? undefined : date);
    setClosed(closes);
  }
  const hint = first
    ? t`Now choose the last day, or keep just this one.`
    : t`Choose the first day.`;
  return (
    <>
      <Text variant="small" muted aria-live="polite">
        {isClosed ? text : hint}
      </Text>
      <MonthGrid {...limits} value={value?.from} until={value?.to} onChange={choose} />
      <Button label={t`Done`} onPress={onDone} />
    </>
  );
}
