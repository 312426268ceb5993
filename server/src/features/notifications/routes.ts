import { HOUR } from '@tresse/contract/durations';
import { notificationsEndpoints as endpoints } from '@tresse/contract/notifications/endpoints';

import { route, type Route } from '../../platform/http/route';
import { registerDevice, unregisterDevice } from './devices';
import { countUnreadNotifications, listNotifications, readNotifications } from './inbox';
import { getWebPushKey } from './web-push-key';

export const notificationsRoutes: Route[] = [
  route(endpoints.listNotifications, listNotifications),
  route(endpoints.countUnreadNotifications, countUnreadNotifications),
  route(endpoints.readNotifications, readNotifications),
  route(endpoints.getWebPushKey, getWebPushKey),
  route(endpoints.registerDevice, registerDevice, { limit: { points: 120, per: HOUR } }),
  route(endpoints.unregisterDevice, unregisterDevice),
];
