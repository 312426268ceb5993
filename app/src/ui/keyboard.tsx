import type { ReactNode } from 'react';
import type { ScrollViewProps } from 'react-native';
import {
  KeyboardAvoidingView,
  KeyboardAwareScrollView,
  KeyboardStickyView,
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
