import { sql } from 'kysely';

import { jobs } from '../src/jobs';
import type { Db, Scope } from '../src/platform/scope';

export interface WaitingJob {
  id: number;
  name: string;
  payload: unknown;
  key: string | null;
  runAt: Date;
}

export async function waitingJobs(db: Db): Promise<WaitingJob[]> {
  const { rows } = await sql<WaitingJob>`
    select jobs.id, identifier as name, payload, key, run_at
    from graphile_worker._private_jobs jobs
    join graphile_worker._private_tasks tasks on tasks.id = task_id
    order by run_at, jobs.id`.execute(db);
  return rows;
}

/** A worker does this as it starts. Without it, the first two transactions to use a name collide. */
export async function registerJobNames(db: Db): Promise<void> {
  await sql`
    insert into graphile_worker._private_tasks (identifier)
    select unnest(${jobs.map(({ name }) => name)}::text[]) on conflict do nothing`.execute(db);
}

/**
 * Does the worker's work one piece at a time: due jobs, every sweep in order, and again while that
 * leaves jobs due. A job that throws fails the test and stays in the queue.
 */
export async function runDueJobs(scope: Scope): Promise<void> {
  const nextDue = async () => (await waitingJobs(scope.db)).find(({ runAt }) => runAt <= scope.now);

  do {
    for (let due = await nextDue(); due; due = await nextDue()) await runJob(scope, due);
    for (const { every, run } of jobs) if (every) await run(scope, undefined as never);
  } while (await nextDue());
}

async function runJob(scope: Scope, { id, name, payload }: WaitingJob): Promise<void> {
  const job = jobs.find((candidate) => candidate.name === name);
  if (!job) throw new Error(`No job is named ${name}`);

  // Without its key, as in a worker, the running job cannot be replaced by one that it enqueues.
  await sql`update graphile_worker._private_jobs set key = null where id = ${id}`.execute(scope.db);
  await job.run(scope, payload as never);
  await sql`delete from graphile_worker._private_jobs where id = ${id}`.execute(scope.db);
}
