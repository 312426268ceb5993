import { type ReactNode, useEffect, useState } from 'react';
import { View } from 'react-native';

import { DOUBLE_TAP_MS } from './double-tap';

interface DoubleTapGuardProps {
  /** Its place in a list. It waits again whenever that changes. */
  rank?: number;
  children: ReactNode;
}

/** For decisions that slide into the place of others: no finger or mouse presses them until they rest. */
export function DoubleTapGuard({ rank = 0, children }: DoubleTapGuardProps): ReactNode {
  const [restingAt, setRestingAt] = useState<number>();
  useEffect(() => {
    const timer = setTimeout(setRestingAt, DOUBLE_TAP_MS, rank);
    return () => clearTimeout(timer);
  }, [rank]);
  return <View style={{ pointerEvents: restingAt === rank ? 'auto' : 'none' }}>{children}</View>;
}
