import * as v from 'valibot';

import type { EndpointTable } from '../endpoint';
import { pageOf } from '../primitives';
import { Place, PlaceSearch, Position, Surroundings } from './schemas';

export const placesEndpoints = {
  suggestPlaces: {
    method: 'GET',
    path: '/places',
    summary: 'The towns that an address, or the start of a name, may mean, best first',
    access: 'anyone',
    input: PlaceSearch,
    output: pageOf(Place),
  },
  listTownsAround: {
    method: 'GET',
    path: '/places/around',
    summary: 'The largest towns around a point',
    access: 'anyone',
    input: Surroundings,
    output: pageOf(Place),
  },
  getTownAt: {
    method: 'GET',
    path: '/places/at',
    summary: 'The town that a position is most likely in, or null far from any',
    access: 'anyone',
    input: Position,
    output: v.object({ place: v.nullable(Place) }),
  },
} as const satisfies EndpointTable;
