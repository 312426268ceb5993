import type { EndpointTable } from '../endpoint';

export const placesEndpoints = {} as const satisfies EndpointTable;
