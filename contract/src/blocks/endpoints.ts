import * as v from 'valibot';

import { Person } from '../accounts/schemas';
import type { EndpointTable } from '../endpoint';
import { ById, Id, pageOf, paging } from '../primitives';

const change = {
  path: '/me/blocks/:id',
  access: 'member',
  input: ById,
  changes: ['blocks', 'bookings', 'threads'],
} as const;

export const blocksEndpoints = {
  listBlocks: {
    method: 'GET',
    path: '/me/blocks',
    summary: 'The people whom the caller has blocked',
    access: 'member',
    input: v.object({
      ...paging,
      /** Only this person, if she is blocked. */
      userId: v.optional(Id),
    }),
    output: pageOf(Person),
    reads: ['blocks'],
  },
  blockUser: {
    ...change,
    method: 'PUT',
    summary: 'Stop chat and bookings with someone, and cancel the future ones',
  },
  unblockUser: { ...change, method: 'DELETE', summary: 'Lift a block' },
} as const satisfies EndpointTable;
