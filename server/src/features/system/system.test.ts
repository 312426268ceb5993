import { endpoints } from '@tresse/contract/endpoints';
import { expect, test } from 'vitest';

import { testMarketplace } from '../../../test/marketplace';
import { setFlag } from '../../platform/flags';
import { handlerOf } from '../../platform/http/handler';
import { sharedKey } from '../../platform/keys';
import { routes } from '../../routes';
import { identify } from '../auth/sessions';

const market = testMarketplace({ OPERATOR_NAME: 'Tresse SAS', MAP_STYLE_URL: 'none' });

test('the public config has the flags, at their defaults until switched', async () => {
  expect(await market.visitor.getConfig()).toMatchObject({
    flags: { mobileMode: true },
    demo: false,
    publicUrl: market.url,
    mapStyleUrl: null,
    operator: { name: 'Tresse SAS', email: null },
  });
  await setFlag(market.scope, 'mobileMode', false);
  expect((await market.visitor.getConfig()).flags.mobileMode).toBe(false);
});

test('processes that generate a key at the same moment end up with the same one', async () => {
  const keys = await Promise.all(['a', 'b', 'c'].map((key) => sharedKey(market, 'k', () => key)));
  expect(new Set(keys).size).toBe(1);
});

test('every route compiles, which the server leaves until its first call', () => {
  for (const route of routes) {
    expect(() => handlerOf(route, market.scope, identify), route.endpoint.path).not.toThrow();
  }
});

test('the OpenAPI document describes every endpoint', async () => {
  const answer = await market.visitor.getOpenApi();
  const { paths } = (await answer.json()) as {
    paths: Record<string, Record<string, { operationId: string }>>;
  };
  const operations = Object.values(paths).flatMap((methods) => Object.values(methods));
  expect(operations.map(({ operationId }) => operationId).sort()).toEqual(
    Object.keys(endpoints).sort(),
  );

  expect(paths['/bookings/{id}/decline']?.post).toMatchObject({
    parameters: [{ name: 'id', in: 'path', required: true }],
    requestBody: { content: { 'application/json': { schema: { required: ['reason'] } } } },
  });
  expect(paths['/photos']?.post).toHaveProperty(['requestBody', 'content', 'multipart/form-data']);
});
