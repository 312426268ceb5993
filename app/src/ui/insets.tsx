import { createContext, type ReactNode, use, useMemo } from 'react';
import {
  type EdgeInsets,
  SafeAreaInsetsContext,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';

const OfTheWindow = createContext<EdgeInsets | null>(null);

/** Goes outside the app's bars, which each take an inset away from what they hold. */
export function RememberWindowInsets({ children }: { children: ReactNode }): ReactNode {
  return <OfTheWindow value={useSafeAreaInsets()}>{children}</OfTheWindow>;
}

/** For what covers the app's bars, and so must keep clear of the system's by itself. */
export function WindowInsets({ children }: { children: ReactNode }): ReactNode {
  return <SafeAreaInsetsContext value={use(OfTheWindow)}>{children}</SafeAreaInsetsContext>;
}

/** Tells the screens inside that a bar of the app's already keeps them clear of the home bar. */
export function BottomInsetHandled({ children }: { children: ReactNode }): ReactNode {
  const insets = useSafeAreaInsets();
  const rest = useMemo(() => ({ ...insets, bottom: 0 }), [insets]);
  return <SafeAreaInsetsContext value={rest}>{children}</SafeAreaInsetsContext>;
}
