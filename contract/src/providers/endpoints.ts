import type { EndpointTable } from '../endpoint';

export const providersEndpoints = {} as const satisfies EndpointTable;
