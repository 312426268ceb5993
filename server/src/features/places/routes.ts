import { placesEndpoints } from '@tresse/contract/places/endpoints';

import { route, type Route } from '../../platform/http/route';
import { geocoder } from './geocoder';

export const placesRoutes: Route[] = [
  route(placesEndpoints.suggestPlaces, async (call, { q, limit, language }) => ({
    items: await geocoder.suggest(call, q, limit, language),
    nextCursor: null,
  })),
  route(placesEndpoints.listTownsAround, async (call, { language, radiusKm, limit, ...point }) => ({
    items: await geocoder.near(call, point, { radiusKm, limit }, language),
    nextCursor: null,
  })),
  route(placesEndpoints.getTownAt, async (call, { language, ...point }) => ({
    place: (await geocoder.townAt(call, point, language)) ?? null,
  })),
];
