import { usePushes } from '@/features/notifications/use-pushes';
import { useLiveUpdates } from '@/platform/socket/use-live-updates';
import type { KeptSlice } from '@/platform/store/kept-slices';

export const keptSlices: readonly KeptSlice[] = [];

/** What features keep running, whichever screen is open. */
export function Background(): null {
  useLiveUpdates();
  usePushes();
  return null;
}
