import { notFound, Refusal } from '../../platform/refusal';
import { inTransaction, type Call } from '../../platform/scope';
import { readBookingNotifications } from '../notifications/inbox';
import { notify } from '../notifications/notify';
import { reviewOfBooking, type ShownReview } from './queries';

/** A provider replies once. The same reply sent again is a retry, and changes nothing. */
export function replyToReview(
  call: Call,
  { id, text }: { id: string; text: string },
): Promise<ShownReview> {
  return inTransaction(call, async (call) => {
    const { db, caller, now } = call;
    const { bookingId, clientId, reply, repliedAt } = await db
      .selectFrom('reviews')
      .select(['bookingId', 'clientId', 'reply', 'repliedAt'])
      .where('id', '=', id)
      .where('providerId', '=', caller.id)
      .where('hidden', '=', false)
      .forNoKeyUpdate()
      .executeTakeFirstOrThrow(notFound);

    if (!repliedAt) {
      await db
        .updateTable('reviews')
        .set({ reply: text, repliedAt: now })
        .where('id', '=', id)
        .execute();
      await readBookingNotifications(call, bookingId);
      if (clientId) await notify(call, { userId: clientId, kind: 'review_replied', bookingId });
    } else if (reply !== text) {
      throw new Refusal('already_replied');
    }
    return reviewOfBooking(call, bookingId);
  });
}
