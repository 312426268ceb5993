import type { EndpointTable } from '../endpoint';

export const curationEndpoints = {} as const satisfies EndpointTable;
