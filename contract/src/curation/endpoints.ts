import * as v from 'valibot';

import type { EndpointTable } from '../endpoint';
import { Id, text } from '../primitives';

const decision = { method: 'POST', access: 'curator', changes: ['curation', 'provider'] } as const;

export const curationEndpoints = {
  approveProvider: {
    ...decision,
    path: '/curation/providers/:id/approve',
    summary: 'Approve an application',
    input: v.object({ id: Id, note: v.nullish(text(0, 500)) }),
  },
  rejectProvider: {
    ...decision,
    path: '/curation/providers/:id/reject',
    summary: 'Reject an application, saying why',
    input: v.object({ id: Id, note: text(1, 500) }),
  },
} as const satisfies EndpointTable;
