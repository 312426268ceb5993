import { MINUTE } from '@tresse/contract/durations';
import { placesBookable } from '@tresse/contract/providers/places-offered';
import { quote, stillOnMenu } from '@tresse/contract/services/quote';

import { readFlags } from '../../platform/flags';
import { inTransaction, type Scope } from '../../platform/scope';
import { announce } from '../../platform/sockets/announce';
import { loadDiary } from '../availability/load-diaries';
import { slotsOf } from '../availability/slots';
import { notify } from '../notifications/notify';
import { lockProvider } from '../providers/lock';
import { extrasOnOffer } from '../services/extras-on-offer';
import { isStillTold, openWaits } from './queries';

/**
 * Tells everyone whose visit now fits on the day they wait for. Nothing is held for them.
 * Someone whose time has gone again waits afresh.
 */
export function tellWaiting(
  scope: Scope,
  { providerId, onlyClosed }: { providerId: string; onlyClosed?: boolean },
): Promise<void> {
  return inTransaction(scope, async (scope) => {
    const { db, now } = scope;
    const provider = await lockProvider(scope, providerId);
    const waits = await openWaits(scope)
      .innerJoin('users as client', 'client.id', 'waits.clientId')
      .selectAll('waits')
      .select(['services.priceCents', 'services.durationMin', 'variants', 'addOns'])
      .select(isStillTold(now).as('knows'))
      .where('waits.providerId', '=', providerId)
      .where('client.suspendedAt', 'is', null)
      .where('client.deletedAt', 'is', null)
      .$if(onlyClosed === true, (query) => query.where(isStillTold(now)))
      .orderBy('waits.createdAt')
      .execute();
    if (waits.length === 0) return;

    const diary = await loadDiary(scope, providerId);
    const onOffer = await extrasOnOffer(scope, providerId, ...waits);
    const places = placesBookable(provider.mode, (await readFlags(scope)).mobileMode);
    const fitting = waits.flatMap((wait) => {
      const { date, place } = wait;
      // The booking flow will point out an option that has left the menu.
      const choice = { ...stillOnMenu(wait, wait, onOffer), place };
      const quoted = places.includes(place) && quote(wait, provider, choice, onOffer);
      if (!quoted) return [];
      const { days } = slotsOf(diary, { ...quoted, place }, { now, from: date, to: date });
      const last = days[0]?.starts.at(-1);
      if (!last) return [];
      const toldUntil = new Date(Date.parse(last) - diary.noticeMin * MINUTE);
      return { ...wait, toldUntil, toldExtras: quoted.extras.length };
    });

    for (const { id, knows, toldAt, toldUntil, toldExtras } of fitting) {
      const told = { toldAt: knows ? toldAt : now, toldUntil, toldExtras };
      await db.updateTable('waits').set(told).where('id', '=', id).execute();
    }
    const misled = waits.filter(
      ({ id, knows }) => knows && !fitting.some((wait) => wait.id === id),
    );
    for (const { id, clientId } of misled) {
      await db.updateTable('waits').set({ toldAt: null }).where('id', '=', id).execute();
      await announce(scope, [clientId], ['waitlist']);
    }
    const unaware = fitting.filter(({ knows }) => !knows);
    await notify(
      scope,
      unaware.map(({ clientId, serviceId, date }) => ({
        userId: clientId,
        kind: 'slot_freed' as const,
        providerId,
        serviceId,
        date,
      })),
    );
  });
}
