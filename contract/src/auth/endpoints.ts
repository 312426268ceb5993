import type { EndpointTable } from '../endpoint';

export const authEndpoints = {} as const satisfies EndpointTable;
