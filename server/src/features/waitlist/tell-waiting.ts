import { placesOffered } from '@tresse/contract/providers/places-offered';
import { extrasNamed, quote } from '@tresse/contract/services/quote';

import { inTransaction, type Scope } from '../../platform/scope';
import { loadDiary } from '../availability/load-diaries';
import { slotsOf } from '../availability/slots';
import { notify } from '../notifications/notify';
import { lockProvider } from '../providers/lock';
import { extrasOnOffer } from '../services/extras-on-offer';
import { isStillTold, openWaits } from './queries';

/** Tells everyone whose visit now fits on the day they wait for. Nothing is held for them. */
export function tellWaiting(scope: Scope, { providerId }: { providerId: string }): Promise<void> {
  return inTransaction(scope, async (scope) => {
    const { db, now } = scope;
    const provider = await lockProvider(scope, providerId);
    const waits = await openWaits(scope)
      .innerJoin('users as client', 'client.id', 'waits.clientId')
      .selectAll('waits')
      .select(['services.priceCents', 'services.durationMin', 'variants', 'addOns'])
      .where('waits.providerId', '=', providerId)
      .where('client.suspendedAt', 'is', null)
      .where('client.deletedAt', 'is', null)
      .where((eb) => eb.not(isStillTold))
      .orderBy('waits.createdAt')
      .execute();
    if (waits.length === 0) return;

    const diary = await loadDiary(scope, providerId);
    const onOffer = await extrasOnOffer(scope, providerId, ...waits);
    const fitting = waits.filter((wait) => {
      const { date, place } = wait;
      // The booking flow will point out an option that has left the menu.
      const choice = {
        place,
        variantId: wait.variants.find(({ id }) => id === wait.variantId)?.id,
        addOnIds: wait.addOnIds.filter((asked) => wait.addOns.some(({ id }) => id === asked)),
        extraIds: extrasNamed(wait.extraIds, onOffer).map(({ id }) => id),
      };
      const quoted =
        placesOffered(provider.mode).includes(place) && quote(wait, provider, choice, onOffer);
      if (!quoted) return false;
      const { days } = slotsOf(diary, { ...quoted, place }, { now, from: date, to: date });
      return days.some(({ starts }) => starts.length > 0);
    });
    if (fitting.length === 0) return;

    const ids = fitting.map(({ id }) => id);
    await db.updateTable('waits').set({ toldAt: now }).where('id', 'in', ids).execute();
    await notify(
      scope,
      fitting.map(({ clientId, serviceId, date }) => ({
        userId: clientId,
        kind: 'slot_freed' as const,
        providerId,
        serviceId,
        date,
      })),
    );
  });
}
