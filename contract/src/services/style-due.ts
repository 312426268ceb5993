import { WEEK } from '../durations';

/** When a style that was done at `startAt` needs redoing. */
export const styleDueAt = (startAt: Date | string, redoAfterWeeks: number): Date =>
  new Date(+new Date(startAt) + redoAfterWeeks * WEEK);
