import { type ReactNode, useEffect, useState } from 'react';
import { View } from 'react-native';

/** About the time that it takes to notice a change, and hold back a press. */
const REACTION_MS = 400;

interface AtRestProps {
  /** Its place in a list. It waits again whenever that changes. */
  rank?: number;
  children: ReactNode;
}

/**
 * For decisions that slide into the place of others, as when a new request arrives. A press aimed
 * at what was there a moment ago must not take them.
 */
export function AtRest({ rank = 0, children }: AtRestProps): ReactNode {
  const [restingAt, setRestingAt] = useState<number>();
  useEffect(() => {
    const timer = setTimeout(setRestingAt, REACTION_MS, rank);
    return () => clearTimeout(timer);
  }, [rank]);
  return <View style={{ pointerEvents: restingAt === rank ? 'auto' : 'none' }}>{children}</View>;
}
