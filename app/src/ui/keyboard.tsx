import { type ReactNode, type RefAttributes, useRef } from 'react';
import {
  type LayoutChangeEvent,
  ScrollView,
  type ScrollViewProps,
  TextInput,
  View,
} from 'react-native';
import {
  KeyboardAvoidingView,
  KeyboardAwareScrollView,
  KeyboardStickyView,
  useKeyboardState,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { space } from './tokens';

/** Scrolls the focused field clear of the keyboard and of a footer that rides on it. */
export function FormScroll({
  footerHeight,
  ...rest
}: ScrollViewProps & { footerHeight: number }): ReactNode {
  return (
    <KeyboardAwareScrollView
      {...rest}
      bottomOffset={footerHeight + space.xxl}
      extraKeyboardSpace={footerHeight}
      keyboardShouldPersistTaps="handled"
    />
  );
}

/**
 * For use inside `AvoidKeyboard`. As it shrinks it keeps the focused field in view, which iOS does
 * not. Its other props are for the browser's twin, which a keyboard can focus.
 */
export function ShrinkingScroll({
  contentContainerStyle,
  children,
}: ScrollViewProps & RefAttributes<ScrollView>): ReactNode {
  const scroller = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const scrolled = useRef(0);

  function revealField({ nativeEvent: { layout } }: LayoutChangeEvent) {
    const field = TextInput.State.currentlyFocusedInput() as View | null;
    if (!content.current) return;
    field?.measureLayout(content.current, (_left, top, _width, height) => {
      const y = Math.min(top, top + height + space.xl - layout.height);
      if (y > scrolled.current) scroller.current?.scrollTo({ y, animated: false });
    });
  }

  return (
    <ScrollView
      ref={scroller}
      keyboardShouldPersistTaps="handled"
      onLayout={revealField}
      onScroll={({ nativeEvent }) => (scrolled.current = nativeEvent.contentOffset.y)}
    >
      <View ref={content} collapsable={false} style={contentContainerStyle}>
        {children}
      </View>
    </ScrollView>
  );
}

export function AboveKeyboard({ children }: { children: ReactNode }): ReactNode {
  const { bottom } = useSafeAreaInsets();
  return <KeyboardStickyView offset={{ opened: bottom }}>{children}</KeyboardStickyView>;
}

/** Shrinks by the keyboard's height, less the room that its content leaves for the home bar. */
export function AvoidKeyboard({ children }: { children: ReactNode }): ReactNode {
  const { bottom } = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView
      behavior="padding"
      // Measured in the window, or the offline banner above would push it under the keyboard.
      automaticOffset
      keyboardVerticalOffset={-bottom}
      style={{ flex: 1 }}
    >
      {children}
    </KeyboardAvoidingView>
  );
}

/** The keyboard has taken much of the height, so whatever can wait should give up its room. */
export const useIsSqueezed = (): boolean => useKeyboardState(({ isVisible }) => isVisible);
