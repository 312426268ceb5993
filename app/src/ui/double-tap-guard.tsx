import { type ReactNode, useEffect, useState } from 'react';
import { View } from 'react-native';

const DOUBLE_TAP_MS = 400;

interface DoubleTapGuardProps {
  /** Its place in a list. It waits again whenever that changes. */
  rank?: number;
  children: ReactNode;
}

/** For buttons that take the place of those just pressed, where a double tap would press them too. */
export function DoubleTapGuard({ rank = 0, children }: DoubleTapGuardProps): ReactNode {
  const [restingAt, setRestingAt] = useState<number>();
  useEffect(() => {
    const timer = setTimeout(setRestingAt, DOUBLE_TAP_MS, rank);
    return () => clearTimeout(timer);
  }, [rank]);
  return <View style={{ pointerEvents: restingAt === rank ? 'auto' : 'none' }}>{children}</View>;
}
