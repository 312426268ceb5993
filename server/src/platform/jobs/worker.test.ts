import { DAY, HOUR, MINUTE } from '@tresse/contract/durations';
import { CompiledQuery, sql } from 'kysely';
import pg from 'pg';
import { afterEach, expect, test, vi } from 'vitest';

import { testMarketplace } from '../../../test/marketplace';
import { openDatabase } from '../db/database';
import { inTransaction } from '../scope';
import { job, sweep, type Job } from './job';
import { cancelJobs, enqueue, enqueueAll } from './queue';
import { startWorker } from './worker';

declare module './job' {
  interface JobPayloads {
    test_note: { text: string };
  }
}

const market = testMarketplace({ LOG_LEVEL: 'silent' });
const stops: (() => Promise<void>)[] = [];
let notes: string[] = [];

const note = (text: string): Promise<void> => Promise.resolve(void notes.push(text));
const noteJob = job('test_note', (_scope, { text }) => note(text));

async function start(jobs: Job[] = [noteJob]): Promise<void> {
  const { scope } = market;
  const database = await openDatabase(scope.config, scope.log);
  stops.push(startWorker(scope, database, jobs), database.close);
}

const noted = (...expected: string[]) =>
  vi.waitFor(() => expect(notes.toSorted()).toEqual(expected.toSorted()), { timeout: 20_000 });

afterEach(async () => {
  for (const stop of stops.splice(0)) await stop();
  notes = [];
});

test('a job exists only if its transaction commits, and its key replaces or cancels it', async () => {
  const failing = inTransaction(market.scope, async (scope) => {
    await enqueue(scope, 'test_note', { text: 'rolled back' });
    throw new Error('no');
  });
  await expect(failing).rejects.toThrow('no');

  await enqueue(market.scope, 'test_note', { text: 'first' }, { key: 'a' });
  await enqueueAll(market.scope, [
    { name: 'test_note', payload: { text: 'second' }, key: 'a' },
    { name: 'test_note', payload: { text: 'third' }, key: 'a' },
    { name: 'test_note', payload: { text: 'cancelled' }, key: 'b' },
  ]);
  await cancelJobs(market.scope, ['b', 'unknown']);
  expect(await market.waitingJobs()).toMatchObject([{ payload: { text: 'third' } }]);
  await cancelJobs(market.scope, ['a']);
});

test('looking for due jobs does not read those that wait for later', async () => {
  const runAt = new Date(market.clock.now().getTime() + DAY);
  const keys = Array.from({ length: 5000 }, (_, index) => `later ${index}`);
  await enqueueAll(
    market.scope,
    keys.map((key) => ({ name: 'test_note', payload: { text: key }, key, runAt })),
  );
  await sql`analyze graphile_worker._private_jobs`.execute(market.db);

  const queries = vi.spyOn(pg.Client.prototype, 'query');
  await start();
  const { name, text, values } = await vi.waitUntil(
    () =>
      queries.mock.calls
        .map(([query]) => query as Partial<pg.QueryConfig<unknown[]>>)
        .find((query) => query.text?.includes('skip locked')),
    { timeout: 20_000 },
  );
  queries.mockRestore();
  const plan = await market.db.executeQuery(CompiledQuery.raw(`explain ${text}`, values));
  await cancelJobs(market.scope, keys);

  expect(JSON.stringify(plan.rows)).toContain('jobs_by_time');
  expect(name).toBeUndefined();
});

test('two workers run each job once', async () => {
  const texts = Array.from({ length: 40 }, (_, index) => String(index));
  await Promise.all([start(), start()]);
  await enqueueAll(
    market.scope,
    texts.map((text) => ({ name: 'test_note', payload: { text } })),
  );
  await noted(...texts);
});

test('sweeps run at the start, and a jump of the clock sets off what fell due', async () => {
  const runAt = new Date(market.clock.now().getTime() + DAY);
  await enqueue(market.scope, 'test_note', { text: 'tomorrow' }, { runAt });
  await start([noteJob, sweep('test_sweep', HOUR, () => note('swept'))]);
  await noted('swept');

  market.clock.advance(DAY);
  await noted('swept', 'swept', 'tomorrow');
});

test('a job that a killed process held is taken over', async () => {
  await enqueue(market.scope, 'test_note', { text: 'rescued' });
  await sql`
    update graphile_worker._private_jobs
    set locked_by = 'pool-killed', locked_at = ${market.clock.now()}, attempts = 1
    where payload ->> 'text' = 'rescued'`.execute(market.db);
  await start();
  await noted('rescued');
});

test('a job is taken over from a crew that is connected, but has held it for minutes', async () => {
  await enqueue(market.scope, 'test_note', { text: 'forgotten' });
  await market.db.connection().execute(async (silentCrew) => {
    await sql`set application_name = 'pool-silent'`.execute(silentCrew);
    await sql`
      update graphile_worker._private_jobs
      set locked_by = 'pool-silent', locked_at = ${market.clock.now()}, attempts = 1
      where payload ->> 'text' = 'forgotten'`.execute(silentCrew);
    market.clock.advance(3 * MINUTE);
    await start();
    await noted('forgotten');
  });
});

test('a job that a living process holds is left to it', async () => {
  let finish = (): void => undefined;
  const slowJob = job('test_note', async (_scope, { text }) => {
    await note(text);
    if (text === 'slow') await new Promise<void>((resolve) => (finish = resolve));
  });
  await start([slowJob]);
  await enqueue(market.scope, 'test_note', { text: 'slow' });
  await noted('slow');
  const holder = () =>
    sql`select locked_by from graphile_worker.jobs where locked_by is not null`.execute(market.db);
  const before = await holder();

  await start();
  await stops.splice(2, 1)[0]?.();
  expect((await holder()).rows).toEqual(before.rows);
  finish();
});
