import type { Calendar } from '@tresse/contract/calendar/schemas';
import { addDays, datesFrom } from '@tresse/contract/time/dates';
import { useEffect, useMemo } from 'react';

import { api, apiSlice } from '@/platform/api/api';
import type { Query } from '@/ui/query-view';

import { type DayPlan, planDay } from './day-plan';

const weekFrom = (monday: string) => ({ from: monday, to: addDays(monday, 6) });

interface Week {
  query: Query<Calendar>;
  /** Undefined until this very week has come: another's visits under its dates would mislead. */
  days: DayPlan[] | undefined;
}

/** A week of her diary. Its neighbours are fetched behind it, so that the page turns at once. */
export function useWeek(monday: string): Week {
  const query = api.getCalendar.useQuery(weekFrom(monday));
  const prefetch = apiSlice.usePrefetch('getCalendar');
  const calendar = query.currentData;

  useEffect(() => {
    if (calendar) for (const days of [7, -7]) void prefetch(weekFrom(addDays(monday, days)));
  }, [calendar, monday, prefetch]);

  const days = useMemo(
    () => calendar && datesFrom(monday, 7).map((date) => planDay(calendar, date)),
    [calendar, monday],
  );
  return { query, days };
}
