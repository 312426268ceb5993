import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useTheme } from '@/ui/theme';
import { radius, shadows, space } from '@/ui/tokens';

/** Marks the person's own place on a map. */
export function Dot(): ReactNode {
  const { colors } = useTheme();
  return (
    <View
      style={{
        width: space.xl,
        height: space.xl,
        margin: space.xs,
        borderWidth: space.xs,
        borderRadius: radius.full,
        borderColor: colors.surface,
        backgroundColor: colors.accent,
        boxShadow: shadows.low,
      }}
    />
  );
}
