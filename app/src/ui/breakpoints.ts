import { Dimensions, useWindowDimensions } from 'react-native';

import { useTextScale } from './text-scale';
import { space, widths } from './tokens';

export interface Breakpoint {
  /** From 720: a side bar instead of tabs, dialogs instead of sheets. */
  medium: boolean;
  /** From 1080, or more where text is enlarged: room for two panes. */
  wide: boolean;
  /** Enlarged text on a phone: what usually shares a line goes one above the other. */
  cramped: boolean;
  /** A phone held sideways: fixed bars would leave the content no room. */
  sideways: boolean;
  /** The margin at each side of a screen. */
  gutter: number;
}

export function useBreakpoint(): Breakpoint {
  const { width } = useWindowDimensions();
  // Not the window's height, which the keyboard changes on the web.
  const screen = Dimensions.get('screen');
  const shortSide = Math.min(screen.width, screen.height);
  const medium = width >= 720;
  const room = width / Math.max(1, useTextScale());
  return {
    medium,
    wide: room >= 1080,
    cramped: room < 290,
    sideways: shortSide < 500 && width > 1.4 * shortSide,
    gutter: medium ? space.xxl : space.lg,
  };
}

/** A column's greatest width. It grows with the text, so that a line holds as many words. */
export function useColumnWidth(name: keyof typeof widths): number {
  return Math.min(widths.wide, widths[name] * Math.max(1, useTextScale()));
}
