import type { Actor } from '@tresse/contract/bookings/lifecycle';
import type { NotificationKind } from '@tresse/contract/notifications/kinds';

import type { Scope } from '../../platform/scope';
import { announce } from '../../platform/sockets/announce';
import { BOOKING_TOPICS, notify } from '../notifications/notify';
import type { StoredBooking } from './stored';

/** Notifies the side that did not act, and refreshes the open screens of both. */
export async function tell(
  scope: Scope,
  { id, clientId, providerId }: Pick<StoredBooking, 'id' | 'clientId' | 'providerId'>,
  actor: Actor,
  kind: NotificationKind | undefined,
): Promise<void> {
  const [reader, other] = actor === 'client' ? [providerId, clientId] : [clientId, providerId];
  if (kind && reader) await notify(scope, { userId: reader, kind, bookingId: id }, other);
  else await announce(scope, [reader, other], BOOKING_TOPICS);
}
