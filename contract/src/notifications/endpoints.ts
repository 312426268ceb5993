import type { EndpointTable } from '../endpoint';

export const notificationsEndpoints = {} as const satisfies EndpointTable;
