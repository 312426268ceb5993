import type { ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { useTheme } from './theme';
import { radius, type Space, space, type Tone, tones } from './tokens';
import { type Action, Touchable } from './touchable';

interface CardProps extends Action {
  tone?: Tone;
  padding?: Space;
  gap?: Space;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** A card that can be pressed must hold no other control. */
export function Card({
  tone,
  padding = 'lg',
  gap = 'md',
  style,
  children,
  ...action
}: CardProps): ReactNode {
  const { colors } = useTheme();
  const ground = colors[tone ? tones[tone].ground : 'surface'];
  const look = [
    {
      padding: space[padding],
      gap: space[gap],
      borderRadius: radius.control,
      borderWidth: 1,
      borderColor: tone ? ground : colors.line,
      backgroundColor: ground,
    },
    style,
  ];
  if (!action.href && !action.onPress) return <View style={look}>{children}</View>;
  return (
    <Touchable {...action} feedback="fade" style={look}>
      {children}
    </Touchable>
  );
}
