import type { EndpointTable } from '../endpoint';

export const availabilityEndpoints = {} as const satisfies EndpointTable;
