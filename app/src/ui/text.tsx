import { createContext, type ReactNode, use } from 'react';
import { Text as NativeText, type TextProps as NativeProps } from 'react-native';

import { fonts } from './fonts';
import { atTextScale } from './text-scale';
import { useTheme } from './theme';
import type { ColorName } from './tokens';

export const typeStyles = {
  display: { ...fonts.serif, fontSize: 36, lineHeight: 44, letterSpacing: -0.5 },
  title: { ...fonts.serif, fontSize: 28, lineHeight: 36, letterSpacing: -0.3 },
  heading: { ...fonts.serif, fontSize: 21, lineHeight: 28 },
  name: { ...fonts.serif, fontSize: 17, lineHeight: 24 },
  figure: { ...fonts.strong, fontSize: 28, lineHeight: 34 },
  body: { ...fonts.regular, fontSize: 17, lineHeight: 24 },
  small: { ...fonts.regular, fontSize: 15, lineHeight: 20 },
  caption: { ...fonts.regular, fontSize: 13, lineHeight: 18 },
} as const;

/** Large type grows less than the rest, as the platforms' own does, so that words still fit. */
const GROWTH_LIMITS: Partial<Record<keyof typeof typeStyles, number>> = {
  display: 1.3,
  title: 1.4,
  heading: 1.65,
  figure: 1.5,
};

export interface TextProps extends NativeProps {
  /** `display`, `title`, `heading` and `name` are serif; `figure` is for a large number. */
  variant?: keyof typeof typeStyles;
  color?: ColorName;
  strong?: boolean;
  muted?: boolean;
  align?: 'left' | 'center' | 'right';
  /** Makes it a heading for screen readers. A screen's title is level 1. */
  level?: 1 | 2 | 3;
}

const Nested = createContext(false);

const OuterLimit = createContext<number | undefined>(undefined);

/** Text in a bar that does not scroll grows less, or the bar would push the page off the screen. */
export function InBar({ children }: { children: ReactNode }): ReactNode {
  return <OuterLimit value={1.35}>{children}</OuterLimit>;
}

export const useOuterLimit = (): number | undefined => use(OuterLimit);

/** For what a bar opens over the page, which has room again. */
export function OutOfBar({ children }: { children: ReactNode }): ReactNode {
  return <OuterLimit value={undefined}>{children}</OuterLimit>;
}

/** Inside another Text, it keeps whatever it does not set. */
export function Text({
  variant,
  color,
  strong,
  muted,
  align,
  level,
  style,
  maxFontSizeMultiplier,
  children,
  ...rest
}: TextProps): ReactNode {
  const { colors } = useTheme();
  const nested = use(Nested);
  const type = variant ?? (nested ? undefined : 'body');
  const ink = color ?? (muted ? 'inkMuted' : nested ? undefined : 'ink');
  const outerLimit = useOuterLimit();
  const limit = maxFontSizeMultiplier ?? outerLimit ?? (type && GROWTH_LIMITS[type]);
  return (
    <NativeText
      {...(level && { role: 'heading', 'aria-level': level })}
      {...rest}
      maxFontSizeMultiplier={limit}
      style={atTextScale(
        [
          // Without `minWidth`, a browser lets a long word push its neighbours out of a row.
          { flexShrink: 1, minWidth: 0 },
          type && typeStyles[type],
          strong && fonts.strong,
          ink && { color: colors[ink] },
          align && { textAlign: align },
          style,
        ],
        limit,
      )}
    >
      <Nested value>{children}</Nested>
    </NativeText>
  );
}
