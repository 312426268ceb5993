import { Readable } from 'node:stream';

import type { Endpoint } from '@tresse/contract/endpoint';
import { create as contentDisposition } from 'content-disposition';
import compileSerialiser, { type AnySchema } from 'fast-json-stringify';
import type { FastifyReply } from 'fastify';

import { jsonSchemaOf } from './json-schema';
import type { Download } from './route';

/** Returns a function that sends a verb's answer. It can write only what the contract declares. */
export function answerWriter({
  output,
  download,
}: Endpoint): (reply: FastifyReply, answer: unknown) => FastifyReply {
  if (download)
    return (reply, answer) => sendFile(reply, { type: download, ...(answer as Download) });
  if (!output) return (reply) => reply.code(204).send();

  const serialise = compileSerialiser(jsonSchemaOf(output, 'output') as AnySchema);
  return (reply, answer) => reply.type('application/json; charset=utf-8').send(serialise(answer));
}

function sendFile(reply: FastifyReply, file: Download & { type: string }): FastifyReply {
  if (file.cache) reply.header('cache-control', file.cache);
  if (file.filename) reply.header('content-disposition', contentDisposition(file.filename));
  if (file.etag) {
    const etag = `"${file.etag}"`;
    reply.header('etag', etag);
    if (reply.request.headers['if-none-match']?.includes(etag)) {
      if (file.body instanceof Readable) file.body.destroy();
      return reply.code(304).send();
    }
  }
  return reply.type(file.type).send(file.body);
}
