import type { ReactNode } from 'react';
import { View, type ViewProps, type ViewStyle } from 'react-native';

import { type Space, space } from './tokens';

interface StackProps extends ViewProps {
  gap?: Space;
  padding?: Space;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  /** Takes the room that its siblings leave. */
  grow?: boolean;
}

export function Stack({
  gap,
  padding,
  align,
  justify,
  grow,
  style,
  ...rest
}: StackProps): ReactNode {
  return (
    <View
      {...rest}
      style={[
        { alignItems: align, justifyContent: justify },
        gap && { gap: space[gap] },
        padding && { padding: space[padding] },
        grow && { flex: 1 },
        style,
      ]}
    />
  );
}

export function Row({ wrap, style, ...rest }: StackProps & { wrap?: boolean }): ReactNode {
  return (
    <Stack
      align="center"
      {...rest}
      style={[{ flexDirection: 'row' }, wrap && { flexWrap: 'wrap' }, style]}
    />
  );
}
