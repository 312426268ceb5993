import type { EndpointTable } from '../endpoint';
import { Dashboard } from './schemas';

export const dashboardEndpoints = {
  getDashboard: {
    method: 'GET',
    path: '/me/dashboard',
    summary: 'What awaits the caller, her day, her revenue and her rating',
    access: 'provider',
    output: Dashboard,
    reads: ['bookings', 'reviews', 'provider'],
  },
} as const satisfies EndpointTable;
