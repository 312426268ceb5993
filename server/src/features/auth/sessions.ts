import { randomUUID } from 'node:crypto';

import type { Session } from '@tresse/contract/auth/schemas';
import { DAY, MINUTE } from '@tresse/contract/durations';
import type { Language } from '@tresse/contract/primitives';
import { sql } from 'kysely';

import { prepared, type Param } from '../../platform/db/prepared';
import type { HttpCall } from '../../platform/http/route';
import type { Caller, Scope } from '../../platform/scope';
import { hashOf, newToken } from '../../platform/secrets';
import { openAccount } from '../accounts/open-account';
import { roleOf } from '../accounts/roles';

const LIFETIME = 30 * DAY;
const CURATOR_LIFETIME = DAY;

/** Use is recorded no more often than this, so that a read stays a read. */
const USE_PRECISION = MINUTE;

const findSession = prepared((db, param: Param<{ tokenHash: Buffer; now: Date }>) =>
  db
    .selectFrom('sessions')
    .innerJoin('users', 'users.id', 'sessions.userId')
    .select(['sessions.id as sessionId', 'lastUsedAt', 'users.id', 'email', 'role', 'language'])
    .select(sql<boolean>`suspended_at is not null`.as('suspended'))
    .where('tokenHash', '=', param('tokenHash'))
    .where('expiresAt', '>', param('now')),
);

/** Whose session this token opens, if it is still open. */
export async function identify(scope: Scope, token: string): Promise<Caller | null> {
  const { db, now, config } = scope;
  const [session] = await findSession(db, { tokenHash: hashOf(token), now });
  if (!session?.email) return null;
  const { id, email, language, suspended, sessionId, lastUsedAt } = session;

  const idle = now.getTime() - lastUsedAt.getTime();
  // Someone listed as a curator since her last visit holds a session with the longer expiry.
  if (idle >= lifetimeOf(scope, email)) return null;
  if (idle >= USE_PRECISION) {
    await db
      .updateTable('sessions')
      .set(usedNow(scope, email))
      .where('id', '=', sessionId)
      .execute();
  }
  return { id, email, role: roleOf(config, session), language, suspended, sessionId };
}

const lifetimeOf = ({ config }: Scope, email: string): number =>
  config.curatorEmails.includes(email) ? CURATOR_LIFETIME : LIFETIME;

const usedNow = (scope: Scope, email: string) => ({
  lastUsedAt: scope.now,
  expiresAt: new Date(scope.now.getTime() + lifetimeOf(scope, email)),
});

/** Those of these sessions that have not ended. */
export async function liveSessions({ db, now }: Scope, ids: readonly string[]): Promise<string[]> {
  const sessions = await db
    .selectFrom('sessions')
    .select('id')
    .where('id', '=', sql<string>`any(${ids})`)
    .where('expiresAt', '>', now)
    .execute();
  return sessions.map(({ id }) => id);
}

/** A new cookie replaces the browser's last one, whose session must end so that its pushes stop. */
export async function openSession(
  call: HttpCall<Caller | null>,
  person: { email: string; language: Language },
  cookie: boolean,
): Promise<Session> {
  const { db, now, transport } = call;
  const userId = await openAccount(call, person);
  const token = newToken();
  await db
    .insertInto('sessions')
    .values({
      id: randomUUID(),
      tokenHash: hashOf(token),
      userId,
      createdAt: now,
      ...usedNow(call, person.email),
    })
    .execute();
  if (!cookie) return { token, userId };

  await endSession(call);
  transport.setSessionCookie(token);
  return { token: null, userId };
}

export async function signOut(call: HttpCall<Caller | null>): Promise<void> {
  await endSession(call);
  call.transport.setSessionCookie(null);
}

/** The database then drops the session's push device and has its sockets closed. */
async function endSession({ db, caller }: HttpCall<Caller | null>): Promise<void> {
  if (caller) await db.deleteFrom('sessions').where('id', '=', caller.sessionId).execute();
}
