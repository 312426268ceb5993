import * as v from 'valibot';

import type { EndpointTable } from '../endpoint';
import { ById } from '../primitives';
import { Wait, WaitRequest } from './schemas';

export const waitlistEndpoints = {
  listWaits: {
    method: 'GET',
    path: '/me/waits',
    summary: 'The full days that the caller is waiting for, soonest first',
    access: 'client',
    output: v.object({ items: v.array(Wait) }),
    reads: ['waitlist', 'bookings', 'blocks'],
  },
  joinWaitlist: {
    method: 'POST',
    path: '/me/waits',
    summary: 'Ask to be told when a fitting time frees up on a full day',
    access: 'client',
    input: WaitRequest,
    output: ById,
    changes: ['waitlist', 'availability'],
  },
  leaveWaitlist: {
    method: 'DELETE',
    path: '/me/waits/:id',
    summary: 'Stop waiting for a day',
    access: 'client',
    input: ById,
    changes: ['waitlist'],
  },
} as const satisfies EndpointTable;
