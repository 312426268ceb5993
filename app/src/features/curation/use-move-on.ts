import { useNavigation } from 'expo-router';
import { useEffect, useRef } from 'react';

import { useBreakpoint } from '@/ui/breakpoints';

interface Item {
  id: string;
}

export interface Queued {
  /** What waits for a decision, in order. */
  queue?: Item[];
  /** For a queue in which one decision can close other items too. */
  reloadQueue?: () => Promise<Item[]>;
}

/** Leaves the open item once it is decided: for the next at a desk, and for the list on a phone. */
export function useMoveOn(id: string | undefined, { queue = [], reloadQueue }: Queued): () => void {
  const { wide } = useBreakpoint();
  // Not the router, since she may have left for another desk while the decision was on its way.
  const navigation = useNavigation<{ setParams: (params: object) => void }>();
  const shown = useRef(id);
  useEffect(() => {
    shown.current = id;
  }, [id]);

  /** Whatever she has opened meanwhile stays. */
  function leadTo(item: Item | undefined) {
    if (!shown.current || shown.current === id) navigation.setParams({ open: item?.id });
  }

  return () => {
    const at = queue.findIndex((item) => item.id === id);
    const rest = wide ? [...queue.slice(at + 1), ...queue.slice(0, Math.max(0, at))] : [];
    if (rest.length === 0 || !reloadQueue) return leadTo(rest[0]);
    leadTo(undefined);
    void reloadQueue().then((waiting) =>
      leadTo(rest.find((item) => waiting.some((other) => other.id === item.id))),
    );
  };
}
