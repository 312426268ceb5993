import type { EndpointTable } from '../endpoint';

export const clientsEndpoints = {} as const satisfies EndpointTable;
