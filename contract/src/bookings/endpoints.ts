import type { EndpointTable } from '../endpoint';

export const bookingsEndpoints = {} as const satisfies EndpointTable;
