import type { Dashboard } from '@tresse/contract/dashboard/schemas';

/** How many clients await her answer, to a request or to a new time. */
export const countAwaiting = ({ requestCount, moves }: Dashboard): number =>
  requestCount + moves.length;
