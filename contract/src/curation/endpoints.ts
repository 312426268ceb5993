import * as v from 'valibot';

import type { EndpointTable } from '../endpoint';
import { Id, Instant, pageOf, paging, text } from '../primitives';
import { DisputeDraft, NewReport } from './schemas';

const Application = v.object({
  id: Id,
  displayName: v.string(),
  town: v.string(),
  appliedAt: Instant,
});
export type Application = v.InferOutput<typeof Application>;

const decision = { method: 'POST', access: 'curator', changes: ['curation', 'provider'] } as const;

export const curationEndpoints = {
  fileReport: {
    method: 'POST',
    path: '/reports',
    summary: 'Report a review, photo, message, profile or booking. It hides nothing by itself',
    access: 'signedIn',
    input: NewReport,
  },
  disputeNoShow: {
    method: 'POST',
    path: '/bookings/:id/dispute',
    summary: 'Ask a curator to count a no-show as attended',
    access: 'client',
    input: v.object({ id: Id, ...DisputeDraft.entries }),
    changes: ['bookings'],
  },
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
