import { stepFor, type Actor } from '@tresse/contract/bookings/lifecycle';

import type { Scope } from '../../platform/scope';
import { lockAccount, lockDiary } from './lock';
import { applyStep } from './step';
import { isFiledUnder, storedBookings } from './stored';

interface Ending {
  /** Only the bookings with this person. */
  otherId?: string;
  recordedAs?: Actor;
  /** Her entries in client books go too, and would leave visits with no name. */
  isLeaving?: boolean;
}

/**
 * Ends someone's open requests and future visits as if she had done it, and tells the other
 * parties. Call it in a transaction, before that writes to her account: it takes the locks in order.
 */
export async function endOpenBookings(
  scope: Scope,
  userId: string,
  { otherId, recordedAs, isLeaving }: Ending = {},
): Promise<void> {
  const open = storedBookings(scope.db)
    .where((eb) =>
      eb.or([
        eb('clientId', '=', userId),
        eb('providerId', '=', userId),
        ...(isLeaving ? [isFiledUnder(userId)] : []),
      ]),
    )
    .$if(otherId !== undefined, (query) =>
      query.where((eb) =>
        eb.or([eb('clientId', '=', otherId ?? null), eb('providerId', '=', otherId ?? null)]),
      ),
    )
    .where('deadlineAt', '>', scope.now)
    .where('startAt', '>', scope.now);

  for (const id of [userId, ...(otherId ? [otherId] : [])].sort()) await lockAccount(scope, id);
  // Her own diary is locked even when it is empty, so that no request slips in behind this.
  const diaries = await scope.db
    .selectFrom('providers')
    .select('userId')
    .where('userId', 'in', open.clearSelect().select('providerId'))
    .union(scope.db.selectFrom('providers').select('userId').where('userId', '=', userId))
    .orderBy('userId')
    .execute();
  for (const diary of diaries) await lockDiary(scope, diary.userId);

  for (const booking of await open.execute()) {
    const side = booking.providerId === userId ? 'provider' : 'client';
    const step =
      stepFor(booking, side, 'cancel', scope.now) ?? stepFor(booking, side, 'decline', scope.now);
    if (step) await applyStep(scope, booking, side, step, { recordedAs });
  }
}
