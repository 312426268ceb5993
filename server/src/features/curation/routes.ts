import { curationEndpoints as endpoints } from '@tresse/contract/curation/endpoints';
import { HOUR } from '@tresse/contract/durations';

import { route, type Route } from '../../platform/http/route';
import { getAccount, searchAccounts } from './accounts';
import { decideApplication, listApplications } from './applications';
import { countWaiting, getCase, listCases } from './cases';
import { decideCase } from './decide';
import { answerDispute, disputeNoShow } from './dispute';
import { switchFlag } from './flags';
import { listActions } from './log';
import { fileReport } from './report';
import { reinstateAccount, suspendAccount } from './suspend';

export const curationRoutes: Route[] = [
  route(endpoints.fileReport, fileReport, { limit: { points: 20, per: HOUR } }),
  route(endpoints.disputeNoShow, disputeNoShow),
  route(endpoints.answerDispute, answerDispute),
  route(endpoints.countWaiting, countWaiting),
  route(endpoints.listApplications, listApplications),
  route(endpoints.approveProvider, (call, input) => decideApplication(call, 'approve', input)),
  route(endpoints.rejectProvider, (call, input) => decideApplication(call, 'reject', input)),
  route(endpoints.listCases, listCases),
  route(endpoints.getCase, getCase),
  route(endpoints.decideCase, decideCase),
  route(endpoints.searchAccounts, searchAccounts),
  route(endpoints.getAccount, getAccount),
  route(endpoints.suspendAccount, suspendAccount),
  route(endpoints.reinstateAccount, reinstateAccount),
  route(endpoints.listCuratorActions, listActions),
  route(endpoints.switchFlag, switchFlag),
];
