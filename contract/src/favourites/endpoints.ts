import * as v from 'valibot';

import { CARD_TOPICS } from '../discovery/endpoints';
import { ProviderCard } from '../discovery/schemas';
import type { EndpointTable } from '../endpoint';
import { ById, Id, pageOf, paging } from '../primitives';

export const favouritesEndpoints = {
  listFavourites: {
    method: 'GET',
    path: '/me/favourites',
    summary: 'The cards of the caller’s favourite providers, last added first',
    access: 'client',
    input: v.object(paging),
    output: pageOf(ProviderCard),
    reads: ['favourites', ...CARD_TOPICS],
  },
  listFavouriteIds: {
    method: 'GET',
    path: '/me/favourite-ids',
    summary: 'The ids of all the caller’s favourite providers',
    access: 'client',
    output: v.object({ ids: v.array(Id) }),
    reads: ['favourites'],
  },
  addFavourite: {
    method: 'PUT',
    path: '/me/favourites/:id',
    summary: 'Add a provider to the caller’s favourites',
    access: 'client',
    input: ById,
    changes: ['favourites'],
  },
  removeFavourite: {
    method: 'DELETE',
    path: '/me/favourites/:id',
    summary: 'Take a provider out of the caller’s favourites',
    access: 'client',
    input: ById,
    changes: ['favourites'],
  },
} as const satisfies EndpointTable;
