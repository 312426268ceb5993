import { useLingui } from '@lingui/react/macro';
import { clocksAgree, zoneName } from '@tresse/contract/time/zones';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useFormat } from '@/platform/i18n/use-format';
import { Text } from '@/ui/text';
import { space } from '@/ui/tokens';

import type { DayPlan } from './day-plan';

interface ClockNotesProps {
  days: DayPlan[];
  zone: string;
  now: number;
}

/** What would otherwise make the grid look wrong: another zone than the phone's, or a clock change. */
export function ClockNotes({ days, zone, now }: ClockNotesProps): ReactNode {
  const { t } = useLingui();
  const format = useFormat();
  const place = zoneName(zone);
  const notes = clocksAgree(now, zone, format.zone) ? [] : [t`Shown in ${place} time.`];
  for (const { date, shift } of days) {
    const [day, length] = [format.date(date), format.duration(Math.abs(shift))];
    if (shift > 0) notes.push(t`The clocks go forward ${length} on ${day}.`);
    if (shift < 0) notes.push(t`The clocks go back ${length} on ${day}.`);
  }
  if (notes.length === 0) return null;
  return (
    <Text variant="caption" color="caution" style={styles.notes}>
      {notes.join(' ')}
    </Text>
  );
}

const styles = StyleSheet.create({
  notes: { flexShrink: 0, paddingHorizontal: space.lg, paddingBottom: space.xs },
});
