import * as v from 'valibot';

import { Id, Instant, integer } from '../primitives';
import { NOTIFICATION_KINDS } from './kinds';

/** Rises with each notification. */
export const NotificationId = integer(1, Number.MAX_SAFE_INTEGER);

export const Notification = v.object({
  id: NotificationId,
  kind: v.picklist(NOTIFICATION_KINDS),
  bookingId: v.nullable(Id),
  /** In the reader's language. */
  title: v.string(),
  body: v.string(),
  /** The zone of the times in the body, which is that of the visit. */
  timezone: v.nullable(v.string()),
  /** The screen that shows its subject. */
  path: v.string(),
  read: v.boolean(),
  createdAt: Instant,
});
export type Notification = v.InferOutput<typeof Notification>;

/** Counting stops here, and a badge reads "99+". */
export const MAX_UNREAD_COUNT = 100;

export const UnreadCount = v.object({ count: v.number() });
