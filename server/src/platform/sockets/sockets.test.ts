import { randomUUID } from 'node:crypto';
import { once } from 'node:events';

import { API_PREFIX } from '@tresse/contract/endpoint';
import { SESSION_ENDED, SOCKET_PATH, type SocketEvent } from '@tresse/contract/socket-events';
import { sql } from 'kysely';
import { beforeAll, expect, test, vi } from 'vitest';
import { WebSocket } from 'ws';

import { testMarketplace } from '../../../test/marketplace';
import type { Person } from '../../../test/people';
import { SESSION_COOKIE } from '../http/credentials';
import { inTransaction } from '../scope';
import { announce } from './announce';

const market = testMarketplace({ LOG_LEVEL: 'silent' });

// Calls go to the first server and sockets to this one. They share nothing but the database.
let secondUrl = '';
beforeAll(async () => void (secondUrl = (await market.addServer()).url));

const dial = (headers: Record<string, string>) =>
  new WebSocket(secondUrl.replace('http', 'ws') + API_PREFIX + SOCKET_PATH, { headers });

async function connect({ token }: Person) {
  const socket = dial({ authorization: `Bearer ${token}` });
  const topics: string[] = [];
  const closed = new Promise<number>((resolve) => socket.on('close', resolve));
  await new Promise((ready, refused) => {
    socket.on('error', refused).on('close', refused);
    socket.on('message', (data: Buffer) => {
      const event = JSON.parse(data.toString()) as SocketEvent;
      if (event.type === 'ready') ready(event);
      if (event.type === 'changed') topics.push(...event.topics);
    });
  });
  return { socket, topics, closed };
}

/** Announcements arrive in order, so once this one has, none from before it is on its way. */
async function heardSoFar(person: Person, { topics }: { topics: string[] }): Promise<string[]> {
  await announce(market.scope, [person.id], ['favourites']);
  await expect.poll(() => topics).toContain('favourites');
  return topics.splice(0).slice(0, -1);
}

test('a request and a message reach their stylist on another server, and nobody else', async () => {
  const [client, provider, bystander] = await Promise.all([
    market.client(),
    market.provider(),
    market.client(),
  ]);
  const [hers, theirs] = await Promise.all([connect(provider), connect(bystander)]);

  await market.booking(client, provider);
  expect(await heardSoFar(provider, hers)).toEqual(
    expect.arrayContaining(['bookings', 'notifications']),
  );
  const { id: threadId } = await client.openThread({ userId: provider.id });
  await client.sendMessage({ threadId, id: randomUUID(), text: 'Hello' });
  expect(await heardSoFar(provider, hers)).toContain('threads');
  expect(await heardSoFar(bystander, theirs)).toEqual([]);
});

test('an application reaches the curator’s open console, and again after a rejection', async () => {
  const curator = await market.curator();
  const desk = await connect(curator);
  const applicant = await market.provider({ approved: false });
  expect(await heardSoFar(curator, desk)).toEqual(['curation']);

  await curator.rejectProvider({ id: applicant.id, note: 'Add photos' });
  await heardSoFar(curator, desk);
  await applicant.applyAgain();
  expect(await heardSoFar(curator, desk)).toEqual(['curation']);
});

test('what is rolled back is never announced', async () => {
  const client = await market.client();
  const line = await connect(client);
  const undone = inTransaction(market.scope, async (scope) => {
    await announce(scope, [client.id], ['bookings']);
    throw new Error('Undone');
  });
  await expect(undone).rejects.toThrow('Undone');
  expect(await heardSoFar(client, line)).toEqual([]);
});

test('signing out closes that device’s socket, and leaves her other devices', async () => {
  const phone = await market.client();
  const laptop = await market.signIn(phone.email);
  const [leaving, staying] = await Promise.all([connect(phone), connect(laptop)]);
  await phone.signOut();
  expect(await leaving.closed).toBe(SESSION_ENDED);
  expect(await heardSoFar(laptop, staying)).toEqual([]);
  await expect(connect(phone)).rejects.toThrow('401');
});

test('a cookie opens a socket from the app’s own pages only', async () => {
  const cookie = `${SESSION_COOKIE}=${(await market.client()).token}`;
  await once(dial({ cookie, origin: secondUrl }), 'message');
  const elsewhere = dial({ cookie, origin: 'https://elsewhere.example' });
  await expect(once(elsewhere, 'open')).rejects.toThrow('403');
});

test('a server that stops hearing the database drops its sockets, then recovers', async () => {
  const client = await market.client();
  const before = await connect(client);
  await sql`
    select pg_terminate_backend(pid) from pg_stat_activity
    where datname = current_database() and query = 'listen sockets'`.execute(market.db);
  expect(await before.closed).not.toBe(SESSION_ENDED);

  const after = await vi.waitFor(() => connect(client), { timeout: 10_000, interval: 100 });
  await announce(market.scope, [client.id], ['threads']);
  expect(await heardSoFar(client, after)).toEqual(['threads']);
});
