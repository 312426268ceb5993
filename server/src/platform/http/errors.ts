import { STATUS_CODES } from 'node:http';
import type { Socket } from 'node:net';

import { ERRORS, type ApiError } from '@tresse/contract/errors';
import type { FastifyReply, FastifyRequest } from 'fastify';

import { Refusal } from '../refusal';

/** The one door by which an error leaves the server. */
export function sendError(thrown: unknown, request: FastifyRequest, reply: FastifyReply): void {
  const { code, message, details, cause } = asRefusal(thrown);
  const [status] = ERRORS[code];
  if (status >= 500) request.log.error({ err: cause ?? thrown }, message);

  const retryAfter = details.figures?.retryAfterSeconds;
  if (retryAfter) reply.header('retry-after', retryAfter);
  const error: ApiError = { code, message, ...details };
  reply
    .code(status)
    .type('application/json; charset=utf-8')
    .header('cache-control', 'no-store')
    .removeHeader('content-disposition')
    .send({ error });
}

/**
 * For what Node cannot read as a request. Fastify's own answer does not say that the connection
 * ends, so a proxy would send someone's next request down it.
 */
export function refuseUnreadable(error: { code: string }, socket: Socket): void {
  const code = error.code === 'HPE_HEADER_OVERFLOW' ? 'too_large' : 'invalid';
  const [status, message] = ERRORS[code];
  const body = JSON.stringify({ error: { code, message } satisfies ApiError });
  const head = [
    `HTTP/1.1 ${status} ${STATUS_CODES[status]}`,
    'connection: close',
    'content-type: application/json; charset=utf-8',
    `content-length: ${Buffer.byteLength(body)}`,
  ];
  if (socket.writable) socket.write(`${head.join('\r\n')}\r\n\r\n${body}`);
  socket.destroy();
}

function asRefusal(thrown: unknown): Refusal {
  if (thrown instanceof Refusal) return thrown;
  // Fastify and its plugins refuse malformed requests with errors that carry a status.
  const status =
    thrown instanceof Error && 'statusCode' in thrown ? Number(thrown.statusCode) : 500;
  if (status === 413) return new Refusal('too_large');
  if (status === 404 || status === 414) return new Refusal('not_found');
  return new Refusal(status < 500 ? 'invalid' : 'internal');
}
