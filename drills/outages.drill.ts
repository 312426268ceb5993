// What the server depends on goes away and comes back. The server is never restarted.
import { randomUUID } from 'node:crypto';
import { rm, writeFile } from 'node:fs/promises';

import { DAY, HOUR, MINUTE, SECOND } from '@tresse/contract/durations';
import { afterAll, beforeAll, expect, onTestFinished, test, vi } from 'vitest';

import { MailServer } from '../server/test/mail-server';
import { visitor, type Person, type Provider } from '../server/test/people';
import { jpeg } from '../server/test/pictures/pictures';
import { startPostgres, type Postgres } from '../server/test/postgres';
import { PushServices } from '../server/test/push-services';
import { Cable } from './support/cable';
import { Deployment, quarterAt } from './support/deployment';
import { isFull, report, sized } from './support/run';
import { startSeaweed } from './support/seaweed';
import { bearer, openSocket } from './support/socket';

/** A stall ends only with a timeout of up to 30 seconds, which the short drill does not wait for. */
const FAULTS = sized(['cut'] as const, ['cut', 'stall'] as const as readonly ('cut' | 'stall')[]);

const mail = new MailServer();
const push = new PushServices();
let postgres: Postgres;
let cables: Record<'database' | 'mail' | 'push', Cable>;
let site: Deployment;
let client: Person;
let stylist: Provider;

beforeAll(async () => {
  postgres = await startPostgres();
  cables = {
    database: await Cable.to(`${postgres.url}postgres`),
    mail: await Cable.to(await mail.start()),
    push: await Cable.to(await push.start()),
  };
  site = await Deployment.start({
    processes: 0,
    env: {
      DATABASE_URL: cables.database.url,
      SMTP_URL: cables.mail.url,
      PUSH_RELAY_URL: cables.push.url,
    },
    execArgv: ['--import', new URL('support/full-disk.js', import.meta.url).href],
  });
  site.codeFor = (email) => mail.codeFor(email);
  // The job queue's first query, whose failure graphile-worker would remember for good.
  cables.database.dropOn = '_private_tasks as tasks (identifier) select unnest($1';
  await site.launch();
  await vi.waitUntil(() => cables.database.dropOn === undefined, 60_000);
  [client, stylist] = await Promise.all([site.client(), site.stylist()]);
});

afterAll(async () => {
  await site.discard();
  for (const cable of Object.values(cables)) cable.remove();
  push.stop();
  await Promise.all([mail.stop(), postgres.remove()]);
});

let requests = 0;
function request(to = stylist) {
  const startAt = quarterAt(site.now() + 3 * DAY + requests++ * HOUR);
  return client.requestBooking({
    id: randomUUID(),
    serviceId: to.service.id,
    startAt,
    place: 'salon',
  });
}

/** Moves the clock on at each look, so that no pause between retries has to be waited for. */
const inTheEnd = <Seen>(look: () => Seen) =>
  expect.poll(() => site.setTime(site.now() + 10 * SECOND).then(look));

async function refusedWith(code: string, what: string, call: Promise<unknown>): Promise<void> {
  const start = performance.now();
  await expect(call).rejects.toMatchObject({ status: 503, code });
  const refusedAfterMs = Math.round(performance.now() - start);
  report(what, { refusedAfterMs });
  expect(refusedAfterMs).toBeLessThan(45 * SECOND);
}

test('jobs run after the database dropped the queue’s first query', async () => {
  const { id } = await request();
  await site.setTime(site.now() + 25 * HOUR);
  await site.settle();
  expect((await client.listNotifications()).items).toMatchObject([
    { kind: 'booking_declined', bookingId: id },
  ]);
});

test.each(['restart', ...FAULTS] as const)('PostgreSQL: %s', async (fault) => {
  const { id } = await request();
  await site.settle();
  const before = await openSocket(site.url, bearer(client));

  await (fault === 'restart' ? postgres.halt() : cables.database[fault]());
  await Promise.all([
    refusedWith('unavailable', `PostgreSQL ${fault}`, request()),
    expect(client.getHealth()).rejects.toMatchObject({ status: 503 }),
  ]);
  await client.getLiveness();
  // An open socket promises that nothing is missed.
  await before.closed;
  await site.setTime(site.now() + 25 * HOUR);

  await (fault === 'restart' ? postgres.resume() : cables.database.mend());
  await expect.poll(() => client.getHealth()).toEqual({ status: 'ok' });
  await inTheEnd(() => site.backlog()).toEqual([]);
  const { items } = await client.listNotifications();
  expect(items.filter(({ bookingId }) => bookingId === id)).toMatchObject([
    { kind: 'booking_declined' },
  ]);

  await expect.poll(() => openSocket(site.url, bearer(stylist)).then(Boolean)).toBe(true);
  const after = await openSocket(site.url, bearer(client));
  await stylist.acceptBooking(await request());
  await expect
    .poll(() => after.events)
    .toContainEqual(expect.objectContaining({ type: 'changed' }));
});

test.each(FAULTS)('SMTP: %s', async (fault) => {
  const mailed = await site.stylist();
  await site.settle();
  const received = mail.mailsTo(mailed.email).length;
  const failures = () =>
    site.logged().filter((line) => line.includes('a mail was not sent')).length;
  const failed = failures();

  cables.mail[fault]();
  await request(mailed);
  await refusedWith(
    'mail_unavailable',
    `SMTP ${fault}`,
    visitor(site).requestCode({ email: 'late@example.com' }),
  );
  await expect.poll(failures).toBeGreaterThan(failed);

  cables.mail.mend();
  await inTheEnd(() => site.backlog()).toEqual([]);
  expect(mail.mailsTo(mailed.email)).toHaveLength(received + 1);
  await site.client();
});

test.each(FAULTS)('push: %s', async (fault) => {
  await site.setTime(site.now() + 25 * HOUR);
  const pushed = await site.stylist();
  await inTheEnd(() => site.backlog()).toEqual([]);
  const phone = push.phone();
  await pushed.registerDevice(phone.device);
  const warnings = site.logged('warn').length;

  cables.push[fault]();
  await request(pushed);
  await expect.poll(() => site.logged('warn').length).toBeGreaterThan(warnings);
  // Mail does not wait behind it.
  await site.client();
  expect(phone.received).toEqual([]);

  cables.push.cut();
  cables.push.mend();
  await inTheEnd(() => site.backlog()).toEqual([]);
  expect(phone.received).toHaveLength(1);
});

test('the photos’ disk is full', async () => {
  const picture = await jpeg();
  const kept = await client.uploadPhoto(picture);
  const flag = `${site.env.DATA_DIR}.full`;

  await writeFile(flag, '');
  await refusedWith('storage_unavailable', 'disk full', client.uploadPhoto(picture));
  await client.getPhoto({ id: kept.id, size: 'large' });
  await request();

  await rm(flag);
  const { id } = await client.uploadPhoto(picture);
  await client.getPhoto({ id, size: 'large' });
  // The failed upload is swept with those that were never used.
  await site.setTime(site.now() + DAY + 10 * MINUTE);
  const db = await site.db();
  await expect.poll(() => db.selectFrom('photos').select('id').execute()).toEqual([]);
});

test('one process saw it all through', () => {
  expect(site.process().hasEnded).toBe(false);
  expect(site.output).not.toMatch(/unhandled rejection|"status":500/);
});

// Only the full run asks the machine for SeaweedFS.
if (isFull) {
  test('processes share photos through SeaweedFS, which goes away too', async () => {
    const bucket = await startSeaweed();
    onTestFinished(bucket.remove);
    const cable = await Cable.to(bucket.env.S3_URL);
    onTestFinished(() => cable.remove());
    const shared = await Deployment.start({ env: { ...bucket.env, S3_URL: cable.url } });
    onTestFinished(() => shared.discard());
    // The store refuses a signature from another day.
    await shared.setTime(Date.now());
    shared.env.DATA_DIR += '-of-another-machine';
    await shared.launch(1);

    const awa = await shared.client();
    const picture = await jpeg(1600, 1200);
    const { id } = await awa.uploadPhoto(picture);
    const bytesFrom = async (index: number) =>
      (await shared.as(awa, index).getPhoto({ id, size: 'medium' })).arrayBuffer();
    expect(await bytesFrom(1)).toEqual(await bytesFrom(0));
    expect(await shared.as(awa, 1).getWebPushKey()).toEqual(await awa.getWebPushKey());

    for (const fault of FAULTS) {
      cable[fault]();
      await refusedWith('storage_unavailable', `S3 ${fault}`, awa.uploadPhoto(picture));
      await awa.getHealth();
      cable.mend();
      await awa.uploadPhoto(picture);
    }
  });
}
