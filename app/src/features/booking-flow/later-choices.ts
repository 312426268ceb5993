import { useFocusEffect } from 'expo-router';
import { useCallback, useRef } from 'react';

import type { Chosen, Params } from './use-choices';

// Each step is a screen with its own address. So Back returns to options that know nothing of the
// services, place and day that she chose with the times, unless these are handed down.

let latest: Pick<Params, 'serviceId' | 'extraIds' | 'place' | 'date'> | undefined;

/** For the step of the times. */
export function useHandBack({ chosen: { visit }, date }: Chosen): void {
  const { serviceId, place } = visit;
  const extraIds = visit.extraIds.join() || undefined;
  useFocusEffect(
    useCallback(() => {
      latest = { serviceId, extraIds, place, date };
    }, [serviceId, extraIds, place, date]),
  );
}

/**
 * For the step of the options: what to take along as she goes on to the times again. Putting it in
 * this step's address as Back arrives would make the router lose its place in the browser's history.
 */
export function useTakeBack({ chosen: { visit } }: Chosen): () => Params | undefined {
  const hasGoneOn = useRef(false);
  return () => {
    const isHers = hasGoneOn.current && latest?.serviceId === visit.serviceId;
    hasGoneOn.current = true;
    return isHers ? latest : undefined;
  };
}
