import type { Scope } from '../scope';

/**
 * Each feature's `jobs.ts` adds its jobs here by declaration merging, so that another feature can
 * enqueue one by name without importing it.
 */
// eslint-disable-next-line @typescript-eslint/no-empty-object-type
export interface JobPayloads {}

export interface Job {
  name: string;
  run: (scope: Scope, payload: never) => Promise<void>;
  /** Milliseconds between the runs of a sweep. */
  every?: number;
}

/** A job may run late, twice, or beside itself in another process: `run` must be safe for that. */
export function job<Name extends keyof JobPayloads>(
  name: Name,
  run: (scope: Scope, payload: JobPayloads[Name]) => Promise<void>,
): Job {
  return { name, run };
}

/**
 * Work that nobody enqueues: each process runs it at its start, then every `every` milliseconds. It
 * never overlaps itself in one process, but may run beside itself in another.
 */
export function sweep(name: string, every: number, run: (scope: Scope) => Promise<void>): Job {
  return { name, run, every };
}
