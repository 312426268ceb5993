import { pino, type Logger } from 'pino';

import type { Settings } from './config';

export type Log = Logger;

/** One JSON object a line, on standard output. */
export function createLog({ logLevel }: Settings): Log {
  return pino({
    level: logLevel,
    timestamp: pino.stdTimeFunctions.isoTime,
    formatters: { level: (level) => ({ level }) },
    // Fastify's own serialiser for `req` would log the URL.
    serializers: { err: describeError, req: () => undefined },
  });
}

/** Not every property: a database error's `detail` quotes the row, street and message included. */
function describeError(error: unknown): unknown {
  if (!(error instanceof Error)) return String(error);
  return {
    type: error.constructor.name,
    message: error.message,
    code: 'code' in error ? error.code : undefined,
    stack: error.stack,
    cause: error.cause === undefined ? undefined : describeError(error.cause),
  };
}
