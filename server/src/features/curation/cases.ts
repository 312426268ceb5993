import type { Case, CaseDetail, CaseSubject, Outcome } from '@tresse/contract/curation/schemas';
import { MAX_UNREAD_COUNT } from '@tresse/contract/notifications/schemas';
import type { Page, Paging } from '@tresse/contract/primitives';
import { sql, type RawBuilder } from 'kysely';

import { countUpTo } from '../../platform/db/count';
import { keysetPage } from '../../platform/db/paging';
import type { Answer } from '../../platform/http/route';
import { notFound } from '../../platform/refusal';
import type { Call, Db } from '../../platform/scope';
import { personOf } from '../accounts/person';
import { isAboutReply } from './about-reply';
import { pendingApplications } from './applications';
import { readEvidence } from './evidence';

const OUTCOMES: Record<CaseSubject, Outcome[]> = {
  review: ['keep', 'hide'],
  photo: ['keep', 'hide'],
  message: ['keep', 'hide'],
  profile: ['dismiss', 'suspend'],
  booking: ['dismiss', 'suspend'],
  no_show: ['dismiss', 'lift', 'uphold'],
};

const STATEMENTS_SHOWN = 50;

/**
 * The open reports, as `other`, that make one case with the row named `reports`. Two people who
 * report the same booking complain of each other, so they make two cases.
 */
const OF_THE_CASE = sql`reports other
  where other.outcome is null
    and (other.subject_id, other.subject) = (reports.subject_id, reports.subject)
    and other.reported_id is not distinct from reports.reported_id`;

export const idsOfCase = (id: string): RawBuilder<string> =>
  sql`(select unnest(array(select other.id from ${OF_THE_CASE})) from reports where id = ${id})`;

const openReports = (db: Db) => db.selectFrom('reports').where('outcome', 'is', null);

const IS_FIRST = sql<boolean>`not exists (
  select from ${OF_THE_CASE} and (other.created_at, other.id) < (reports.created_at, reports.id)
)`;

const IS_SUSPENDED = sql<boolean>`exists (
  select from users where users.id = reports.reported_id and suspended_at is not null
)`;

/** A stylist's answer to a dispute is kept as a report about herself. */
export const IS_COMPLAINT = sql`reporter_id is distinct from reported_id`;

const cases = (db: Db) =>
  openReports(db)
    .select(['id', 'subject', 'subjectId', 'reportedId', 'reason', 'createdAt'])
    .select(personOf('reports.reportedId').as('reported'))
    .select(isAboutReply('reports.reportedId').as('isAboutReply'))
    .select(
      sql<number>`(select count(*)::int from ${OF_THE_CASE} and ${IS_COMPLAINT})`.as('reportCount'),
    );

export function listCases({ db }: Call, paging: Paging): Promise<Page<Answer<Case>>> {
  return keysetPage(cases(db).where(IS_FIRST), paging, {
    by: ['createdAt', 'id'],
    direction: 'asc',
  });
}

/** A closed case is not found, so a private message is shown for no longer than it takes. */
export async function getCase(
  { db }: Call,
  { id }: { id: string },
): Promise<Answer<CaseDetail> & { subjectId: string; reportedId: string | null }> {
  const found = await cases(db)
    .select(IS_SUSPENDED.as('isSuspended'))
    .where('id', '=', id)
    .executeTakeFirstOrThrow(notFound);
  const read = await readEvidence(db, found);
  // The review's photos have no bearing on its reply, and would push it out of sight.
  const evidence = found.isAboutReply ? { ...read, photos: [] } : read;
  const statements = await openReports(db)
    .select(['id', 'reason', 'text', 'createdAt', personOf('reports.reporterId').as('reporter')])
    .where('id', 'in', idsOfCase(id))
    .orderBy('createdAt')
    .limit(STATEMENTS_SHOWN)
    .execute();
  const isGone =
    ['photo', 'message'].includes(found.subject) && !evidence.text && evidence.photos.length === 0;
  if (isGone) return { ...found, evidence, statements, outcomes: ['dismiss'] };

  // Else a rude reply would be a way to have a bad review taken down.
  const outcomes = OUTCOMES[found.subject]
    .toSpliced(1, 0, ...(evidence.reply ? ['hide_reply' as const] : []))
    .filter((outcome) => outcome !== 'hide' || !found.isAboutReply)
    .filter((outcome) => outcome !== 'suspend' || !found.isSuspended);
  return { ...found, evidence, statements, outcomes };
}

export function countWaiting({ db }: Call): Promise<{ applications: number; cases: number }> {
  const applications = pendingApplications(db).select('userId').orderBy('appliedAt');
  const cases = openReports(db).where(IS_FIRST).select('id').orderBy('createdAt');
  return db
    .selectNoFrom([
      countUpTo(MAX_UNREAD_COUNT, applications).as('applications'),
      countUpTo(MAX_UNREAD_COUNT, cases).as('cases'),
    ])
    .executeTakeFirstOrThrow();
}
