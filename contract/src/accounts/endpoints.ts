import type { EndpointTable } from '../endpoint';
import { AccountChanges, Me } from './schemas';

export const accountsEndpoints = {
  getMe: {
    method: 'GET',
    path: '/me',
    summary: 'The caller’s account',
    access: 'signedIn',
    output: Me,
    reads: ['me'],
  },
  updateMe: {
    method: 'PUT',
    path: '/me',
    summary: 'Change the account. A role is chosen once, with a name',
    access: 'signedIn',
    whileSuspended: true,
    input: AccountChanges,
    output: Me,
    changes: ['me'],
  },
} as const satisfies EndpointTable;
