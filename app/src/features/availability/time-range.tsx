import { useLingui } from '@lingui/react/macro';
import { minuteOfWallTime, wallTimeOfMinute } from '@tresse/contract/time/dates';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useBreakpoint } from '@/ui/breakpoints';
import { SideBySide } from '@/ui/panes';
import { TimeField } from '@/ui/time-field';

export interface Times {
  start: string;
  end: string;
}

/** These many minutes from `start`, or the rest of the day. */
export const timesFrom = (start: string, minutes: number): Times => ({
  start,
  end: wallTimeOfMinute(Math.min(24 * 60, minuteOfWallTime(start) + minutes)),
});

interface TimeRangeProps {
  value: Times;
  onChange: (times: Times) => void;
  /** Stands in for the visible labels, where many ranges share a screen. */
  of?: string;
  /** The end is on a later day than the start, so any time will do. */
  overnight?: boolean;
}

/** Two times that cannot be put out of order: a start moved past the end takes the end along. */
export function TimeRange({ value, onChange, of, overnight }: TimeRangeProps): ReactNode {
  const { t } = useLingui();
  const { start, end } = value;
  // One above the other, nothing else tells a start from an end.
  const hideLabel = !useBreakpoint().cramped && Boolean(of);
  const length = Math.max(15, minuteOfWallTime(end) - minuteOfWallTime(start));
  return (
    <View role="group" aria-label={of}>
      <SideBySide>
        <TimeField
          hideLabel={hideLabel}
          label={hideLabel ? t`Start: ${of}` : t`Starts at`}
          value={start}
          onChange={(time) =>
            onChange(overnight || time < end ? { start: time, end } : timesFrom(time, length))
          }
        />

        <TimeField
          hideLabel={hideLabel}
          label={hideLabel ? t`End: ${of}` : t`Ends at`}
          min={overnight ? '00:00' : timesFrom(start, 15).end}
          max="24:00"
          value={end}
          onChange={(time) => onChange({ start, end: time })}
        />
      </SideBySide>
    </View>
  );
}
