// From the embedded database to PostgreSQL, with the commands that an operator types.
import { execFile } from 'node:child_process';
import { createHash, randomUUID } from 'node:crypto';
import path from 'node:path';
import { promisify } from 'node:util';

import { DAY } from '@tresse/contract/durations';
import { sql } from 'kysely';
import { expect, inject, onTestFinished, test } from 'vitest';

import { readSettings } from '../server/src/platform/config';
import { openStorage } from '../server/src/platform/storage/open';
import { administer } from '../server/test/postgres';
import { Deployment } from './support/deployment';
import { everyRow } from './support/rows';
import { isFull, report } from './support/run';
import { startSeaweed } from './support/seaweed';
import { buildWorld } from './support/world';

const tresse = async ({ env }: Deployment, ...words: string[]): Promise<string> =>
  (await promisify(execFile)(process.execPath, ['bin/tresse.js', ...words], { env })).stdout;

async function contentsOf(site: Deployment) {
  const db = await site.db();
  const { rows: jobs } = await sql<{ job: string }>`
    select jsonb_build_array(identifier, payload, run_at, key, max_attempts)::text as job
    from graphile_worker._private_jobs join graphile_worker._private_tasks tasks on tasks.id = task_id
  `.execute(db);
  const rows = await everyRow(db);
  await site.closeDatabase();

  const storage = openStorage(readSettings(site.env));
  const photos: string[] = [];
  for await (const key of storage.keys()) {
    photos.push(
      `${key} ${createHash('sha256')
        .update((await storage.read(key)) ?? '')
        .digest('hex')}`,
    );
  }
  return { rows, jobs: jobs.map(({ job }) => job).sort(), photos: photos.sort() };
}

/** A database of a user without special rights, as a hosting company gives one. */
async function blankDatabase(): Promise<string> {
  const cluster = inject('postgresUrl');
  const name = `restored_${randomUUID().slice(0, 8)}`;
  await administer(cluster, `create role ${name} login`);
  await administer(cluster, `create database ${name} owner ${name}`);
  return cluster.replace('tresse@', `${name}@`) + name;
}

test('a backup of the embedded database, restored on PostgreSQL, is equal and serves', async () => {
  const source = await Deployment.start({ embedded: true });
  onTestFinished(() => source.discard());
  const words = { open: 'Aïssa\u2028"😀\\n', secret: "a\tb\r\n{null,'\u2029}" };
  const world = await buildWorld(source, words);
  const { client, stylist } = world.people;
  const { publicKey } = await client.getWebPushKey();
  await source.process().stop();

  const env = { DATABASE_URL: await blankDatabase() };
  const target = await Deployment.start({ processes: 0, env });
  onTestFinished(() => target.discard());

  const file = path.join(source.folder, 'backup.zip');
  expect(await tresse(source, 'backup', file)).toMatch(/^Saved \d+ rows/);
  expect(await tresse(target, 'restore', file)).toMatch(/^Restored \d+ rows/);
  await expect(tresse(target, 'restore', file)).rejects.toThrow('already holds accounts');

  const saved = await contentsOf(source);
  expect(await contentsOf(target)).toEqual(saved);
  for (const part of Object.values(saved)) expect(part).not.toEqual([]);
  const tables = new Set(saved.rows.map((row) => row.split(' ')[0])).size;
  report('backup', {
    tables,
    rows: saved.rows.length,
    jobs: saved.jobs.length,
    photoFiles: saved.photos.length,
  });

  // Sessions, keys, counters and what was waiting to happen have all come along.
  await target.setTime(source.now() + 3 * DAY + 3_600_000);
  await target.launch();
  await target.settle();
  const moved = target.as(client, 0);
  expect(await moved.getWebPushKey()).toEqual({ publicKey });
  const kinds = (await moved.listNotifications()).items.map(({ kind }) => kind);
  expect(kinds).toEqual(expect.arrayContaining(['reminder_h24', 'booking_declined']));
  await moved.getPhoto({ id: String(world.kept.photos[2]), size: 'large' });
  await moved.getProviderCard({ id: stylist.id });

  if (!isFull) return;
  // And back again, from a server that is running, with the photos going to an S3 store.
  const bucket = await startSeaweed();
  onTestFinished(bucket.remove);
  const returned = await Deployment.start({ embedded: true, processes: 0, env: bucket.env });
  onTestFinished(() => returned.discard());
  await target.settle();
  const summary = await tresse(target, 'backup', file);
  await target.process().stop();
  await tresse(returned, 'restore', file);
  expect(await contentsOf(returned)).toEqual(await contentsOf(target));
  expect(await tresse(returned, 'backup', file)).toBe(summary);
});
