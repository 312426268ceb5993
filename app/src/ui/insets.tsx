import { type ReactNode, useMemo } from 'react';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';

/** Tells the screens inside that a bar of the app's already keeps them clear of the home bar. */
export function BottomInsetHandled({ children }: { children: ReactNode }): ReactNode {
  const insets = useSafeAreaInsets();
  const rest = useMemo(() => ({ ...insets, bottom: 0 }), [insets]);
  return <SafeAreaInsetsContext value={rest}>{children}</SafeAreaInsetsContext>;
}
