import type { EndpointTable } from '../endpoint';

export const dashboardEndpoints = {} as const satisfies EndpointTable;
