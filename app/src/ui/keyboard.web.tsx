import { useLingui } from '@lingui/react/macro';
import { type ReactNode, useSyncExternalStore } from 'react';
import { ScrollView, type ScrollViewProps } from 'react-native';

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

const EVENTS = ['resize', 'focusin', 'focusout'];

function onRoomChange(listener: () => void): () => void {
  for (const name of EVENTS) addEventListener(name, listener);
  return () => {
    for (const name of EVENTS) removeEventListener(name, listener);
  };
}

/** A page sees the keyboard only as a low window with a field in use. */
const isSqueezed = (): boolean =>
  innerHeight < 500 && document.activeElement?.matches('input, textarea') === true;

export const useIsSqueezed = (): boolean => useSyncExternalStore(onRoomChange, isSqueezed);
