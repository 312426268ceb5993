import { HOUR } from '@tresse/contract/durations';
import { privacyEndpoints as endpoints } from '@tresse/contract/privacy/endpoints';

import { route, type Route } from '../../platform/http/route';
import { deleteAccount } from './delete';
import { exportData } from './export';

export const privacyRoutes: Route[] = [
  route(endpoints.deleteMe, async (call) => {
    await deleteAccount(call);
    call.transport.setSessionCookie(null);
  }),
  route(endpoints.downloadMyData, exportData, { limit: { points: 10, per: HOUR } }),
];
