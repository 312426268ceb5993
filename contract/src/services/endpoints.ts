import type { EndpointTable } from '../endpoint';

export const servicesEndpoints = {} as const satisfies EndpointTable;
