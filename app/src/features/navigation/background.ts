import { keptAwaitedCode } from '@/features/auth/awaited-code';
import { keptVisitorPress } from '@/features/auth/use-once-signed-in';
import { keptBookingDraft } from '@/features/booking-flow/draft';
import { keptDrafts } from '@/features/chat/drafts-slice';
import { keptOutbox } from '@/features/chat/outbox-slice';
import { useOutboxSender } from '@/features/chat/use-outbox-sender';
import { usePushes } from '@/features/notifications/use-pushes';
import { useLiveUpdates } from '@/platform/socket/use-live-updates';
import type { KeptSlice } from '@/platform/store/kept-slices';

export const keptSlices: readonly KeptSlice[] = [
  keptAwaitedCode,
  keptVisitorPress,
  keptBookingDraft,
  keptOutbox,
  keptDrafts,
];

/** What features keep running, whichever screen is open. */
export function Background(): null {
  useLiveUpdates();
  usePushes();
  useOutboxSender();
  return null;
}
