import Clock from 'lucide-react-native/icons/clock';
import Hourglass from 'lucide-react-native/icons/hourglass';
import { type ReactNode, useRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { minuteOfWallTime, wallTimeOfMinute } from '@tresse/contract/time/dates';
import { formatDuration } from '@tresse/contract/time/format';

import { useBreakpoint } from './breakpoints';
import { Chip } from './chip';
import type { Glyph } from './icon';
import { PickerField, type PickerLabels } from './picker-field';
import { typeStyles } from './text';
import { useTextScale } from './text-scale';
import { space, TARGET } from './tokens';

interface Picked<Value> extends PickerLabels {
  value: Value | null | undefined;
  onChange: (value: Value) => void;
  min?: Value;
  max?: Value;
}

const MORNING = 9 * 60;
const CHIP_EDGES = 18;

/** A quarter hour on the clock, as `09:30`. Give `max="24:00"` for the end of a day. */
export function TimeField({
  value,
  onChange,
  min = '00:00',
  max = '23:45',
  ...labels
}: Picked<string>): ReactNode {
  return (
    <QuarterField
      {...labels}
      icon={Clock}
      format={wallTimeOfMinute}
      openAt={MORNING}
      value={value ? minuteOfWallTime(value) : null}
      min={minuteOfWallTime(min)}
      max={minuteOfWallTime(max)}
      onChange={(minute) => onChange(wallTimeOfMinute(minute))}
    />
  );
}

/** Minutes, by the quarter hour. */
export function DurationField({ min = 15, max = 600, ...rest }: Picked<number>): ReactNode {
  return (
    <QuarterField
      {...rest}
      icon={Hourglass}
      format={formatDuration}
      openAt={0}
      min={min}
      max={max}
    />
  );
}

interface QuarterFieldProps extends Picked<number> {
  min: number;
  max: number;
  openAt: number;
  icon: Glyph;
  format: (minutes: number) => string;
}

/** An hour a line, so that any choice is one tap. */
function QuarterField({ value, onChange, min, max, openAt, format, ...labels }: QuarterFieldProps) {
  const scroller = useRef<ScrollView>(null);
  const first = min - (min % 60);
  const count = Math.max(0, (max - first) / 15 + 1);
  const quarters = Array.from({ length: count }, (_, index) => first + index * 15);
  const nearest = Math.min(max, Math.max(min, value ?? openAt));
  const perLine = useBreakpoint().cramped ? 2 : 4;
  const lineHeight = Math.max(TARGET, typeStyles.small.lineHeight * useTextScale() + CHIP_EDGES);
  const linesAbove = Math.max(0, Math.floor((nearest - first) / (15 * perLine)) - 3);
  return (
    <PickerField
      {...labels}
      scroll={false}
      text={typeof value === 'number' ? format(value) : undefined}
    >
      {(close) => (
        <ScrollView
          ref={scroller}
          style={styles.scroller}
          onLayout={() =>
            scroller.current?.scrollTo({ y: linesAbove * lineHeight, animated: false })
          }
        >
          <View role="radiogroup" aria-label={labels.label} style={styles.grid}>
            {quarters.map((minutes) => (
              <View
                key={minutes}
                style={[styles.cell, { width: `${100 / perLine}%`, height: lineHeight }]}
              >
                {minutes >= min && (
                  <Chip
                    role="radio"
                    narrow
                    tabIndex={minutes === nearest ? 0 : -1}
                    label={format(minutes)}
                    selected={minutes === value}
                    onPress={() => {
                      close();
                      onChange(minutes);
                    }}
                  />
                )}
              </View>
            ))}
          </View>
        </ScrollView>
      )}
    </PickerField>
  );
}

const styles = StyleSheet.create({
  scroller: { maxHeight: TARGET * 9.5 },
  grid: { flexDirection: 'row', flexWrap: 'wrap', padding: space.lg, paddingTop: 0 },
  cell: { paddingHorizontal: space.xs },
});
