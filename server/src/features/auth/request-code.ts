import { randomInt } from 'node:crypto';

import { CODE_LENGTH, CODE_MINUTES } from '@tresse/contract/auth/schemas';
import { HOUR, MINUTE } from '@tresse/contract/durations';
import type { Input } from '@tresse/contract/endpoint';
import type { Endpoints } from '@tresse/contract/endpoints';

import type { HttpCall } from '../../platform/http/route';
import { refund, spend, type RateLimit } from '../../platform/rate-limit';
import { Refusal } from '../../platform/refusal';
import type { Caller } from '../../platform/scope';
import { hashOf, newToken } from '../../platform/secrets';
import { signInMail } from './sign-in-mail';

const MAILS_TO_ADDRESS: RateLimit = { name: 'mails_to_address', points: 5, per: HOUR };

/** Mobile operators put many people behind one address. */
const MAILS_FROM_NETWORK: RateLimit = { name: 'mails_from_network', points: 200, per: HOUR };

const newCode = (): string => String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');

/** Never looks for an account, so neither its answer nor its speed tells who has one. */
export async function requestCode(
  call: HttpCall<Caller | null>,
  { email, language = 'fr', next }: Input<Endpoints['requestCode']>,
): Promise<void> {
  const { db, now, config, mailer, transport } = call;
  await spend(call, MAILS_FROM_NETWORK, transport.networkAddress());
  await spend(call, MAILS_TO_ADDRESS, email);

  const code = newCode();
  const token = newToken();
  const secrets = {
    codeHash: hashOf(code),
    linkHash: hashOf(token),
    tries: 0,
    language,
    expiresAt: new Date(now.getTime() + CODE_MINUTES * MINUTE),
  };
  await db
    .insertInto('signInCodes')
    .values({ email, ...secrets })
    .onConflict((conflict) => conflict.column('email').doUpdateSet(secrets))
    .execute();

  // A fragment is never sent to a server, so no proxy or log sees the token.
  const fragment = new URLSearchParams({ token, ...(next && { next }) });
  const link = `${config.publicUrl}/sign-in/link#${fragment.toString()}`;
  try {
    await mailer.send(call, signInMail({ email, language, code, link }));
  } catch (cause) {
    await refund(call, MAILS_TO_ADDRESS, email);
    throw new Refusal('mail_unavailable', {}, { cause });
  }
}
