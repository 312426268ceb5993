import { EventEmitter } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';

import { MINUTE } from '@tresse/contract/durations';
import { Logger, runTaskList, type TaskList, type WorkerPool } from 'graphile-worker';
import { sql } from 'kysely';

import { currentTime } from '../clock';
import type { Database } from '../db/database';
import type { Log } from '../log';
import type { Db, Services } from '../scope';
import type { Job } from './job';
import { Sweeper } from './sweeper';

const CONCURRENCY = 8;

/** Also how soon a jump of the clock is noticed. */
const TICK_MS = 500;
const TICKS_BETWEEN_RESCUES = 30;
const FIRST_FETCH_WITHIN_MS = 5000;
/** Far longer than any job takes. One that is still running then runs twice, as any job may. */
const LONGEST_LOCK = 2 * MINUTE;

/** Runs jobs and sweeps as they fall due. Returns how to stop, once running jobs have ended. */
export function startWorker(
  services: Services,
  database: Database,
  jobs: readonly Job[],
): () => Promise<void> {
  const { db, log } = services;
  const tasks: TaskList = {};
  for (const { name, run } of jobs.filter(({ every }) => !every)) {
    tasks[name] = (payload) =>
      run({ ...services, log: log.child({ job: name }), now: currentTime() }, payload as never);
  }

  const sweeper = new Sweeper(services, jobs);
  let crew = startCrew(database, tasks, log);
  let stopping = false;

  async function supervise(): Promise<void> {
    for (let tick = 0; !stopping; tick++) {
      // graphile-worker gives up when it cannot record a job's end.
      if (crew.hasEnded) crew = startCrew(database, tasks, log);
      sweeper.startDue();
      if (tick % TICKS_BETWEEN_RESCUES === 0) {
        await rescueJobs(db, crew.workers.id).catch((err: unknown) =>
          log.warn({ err }, 'could not look for abandoned jobs'),
        );
      }
      await sleep(TICK_MS);
    }
  }
  const supervising = supervise();

  return async () => {
    stopping = true;
    await Promise.all([supervising, sweeper.finish(), crew.stop()]);
  };
}

interface Crew {
  workers: WorkerPool;
  hasEnded: boolean;
  stop: () => Promise<void>;
}

function startCrew(database: Database, tasks: TaskList, log: Log): Crew {
  const pool = database.createPool({
    max: 3,
    query_timeout: 30_000,
    // Shows other processes that this crew is alive: see `rescueJobs`.
    onConnect: (client) => client.query(`set application_name = '${workers.id}'`),
  });
  const events = new EventEmitter();
  const workers = runTaskList(
    {
      noHandleSignals: true,
      preset: {
        worker: {
          concurrentJobs: CONCURRENCY,
          localQueue: {
            size: CONCURRENCY,
            // Each booking adds a job for much later, which would otherwise set off a fetch.
            refetchDelay: { durationMs: 50, maxAbortThreshold: Infinity },
          },
          pollInterval: TICK_MS,
          useNodeTime: true,
          events,
          // A plan made without knowing the time would pass over the index `jobs_by_time`.
          preparedStatements: false,
          // Batched, a job's end that cannot be recorded stops the crew, which frees the job.
          completeJobBatchDelay: 0,
          failJobBatchDelay: 0,
          logger: new Logger(() => (level: string, message) => {
            if (level === 'error') log.error(message);
            else log.debug(message);
          }),
        },
      },
    },
    tasks,
    pool,
  );

  // graphile-worker keeps the outcome of its first query for good, a lost connection included.
  const giveUp = setTimeout(() => void crew.stop(), FIRST_FETCH_WITHIN_MS).unref();
  events.once('localQueue:getJobs:complete', () => clearTimeout(giveUp));

  const ended = workers.promise
    .catch((err: unknown) => log.error({ err }, 'the job workers stopped'))
    .then(() => {
      crew.hasEnded = true;
      return pool.end();
    });
  const crew: Crew = {
    workers,
    hasEnded: false,
    async stop() {
      clearTimeout(giveUp);
      if (!crew.hasEnded) await workers.gracefulShutdown();
      await ended;
    },
  };
  return crew;
}

/**
 * graphile-worker leaves an abandoned job locked for 4 hours. This frees at once those of a crew
 * with no connection, as after a kill, and soon those of one that only seems to hold them: its
 * machine is gone without hanging up, or the answer to its fetch was lost on the way.
 */
async function rescueJobs(db: Db, ownCrewId: string): Promise<void> {
  const now = currentTime();
  await sql`
    select graphile_worker.force_unlock_workers(array_agg(distinct locked_by))
    from graphile_worker.jobs
    where run_at <= ${now} and (
      locked_at < ${new Date(+now - LONGEST_LOCK)}
      or locked_by <> ${ownCrewId}
        and not exists (select from pg_stat_activity where application_name = locked_by)
    )
    having count(*) > 0`.execute(db);
}
