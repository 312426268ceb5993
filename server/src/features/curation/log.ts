import type { CaseSubject, LogEntry } from '@tresse/contract/curation/schemas';
import type { Page, Paging } from '@tresse/contract/primitives';
import type { FlagName } from '@tresse/contract/system/flags';

import { keysetPage } from '../../platform/db/paging';
import type { Answer } from '../../platform/http/route';
import type { Call } from '../../platform/scope';
import { refreshConsoles } from '../accounts/consoles';
import { personOf } from '../accounts/person';
import { isAboutReply } from './about-reply';

interface Action {
  action: LogEntry['action'];
  userId?: string | null;
  subject?: CaseSubject;
  subjectId?: string;
  flag?: FlagName;
  note?: string | null;
}

/** Call it in the action's own transaction, so that neither exists without the other. */
export async function record(call: Call, { note, ...action }: Action): Promise<void> {
  await call.db
    .insertInto('curatorActions')
    .values({ ...action, note: note ?? '', curatorId: call.caller.id, at: call.now })
    .execute();
  await refreshConsoles(call);
}

export function listActions(
  { db }: Call,
  { userId, ...paging }: Paging & { userId?: string },
): Promise<Page<Answer<LogEntry>>> {
  let actions = db
    .selectFrom('curatorActions')
    .innerJoin('users as curator', 'curator.id', 'curatorActions.curatorId')
    .select(['curatorActions.id', 'action', 'subject', 'flag', 'note', 'at'])
    .select(['curator.email as curatorEmail', personOf('curatorActions.userId').as('person')])
    .select(isAboutReply('curatorActions.userId').as('isAboutReply'))
    .$narrowType<Pick<LogEntry, 'action' | 'flag'>>();
  if (userId) actions = actions.where('userId', '=', userId);
  return keysetPage(actions, paging, { by: ['curatorActions.id'], direction: 'desc' });
}
