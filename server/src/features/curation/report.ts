import { randomUUID } from 'node:crypto';

import type { NewReport, ReportSubject } from '@tresse/contract/curation/schemas';
import type { Insertable } from 'kysely';

import type { Reports } from '../../platform/db/schema.generated';
import { notFound, Refusal } from '../../platform/refusal';
import { inTransaction, type Call } from '../../platform/scope';
import { refreshConsoles } from '../accounts/consoles';
import { findKnownPerson } from '../accounts/known-person';
import { belongsTo } from '../bookings/stored';
import { showPhotosToCurators } from '../photos/audience';
import { findVisiblePhoto } from '../photos/serve';

interface Found {
  reportedId: string | null;
  /** Photos that curators could not otherwise fetch. */
  privatePhotoIds?: string[];
}

/** Each looks through the reporter's eyes, so that a report never reveals what she cannot see. */
const FIND: Record<ReportSubject, (call: Call, id: string) => Promise<Found>> = {
  async review({ db, caller }, id) {
    const { clientId, providerId, reply } = await db
      .selectFrom('reviews')
      .select(['clientId', 'providerId', 'reply'])
      .where('id', '=', id)
      .where('hidden', '=', false)
      .executeTakeFirstOrThrow(notFound);
    // Under her own review, what a client objects to is the reply.
    return { reportedId: clientId === caller.id && reply ? providerId : clientId };
  },

  async photo(call, id) {
    const { ownerId, isPublic } = await findVisiblePhoto(call, id);
    return { reportedId: ownerId, privatePhotoIds: isPublic ? [] : [id] };
  },

  async message({ db, caller }, id) {
    const { senderId, photoId } = await db
      .selectFrom('messages')
      .innerJoin('threadMembers', 'threadMembers.threadId', 'messages.threadId')
      .select(['senderId', 'photoId'])
      .where('messages.id', '=', id)
      .where('threadMembers.userId', '=', caller.id)
      .where('hidden', '=', false)
      .executeTakeFirstOrThrow(notFound);
    return { reportedId: senderId, privatePhotoIds: photoId ? [photoId] : [] };
  },

  async profile(call, id) {
    await findKnownPerson(call, id);
    return { reportedId: id };
  },

  async booking({ db, caller }, id) {
    const { clientId, providerId, photoIds } = await db
      .selectFrom('bookings')
      .select(['clientId', 'providerId', 'photoIds'])
      .where('id', '=', id)
      .where(belongsTo(caller))
      .executeTakeFirstOrThrow(notFound);
    if (clientId === null) throw new Refusal('not_possible');
    return {
      reportedId: clientId === caller.id ? providerId : clientId,
      privatePhotoIds: photoIds,
    };
  },
};

export function fileReport(call: Call, report: NewReport): Promise<void> {
  return inTransaction(call, async (call) => {
    const { reportedId, privatePhotoIds = [] } = await FIND[report.subject](call, report.subjectId);
    if (reportedId === call.caller.id) throw new Refusal('not_possible');
    await showPhotosToCurators(call, privatePhotoIds);
    await saveReport(call, { ...report, reportedId });
  });
}

/** Reporting the same thing again, while it is open, replaces what she said. */
export async function saveReport(
  call: Call,
  report: Omit<Insertable<Reports>, 'id' | 'reporterId' | 'createdAt'>,
): Promise<void> {
  await call.db
    .insertInto('reports')
    .values({ ...report, id: randomUUID(), reporterId: call.caller.id, createdAt: call.now })
    .onConflict((conflict) =>
      conflict
        .columns(['subjectId', 'subject', 'reporterId'])
        .where('outcome', 'is', null)
        .doUpdateSet({ reason: report.reason, text: report.text }),
    )
    .execute();
  await refreshConsoles(call);
}
