import { type ReactNode, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, Path, Pattern, Rect } from 'react-native-svg';

import { useTheme } from '@/ui/theme';

/** Fills its parent with diagonal lines. */
export function Hatching(): ReactNode {
  const { colors } = useTheme();
  const id = `hatching-${useId().replace(/\W/g, '')}`;
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, { pointerEvents: 'none' }]}>
      <Svg width="100%" height="100%">
        <Defs>
          <Pattern id={id} width={8} height={8} patternUnits="userSpaceOnUse">
            <Path d="M-1 1l2-2M0 8l8-8M7 9l2-2" stroke={colors.lineStrong} strokeOpacity={0.55} />
          </Pattern>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${id})`} />
      </Svg>
    </View>
  );
}
