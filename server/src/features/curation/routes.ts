import { curationEndpoints as endpoints } from '@tresse/contract/curation/endpoints';

import { route, type Route } from '../../platform/http/route';
import { approveApplication, rejectApplication } from '../providers/application';
import { listApplications } from './applications';

export const curationRoutes: Route[] = [
  route(endpoints.listApplications, listApplications),
  route(endpoints.approveProvider, async (call, decision) => {
    await approveApplication(call, decision);
  }),
  route(endpoints.rejectProvider, async (call, decision) => {
    await rejectApplication(call, decision);
  }),
];
