import { type StyleProp, StyleSheet, type TextStyle } from 'react-native';

const USUAL_ROOT_SIZE = 16;

// react-native-web sizes text in pixels, which ignore the font size chosen in the browser.
const scale = parseFloat(getComputedStyle(document.documentElement).fontSize) / USUAL_ROOT_SIZE;

export const useTextScale = (): number => scale;

export function atTextScale(style: StyleProp<TextStyle>, limit = Infinity): StyleProp<TextStyle> {
  const factor = Math.min(scale, limit);
  if (factor === 1) return style;
  const { fontSize, lineHeight } = StyleSheet.flatten(style);
  return [
    style,
    { fontSize: fontSize && fontSize * factor, lineHeight: lineHeight && lineHeight * factor },
  ];
}
