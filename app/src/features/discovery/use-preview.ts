import { SECOND } from '@tresse/contract/durations';
import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';

import { dismissPreview } from '@/platform/preview/dismiss';
import { saveScreen } from '@/platform/preview/saved-screen';
import { useMe, useUserId } from '@/platform/session/session';

/** Long enough for the list to have drawn the rows in view. */
const DRAWING_TIME = SECOND / 2;

interface Search {
  isFetching: boolean;
  isSuccess: boolean;
}

/** Takes over from the shell's preview once the cards are known, and saves the next visit's. */
export function usePreview({ isFetching, isSuccess }: Search, locating: boolean): void {
  const userId = useUserId();
  const role = useMe()?.role;
  // Someone with no role yet may become a stylist, and open on another screen.
  const opensHere = userId === null || role === 'client';
  const settled = !isFetching && !locating;
  useFocusEffect(
    useCallback(() => {
      if (!settled) return;
      dismissPreview();
      if (!isSuccess || !opensHere) return;
      const timer = setTimeout(() => saveScreen(userId ?? null), DRAWING_TIME);
      return () => clearTimeout(timer);
    }, [settled, isSuccess, opensHere, userId]),
  );
}
