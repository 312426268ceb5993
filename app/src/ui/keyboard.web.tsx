import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { ScrollView, type ScrollViewProps, useWindowDimensions } from 'react-native';

// A browser makes room for its keyboard by itself.

export function FormScroll({
  children,
  contentContainerStyle,
}: ScrollViewProps & { footerHeight: number }): ReactNode {
  const { t } = useLingui();
  return (
    <ScrollView
      role="group"
      aria-label={t`Page content`}
      tabIndex={0}
      contentContainerStyle={contentContainerStyle}
    >
      {children}
    </ScrollView>
  );
}

export const ShrinkingScroll = ScrollView;

export const AboveKeyboard = ({ children }: { children: ReactNode }): ReactNode => children;

export const AvoidKeyboard = AboveKeyboard;

/** A page sees the keyboard only as a lower window. */
export const useIsSqueezed = (): boolean => useWindowDimensions().height < 500;
