import type { Session } from '@tresse/contract/auth/schemas';
import { DAY, HOUR } from '@tresse/contract/durations';
import type { Input } from '@tresse/contract/endpoint';
import type { Endpoints } from '@tresse/contract/endpoints';

import { DEMO_EMAILS } from '../../platform/config';
import type { HttpCall } from '../../platform/http/route';
import { refund, spend, type RateLimit } from '../../platform/rate-limit';
import { notFound, Refusal } from '../../platform/refusal';
import { inTransaction, type Caller } from '../../platform/scope';
import { hashOf, matchesHash } from '../../platform/secrets';
import { openSession } from './sessions';

const TRIES_PER_CODE = 5;
const GUESSES_AT_ADDRESS: RateLimit = { name: 'guesses_at_address', points: 20, per: DAY };
const GUESSES_FROM_NETWORK: RateLimit = { name: 'guesses_from_network', points: 200, per: HOUR };

type Visit = HttpCall<Caller | null>;

/** A try is counted before it is judged, so that parallel guesses cannot slip past a limit. */
export async function signInWithCode(
  call: Visit,
  { email, code, cookie }: Input<Endpoints['signInWithCode']>,
): Promise<Session> {
  const network = call.transport.networkAddress();
  await spend(call, GUESSES_FROM_NETWORK, network);
  await spend(call, GUESSES_AT_ADDRESS, email);

  const mailed = await call.db
    .updateTable('signInCodes')
    .set((eb) => ({ tries: eb('tries', '+', 1) }))
    .where('email', '=', email)
    .where('tries', '<', TRIES_PER_CODE)
    .returning(['codeHash', 'linkHash'])
    .executeTakeFirst();
  if (!mailed || !matchesHash(code, mailed.codeHash)) throw new Refusal('code_invalid');

  await refund(call, GUESSES_FROM_NETWORK, network);
  await refund(call, GUESSES_AT_ADDRESS, email);
  return redeem(call, mailed.linkHash, cookie);
}

/** A link cannot be guessed, so it has no limit, and works while someone is guessing at the code. */
export function signInWithLink(
  call: Visit,
  { token, cookie }: Input<Endpoints['signInWithLink']>,
): Promise<Session> {
  return redeem(call, hashOf(token), cookie);
}

function redeem(call: Visit, linkHash: Buffer, cookie: boolean): Promise<Session> {
  return inTransaction(call, async (call) => {
    const person = await call.db
      .deleteFrom('signInCodes')
      .where('linkHash', '=', linkHash)
      .where('expiresAt', '>', call.now)
      .returning(['email', 'language'])
      .executeTakeFirstOrThrow(() => new Refusal('code_invalid'));
    return openSession(call, person, cookie);
  });
}

export async function signInToDemo(
  call: Visit,
  { role, language, cookie }: Input<Endpoints['signInToDemo']>,
): Promise<Session> {
  if (!call.config.demo) throw notFound();
  const email = DEMO_EMAILS[role];
  await call.db.updateTable('users').set({ language }).where('email', '=', email).execute();
  return openSession(call, { email, language }, cookie);
}
