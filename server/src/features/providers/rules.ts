import type { BookingRules, OwnProvider } from '@tresse/contract/providers/schemas';
import { minuteOfWallTime } from '@tresse/contract/time/dates';

import type { Answer } from '../../platform/http/route';
import { inTransaction, type Call } from '../../platform/scope';
import { diaryChanged } from './diary-changed';
import { lockOwnProvider } from './lock';
import { readOwnProvider } from './own-profile';
import { checkPriceCap } from './price-cap';

/** New rules bind new bookings. Those already made keep the span and the fee they were made with. */
export function saveRules(
  call: Call,
  { fixedStarts, ...rules }: Partial<BookingRules>,
): Promise<Answer<OwnProvider>> {
  return inTransaction(call, async (call) => {
    const provider = await lockOwnProvider(call);
    checkPriceCap(provider.currency, [['homeVisitFeeCents', rules.homeVisitFeeCents ?? 0]]);
    const fixedStartMinutes = fixedStarts
      ? [...new Set(fixedStarts)].sort().map(minuteOfWallTime)
      : provider.fixedStartMinutes;

    await call.db
      .updateTable('providers')
      .set({ ...rules, fixedStartMinutes })
      .where('userId', '=', provider.userId)
      .execute();
    await diaryChanged(call, provider.userId);
    return readOwnProvider(call);
  });
}
