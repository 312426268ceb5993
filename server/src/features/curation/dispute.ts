import { Refusal } from '../../platform/refusal';
import { inTransaction, type Call } from '../../platform/scope';
import { lockOwnBooking } from '../bookings/lock';
import { takeStep } from '../bookings/step';
import { readBookingNotifications } from '../notifications/inbox';
import { saveReport } from './report';

export function disputeNoShow(
  call: Call,
  { id, text }: { id: string; text: string },
): Promise<void> {
  return inTransaction(call, async (call) => {
    const booking = await lockOwnBooking(call, id);
    await takeStep(call, booking, 'client', 'dispute', { changes: { disputedAt: call.now } });
    await saveReport(call, {
      subject: 'no_show',
      subjectId: id,
      reportedId: booking.providerId,
      text,
    });
    await readBookingNotifications(call, id);
  });
}

/** Her side joins the client's in the open case. */
export function answerDispute(
  call: Call,
  { id, text }: { id: string; text: string },
): Promise<void> {
  return inTransaction(call, async (call) => {
    const { providerId } = await lockOwnBooking(call, id);
    const about = { subject: 'no_show', subjectId: id, reportedId: providerId } as const;
    await call.db
      .selectFrom('reports')
      .select('id')
      .where((eb) => eb.and(about))
      .where('outcome', 'is', null)
      .executeTakeFirstOrThrow(() => new Refusal('not_possible'));
    await saveReport(call, { ...about, text });
    await readBookingNotifications(call, id);
  });
}
