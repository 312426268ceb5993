import type { EndpointTable } from '../endpoint';

export const reviewsEndpoints = {} as const satisfies EndpointTable;
