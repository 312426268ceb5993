import type { EndpointTable } from '../endpoint';
import { pageOf } from '../primitives';
import {
  CardRequest,
  ProviderCard,
  ProviderFilters,
  ProviderPins,
  ProviderSearch,
} from './schemas';

export const CARD_TOPICS = [
  'provider',
  'services',
  'portfolio',
  'availability',
  'reviews',
  'curation',
  'blocks',
] as const;

export const discoveryEndpoints = {
  searchProviders: {
    method: 'GET',
    path: '/providers',
    summary: 'Find providers: nearest first from a point, else by rating',
    access: 'anyone',
    input: ProviderSearch,
    output: pageOf(ProviderCard),
    reads: CARD_TOPICS,
  },
  listProviderPins: {
    method: 'GET',
    path: '/provider-pins',
    summary: 'The first providers of a search, as pins for a map',
    access: 'anyone',
    input: ProviderFilters,
    output: ProviderPins,
    reads: CARD_TOPICS,
  },
  getProviderCard: {
    method: 'GET',
    path: '/providers/:id/card',
    summary: 'The card behind a pin',
    access: 'anyone',
    input: CardRequest,
    output: ProviderCard,
    reads: CARD_TOPICS,
  },
} as const satisfies EndpointTable;
