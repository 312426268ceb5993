import { quote, stillOnMenu, type Choice, type Quote } from '@tresse/contract/services/quote';
import type { Extra } from '@tresse/contract/services/extras';
import type { Service } from '@tresse/contract/services/schemas';
import type { Wait } from '@tresse/contract/waitlist/schemas';

import { firstFreeStart } from '../availability/free-starts';
import { parseDiary } from '../availability/load-diaries';
import { dayOfDate } from '../availability/zone';

type PricedWait = Choice &
  Pick<Wait, 'date' | 'place'> &
  Pick<Service, 'priceCents' | 'durationMin' | 'variants' | 'addOns'> & {
    homeVisitFeeCents: number;
    diary: string;
  };

/** The awaited visit as today's menu has it, if its day has a free start for it. */
export function visitThatFits(wait: PricedWait, onOffer: Extra[], now: Date): Quote | null {
  const { place } = wait;
  // The booking flow will point out an option that has left the menu.
  const visit = quote(wait, wait, { ...stillOnMenu(wait, wait, onOffer), place }, onOffer);
  const day = dayOfDate(wait.date);
  const search = { now, firstDay: day, lastDay: day };
  return visit && firstFreeStart(parseDiary(wait.diary), { ...visit, place }, search)
    ? visit
    : null;
}
