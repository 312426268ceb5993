import { setTimeout as wait } from 'node:timers/promises';

import { SECOND } from '@tresse/contract/durations';
import type { Pool, PoolClient, QueryConfig } from 'pg';

import { SOCKETS_CHANNEL, type Announcement } from './announce';

const RECONNECT_AFTER = SECOND;
const PROBE_EVERY = 15 * SECOND;

/** Listening twice changes nothing, so the same statement notices a link that died in silence. */
const LISTEN: QueryConfig & { query_timeout: number } = {
  text: `listen ${SOCKETS_CHANNEL}`,
  query_timeout: 15 * SECOND,
};

interface Handlers {
  onAnnouncement: (announcement: Announcement) => void;
  /** Announcements made from now until `isListening()` again are never heard. */
  onLost: (error: unknown) => void;
}

export interface Listener {
  isListening: () => boolean;
  stop: () => Promise<void>;
}

/** Holds one connection of the pool. Resolves after the first try, and keeps trying for ever. */
export async function listen(pool: Pool, handlers: Handlers): Promise<Listener> {
  const stopping = new AbortController();
  let isListening = false;
  let firstTryMade = (): void => undefined;
  const firstTry = new Promise<void>((resolve) => (firstTryMade = resolve));

  async function listenUntilLost(client: PoolClient): Promise<void> {
    const lost = new AbortController();
    const interrupt = (): void => lost.abort();
    stopping.signal.addEventListener('abort', interrupt);
    client.on('error', interrupt);
    client.on('notification', ({ channel, payload }) => {
      if (channel !== SOCKETS_CHANNEL || !payload) return;
      handlers.onAnnouncement(JSON.parse(payload) as Announcement);
    });
    try {
      while (!stopping.signal.aborted) {
        await client.query(LISTEN);
        isListening = true;
        firstTryMade();
        await wait(PROBE_EVERY, undefined, { signal: lost.signal });
      }
    } finally {
      stopping.signal.removeEventListener('abort', interrupt);
      client.release(true);
    }
  }

  async function keepListening(): Promise<void> {
    while (!stopping.signal.aborted) {
      await pool
        .connect()
        .then(listenUntilLost)
        .catch((error: unknown) => {
          if (isListening && !stopping.signal.aborted) handlers.onLost(error);
        });
      isListening = false;
      firstTryMade();
      await wait(RECONNECT_AFTER, undefined, { signal: stopping.signal }).catch(() => undefined);
    }
  }

  const running = keepListening();
  await firstTry;
  return {
    isListening: () => isListening,
    stop() {
      stopping.abort();
      return running;
    },
  };
}
