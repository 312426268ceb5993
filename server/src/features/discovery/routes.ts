import { endpoints } from '@tresse/contract/endpoints';

import { route, type Route } from '../../platform/http/route';
import { getProviderCard, listFavourites } from './cards';
import { listProviderPins, searchProviders } from './search';

export const discoveryRoutes: Route[] = [
  route(endpoints.searchProviders, searchProviders, { anonymous: true }),
  route(endpoints.listProviderPins, listProviderPins, { anonymous: true }),
  route(endpoints.getProviderCard, getProviderCard, { anonymous: true }),
  route(endpoints.listFavourites, listFavourites),
];
