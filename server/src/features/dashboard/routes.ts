import { dashboardEndpoints as endpoints } from '@tresse/contract/dashboard/endpoints';

import { route, type Route } from '../../platform/http/route';
import { getDashboard } from './dashboard';

export const dashboardRoutes: Route[] = [route(endpoints.getDashboard, getDashboard)];
