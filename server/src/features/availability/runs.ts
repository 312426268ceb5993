import { QUARTER_HOUR } from '@tresse/contract/durations';

// Every zone in use is a whole number of quarter hours from UTC, so they share one grid.

/** The first quarter hour at or after an instant, counted from 1970. */
export const stepFrom = (instant: number): number => Math.ceil(instant / QUARTER_HOUR);

/** Quarter hours in a row, from `first` to the one before `end`. */
export interface Run {
  first: number;
  end: number;
}

export const runOf = (from: number, until: number): Run => ({
  first: stepFrom(from),
  end: stepFrom(until),
});

/** A diary's runs are few and come almost in order, where this is quicker than `sort`. */
export function insertInOrder(runs: Run[], run: Run): void {
  let place = runs.length;
  for (; place > 0; place--) {
    const before = runs[place - 1];
    if (!before || before.first <= run.first) break;
    runs[place] = before;
  }
  runs[place] = run;
}

/** Both lists are in order, and only the holes may overlap. Empty runs are dropped. */
export function subtract(runs: Run[], holes: Run[]): Run[] {
  const rest: Run[] = [];
  let next = 0;
  let first = 0;
  for (const run of runs) {
    first = Math.max(first, run.first);
    for (let hole = holes[next]; hole && hole.first < run.end; hole = holes[++next]) {
      if (first < hole.first) rest.push({ first, end: hole.first });
      first = Math.max(first, hole.end);
    }
    if (first < run.end) rest.push({ first, end: run.end });
  }
  return rest;
}
