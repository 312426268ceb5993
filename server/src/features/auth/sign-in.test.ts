import { randomUUID } from 'node:crypto';

import { DAY, HOUR, MINUTE } from '@tresse/contract/durations';
import { describe, expect, test } from 'vitest';

import { apiClient } from '../../../test/api-client';
import { testMarketplace } from '../../../test/marketplace';
import { freePort } from '../../../test/postgres';

const market = testMarketplace();
const INVALID = { status: 400, code: 'code_invalid' };
const TOO_OFTEN = { status: 429, code: 'too_often' };

const newAddress = (): string => `${randomUUID()}@example.com`;

async function askForMail(email = newAddress(), next?: string) {
  await market.visitor.requestCode({ email, next });
  const code = market.codeFor(email);
  const link = new URL(String(market.printed.at(-1)));
  const fragment = new URLSearchParams(link.hash.slice(1));
  const wrong = code === '000000' ? '000001' : '000000';
  return { email, code, wrong, link, fragment, token: String(fragment.get('token')) };
}

async function codesOf(count: number, attempt: () => Promise<unknown>): Promise<string[]> {
  const outcomes = Array.from({ length: count }, () =>
    attempt().then(
      () => 'ok',
      (refusal: { code: string }) => refusal.code,
    ),
  );
  return (await Promise.all(outcomes)).sort();
}

const times = (count: number, code: string): string[] => Array<string>(count).fill(code);

describe('the code', () => {
  test('is accepted as pasted, for the address however it is spelt', async () => {
    const known = await market.signIn('awa@example.com');
    await market.visitor.requestCode({ email: 'Awa@Example.com ' });
    const code = market.codeFor('awa@example.com').replace(/^.../, '$& ');
    const session = await market.visitor.signInWithCode({ email: ' AWA@example.com', code });
    expect(session.userId).toBe(known.id);
  });

  test('works once, even when sent twice at the same moment, and spends the link', async () => {
    const { email, code, token } = await askForMail();
    const outcomes = await codesOf(2, () => market.visitor.signInWithCode({ email, code }));
    expect(outcomes).toEqual(['code_invalid', 'ok']);
    await expect(market.visitor.signInWithLink({ token })).rejects.toMatchObject(INVALID);
  });

  test('lasts ten minutes, like the link', async () => {
    const [early, late] = [await askForMail(), await askForMail()];
    market.clock.advance(10 * MINUTE - 1);
    await market.visitor.signInWithCode(early);
    market.clock.advance(1);
    await expect(market.visitor.signInWithCode(late)).rejects.toMatchObject(INVALID);
    await expect(market.visitor.signInWithLink(late)).rejects.toMatchObject(INVALID);
  });

  test.each([
    [4, 'ok'],
    [5, 'code_invalid'],
  ])('after %i wrong tries is %s', async (tries, outcome) => {
    const { email, code, wrong } = await askForMail();
    await codesOf(tries, () => market.visitor.signInWithCode({ email, code: wrong }));
    expect(await codesOf(1, () => market.visitor.signInWithCode({ email, code }))).toEqual([
      outcome,
    ]);
  });
});

describe('the link', () => {
  test('survives a scanner, keeps its token from the server, and leads on', async () => {
    const { link, fragment, token } = await askForMail(newAddress(), '/book/1?a=b&c=d');
    expect(link.origin + link.pathname + link.search).toBe(`${market.url}/sign-in/link`);
    expect(fragment.get('next')).toBe('/book/1?a=b&c=d');

    expect((await market.visitor.fetch(`/auth/link-sessions?token=${token}`)).status).toBe(404);
    expect((await market.visitor.signInWithLink({ token })).token).toHaveLength(43);
    await expect(market.visitor.signInWithLink({ token })).rejects.toMatchObject(INVALID);
  });

  test('is not sent to an address whose domain is cut short', async () => {
    await expect(askForMail('awa@example')).rejects.toMatchObject({
      fields: { email: { code: 'not_email' } },
    });
  });

  test.each(['//other.example', '/\\other.example', 'https://other.example', '/\t/other.example'])(
    'cannot lead to %j',
    async (next) => {
      await expect(askForMail(newAddress(), next)).rejects.toMatchObject({
        fields: { next: { code: 'invalid' } },
      });
    },
  );
});

describe('limits', () => {
  test('an address gets five mails an hour, whatever its spelling', async () => {
    const email = newAddress();
    expect(await codesOf(7, () => market.visitor.requestCode({ email }))).toEqual([
      ...times(5, 'ok'),
      ...times(2, 'too_often'),
    ]);
    await expect(market.visitor.requestCode({ email: email.toUpperCase() })).rejects.toMatchObject({
      ...TOO_OFTEN,
      figures: { retryAfterSeconds: 3600 },
    });
    market.clock.advance(HOUR);
    await market.visitor.requestCode({ email });
  });

  test('twenty wrong tries lock guessing for a day, across codes, but not the link', async () => {
    const { email, wrong } = await askForMail();
    expect(await codesOf(22, () => market.visitor.signInWithCode({ email, code: wrong }))).toEqual([
      ...times(20, 'code_invalid'),
      ...times(2, 'too_often'),
    ]);

    const second = await askForMail(email);
    await expect(market.visitor.signInWithCode(second)).rejects.toMatchObject(TOO_OFTEN);
    await market.visitor.signInWithLink(second);

    market.clock.advance(DAY);
    await market.visitor.signInWithCode(await askForMail(email));
  });

  test('a network gets 200 mails an hour, and cannot escape by a forged header', async () => {
    const from = (address: string) => apiClient(market.url, { 'x-forwarded-for': address });
    let sent = 0;
    const ask = () =>
      from(`10.0.0.${++sent}, 2001:db8::${sent}`).requestCode({ email: newAddress() });
    expect(await codesOf(201, ask)).toEqual([...times(200, 'ok'), 'too_often']);
    await from('2001:db8:0:1::1').requestCode({ email: newAddress() });
  });

  test('a mail that cannot be sent is reported, and is not counted', async () => {
    const SMTP_URL = `smtp://127.0.0.1:${await freePort()}`;
    const broken = apiClient((await market.addServer({ SMTP_URL, LOG_LEVEL: 'silent' })).url);
    const email = newAddress();
    expect(await codesOf(5, () => broken.requestCode({ email }))).toEqual(
      times(5, 'mail_unavailable'),
    );
    await market.visitor.requestCode({ email });
  });
});

test('the mail is in the language asked for, French by default', async () => {
  const [french, english] = [await askForMail(), await market.signIn()];
  const mails = await market.db
    .selectFrom('devOutbox')
    .select('subject')
    .where('recipient', 'in', [french.email, english.email])
    .orderBy('id')
    .execute();
  expect(mails.map(({ subject }) => subject.slice(7))).toEqual([
    'est votre code Tresse',
    'is your Tresse code',
  ]);
});

test('one-tap sign-in does not exist outside the demo', async () => {
  await expect(market.visitor.signInToDemo({ role: 'curator' })).rejects.toMatchObject({
    status: 404,
  });
});
