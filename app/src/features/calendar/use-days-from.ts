import type { Calendar } from '@tresse/contract/calendar/schemas';
import { addDays } from '@tresse/contract/time/dates';

import { api } from '@/platform/api/api';

/** Her diary on a date and the next, into which a visit may run. */
export const useDaysFrom = (date: string): Calendar | undefined =>
  api.getCalendar.useQuery({ from: date, to: addDays(date, 1) }).currentData;
