import { DAY } from '@tresse/contract/durations';

import { inTransaction, type Scope } from '../../platform/scope';
import { lockDiary } from './lock';

const STREET_KEPT = 30 * DAY;

/** Declines the requests left unanswered and completes the visits left open. */
export async function applyDeadlines(
  scope: Scope,
  { providerId }: { providerId: string },
): Promise<void> {
  await inTransaction(scope, (scope) => lockDiary(scope, providerId));
}

export async function applyAllDeadlines(scope: Scope): Promise<void> {
  const diaries = await scope.db
    .selectFrom('bookings')
    .select('providerId')
    .distinct()
    .where('deadlineAt', '<=', scope.now)
    .execute();
  for (const diary of diaries) await applyDeadlines(scope, diary);
}

export async function eraseOldStreets({ db, now }: Scope): Promise<void> {
  await db
    .updateTable('bookings')
    .set({ addressText: null, lat: null, lng: null })
    .where('addressText', 'is not', null)
    .where('endAt', '<=', new Date(+now - STREET_KEPT))
    .execute();
}
