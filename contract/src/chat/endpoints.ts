import type { EndpointTable } from '../endpoint';

export const chatEndpoints = {} as const satisfies EndpointTable;
