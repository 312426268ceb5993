import type { EndpointTable } from '../endpoint';

export const discoveryEndpoints = {} as const satisfies EndpointTable;
