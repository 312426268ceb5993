import { Refusal } from '../../platform/refusal';
import { inTransaction, type Call } from '../../platform/scope';
import { lockOwnBooking } from '../bookings/lock';
import { takeStep } from '../bookings/step';
import type { StoredBooking } from '../bookings/stored';
import { readBookingNotifications } from '../notifications/inbox';
import { saveReport } from './report';

interface Statement {
  id: string;
  text: string;
}

/** Sent again while the case is open, as after a lost answer, it replaces her text. */
export function disputeNoShow(call: Call, { id, text }: Statement): Promise<void> {
  return inTransaction(call, async (call) => {
    const booking = await lockOwnBooking(call, id);
    if (!(await isCaseOpen(call, id)))
      await takeStep(call, booking, 'client', 'dispute', { changes: { disputedAt: call.now } });
    await saveStatement(call, booking, text);
  });
}

/** Her side joins the client's in the open case. */
export function answerDispute(call: Call, { id, text }: Statement): Promise<void> {
  return inTransaction(call, async (call) => {
    const booking = await lockOwnBooking(call, id);
    if (!(await isCaseOpen(call, id))) throw new Refusal('not_possible');
    await saveStatement(call, booking, text);
  });
}

async function isCaseOpen({ db }: Call, bookingId: string): Promise<boolean> {
  const open = await db
    .selectFrom('reports')
    .select('id')
    .where((eb) => eb.and({ subject: 'no_show', subjectId: bookingId }))
    .where('outcome', 'is', null)
    .executeTakeFirst();
  return open !== undefined;
}

async function saveStatement(call: Call, { id, providerId }: StoredBooking, text: string) {
  await saveReport(call, { subject: 'no_show', subjectId: id, reportedId: providerId, text });
  await readBookingNotifications(call, id);
}
