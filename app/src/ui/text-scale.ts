import { type StyleProp, type TextStyle, useWindowDimensions } from 'react-native';

/** How much larger than usual the device draws text. Layouts that hold text multiply by it. */
export const useTextScale = (): number => useWindowDimensions().fontScale;

/** A text's style at that scale, which phones apply by themselves. */
export const atTextScale: (style: StyleProp<TextStyle>, limit?: number) => StyleProp<TextStyle> = (
  style,
) => style;
