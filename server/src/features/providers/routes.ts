import { providersEndpoints as endpoints } from '@tresse/contract/providers/endpoints';

import { route, type Route } from '../../platform/http/route';
import { applyAgain } from './application';
import { saveHandle } from './handle';
import { readOwnProvider } from './own-profile';
import { readProfile } from './public-profile';
import { saveRules } from './rules';
import { saveProfile } from './save-profile';

export const providersRoutes: Route[] = [
  route(endpoints.getProvider, readProfile),
  route(endpoints.getOwnProvider, readOwnProvider),
  route(endpoints.saveProvider, saveProfile),
  route(endpoints.applyAgain, applyAgain),
  route(endpoints.saveHandle, saveHandle),
  route(endpoints.saveRules, saveRules),
];
