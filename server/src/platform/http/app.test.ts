import { once } from 'node:events';
import { request } from 'node:http';

import { MINUTE } from '@tresse/contract/durations';
import { Id, Instant, integer } from '@tresse/contract/primitives';
import { pino } from 'pino';
import * as v from 'valibot';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';

import { apiClient, type Api } from '../../../test/api-client';
import { START, testMarketplace } from '../../../test/marketplace';
import type { Caller } from '../scope';
import { createApp } from './app';
import { listen, type Listener } from './listener';
import { route } from './route';

const market = testMarketplace();
const ID = '7b0c7c1e-54d1-4a52-9d0a-1f6a3f0f9a11';
const get = { method: 'GET', summary: '', access: 'anyone' } as const;
const post = { ...get, method: 'POST' } as const;
const done = () => Promise.resolve();

const Thing = v.object({
  id: Id,
  count: v.optional(integer(0, 9)),
  wide: v.optional(v.boolean()),
  name: v.optional(v.string()),
  ids: v.optional(v.array(v.number())),
});
const Owner = v.nullable(
  v.object({
    since: Instant,
    until: v.nullable(Instant),
    side: v.nullable(v.picklist(['a', 'b'])),
    last: v.variant('kind', [
      v.object({ kind: v.literal('none') }),
      v.object({ kind: v.literal('visit'), at: Instant }),
    ]),
  }),
);
const at = new Date(START);
const last = { kind: 'visit', at, secret: 'street' } as const;
const row = { secret: 'street', since: at, until: at, side: null, last };

const routes = [
  route({ ...get, path: '/things/:id', input: Thing, output: Thing }, (_call, thing) =>
    Promise.resolve(thing),
  ),
  route({ ...post, path: '/things/:id', input: Thing, output: Thing }, (_call, thing) =>
    Promise.resolve(thing),
  ),
  route({ ...get, path: '/owners', output: v.array(Owner) }, () => Promise.resolve([row, null])),
  route({ ...get, path: '/broken' }, () => Promise.reject(new Error('inner detail'))),
  route({ ...post, path: '/members', access: 'member' }, done),
  route({ ...post, path: '/limited' }, done, { limit: { points: 1, per: MINUTE } }),
  route({ ...post, path: '/file', upload: { maxBytes: 5 }, download: 'text/plain' }, ({ file }) =>
    Promise.resolve({ body: file.bytes, filename: 'reçu\n.txt', etag: 'v1' }),
  ),
];

const logged: string[] = [];
let listener: Listener;
let send: Api['fetch'];

beforeAll(async () => {
  listener = await listen('127.0.0.1', 0);
  const app = await createApp({
    server: listener.server,
    services: { ...market.scope, log: pino({}, { write: (line) => logged.push(line) }) },
    routes,
    identify: (_scope, role) => Promise.resolve({ id: role, role } as Caller),
  });
  await app.ready();
  listener.serve(app.routing.bind(app));
  send = apiClient(listener.url).fetch;
});
afterAll(() => listener.close());

async function outcome(...request: Parameters<Api['fetch']>): Promise<[number, unknown]> {
  const answer = await send(...request);
  return [answer.status, answer.status === 204 ? undefined : await answer.json()];
}

describe('input', () => {
  test('a query takes its types from the schema, and a blank counts as left out', async () => {
    expect(await outcome(`/things/${ID}?count=&wide=false&name=12&ids=1,2&ids=3`)).toEqual([
      200,
      { id: ID, wide: false, name: '12', ids: [1, 2, 3] },
    ]);
  });

  test('each faulty field is named', async () => {
    const fields = { count: { code: 'too_large', limit: 9 }, wide: { code: 'invalid' } };
    expect(await outcome(`/things/${ID}?count=10&wide=maybe`)).toMatchObject([
      400,
      { error: { code: 'invalid', fields } },
    ]);
  });

  test('the path wins over the body, and a malformed id is not found', async () => {
    expect(await outcome(`/things/${ID}`, { json: { id: 'other' } })).toEqual([200, { id: ID }]);
    for (const id of ['12', 'x'.repeat(300)]) {
      expect(await outcome(`/things/${id}`)).toMatchObject([404, { error: { code: 'not_found' } }]);
    }
  });

  test.each([
    ['empty', '', 200],
    ['cut short', '{"count":', 400],
    ['a list', '[]', 400],
    ['a prototype', '{"__proto__":{"count":1}}', 400],
    ['deeply nested', `{"name":${'['.repeat(50_000)}${']'.repeat(50_000)}}`, 400],
    ['huge', JSON.stringify({ name: 'x'.repeat(300_000) }), 413],
  ])('a body that is %s', async (_kind, body, status) => {
    const headers = { 'content-type': 'application/json' };
    expect((await send(`/things/${ID}`, { method: 'POST', headers, body })).status).toBe(status);
  });
});

test('an address too long to read is refused, and its connection is not offered again', async () => {
  const answer = await send(`/things/${ID}?name=${'x'.repeat(17_000)}`);
  expect(answer.headers.get('connection')).toBe('close');
  expect([answer.status, await answer.json()]).toMatchObject([
    413,
    { error: { code: 'too_large' } },
  ]);
});

test('an answer holds only what the contract declares, with dates in ISO 8601', async () => {
  expect(await outcome('/owners')).toEqual([
    200,
    [{ since: START, until: START, side: null, last: { kind: 'visit', at: START } }, null],
  ]);
});

test('access follows the role', async () => {
  const as = async (authorization: string) =>
    (await send('/members', { method: 'POST', headers: { authorization } })).status;
  expect([await as(''), await as('Bearer curator'), await as('Bearer client')]).toEqual([
    401, 403, 204,
  ]);
});

test('a limit says how long to wait', async () => {
  const call = () => send('/limited', { method: 'POST' });
  await call();
  const refused = await call();
  expect([refused.status, refused.headers.get('retry-after')]).toEqual([429, '60']);
  market.clock.advance(MINUTE);
  expect((await call()).status).toBe(204);
});

test('files go up within their limit, and come down with their name and version', async () => {
  const upload = (text: string, headers = {}) => {
    const body = new FormData();
    body.set('file', new Blob([text]));
    return send('/file', { method: 'POST', body, headers });
  };
  const answer = await upload('12345');
  expect(await answer.text()).toBe('12345');
  expect(answer.headers.get('content-disposition')).toContain("UTF-8''re%C3%A7u%0A.txt");
  expect((await upload('1', { 'if-none-match': '"v1"' })).status).toBe(304);
  expect((await upload('x'.repeat(3_000_000))).status).toBe(413);
  expect((await send('/file', { json: {} })).status).toBe(400);
});

test('a sender’s uploads take turns, and one that is abandoned gives up its own', async () => {
  const authorization = 'Bearer uploader';
  const stalled = [];
  // More than have a turn, so that some are abandoned while they wait.
  for (let count = 0; count < 10; count++) {
    const headers = { authorization, 'content-type': 'multipart/form-data; boundary=b' };
    const upload = request(`${listener.url}/api/v1/file`, { method: 'POST', headers });
    upload.on('error', () => undefined);
    upload.write('--b\r\ncontent-disposition: form-data; name="file"; filename="a"\r\n\r\n1');
    await once(listener.server, 'request');
    stalled.push(upload);
  }
  const body = new FormData();
  body.set('file', new Blob(['1']));
  let isAnswered = false;
  const hers = send('/file', { method: 'POST', body, headers: { authorization } });
  void hers.then(() => (isAnswered = true));
  await once(listener.server, 'request');

  expect((await send('/file', { method: 'POST', body })).status).toBe(200);
  expect(isAnswered).toBe(false);
  for (const upload of stalled.reverse()) upload.destroy();
  expect((await hers).status).toBe(200);
});

test('a failure is logged under its request id, and logs hold no token, id or query', async () => {
  await send(`/things/${ID}?name=Rosiers`, { headers: { authorization: 'Bearer t0ken' } });
  const answer = await send('/broken');
  expect(await answer.text()).not.toContain('inner detail');

  const id = String(answer.headers.get('x-request-id'));
  expect(logged.filter((line) => line.includes(id)).join()).toContain('inner detail');
  expect(logged.join()).not.toMatch(new RegExp(`t0ken|Rosiers|${ID}`));
});
