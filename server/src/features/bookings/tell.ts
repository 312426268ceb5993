import type { Actor } from '@tresse/contract/bookings/lifecycle';
import type { NotificationKind } from '@tresse/contract/notifications/kinds';

import type { Scope } from '../../platform/scope';
import { newsOf, publish, type News } from '../notifications/notify';
import type { StoredBooking } from './stored';

type Told = Pick<StoredBooking, 'id' | 'clientId' | 'providerId'>;

export const tell = (
  scope: Scope,
  booking: Told,
  actor: Actor,
  kind: NotificationKind | undefined,
): Promise<void> => publish(scope, newsOfBooking(booking, actor, kind, scope.now));

/** Notifies the side that did not act, and refreshes the open screens of both. */
export function newsOfBooking(
  { id, clientId, providerId }: Told,
  actor: Actor,
  kind: NotificationKind | undefined,
  now: Date,
): News {
  const [reader, other] = actor === 'client' ? [providerId, clientId] : [clientId, providerId];
  return kind && reader
    ? newsOf([{ userId: reader, kind, bookingId: id }], [other], now)
    : newsOf([], [reader, other], now);
}
