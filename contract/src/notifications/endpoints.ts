import * as v from 'valibot';

import type { EndpointTable } from '../endpoint';
import { pageOf, paging } from '../primitives';
import { Device } from './devices';
import { Notification, NotificationId, UnreadCount } from './schemas';

const own = { access: 'signedIn', whileSuspended: true } as const;

export const notificationsEndpoints = {
  listNotifications: {
    ...own,
    method: 'GET',
    path: '/me/notifications',
    summary: 'The inbox, latest first',
    input: v.object(paging),
    output: pageOf(Notification),
    reads: ['notifications', 'me'],
  },
  countUnreadNotifications: {
    ...own,
    method: 'GET',
    path: '/me/notifications/unread',
    summary: 'How many notifications are unread, up to 100',
    output: UnreadCount,
    reads: ['notifications'],
  },
  readNotifications: {
    ...own,
    method: 'POST',
    path: '/me/notifications/read',
    summary: 'Mark as read those of the caller’s notifications whose ids are in a range',
    input: v.object({ from: v.optional(NotificationId, 1), to: NotificationId }),
    changes: ['notifications'],
  },
  getWebPushKey: {
    ...own,
    method: 'GET',
    path: '/web-push-key',
    summary: 'The public key that a browser subscribes with',
    output: v.object({ publicKey: v.string() }),
  },
  registerDevice: {
    ...own,
    method: 'PUT',
    path: '/me/device',
    summary: 'Push to this device for as long as this session lasts',
    input: Device,
  },
  unregisterDevice: {
    ...own,
    method: 'DELETE',
    path: '/me/device',
    summary: 'Stop pushing to this session’s device',
  },
} as const satisfies EndpointTable;
