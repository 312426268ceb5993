// Every endpoint of the contract, with each id of someone else's, from everyone who has no right.
import { randomUUID } from 'node:crypto';

import type { Access } from '@tresse/contract/endpoint';
import { SESSION_ENDED, SocketEvent } from '@tresse/contract/socket-events';
import { afterAll, beforeAll, expect, test } from 'vitest';

import { SESSION_COOKIE } from '../server/src/platform/http/credentials';
import type { Api } from '../server/test/api-client';
import { signIn, visitor, type Person } from '../server/test/people';
import { CALLS, type Call } from './support/calls';
import { FINAL } from './support/declarations';
import { Deployment } from './support/deployment';
import { everyRow, forgetRates } from './support/rows';
import { report } from './support/run';
import { send, type Outcome } from './support/send';
import { bearer, openSocket } from './support/socket';
import { buildWorld, type World } from './support/world';

const SECRET = 'Confidentiel';

const ALLOWED = {
  nobody: ['anyone'],
  newcomer: ['anyone', 'signedIn'],
  client: ['anyone', 'signedIn', 'member', 'client'],
  provider: ['anyone', 'signedIn', 'member', 'provider'],
  curator: ['anyone', 'signedIn'],
} satisfies Record<string, Access[]>;
type Role = keyof typeof ALLOWED;

let site: Deployment;
/** The people to protect, and those who try: these have things of their own to mix into a call. */
let victims: World;
let others: World;
let sent = 0;

beforeAll(async () => {
  site = await Deployment.start();
  victims = await buildWorld(site, { open: 'Awa', secret: SECRET });
  others = await buildWorld(site, { open: 'Binta', secret: 'des Lilas' });
});
afterAll(async () => {
  report('access', { endpoints: CALLS.length, calls: sent });
  await site.discard();
});

const idsOf = (things: Record<string, string[]>): string[] => Object.values(things).flat();

async function rowsNaming(ids: string[]): Promise<string[]> {
  await site.settle();
  const naming = new RegExp(ids.join('|'));
  const rows = (await everyRow(await site.db())).filter((row) => naming.test(row));
  // A notice's delivery goes on by itself.
  return rows.map((row) => row.replace(/"(deliver_at|attempts|by_mail)": [^,]+/g, ''));
}

/** `known` are ids that this person has come by honestly. */
async function intrude(
  intruder: Api,
  role: Role,
  { known = [] as string[], isBlocked = false } = {},
): Promise<void> {
  const { client, stylist, applicant, bystander } = victims.people;
  const kept = idsOf(victims.kept).filter((id) => !known.includes(id));
  const all = [...idsOf(victims.kept), ...idsOf(victims.shown)];
  const addresses = [client, stylist, applicant, bystander].flatMap(({ email, token }) => [
    email,
    token,
  ]);
  const secrets = [SECRET, victims.feedKey, ...addresses, ...kept];
  const before = await rowsNaming(all);
  const faults: string[] = [];

  for (const call of CALLS) {
    const { name, endpoint } = call;
    const mayCall = (ALLOWED[role] as Access[]).includes(endpoint.access);
    if ((role === 'curator' && endpoint.access === 'curator') || (mayCall && FINAL.includes(name)))
      continue;
    await forgetRates(await site.db());

    const targets = call.targetsIn(victims);
    for (const target of targets.length > 0 ? targets : [undefined]) {
      const attempt = (change = {}) => {
        sent++;
        return send(
          intruder,
          endpoint,
          { ...call.example(others), ...change },
          { file: others.picture },
        );
      };
      const outcome = await attempt(target?.change);
      const fault = (what: string) => faults.push(`${name} ${target?.field ?? ''}: ${what}`);

      const leaked = secrets.find(
        (secret) => secret !== target?.id && outcome.body.includes(secret),
      );
      if (leaked) fault(`the answer holds ${leaked}`);
      if (outcome.status >= 500) fault(`answered ${outcome.status}`);
      if (!mayCall) {
        if (outcome.status !== (role === 'nobody' ? 401 : 403))
          fault(`let in, with ${outcome.status}`);
      } else if (
        target &&
        outcome.status !== 404 &&
        (kept.includes(target.id) || isOwnStudio(call))
      ) {
        const unknown = await attempt({ [target.field]: call.shaped(target.field, randomUUID()) });
        if (summary(outcome) !== summary(unknown)) {
          fault(
            `${summary(outcome)} for someone else's id, ${summary(unknown)} for an unknown one`,
          );
        }
      }
    }
  }

  const after = await rowsNaming(all);
  expect(faults).toEqual([]);
  expect(
    before.filter((row) => !after.includes(row)),
    'rows changed',
  ).toEqual([]);
  // Anyone may book a listed stylist, or write to her unless blocked, and report a client's review.
  const added = after.filter((row) => !before.includes(row));
  const forbidden = added.filter((row) =>
    isBlocked
      ? /^(bookings|messages|notifications|waits) /.test(row)
      : kept.some((id) => row.replace(`"reported_id": "${client.id}"`, '').includes(id)),
  );
  expect(role === 'nobody' ? added : forbidden, 'rows added').toEqual([]);
}

/** There, even an id that the public can see must be the caller's own. */
const isOwnStudio = ({ endpoint }: Call): boolean => endpoint.access === 'provider';

const summary = ({ status, code }: Outcome): string => `${status} ${code ?? ''}`.trim();

/** Once the victims' own socket has the news, a pong shows that nothing was sent to hers before it. */
async function overhear(listener: Person): Promise<void> {
  const { client, stylist } = victims.people;
  await site.settle();
  const [hers, theirs] = await Promise.all(
    [listener, stylist].map((person) => openSocket(site.url, bearer(person))),
  );
  await client.sendMessage({
    threadId: String(victims.kept.threads[0]),
    id: randomUUID(),
    text: SECRET,
  });
  await stylist.correctAmount({ id: String(victims.kept.bookings[5]), paidCents: sent++ });
  await expect.poll(() => theirs?.events.length).toBeGreaterThan(1);
  hers?.socket.ping();
  await new Promise((resolve) => hers?.socket.once('pong', resolve));
  expect(hers?.events).toEqual([{ type: 'ready' }]);
  for (const open of [hers, theirs]) open?.socket.close();
}

test('a stranger', async () => {
  await intrude(visitor(site), 'nobody');
  await expect(openSocket(site.url, {})).rejects.toThrow('401');
});

test('someone with no role yet', async () => intrude(await signIn(site), 'newcomer'));

test('a curator, outside her console', () =>
  intrude(others.people.curator, 'curator', { known: victims.kept.applicants }));

test.each([
  ['another client', 'client', 'client'],
  ['another stylist', 'stylist', 'provider'],
] as const)('%s', async (_name, who, role) => {
  await intrude(others.people[who], role);
  await overhear(others.people[who]);
});

test.each([
  ['a blocked client', 'client', 'client', 'stylist'],
  ['a blocked stylist', 'stylist', 'provider', 'client'],
] as const)('%s', async (_name, who, role, whom) => {
  const [blocked, blocker] = [others.people[who], victims.people[whom]];
  const [client, stylist] = who === 'client' ? [blocked, blocker] : [blocker, blocked];

  const { id: threadId } = await client.openThread({ userId: stylist.id });
  await client.sendMessage({ threadId, id: randomUUID(), text: 'Hello' });
  await blocker.blockUser({ id: blocked.id });

  const message = { threadId, id: randomUUID(), text: 'Hello again' };
  await expect(blocked.sendMessage(message)).rejects.toMatchObject({ code: 'chat_closed' });
  await intrude(blocked, role, { known: [blocker.id], isBlocked: true });
  await overhear(blocked);
});

test('a socket’s events hold no data, and it takes none', async () => {
  const fields = SocketEvent.options.flatMap((event) => Object.keys(event.entries));
  // A new field must be shown to reach only those who may read it: extend `overhear`.
  expect(new Set(fields)).toEqual(new Set(['type', 'topics']));

  const { client } = victims.people;
  for (const [frame, code] of [
    ['{"type":"changed"}', 1003],
    ['x'.repeat(1000), 1006],
  ] as const) {
    const { socket, closed } = await openSocket(site.url, bearer(client));
    socket.send(frame);
    expect([code, 1009]).toContain(await closed);
  }
});

test('a page of another site cannot use her cookie', async () => {
  const { client, stylist } = victims.people;
  for (const { token } of [client, stylist]) {
    const headers = { cookie: `${SESSION_COOKIE}=${token}`, origin: 'https://elsewhere.example' };
    await expect(openSocket(site.url, headers)).rejects.toThrow('403');
    for (const call of CALLS.filter(
      ({ endpoint }) => endpoint.method !== 'GET' && endpoint.access !== 'anyone',
    )) {
      const { code } = await send(visitor(site, headers), call.endpoint, call.example(victims));
      expect(code, call.name).toBe('wrong_origin');
    }
  }
});

test('someone whose account is deleted', async () => {
  for (const deleted of [others.people.client, others.people.stylist]) {
    const { closed } = await openSocket(site.url, bearer(deleted));
    await deleted.deleteMe({ confirm: 'DELETE' });
    expect(await closed).toBe(SESSION_ENDED);
    await expect(openSocket(site.url, bearer(deleted))).rejects.toThrow('401');
  }
  await intrude(others.people.stylist, 'nobody');
});

test('the same ids work for their owners, so the refusals above mean something', async () => {
  const owners = await buildWorld(site, { open: 'Awa', secret: SECRET });
  const unreached: string[] = [];
  for (const call of CALLS) {
    const targets = call.targetsIn(owners, { ownIds: false });
    let isReached = targets.length === 0;
    for (const caller of call.callersIn(owners)) {
      for (const { change } of [{ change: {} }, ...targets]) {
        if (isReached) break;
        const { status } = await send(caller, call.endpoint, {
          ...call.example(owners),
          ...change,
        });
        isReached = status < 300 || status === 409;
      }
    }
    if (!isReached) unreached.push(call.name);
  }
  expect(unreached, 'IDS in declarations.ts names the wrong things for these').toEqual([]);
});

test('the logs hold no token, street or message', () => {
  const { client, stylist } = victims.people;
  const log = site.logged().join('\n');
  expect(log).toContain('/threads/:threadId/messages');
  for (const secret of [SECRET, victims.feedKey, client.token, stylist.token, client.email]) {
    expect(log.includes(secret), secret).toBe(false);
  }
});
