import { SECOND } from '@tresse/contract/durations';
import { API_PREFIX } from '@tresse/contract/endpoint';
import {
  HEARTBEAT_INTERVAL,
  SESSION_ENDED,
  SOCKET_PATH,
  SocketEvent,
} from '@tresse/contract/socket-events';
import * as v from 'valibot';

import { serverAddress } from '../api/server-address';
import { authHeaders } from '../session/credentials';

const FIRST_WAIT = SECOND;
const LONGEST_WAIT = 30 * SECOND;
const LONGEST_SILENCE = HEARTBEAT_INTERVAL + 10 * SECOND;

const Frame = v.pipe(v.string(), v.parseJson(), SocketEvent);

/** React Native takes headers as a third argument. A browser ignores it and sends its cookie. */
type SocketWithHeaders = new (url: string, protocols: undefined, options: object) => WebSocket;

interface Handlers {
  onEvent: (event: SocketEvent) => void;
  onDown: (reason: 'session_ended' | 'lost') => void;
}

/** Opens the socket, and opens it again whenever it closes or falls silent, until it is stopped. */
export function keepConnected({ onEvent, onDown }: Handlers): () => void {
  let socket: WebSocket | undefined;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let wait = FIRST_WAIT;

  function after(delay: number, action: () => void): void {
    clearTimeout(timer);
    timer = setTimeout(action, delay);
  }

  function open(): void {
    const url = serverAddress().replace(/^http/, 'ws') + API_PREFIX + SOCKET_PATH;
    socket = new (WebSocket as unknown as SocketWithHeaders)(url, undefined, {
      headers: authHeaders(),
    });
    after(LONGEST_SILENCE, reopen);
    socket.onclose = ({ code }) => reopen(code);
    socket.onmessage = ({ data }) => {
      after(LONGEST_SILENCE, reopen);
      // A newer server may send events that this version does not know.
      const frame = v.safeParse(Frame, data);
      if (!frame.success) return;
      if (frame.output.type === 'heartbeat') wait = FIRST_WAIT;
      onEvent(frame.output);
    };
  }

  function close(): void {
    clearTimeout(timer);
    if (!socket) return;
    const closing = socket;
    socket = undefined;
    closing.onclose = closing.onmessage = null;
    // Android ignores `close` while it connects, and would leave this socket open for good.
    closing.onopen = () => closing.close();
    closing.close();
  }

  function reopen(code?: number): void {
    close();
    // Spread out, so that a server that restarts is not met by every device at once.
    after(wait * (0.5 + Math.random()), open);
    wait = Math.min(wait * 2, LONGEST_WAIT);
    onDown(code === SESSION_ENDED ? 'session_ended' : 'lost');
  }

  open();
  return close;
}
