import type { EndpointTable } from '../endpoint';

export const blocksEndpoints = {} as const satisfies EndpointTable;
