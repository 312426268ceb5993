import type { EndpointTable } from '../endpoint';

export const photosEndpoints = {} as const satisfies EndpointTable;
