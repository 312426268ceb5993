import type { EndpointTable } from '../endpoint';

export const favouritesEndpoints = {} as const satisfies EndpointTable;
