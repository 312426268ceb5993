import { favouritesEndpoints as endpoints } from '@tresse/contract/favourites/endpoints';

import { route, type Route } from '../../platform/http/route';
import { addFavourite, listFavouriteIds, removeFavourite } from './keep';

export const favouritesRoutes: Route[] = [
  route(endpoints.listFavouriteIds, listFavouriteIds),
  route(endpoints.addFavourite, addFavourite),
  route(endpoints.removeFavourite, removeFavourite),
];
