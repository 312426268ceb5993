import type { EndpointTable } from '../endpoint';

export const portfolioEndpoints = {} as const satisfies EndpointTable;
