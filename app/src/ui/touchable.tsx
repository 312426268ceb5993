import { type Href, Link } from 'expo-router';
import { type ReactNode, type Ref, useState } from 'react';
import {
  type GestureResponderEvent,
  Pressable,
  type PressableProps,
  type StyleProp,
  type View,
  type ViewStyle,
} from 'react-native';

import { useMeantPress } from './double-tap';
import { keyHandlers } from './keys';
import { useTheme } from './theme';

/** What pressing does: run a function, follow a link (a real anchor on the web), or both. */
export interface Action {
  onPress?: () => void;
  href?: Href;
  /** With `href`: takes the current screen's place in the history. */
  replace?: boolean;
}

interface TouchableProps extends Action, Omit<PressableProps, 'style' | 'onPress'> {
  style?: StyleProp<ViewStyle>;
  /** `tint` shades a see-through ground; `fade` suits a filled one or a photo. */
  feedback?: 'tint' | 'fade';
  ref?: Ref<View>;
}

/** The base of everything that can be pressed, for shapes that the kit does not have. */
export function Touchable({ href, replace, style, ...rest }: TouchableProps): ReactNode {
  if (href === undefined || rest.disabled) return <Surface role="button" {...rest} look={style} />;
  return (
    <Link href={href} replace={replace} asChild>
      <Surface {...rest} look={style} />
    </Link>
  );
}

// Link flattens its child's `style`, so the style travels under another name.
function Surface({
  look,
  feedback = 'tint',
  ...rest
}: Omit<TouchableProps, 'style'> & { look: StyleProp<ViewStyle> }) {
  const { colors } = useTheme();
  const [hovered, setHovered] = useState(false);
  const meantPress = useMeantPress<GestureResponderEvent>(rest.onPress, rest['aria-label']);
  const [hover, press] =
    feedback === 'tint'
      ? [{ backgroundColor: colors.hover }, { backgroundColor: colors.hover, opacity: 0.7 }]
      : [{ opacity: 0.92 }, { opacity: 0.75 }];
  return (
    <Pressable
      {...keyHandlers(rest.role)}
      {...rest}
      {...meantPress}
      onHoverIn={(event) => {
        setHovered(true);
        rest.onHoverIn?.(event);
      }}
      onHoverOut={(event) => {
        setHovered(false);
        rest.onHoverOut?.(event);
      }}
      style={({ pressed }) => [look, !rest.disabled && [hovered && hover, pressed && press]]}
    />
  );
}
