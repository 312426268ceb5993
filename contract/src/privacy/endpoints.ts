import type { EndpointTable } from '../endpoint';

export const privacyEndpoints = {} as const satisfies EndpointTable;
