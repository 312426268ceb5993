import type { Action } from '@tresse/contract/bookings/lifecycle';
import type { CaseSubject, Outcome } from '@tresse/contract/curation/schemas';

import { invalidField, Refusal } from '../../platform/refusal';
import { inTransaction, type Call } from '../../platform/scope';
import { announce } from '../../platform/sockets/announce';
import { lockBooking } from '../bookings/lock';
import { withTimeRestored } from '../bookings/retract-no-show';
import { applyStep, requireStep } from '../bookings/step';
import type { StoredBooking } from '../bookings/stored';
import { hideMessage } from '../chat/hide-message';
import { notify } from '../notifications/notify';
import { hidePhotos } from '../photos/audience';
import { hideReply, hideReview } from '../reviews/hide';
import { isAboutReply } from './about-reply';
import { getCase, idsOfCase } from './cases';
import { record } from './log';
import { suspend } from './suspend';

const RULINGS: Partial<Record<Outcome, Action>> = {
  uphold: 'uphold-dispute',
  lift: 'lift-no-show',
};

interface Verdict {
  subject: CaseSubject;
  subjectId: string;
  userId: string | null;
  outcome: Outcome;
  note: string;
}

export function decideCase(
  call: Call,
  { id, outcome, note }: { id: string; outcome: Outcome; note: string },
): Promise<void> {
  return inTransaction(call, async (call) => {
    const { subject, subjectId, reportedId, outcomes, evidence } = await getCase(call, { id });
    const userId = outcome === 'hide_reply' ? String(evidence.reviewed?.id) : reportedId;
    if (!outcomes.includes(outcome)) throw new Refusal('not_possible');
    if (outcome === 'suspend' && !note) throw invalidField('note', 'required');
    // Or a stylist's answer that arrives meanwhile would stay open, with nothing to decide.
    const disputed = subject === 'no_show' && (await lockBooking(call, subjectId));

    // Of two curators who decide at once, the second finds nothing left to close.
    await call.db
      .updateTable('reports')
      .set({ outcome })
      .where('id', 'in', idsOfCase(id))
      .where('outcome', 'is', null)
      .returning('id')
      .executeTakeFirstOrThrow(() => new Refusal('not_possible'));

    if (disputed) await settleDispute(call, disputed, outcome);
    else await carryOut(call, { subject, subjectId, userId, outcome, note });
    await record(call, { action: outcome, subject, subjectId, userId, note });
  });
}

async function carryOut(call: Call, verdict: Verdict): Promise<void> {
  const { userId, outcome, note } = verdict;
  if (outcome === 'suspend' && userId) await suspend(call, userId, note);
  else if (outcome === 'hide' || outcome === 'hide_reply') await hide(call, verdict);
}

/** The reply is out of sight, alone or with its review, so they have nothing left to decide. */
async function closeReportsOfReply({ db }: Call, { subjectId, outcome }: Verdict): Promise<void> {
  await db
    .updateTable('reports')
    .set({ outcome })
    .where('subjectId', '=', subjectId)
    .where('outcome', 'is', null)
    .where(isAboutReply('reports.reportedId'))
    .execute();
}

async function hide(call: Call, verdict: Verdict): Promise<void> {
  const { subject, subjectId, userId, outcome } = verdict;
  if (subject === 'review') {
    await (outcome === 'hide_reply' ? hideReply : hideReview)(call, subjectId);
    return closeReportsOfReply(call, verdict);
  }
  if (subject === 'message') return hideMessage(call, subjectId);
  await hidePhotos(call, [subjectId]);
  await announce(call, [userId], ['me', 'provider', 'portfolio', 'reviews']);
}

async function settleDispute(call: Call, booking: StoredBooking, outcome: Outcome): Promise<void> {
  const step = requireStep(call, booking, 'curator', RULINGS[outcome] ?? 'dismiss-dispute');
  const changes = outcome === 'uphold' ? await withTimeRestored(call, booking) : {};
  await applyStep(call, booking, 'curator', step, { changes });
  // The step tells only the client.
  if (step.tells)
    await notify(call, { userId: booking.providerId, kind: step.tells, bookingId: booking.id });
}
