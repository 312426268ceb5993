import { randomUUID } from 'node:crypto';
import { readdir } from 'node:fs/promises';
import { buffer } from 'node:stream/consumers';

import { DAY } from '@tresse/contract/durations';
import { sql } from 'kysely';
import { describe, expect, test } from 'vitest';
import { fromBufferPromise } from 'yauzl';

import { liveFullLives } from '../../../test/full-lives';
import { newsOf } from '../../../test/inbox';
import { testMarketplace } from '../../../test/marketplace';
import type { Person, Provider } from '../../../test/people';
import { OTHER_TABLES, PERSONAL_TABLES } from './personal-tables';

const market = testMarketplace({ LOG_LEVEL: 'silent' });
const camelCase = (name: string) =>
  name.replace(/_(.)/g, (_, letter: string) => letter.toUpperCase());

/** From the database's own catalogue, so that a table added later is searched too. */
async function tablesHolding(text: string): Promise<string[]> {
  const tables = await sql<{ schema: string; name: string }>`
    select schemaname as schema, tablename as name from pg_tables
    where schemaname in ('public', 'graphile_worker') and tablename not like '%migration%'
    order by name`.execute(market.db);
  const holding = [];
  for (const { schema, name } of tables.rows) {
    const { rows } = await sql`
      select from ${sql.raw(`${schema}.${name}`)} found
      where strpos(lower(found::text), ${text}) > 0 limit 1`.execute(market.db);
    if (rows.length > 0) holding.push(camelCase(name));
  }
  return holding;
}

async function photoIdsOf({ id }: Person) {
  const photos = await market.db
    .selectFrom('photos')
    .select('id')
    .where('ownerId', '=', id)
    .execute();
  return photos.map((photo) => photo.id);
}

async function storedFilesOf(ids: string[]) {
  const files = await readdir(market.scope.config.dataDir, { recursive: true });
  return files.filter((file) => ids.some((id) => file.includes(id)));
}

/** For the only client in her book. */
async function enterHomeVisit(provider: Provider, addressText: string) {
  const [entry] = (await provider.listClients()).items;
  return provider.enterBooking({
    id: randomUUID(),
    serviceId: provider.service.id,
    bookEntryId: entry!.id,
    place: 'client',
    addressText,
    note: `Ring at ${addressText}`,
    startAt: '2027-04-20T09:00:00.000Z',
  });
}

async function unzip(response: Response) {
  const zip = await fromBufferPromise(Buffer.from(await response.arrayBuffer()));
  const files = new Map<string, Buffer>();
  for await (const entry of zip.eachEntry()) {
    files.set(entry.fileName, await buffer(await zip.openReadStreamPromise(entry)));
  }
  return files;
}

test('the lives that these tests erase reach every table that may be personal', async () => {
  await liveFullLives(market);
  const filled = await tablesHolding('');
  expect(filled).toEqual(expect.arrayContaining(Object.keys(PERSONAL_TABLES)));

  const { rows } = await sql<{ name: string }>`
    select tablename as name from pg_tables
    where schemaname = 'public' and tablename not like '%migration%'`.execute(market.db);
  expect([...Object.keys(PERSONAL_TABLES), ...OTHER_TABLES]).toEqual(
    expect.arrayContaining(rows.map(({ name }) => camelCase(name))),
  );
});

describe('deleting an account', () => {
  // Her id alone remains, where other people's rows refer to it.
  test.each([
    ['client', ['bookings', 'deletionRequests', 'reports', 'users']],
    [
      'provider',
      [
        'bookings',
        'curatorActions',
        'deletionRequests',
        'photos',
        'providers',
        'reports',
        'reviews',
        'services',
        'users',
      ],
    ],
  ] as const)('leaves no trace of a %s after 30 days', async (role, emptiedRows) => {
    const leaver = (await liveFullLives(market))[role];
    const photos = await photoIdsOf(leaver);
    expect(await tablesHolding(leaver.mark)).toContain('messages');
    expect(await storedFilesOf(photos)).not.toEqual([]);

    await leaver.deleteMe({ confirm: 'DELETE' });
    await market.runJobs();
    market.clock.advance(30 * DAY);
    await market.runJobs();

    expect(await tablesHolding(leaver.mark)).toEqual([]);
    expect(await tablesHolding(leaver.id)).toEqual(emptiedRows);
    expect(await storedFilesOf(photos)).toEqual([]);
    for (const id of photos) expect(await tablesHolding(id)).toEqual([]);
  });

  test('a client’s visits are cancelled, her review stays, and revenue does not change', async () => {
    const { client, provider, future, request } = await liveFullLives(market);
    const secondDevice = await market.signIn(client.email);
    const { monthRevenueCents } = await provider.getDashboard();

    await expect(client.deleteMe({ confirm: 'yes' })).rejects.toMatchObject({ status: 400 });
    await client.deleteMe({ confirm: ' supprimer ' });

    await expect(secondDevice.getMe()).rejects.toMatchObject({ status: 401 });
    for (const booking of [future, request]) {
      expect(await provider.getBooking(booking)).toMatchObject({ status: 'cancelled_client' });
      expect(await newsOf(provider, booking)).toContain('booking_cancelled');
    }
    expect((await market.visitor.listProviderReviews({ id: provider.id })).items).toMatchObject([
      { stars: 4, text: `Lovely, ${provider.mark}`, authorName: null, photos: [] },
    ]);
    expect(await provider.getDashboard()).toMatchObject({ monthRevenueCents });

    const afresh = await market.signIn(client.email);
    expect(afresh.id).not.toBe(client.id);
    expect(await afresh.getMe()).toMatchObject({ role: null, displayName: null });
  });

  test('a stylist’s profile and photos go at once, and her clients are told', async () => {
    const { client, provider, past, future, request } = await liveFullLives(market);
    const photos = await photoIdsOf(provider);
    await provider.deleteMe({ confirm: 'DELETE' });

    await expect(client.getProvider({ id: provider.id })).rejects.toMatchObject({ status: 404 });
    for (const id of photos) {
      await expect(client.getPhoto({ id, size: 'large' })).rejects.toMatchObject({ status: 404 });
    }
    expect(await client.getBooking(future)).toMatchObject({ status: 'cancelled_provider' });
    expect(await client.getBooking(request)).toMatchObject({ status: 'declined' });
    expect(await client.getBooking(past)).toMatchObject({ status: 'completed', actions: [] });
    expect(await newsOf(client, future)).toContain('booking_cancelled');
    expect(await newsOf(client, request)).toContain('booking_declined');
  });

  test('what she reported is still decided, even a message that went with her', async () => {
    const [client, provider] = await Promise.all([market.client(), market.provider()]);
    const { id: threadId } = await client.openThread({ userId: provider.id });
    await client.sendMessage({ threadId, id: randomUUID(), text: 'Hello' });
    const rude = await provider.sendMessage({ threadId, id: randomUUID(), text: 'Rude' });
    await client.fileReport({
      subject: 'message',
      subjectId: rude.id,
      reason: 'abusive',
      text: 'Me',
    });
    await client.deleteMe({ confirm: 'DELETE' });

    const curator = await market.curator();
    expect(await curator.getAccount(provider)).toMatchObject({ timesReported: 1 });
    const { items } = await curator.listCases({ limit: 100 });
    const { id } = items.find(({ reported }) => reported?.id === provider.id)!;
    const { statements, outcomes } = await curator.getCase({ id });
    expect(statements).toMatchObject([{ text: '', reporter: { displayName: null } }]);
    expect(outcomes).toEqual(['dismiss']);
    await curator.decideCase({ id, outcome: 'dismiss' });
    await expect(curator.getCase({ id })).rejects.toMatchObject({ status: 404 });
  });

  test('a stylist’s reviews and replies go, and leave no case to decide', async () => {
    const [client, provider, curator] = await Promise.all([
      market.client(),
      market.provider(),
      market.curator(),
    ]);
    const { id } = await market.completedBooking(client, provider);
    const review = await client.reviewBooking({ id, stars: 1, text: 'Late.' });
    await provider.replyToReview({ id: review.id, text: 'Liar.' });
    const before = await curator.listCases();
    for (const reporter of [client, provider])
      await reporter.fileReport({ subject: 'review', subjectId: review.id, reason: 'abusive' });
    expect((await curator.listCases()).items).toHaveLength(before.items.length + 2);
    await provider.deleteMe({ confirm: 'DELETE' });
    expect(await curator.listCases()).toEqual(before);
  });

  test('a stylist who has left can no longer be reviewed', async () => {
    const [client, provider] = await Promise.all([market.client(), market.provider()]);
    const { id } = await market.completedBooking(client, provider);
    await provider.deleteMe({ confirm: 'DELETE' });
    expect((await client.getBooking({ id })).actions).toEqual([]);
    await expect(client.reviewBooking({ id, stars: 1, text: 'Late.' })).rejects.toMatchObject({
      status: 409,
    });
  });

  test('an entry that the stylist typed stays, unlinked', async () => {
    const [client, provider] = await Promise.all([market.client(), market.provider()]);
    const { id } = await market.booking(client, provider);
    await market.runJobs();
    const [filed] = (await provider.listClients()).items;
    const typed = await provider.addClient({ name: 'Awa from the salon', notes: 'Tender scalp' });
    await provider.mergeClients({ id: typed.id, otherId: filed!.id });

    await client.deleteMe({ confirm: 'DELETE' });
    expect(await provider.getClient(typed)).toMatchObject({ notes: 'Tender scalp', userId: null });
    expect(await provider.getBooking({ id })).toMatchObject({ clientId: null });
  });

  test('a visit entered while she had blocked the stylist goes like her others', async () => {
    const [client, provider] = await Promise.all([market.client(), market.provider()]);
    await market.completedBooking(client, provider);
    await client.blockUser({ id: provider.id });
    const { id } = await enterHomeVisit(provider, '5 rue Cachette, Paris');
    await client.deleteMe({ confirm: 'DELETE' });
    expect(await provider.getBooking({ id })).toMatchObject({ status: 'cancelled_client' });
    expect(await tablesHolding('cachette')).toEqual([]);
  });

  test('what slips in behind the deletion goes at the next run, however late', async () => {
    const client = await market.client();
    await client.deleteMe({ confirm: 'DELETE' });
    await market.db
      .insertInto('clientProfiles')
      .values({ userId: client.id, addressText: 'latecomer' })
      .execute();

    market.clock.advance(45 * DAY);
    await market.runJobs();
    expect(await tablesHolding('latecomer')).toEqual([]);
  });
});

describe('my data', () => {
  test.each([
    ['client', ['clientProfiles', 'favourites', 'waits', 'blocks']],
    ['provider', ['providers', 'services', 'portfolioItems', 'unavailability', 'bookEntries']],
  ] as const)('holds a %s’s rows and photos', async (role, ownTables) => {
    const person = (await liveFullLives(market))[role];
    const files = await unzip(await person.downloadMyData());
    const data = JSON.parse(String(files.get('data.json'))) as Record<string, object[]>;

    expect(data.users).toMatchObject([{ email: person.email }]);
    expect(Object.keys(data)).toEqual(
      expect.arrayContaining([
        ...ownTables,
        'bookings',
        'reviews',
        'messages',
        'reports',
        'notifications',
      ]),
    );
    const photos = await photoIdsOf(person);
    expect(files.size).toBe(photos.length + 1);
    for (const id of photos) {
      const served = await (await person.getPhoto({ id, size: 'large' })).arrayBuffer();
      expect(files.get(`photos/${id}.jpg`)).toEqual(Buffer.from(served));
    }
  });

  test('holds the notes that curators wrote to her, and not those that they kept', async () => {
    const [client, curator] = await Promise.all([market.client(), market.curator()]);
    await curator.suspendAccount({ id: client.id, note: 'Rude messages.' });
    await curator.reinstateAccount({ id: client.id, note: 'Awa withdrew her complaint.' });
    const json = String((await unzip(await client.downloadMyData())).get('data.json'));
    expect(json).toContain('Rude messages.');
    expect(json).not.toContain('withdrew');
  });

  test('shows no one who only opened a thread, and no report that came to nothing', async () => {
    const [client, provider] = await Promise.all([market.client(), market.provider()]);
    const curator = await market.curator();
    await client.openThread({ userId: provider.id });
    await client.fileReport({ subject: 'profile', subjectId: provider.id, reason: 'other' });
    const { items } = await curator.listCases({ limit: 100 });
    const report = items.find(({ reported }) => reported?.id === provider.id);
    await curator.decideCase({ id: report!.id, outcome: 'dismiss' });

    const json = String((await unzip(await provider.downloadMyData())).get('data.json'));
    expect(json).not.toContain(client.id);
    expect(json).not.toContain('dismiss');
    await expect(provider.blockUser(client)).rejects.toMatchObject({ status: 404 });
  });

  test('holds her own address where the stylist typed it', async () => {
    const [client, provider] = await Promise.all([market.client(), market.provider()]);
    await market.completedBooking(client, provider);
    await enterHomeVisit(provider, '8 rue Haute, Paris');
    const files = await unzip(await client.downloadMyData());
    expect(String(files.get('data.json'))).toContain('"8 rue Haute, Paris"');
  });

  test('holds neither the other party’s address nor any secret', async () => {
    const { client, provider } = await liveFullLives(market);
    for (const [person, other] of [
      [client, provider],
      [provider, client],
    ] as const) {
      const json = String((await unzip(await person.downloadMyData())).get('data.json'));
      expect(json).toContain(`rue ${person.mark}`);
      expect(json).not.toContain(`rue ${other.mark}`);
      expect(json).not.toContain(other.email);
      expect(json).not.toMatch(/token|hash|"key"/i);
    }
  });
});
