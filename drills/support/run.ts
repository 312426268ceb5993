import fc from 'fast-check';
import { inject } from 'vitest';

declare module 'vitest' {
  interface ProvidedContext {
    isFull: boolean;
    seed: number;
  }
}

/** True under `npm run drill`, false under `npm test`. */
export const isFull = inject('isFull');

export const sized = <Size>(short: Size, full: Size): Size => (isFull ? full : short);

/** The figures of a full run, for docs/security.md. */
export function report(drill: string, figures: Record<string, unknown>): void {
  if (isFull) console.log(`${drill}: ${JSON.stringify(figures)}`);
}

export const times = <Item>(count: number, make: (index: number) => Item): Item[] =>
  Array.from({ length: count }, (_, index) => make(index));

/** The same throws for the same `DRILL_SEED` and name. How processes interleave is not repeated. */
export class Dice {
  private throws: number[] = [];
  private batches = 0;

  constructor(private readonly name = 0) {}

  below(limit: number): number {
    if (this.throws.length === 0) {
      const seed = (inject('seed') * 1009 + this.name) * 1009 + this.batches++;
      this.throws = fc.sample(fc.nat(), { seed, numRuns: 1000, unbiased: true });
    }
    return (this.throws.pop() ?? 0) % limit;
  }

  pick<Item>(items: readonly Item[]): Item {
    if (items.length === 0) throw new Error('There is nothing to pick from');
    return items[this.below(items.length)] as Item;
  }
}

export class Tally {
  readonly counts: Record<string, number> = {};

  add(name: string | number): void {
    this.counts[name] = this.of(name) + 1;
  }

  of(name: string | number): number {
    return this.counts[name] ?? 0;
  }
}
