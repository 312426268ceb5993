import { sql, type RawBuilder } from 'kysely';

import { prepared, type Param } from '../db/prepared';
import type { Scope } from '../scope';
import type { JobPayloads } from './job';

interface JobOptions {
  /** By default, at once. */
  runAt?: Date;
  /** Replaces the waiting job that has this key, and lets `cancelJobs` find it. */
  key?: string;
  /** By default 25, with pauses that grow from 3 seconds to 6 hours. */
  maxAttempts?: number;
}

export type JobRequest = {
  [Name in keyof JobPayloads]: { name: Name; payload: JobPayloads[Name] } & JobOptions;
}[keyof JobPayloads];

type QueueScope = Pick<Scope, 'db' | 'now'>;

/** Joins the scope's transaction, so the job exists only if its cause is committed. */
export function enqueue<Name extends keyof JobPayloads>(
  scope: QueueScope,
  name: Name,
  payload: JobPayloads[Name],
  options: JobOptions = {},
): Promise<void> {
  return addJobs(scope, [{ name, payload, ...options }]);
}

/** Any number of jobs in one statement. */
export const enqueueAll: (scope: QueueScope, jobs: readonly JobRequest[]) => Promise<void> =
  addJobs;

/** A job that has already begun runs to its end, and is not retried. */
export async function cancelJobs(
  { db }: Pick<Scope, 'db'>,
  keys: readonly string[],
): Promise<void> {
  if (keys.length > 0) await removeByKeys(db, { keys });
}

type AnyRequest = { name: string; payload: unknown } & JobOptions;

async function addJobs({ db, now }: QueueScope, jobs: readonly AnyRequest[]): Promise<void> {
  if (jobs.length > 0) await addSpecs(db, { specs: specsFor(jobs, now) });
}

export function specsFor(jobs: readonly AnyRequest[], now: Date): string {
  // One statement cannot write a key twice, so the last request for a key wins here.
  const distinct = new Map(jobs.map((job, index) => [job.key ?? index, job]));
  const specs = [...distinct.values()].map((job) => ({
    identifier: job.name,
    payload: job.payload,
    run_at: job.runAt ?? now,
    job_key: job.key,
    max_attempts: job.maxAttempts,
  }));
  return JSON.stringify(specs);
}

/** Enqueues `specsFor` within another statement, which saves a round trip. */
export const enqueuing = (specs: RawBuilder<string>): RawBuilder<number> => sql`(
  select count(*) from graphile_worker.add_jobs(array(
    select spec from json_populate_recordset(null::graphile_worker.job_spec, ${specs}) spec
  ))
)`;

const addSpecs = prepared(
  (_db, param: Param<{ specs: string }>) => sql`select ${enqueuing(param('specs'))}`,
);

const removeByKeys = prepared(
  (_db, param: Param<{ keys: readonly string[] }>) => sql`
    select count(graphile_worker.remove_job(key)) from unnest(${param('keys')}::text[]) key`,
);
