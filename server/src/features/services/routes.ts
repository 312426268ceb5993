import { servicesEndpoints as endpoints } from '@tresse/contract/services/endpoints';

import { route, type Route } from '../../platform/http/route';
import {
  addService,
  addServices,
  archiveService,
  listServices,
  orderServices,
  restoreService,
  saveService,
} from './menu';

export const servicesRoutes: Route[] = [
  route(endpoints.listServices, listServices),
  route(endpoints.addService, addService),
  route(endpoints.addServices, addServices),
  route(endpoints.orderServices, orderServices),
  route(endpoints.saveService, saveService),
  route(endpoints.archiveService, archiveService),
  route(endpoints.restoreService, restoreService),
];
