import { DAY, SECOND } from '@tresse/contract/durations';
import { API_PREFIX } from '@tresse/contract/endpoint';
import { fastifyCookie } from '@fastify/cookie';
import type { FastifyReply, FastifyRequest } from 'fastify';

import type { Config } from '../config';
import { Refusal } from '../refusal';

export const SESSION_COOKIE = 'tresse_session';

/** As long as a browser allows: the server decides when the session ends. */
const COOKIE_SECONDS = (400 * DAY) / SECOND;

/**
 * The bearer token, else the cookie's. A browser attaches cookies whichever page asks, so with one,
 * anything but a plain read must come from our own origin. That includes opening a socket.
 */
export function sessionTokenOf(request: FastifyRequest, config: Config): string | undefined {
  const { authorization, cookie, upgrade } = request.headers;
  const bearer = authorization && /^Bearer +(\S+)$/i.exec(authorization)?.[1];
  if (bearer) return bearer;

  const token = cookie && fastifyCookie.parse(cookie)[SESSION_COOKIE];
  if (!token) return undefined;
  const isRead = (request.method === 'GET' || request.method === 'HEAD') && !upgrade;
  if (!isRead && !isOwnOrigin(request, config)) throw new Refusal('wrong_origin');
  return token;
}

/** The request's own host counts too: a local server is both localhost and 127.0.0.1. */
function isOwnOrigin({ headers, protocol, host }: FastifyRequest, config: Config): boolean {
  if (headers.origin === config.publicUrl) return true;
  return !isSecure(config) && headers.origin === `${protocol}://${host}`;
}

export function setSessionCookie(reply: FastifyReply, config: Config, token: string | null): void {
  const cookie = fastifyCookie.serialize(SESSION_COOKIE, token ?? '', {
    path: API_PREFIX,
    httpOnly: true,
    sameSite: 'lax',
    secure: isSecure(config),
    maxAge: token === null ? 0 : COOKIE_SECONDS,
  });
  reply.header('set-cookie', cookie);
}

const isSecure = (config: Config): boolean => config.publicUrl.startsWith('https:');
