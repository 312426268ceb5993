import type { WeeklyRange } from './schemas';

/** The same hours in order, with a day's ranges made one wherever they touch or overlap. */
export function joinRanges(ranges: readonly WeeklyRange[]): WeeklyRange[] {
  const joined: WeeklyRange[] = [];
  const inOrder = [...ranges].sort(
    (a, b) => a.weekday - b.weekday || a.start.localeCompare(b.start),
  );
  for (const range of inOrder) {
    const last = joined.at(-1);
    if (last?.weekday !== range.weekday || last.end < range.start) joined.push({ ...range });
    else if (last.end < range.end) last.end = range.end;
  }
  return joined;
}
