import type { EndpointTable } from '../endpoint';

export const systemEndpoints = {} as const satisfies EndpointTable;
