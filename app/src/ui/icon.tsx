import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { typeStyles } from './text';
import { useTextScale } from './text-scale';
import { useTheme } from './theme';
import type { ColorName } from './tokens';

/** Import each by its path, as `lucide-react-native/icons/heart`: the main entry weighs 240 kB. */
export type Glyph = LucideIcon;

const SIZES = { xs: 14, sm: 16, md: 20, lg: 24, xl: 32 };

export interface IconProps {
  icon: Glyph;
  size?: keyof typeof SIZES;
  color?: ColorName;
  filled?: boolean;
  /** At the top of a row, centres it on the first line of this type of text. */
  beside?: keyof typeof typeStyles;
  /** Only for an icon that says something no text beside it does. */
  label?: string;
}

export function Icon({
  icon: Drawing,
  size = 'md',
  color = 'ink',
  filled,
  beside,
  label,
}: IconProps): ReactNode {
  const ink = useTheme().colors[color];
  const textScale = useTextScale();
  return (
    <View
      style={
        beside && { height: typeStyles[beside].lineHeight * textScale, justifyContent: 'center' }
      }
      {...(label
        ? { accessible: true, role: 'img', 'aria-label': label }
        : { 'aria-hidden': true })}
    >
      <Drawing size={SIZES[size]} color={ink} fill={filled ? ink : 'none'} strokeWidth={1.8} />
    </View>
  );
}
