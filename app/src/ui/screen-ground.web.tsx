import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useBreakpoint, useColumnWidth } from './breakpoints';
import { Skeleton, SkeletonRows } from './skeleton';
import { Stack } from './stack';
import { space } from './tokens';

/**
 * A skeleton under a screen, seen until the screen's script has arrived and covers it. Expo Router
 * draws nothing meanwhile, and takes no fallback for a route that it loads lazily.
 */
export function ScreenGround({ children }: { children: ReactNode }): ReactNode {
  const { gutter } = useBreakpoint();
  const maxWidth = useColumnWidth('reading');
  return (
    <Stack grow>
      <View aria-hidden testID="screen-ground" style={[StyleSheet.absoluteFill, styles.ground]}>
        <Stack gap="lg" style={[styles.column, { maxWidth, paddingHorizontal: gutter }]}>
          <Skeleton width="40%" height={space.xxl} />
          <SkeletonRows />
        </Stack>
      </View>
      {children}
    </Stack>
  );
}

const styles = StyleSheet.create({
  ground: { alignItems: 'center', overflow: 'hidden' },
  column: { width: '100%', paddingTop: space.xl },
});
