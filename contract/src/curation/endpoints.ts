import * as v from 'valibot';

import type { EndpointTable } from '../endpoint';
import { ById, Id, pageOf, paging, text } from '../primitives';
import { FlagName } from '../system/flags';
import {
  Account,
  AccountDetail,
  Application,
  Case,
  CaseDetail,
  DisputeDraft,
  Explanation,
  LogEntry,
  NewReport,
  Note,
  Outcome,
} from './schemas';

const look = { method: 'GET', access: 'curator', reads: ['curation'] } as const;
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
    changes: ['bookings', 'notifications'],
  },
  answerDispute: {
    method: 'POST',
    path: '/bookings/:id/dispute/answer',
    summary: 'Give curators her side of a disputed no-show, in place of any given before',
    access: 'provider',
    input: v.object({ id: Id, ...DisputeDraft.entries }),
    changes: ['bookings', 'notifications'],
  },
  countWaiting: {
    ...look,
    path: '/curation/waiting',
    summary: 'How many applications and cases await a curator, up to 100 of each',
    output: v.object({ applications: v.number(), cases: v.number() }),
  },
  listApplications: {
    ...look,
    path: '/curation/applications',
    summary: 'Pending applications, oldest first',
    input: v.object(paging),
    output: pageOf(Application),
  },
  approveProvider: {
    ...decision,
    path: '/curation/providers/:id/approve',
    summary: 'Approve an application',
    input: v.object({ id: Id, note: v.nullish(Note) }),
  },
  rejectProvider: {
    ...decision,
    path: '/curation/providers/:id/reject',
    summary: 'Reject an application, saying why',
    input: v.object({ id: Id, ...Explanation.entries }),
  },
  listCases: {
    ...look,
    path: '/curation/cases',
    summary: 'Open reports and disputed no-shows, oldest first',
    input: v.object(paging),
    output: pageOf(Case),
  },
  getCase: {
    ...look,
    path: '/curation/cases/:id',
    summary: 'An open case, with what was reported',
    input: ById,
    output: CaseDetail,
  },
  decideCase: {
    ...decision,
    path: '/curation/cases/:id/decision',
    summary: 'Close a case with one of its outcomes. Suspending needs a note',
    input: v.object({ id: Id, outcome: Outcome, note: v.optional(Note, '') }),
    changes: ['curation', 'provider', 'reviews'],
  },
  searchAccounts: {
    ...look,
    path: '/curation/accounts',
    summary: 'Accounts by name or mail address, newest first',
    input: v.object({ q: v.optional(text(0, 254), ''), ...paging }),
    output: pageOf(Account),
  },
  getAccount: {
    ...look,
    path: '/curation/accounts/:id',
    summary: 'One account',
    input: ById,
    output: AccountDetail,
  },
  suspendAccount: {
    ...decision,
    path: '/curation/accounts/:id/suspend',
    summary: 'Suspend an account, saying why, and end its requests and future visits',
    input: v.object({ id: Id, ...Explanation.entries }),
  },
  reinstateAccount: {
    ...decision,
    path: '/curation/accounts/:id/reinstate',
    summary: 'Lift a suspension, saying why',
    input: v.object({ id: Id, ...Explanation.entries }),
  },
  listCuratorActions: {
    ...look,
    path: '/curation/log',
    summary: 'What curators did, to everyone or to one account, newest first',
    input: v.object({ userId: v.optional(Id), ...paging }),
    output: pageOf(LogEntry),
  },
  switchFlag: {
    method: 'PUT',
    path: '/curation/flags/:name',
    summary: 'Switch a feature on or off for everyone',
    access: 'curator',
    input: v.object({ name: FlagName, enabled: v.boolean() }),
    changes: ['flags', 'curation'],
  },
} as const satisfies EndpointTable;
