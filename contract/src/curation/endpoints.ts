import * as v from 'valibot';

import type { EndpointTable } from '../endpoint';
import { Id, Instant, pageOf, paging, text } from '../primitives';

const Application = v.object({
  id: Id,
  displayName: v.string(),
  town: v.string(),
  appliedAt: Instant,
});
export type Application = v.InferOutput<typeof Application>;

const decision = { method: 'POST', access: 'curator', changes: ['curation', 'provider'] } as const;

export const curationEndpoints = {
  listApplications: {
    method: 'GET',
    path: '/curation/applications',
    summary: 'Pending applications, oldest first',
    access: 'curator',
    input: v.object(paging),
    output: pageOf(Application),
    reads: ['curation'],
  },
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
