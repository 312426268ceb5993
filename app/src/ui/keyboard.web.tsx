import type { ReactNode } from 'react';
import { ScrollView, type ScrollViewProps } from 'react-native';

// A browser makes room for its keyboard by itself.

export function FormScroll({
  children,
  contentContainerStyle,
}: ScrollViewProps & { footerHeight: number }): ReactNode {
  return (
    <ScrollView tabIndex={0} contentContainerStyle={contentContainerStyle}>
      {children}
    </ScrollView>
  );
}

export const ShrinkingScroll = ScrollView;

export const AboveKeyboard = ({ children }: { children: ReactNode }): ReactNode => children;

export const AvoidKeyboard = AboveKeyboard;
