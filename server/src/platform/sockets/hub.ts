import {
  HEARTBEAT_INTERVAL,
  SESSION_ENDED,
  type SocketEvent,
} from '@tresse/contract/socket-events';
import type { WebSocket } from 'ws';

import type { Announcement } from './announce';

export const TRY_AGAIN_LATER = 1013;
const UNSUPPORTED_DATA = 1003;

const MAX_SOCKETS_PER_USER = 20;
/** Hundreds of events: a reader this far behind does better to reconnect and refetch. */
const MAX_UNSENT_BYTES = 64 * 1024;

/** This process's open sockets, indexed so that an event costs the same however many there are. */
export class Hub {
  readonly #byUser = new Map<string, Set<WebSocket>>();
  readonly #bySession = new Map<string, Set<WebSocket>>();

  add(socket: WebSocket, caller: { id: string; sessionId: string }): void {
    if ((this.#byUser.get(caller.id)?.size ?? 0) >= MAX_SOCKETS_PER_USER) {
      socket.close(TRY_AGAIN_LATER);
      return;
    }
    fileUntilClosed(this.#byUser, caller.id, socket);
    fileUntilClosed(this.#bySession, caller.sessionId, socket);
    socket.on('message', () => socket.close(UNSUPPORTED_DATA));
    keepAlive(socket);
    send(socket, { type: 'ready' });
  }

  hear(announcement: Announcement): void {
    if ('endedSessionId' in announcement) {
      for (const socket of this.#bySession.get(announcement.endedSessionId) ?? []) {
        socket.close(SESSION_ENDED);
      }
      return;
    }
    const event: SocketEvent = { type: 'changed', topics: announcement.topics };
    for (const userId of announcement.userIds) {
      for (const socket of this.#byUser.get(userId) ?? []) send(socket, event);
    }
  }

  sessionIds(): string[] {
    return [...this.#bySession.keys()];
  }

  /** Without the closing handshake, for which a phone out of range would keep us waiting. */
  dropAll(): void {
    for (const sockets of this.#byUser.values()) for (const socket of sockets) socket.terminate();
  }
}

function fileUntilClosed(index: Map<string, Set<WebSocket>>, key: string, socket: WebSocket): void {
  const sockets = index.get(key) ?? new Set();
  index.set(key, sockets.add(socket));
  socket.once('close', () => {
    sockets.delete(socket);
    if (sockets.size === 0) index.delete(key);
  });
}

/** Each socket has its own timer, which spreads the beats instead of sending thousands at once. */
function keepAlive(socket: WebSocket): void {
  let answered = true;
  socket.on('pong', () => (answered = true));
  const timer = setInterval(() => {
    if (!answered) return socket.terminate();
    answered = false;
    socket.ping();
    send(socket, { type: 'heartbeat' });
  }, HEARTBEAT_INTERVAL);
  socket.once('close', () => clearInterval(timer));
}

function send(socket: WebSocket, event: SocketEvent): void {
  if (socket.bufferedAmount > MAX_UNSENT_BYTES) socket.terminate();
  else socket.send(JSON.stringify(event));
}
