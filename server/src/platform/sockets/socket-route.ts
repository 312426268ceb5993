import websocket from '@fastify/websocket';
import { MINUTE } from '@tresse/contract/durations';
import { API_PREFIX } from '@tresse/contract/endpoint';
import { SOCKET_PATH } from '@tresse/contract/socket-events';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import type { Pool } from 'pg';

import { Hub, TRY_AGAIN_LATER } from './hub';
import { listen } from './listener';

type Holder = Parameters<Hub['add']>[1];

interface SocketOptions {
  pool: Pool;
  /** Refuses a stranger, and a cookie sent from another site: browsers apply no CORS to sockets. */
  authenticate: (request: FastifyRequest) => Promise<Holder>;
  /** Those of these sessions that have not ended. */
  liveSessions: (sessionIds: string[]) => Promise<string[]>;
}

/** The app sends nothing, so this only has to fit the protocol's own frames. */
const MAX_FRAME_BYTES = 256;

export async function socketRoute(app: FastifyInstance, options: SocketOptions): Promise<void> {
  const hub = new Hub();
  const listener = await listen(options.pool, {
    onAnnouncement: (announcement) => hub.hear(announcement),
    onLost(err) {
      app.log.warn({ err }, 'lost the connection that hears announcements');
      // An open socket promises that nothing is missed. The apps poll, reconnect and refetch.
      hub.dropAll();
    },
  });

  // A deleted session is announced, but nothing announces one that simply runs out.
  async function closeExpired(): Promise<void> {
    const sessionIds = hub.sessionIds();
    if (sessionIds.length === 0) return;
    const live = new Set(await options.liveSessions(sessionIds));
    for (const id of sessionIds) if (!live.has(id)) hub.hear({ endedSessionId: id });
  }
  const expiry = setInterval(() => {
    closeExpired().catch((err: unknown) => app.log.warn({ err }, 'could not check sessions'));
  }, MINUTE);

  app.addHook('preClose', async () => {
    clearInterval(expiry);
    hub.dropAll();
    await listener.stop();
  });

  await app.register(websocket, {
    options: { maxPayload: MAX_FRAME_BYTES },
    errorHandler: (_error, socket) => socket.terminate(),
  });

  const holders = new WeakMap<FastifyRequest, Holder>();
  app.get(
    API_PREFIX + SOCKET_PATH,
    {
      websocket: true,
      async onRequest(request) {
        holders.set(request, await options.authenticate(request));
      },
    },
    (socket, request) => {
      const holder = holders.get(request);
      if (holder && listener.isListening()) hub.add(socket, holder);
      else socket.close(TRY_AGAIN_LATER);
    },
  );
}
