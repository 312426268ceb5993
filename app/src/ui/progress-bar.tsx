import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useTheme } from './theme';
import { type ColorName, radius, space } from './tokens';

interface ProgressBarProps {
  label: string;
  /** From 0 to 1. */
  value: number;
  color?: ColorName;
}

export function ProgressBar({ label, value, color = 'accent' }: ProgressBarProps): ReactNode {
  const { colors } = useTheme();
  const percent = Math.round(Math.min(1, Math.max(0, value)) * 100);
  const bar = { height: space.xs + space.xxs, borderRadius: radius.full };
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[bar, { backgroundColor: colors.line }]}
    >
      <View style={[bar, { width: `${percent}%`, backgroundColor: colors[color] }]} />
    </View>
  );
}
