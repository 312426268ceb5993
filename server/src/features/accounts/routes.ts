import { endpoints } from '@tresse/contract/endpoints';

import { route, type Route } from '../../platform/http/route';
import { getMe } from './get-me';
import { updateMe } from './update-me';

export const accountsRoutes: Route[] = [
  route(endpoints.getMe, getMe),
  route(endpoints.updateMe, updateMe),
];
