import type { Dashboard } from '@tresse/contract/dashboard/schemas';

import type { Answer } from '../../platform/http/route';
import type { Call } from '../../platform/scope';
import { localDate } from '../availability/zone';
import { findOwnProvider } from '../providers/lock';
import { ratingOf } from '../reviews/ratings';
import { dayAndFollowUps, waitingRequests } from './agenda';
import { monthFigures, weeklyFigures } from './figures';

export async function getDashboard(call: Call): Promise<Answer<Dashboard>> {
  const { timezone, currency } = await findOwnProvider(call);
  const here = { timezone, currency, date: localDate(timezone, call.now) };
  const [requests, day, month, weeks, rating] = await Promise.all([
    waitingRequests(call),
    dayAndFollowUps(call, here),
    monthFigures(call, here),
    weeklyFigures(call, here),
    ratingOf(call, call.caller.id),
  ]);
  return { ...here, ...requests, ...day, ...month, ...rating, weeks };
}
