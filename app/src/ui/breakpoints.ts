import { useWindowDimensions } from 'react-native';

import { space } from './tokens';

export interface Breakpoint {
  /** From 720: a side bar instead of tabs, dialogs instead of sheets. */
  medium: boolean;
  /** From 1080: room for two panes. */
  wide: boolean;
  /** The margin at each side of a screen. */
  gutter: number;
}

export function useBreakpoint(): Breakpoint {
  const { width } = useWindowDimensions();
  const medium = width >= 720;
  return { medium, wide: width >= 1080, gutter: medium ? space.xxl : space.lg };
}
