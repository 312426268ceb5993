import { randomUUID } from 'node:crypto';

import { DAY, HOUR } from '@tresse/contract/durations';
import { describe, expect, test } from 'vitest';

import { apiClient } from '../../../test/api-client';
import { testMarketplace } from '../../../test/marketplace';

const market = testMarketplace();
const SIGNED_OUT = { status: 401, code: 'signed_out' };

test('a session lasts 30 days from its last use, and is then swept', async () => {
  const client = await market.client();
  for (let month = 0; month < 2; month++) {
    market.clock.advance(29 * DAY);
    await client.getMe();
  }
  market.clock.advance(30 * DAY);
  await expect(client.getMe()).rejects.toMatchObject(SIGNED_OUT);
  expect(await client.getSession()).toEqual({ userId: null });

  await market.runJobs();
  expect(await market.db.selectFrom('sessions').select('id').execute()).toEqual([]);
});

test('a curator’s lasts 24 hours, even one opened before she was listed', async () => {
  const [curator, promoted] = [await market.curator(), await market.client()];
  market.clock.advance(23 * HOUR);
  await curator.getMe();
  market.clock.advance(24 * HOUR);
  await expect(curator.getMe()).rejects.toMatchObject(SIGNED_OUT);

  const { url } = await market.addServer({ CURATOR_EMAILS: promoted.email });
  const onceListed = apiClient(url, { authorization: `Bearer ${promoted.token}` });
  await expect(onceListed.getMe()).rejects.toMatchObject(SIGNED_OUT);
});

test('signing out ends this device’s session only', async () => {
  const phone = await market.client();
  const laptop = await market.signIn(phone.email);
  await phone.signOut();
  await expect(phone.getMe()).rejects.toMatchObject(SIGNED_OUT);
  expect((await laptop.getMe()).id).toBe(phone.id);
});

test('a token is stored hashed', async () => {
  const { id, token } = await market.signIn();
  const { tokenHash } = await market.db
    .selectFrom('sessions')
    .select('tokenHash')
    .where('userId', '=', id)
    .executeTakeFirstOrThrow();
  expect([tokenHash.toString(), tokenHash.toString('base64url')]).not.toContain(token);
});

describe('in a browser', () => {
  async function signInWithCookie(headers: Record<string, string> = {}) {
    const email = `${randomUUID()}@example.com`;
    await market.visitor.requestCode({ email });
    const json = { email, code: market.codeFor(email), cookie: true };
    const answer = await market.visitor.fetch('/auth/sessions', { json, headers });
    const header = String(answer.headers.get('set-cookie'));
    return { answer, header, cookie: String(header.split(';')[0]) };
  }

  test('scripts never see the token', async () => {
    const { answer, header, cookie } = await signInWithCookie();
    expect(await answer.json()).toMatchObject({ token: null });
    expect(header).toMatch(/; HttpOnly; SameSite=Lax/);
    await apiClient(market.url, { cookie }).getMe();
  });

  test('a write must come from our own origin', async () => {
    const { cookie } = await signInWithCookie();
    for (const origin of [{ origin: 'https://other.example' }, { origin: 'null' }, undefined]) {
      await expect(apiClient(market.url, { cookie, ...origin }).updateMe()).rejects.toMatchObject({
        status: 403,
        code: 'wrong_origin',
      });
    }
    await apiClient(market.url, { cookie, origin: market.url }).updateMe();
  });

  test('signing in as someone else ends the first session', async () => {
    const { cookie } = await signInWithCookie();
    await signInWithCookie({ cookie, origin: market.url });
    await expect(apiClient(market.url, { cookie }).getMe()).rejects.toMatchObject(SIGNED_OUT);
  });

  test('signing out removes the cookie', async () => {
    const { cookie } = await signInWithCookie();
    const browser = apiClient(market.url, { cookie, origin: market.url });
    const answer = await browser.fetch('/auth/session', { method: 'DELETE' });
    expect(answer.headers.get('set-cookie')).toMatch(/^tresse_session=; Max-Age=0/);
    await expect(browser.getMe()).rejects.toMatchObject(SIGNED_OUT);
  });
});
