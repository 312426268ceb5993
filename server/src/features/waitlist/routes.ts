import { waitlistEndpoints as endpoints } from '@tresse/contract/waitlist/endpoints';

import { route, type Route } from '../../platform/http/route';
import { joinWaitlist, leaveWaitlist } from './join';
import { listWaits } from './queries';

export const waitlistRoutes: Route[] = [
  route(endpoints.listWaits, listWaits),
  route(endpoints.joinWaitlist, joinWaitlist),
  route(endpoints.leaveWaitlist, leaveWaitlist),
];
