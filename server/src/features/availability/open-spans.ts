import type { Diary, Span, WallRange } from './diary';
import { instantAt, weekdayOfDay } from './zone';

/** Weekly and extra hours as instants, with ranges that touch made one, across midnight too. */
export function openSpans(diary: Diary, firstDay: number, lastDay: number): Span[] {
  const { timezone, hours, extraHours } = diary;
  const spans: Span[] = [];
  for (let day = firstDay; day <= lastDay; day++) {
    const weekday = weekdayOfDay(day);
    for (const range of hours)
      if (range.weekday === weekday) spans.push(spanOf(timezone, day, range));
  }
  for (const range of extraHours) spans.push(spanOf(timezone, range.day, range));
  return merge(spans);
}

const spanOf = (timezone: string, day: number, { startMin, endMin }: WallRange): Span => ({
  from: instantAt(timezone, day, startMin),
  until: instantAt(timezone, day, endMin),
});

/** Sorts and joins the spans, which it takes over. */
function merge(spans: Span[]): Span[] {
  const merged: Span[] = [];
  let last: Span | undefined;
  for (const span of spans.sort((a, b) => (a.from < b.from ? -1 : 1))) {
    if (last && span.from <= last.until) last.until = Math.max(last.until, span.until);
    else merged.push((last = span));
  }
  return merged;
}
