// kill -9 while people book, write and upload. Each retries as the app does, with the same id.
import { randomUUID } from 'node:crypto';
import path from 'node:path';
import { setTimeout as pause } from 'node:timers/promises';

import { DAY, HOUR, MINUTE } from '@tresse/contract/durations';
import type { PhotoSize } from '@tresse/contract/photos/sizes';
import { sql } from 'kysely';
import sharp from 'sharp';
import { expect, onTestFinished, test } from 'vitest';

import { fileKey } from '../server/src/features/photos/files';
import { diskStorage } from '../server/src/platform/storage/disk';
import { Refused } from '../server/test/api-client';
import { jpeg } from '../server/test/pictures/pictures';
import { Deployment, quarterAt, START } from './support/deployment';
import { Dice, isFull, report, sized, Tally, times } from './support/run';

const KILLS = sized(2, 50);
/** Passes while the server is down, so that jobs are running too when the next kill comes. */
const DOWN_FOR = sized(13 * HOUR, 7 * HOUR);

class Writers {
  readonly acknowledged = { requested: [], accepted: [], messages: [], photos: [] } as Record<
    'requested' | 'accepted' | 'messages' | 'photos',
    string[]
  >;
  readonly retries = new Tally();
  isOver = false;

  constructor(private readonly site: Deployment) {}

  /** One pair of people, who book, write and send photos side by side until it is over. */
  async start(): Promise<{ done: Promise<unknown>; photosSent: () => number }> {
    const { requested, accepted, messages, photos } = this.acknowledged;
    const client = await this.site.client();
    const stylist = await this.site.stylist({ service: { durationMin: 15 } });
    const { id: threadId } = await client.openThread({ userId: stylist.id });
    await client.sendMessage({ threadId, id: randomUUID(), text: 'Hello' });
    const picture = await jpeg(1200, 900);

    const booking = this.repeat(async (n) => {
      const id = randomUUID();
      const startAt = quarterAt(START + 20 * DAY + n * 15 * MINUTE);
      const request = { id, serviceId: stylist.service.id, startAt, place: 'salon' as const };
      await this.insist('booking', () => client.requestBooking(request));
      requested.push(id);
      // Some are left to lapse.
      if (n % 40 === 0) return;
      await this.insist('booking', () => stylist.acceptBooking({ id }));
      accepted.push(id);
    });
    const writing = this.repeat(async () => {
      const id = randomUUID();
      await this.insist('message', () => stylist.sendMessage({ threadId, id, text: `Text ${id}` }));
      messages.push(id);
    });
    let photosSent = 0;
    const uploading = this.repeat(async () => {
      const { id: photoId } = await this.insist('upload', () => client.uploadPhoto(picture));
      const message = { threadId, id: randomUUID(), photoId };
      await this.insist('message', () => client.sendMessage(message));
      photos.push(photoId);
      photosSent++;
    });
    return { done: Promise.all([booking, writing, uploading]), photosSent: () => photosSent };
  }

  private async repeat(write: (count: number) => Promise<void>): Promise<void> {
    for (let count = 0; !this.isOver; count++) {
      await write(count).catch((error: unknown) => {
        // A limit was reached, or an accept that was cut short had gone through.
        const codes = ['too_often', 'too_many_requests_waiting', 'not_possible'];
        if (!(error instanceof Refused && codes.includes(error.code))) throw error;
      });
      await pause(15);
    }
  }

  private async insist<Answer>(kind: string, call: () => Promise<Answer>): Promise<Answer> {
    for (let tries = 0; ; tries++) {
      try {
        return await call();
      } catch (error) {
        const isStarting = error instanceof Refused && error.code === 'unavailable';
        if (!isStarting && !(error instanceof TypeError)) throw error;
        if (tries === 0) this.retries.add(kind);
        await pause(50);
      }
    }
  }
}

test.each([
  ['PostgreSQL', false],
  ['the embedded database', true],
])('on %s, kill -9 loses no write, sticks no job and breaks no photo', async (name, embedded) => {
  const site = await Deployment.start({ embedded });
  const writers = new Writers(site);
  onTestFinished(() => site.discard());
  const pairs = await Promise.all(times(sized(1, 3), () => writers.start()));
  const writing = Promise.all(pairs.map(({ done }) => done));

  const dice = new Dice();
  for (let kill = 0; kill < KILLS; kill++) {
    const resumed = pairs.map(({ photosSent }) =>
      expect.poll(photosSent).toBeGreaterThan(photosSent()),
    );
    await Promise.race([writing, Promise.all(resumed)]);
    await pause(dice.below(300));
    await site.process().stop('SIGKILL');
    await site.setTime(site.now() + DOWN_FOR);
    await site.launch();
  }
  writers.isOver = true;
  await writing;

  // Past every deadline and every claim of a dead process, and past the sweep of unused uploads.
  await site.setTime(site.now() + 26 * HOUR);
  await (embedded ? settleEmbedded(site) : site.settle());
  await checkWrites(site, writers.acknowledged);
  await checkPhotos(site, writers.acknowledged.photos);
  if (embedded) await checkSecondProcessWaits(site);
  expect(site.logged('error')).toEqual([]);

  const counts = Object.entries(writers.acknowledged).map(([kind, ids]) => [kind, ids.length]);
  report(`kills on ${name}`, {
    kills: KILLS,
    ...Object.fromEntries(counts),
    retried: writers.retries.counts,
  });
});

/** Its queue can only be seen with the server stopped. */
async function settleEmbedded(site: Deployment): Promise<void> {
  for (let tries = 1; ; tries++) {
    await pause(2000 * tries);
    await site.process().stop();
    const backlog = await site.backlog();
    if (backlog.length === 0 || tries === 8) return expect(backlog).toEqual([]);
    await site.launch();
  }
}

async function checkWrites(site: Deployment, acknowledged: Writers['acknowledged']): Promise<void> {
  const db = await site.db();
  const events = await db.selectFrom('bookingEvents').select(['bookingId', 'kind']).execute();
  const notices = await db.selectFrom('notifications').select(['bookingId', 'kind']).execute();
  const seen = new Tally();
  for (const { bookingId, kind } of [...events, ...notices]) seen.add(`${bookingId} ${kind}`);
  for (const { id, text } of await db.selectFrom('messages').selectAll().execute()) {
    seen.add(`${id} ${text}`);
  }
  const expected = [
    ...acknowledged.requested.flatMap((id) => [`${id} requested`, `${id} booking_requested`]),
    ...acknowledged.accepted.flatMap((id) => [`${id} accepted`, `${id} booking_confirmed`]),
    ...acknowledged.messages.map((id) => `${id} Text ${id}`),
  ];
  expect(expected.filter((write) => seen.of(write) !== 1)).toEqual([]);

  const { rows: gaps } = await sql`
    select id from threads where last_seq <> (select count(*) from messages where thread_id = threads.id)
  `.execute(db);
  expect(gaps).toEqual([]);
}

async function checkPhotos(site: Deployment, acknowledged: string[]): Promise<void> {
  const storage = diskStorage(path.join(site.folder, 'data/photos'));
  const rows = await (await site.db()).selectFrom('photos').selectAll().execute();
  const served = rows.filter(({ audience }) => audience !== 'nobody');
  expect(served.map(({ id }) => id)).toEqual(expect.arrayContaining(acknowledged));

  const keysOf = ({ id, sizes }: (typeof rows)[number]) =>
    sizes.map((size) => fileKey(id, size as PhotoSize));
  for (const key of served.flatMap(keysOf)) {
    const bytes = await storage.read(key);
    expect(bytes, key).not.toBeNull();
    await sharp(bytes ?? undefined)
      .raw()
      .toBuffer();
  }
  const known = new Set(rows.flatMap(keysOf));
  for await (const key of storage.keys()) expect(known.has(key), `${key} has a row`).toBe(true);
}

/** Two processes on one folder would lose rows without a word. */
async function checkSecondProcessWaits(site: Deployment): Promise<void> {
  await site.launch();
  const client = await site.client({ displayName: 'Awa' });
  // It gives up after 18 seconds, which only the full drill waits for.
  if (isFull) await expect(site.launch(1)).rejects.toThrow('Another Tresse process is using');

  const waits = () => site.output.split('waiting for another process').length;
  const before = waits();
  const second = site.launch(1);
  await expect.poll(waits).toBeGreaterThan(before);
  await client.updateMe({ displayName: 'Awa Diallo' });
  await site.process(0).stop('SIGKILL');
  await second;
  expect(await site.as(client, 1).getMe()).toMatchObject({ displayName: 'Awa Diallo' });
}
