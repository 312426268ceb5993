import type { EndpointTable } from '../endpoint';

export const calendarEndpoints = {} as const satisfies EndpointTable;
