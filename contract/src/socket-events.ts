import * as v from 'valibot';

import { SECOND } from './durations';
import { TOPICS } from './topics';

/** Under `API_PREFIX`. It takes the same cookie or `Authorization` header as any other call. */
export const SOCKET_PATH = '/socket';

export const HEARTBEAT_INTERVAL = 25 * SECOND;

/** The close code of a socket whose session is over. After any other, connect again. */
export const SESSION_ENDED = 4401;

/**
 * All that the server sends; the app sends nothing. An event only says what to fetch, so who may
 * read what is decided in one place, and a lost event loses nothing.
 */
export const SocketEvent = v.variant('type', [
  /** The first event. Nothing that happens after it is missed while the socket stays open. */
  v.object({ type: v.literal('ready') }),
  /** Browsers do not show pings to a page, which could not tell a quiet link from a dead one. */
  v.object({ type: v.literal('heartbeat') }),
  v.object({ type: v.literal('changed'), topics: v.array(v.picklist(TOPICS)) }),
]);
export type SocketEvent = v.InferOutput<typeof SocketEvent>;
