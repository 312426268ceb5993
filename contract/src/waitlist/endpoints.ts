import type { EndpointTable } from '../endpoint';

export const waitlistEndpoints = {} as const satisfies EndpointTable;
