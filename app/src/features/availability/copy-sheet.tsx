import { useLingui } from '@lingui/react/macro';
import { type ReactNode, useState } from 'react';

import { Button } from '@/ui/button';
import { CheckRow } from '@/ui/choices';
import { timeSpan } from '@/ui/joined';
import { toggled } from '@/ui/option';
import { Sheet } from '@/ui/sheet';
import { Stack } from '@/ui/stack';
import { Text } from '@/ui/text';

import type { Times } from './time-range';

export interface Weekday {
  weekday: number;
  name: string;
  ranges: Times[];
}

interface CopySheetProps {
  source: Weekday;
  week: Weekday[];
  onCopy: (weekdays: number[]) => void;
  onClose: () => void;
}

const inWords = (ranges: Times[]) =>
  ranges.map(({ start, end }) => timeSpan(start, end)).join(', ');

export function CopySheet({ source, week, onCopy, onClose }: CopySheetProps): ReactNode {
  const { t } = useLingui();
  const [chosen, setChosen] = useState<number[]>([]);
  const hours = inWords(source.ranges);
  return (
    <Sheet
      open
      title={t`Copy the hours`}
      onClose={onClose}
      footer={
        <Button label={t`Copy`} disabled={chosen.length === 0} onPress={() => onCopy(chosen)} />
      }
    >
      <Text muted>{t`The days you tick will have these hours: ${hours}.`}</Text>
      <Stack>
        {week
          .filter(({ weekday }) => weekday !== source.weekday)
          .map(({ weekday, name, ranges }) => (
            <CheckRow
              key={weekday}
              label={name.charAt(0).toUpperCase() + name.slice(1)}
              hint={inWords(ranges) || undefined}
              value={chosen.includes(weekday)}
              onChange={() => setChosen(toggled(chosen, weekday))}
            />
          ))}
      </Stack>
    </Sheet>
  );
}
