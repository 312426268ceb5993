import { quote, stillOnMenu, type Choice, type Quote } from '@tresse/contract/services/quote';
import type { Service } from '@tresse/contract/services/schemas';
import type { Wait } from '@tresse/contract/waitlist/schemas';

import type { Scope } from '../../platform/scope';
import { firstFreeStart } from '../availability/free-starts';
import { loadDiary } from '../availability/load-diaries';
import { dayOfDate } from '../availability/zone';
import { extrasOnOffer } from '../services/extras-on-offer';

type PricedWait = Choice &
  Pick<Wait, 'providerId' | 'date' | 'place'> &
  Pick<Service, 'priceCents' | 'durationMin' | 'variants' | 'addOns'> & {
    homeVisitFeeCents: number;
    dayStart: Date;
    dayEnd: Date;
  };

/** The awaited visit as today's menu has it, if its day has a free start for it. */
export async function visitThatFits(scope: Scope, wait: PricedWait): Promise<Quote | null> {
  const { providerId, place } = wait;
  const onOffer = await extrasOnOffer(scope, providerId, wait);
  // The booking flow will point out an option that has left the menu.
  const visit = quote(wait, wait, { ...stillOnMenu(wait, wait, onOffer), place }, onOffer);
  const diary = await loadDiary(scope, providerId, { from: wait.dayStart, until: wait.dayEnd });
  const day = dayOfDate(wait.date);
  const search = { now: scope.now, firstDay: day, lastDay: day };
  return visit && firstFreeStart(diary, { ...visit, place }, search) ? visit : null;
}
