import { API_PREFIX } from '@tresse/contract/endpoint';
import { SOCKET_PATH, type SocketEvent } from '@tresse/contract/socket-events';
import { WebSocket } from 'ws';

export interface OpenSocket {
  socket: WebSocket;
  /** Heartbeats aside. */
  events: SocketEvent[];
  closed: Promise<number>;
}

/** Resolves once the server has said that it is ready, and rejects if it refuses or closes. */
export async function openSocket(
  url: string,
  headers: Record<string, string>,
): Promise<OpenSocket> {
  const socket = new WebSocket(url + API_PREFIX + SOCKET_PATH, { headers });
  const events: SocketEvent[] = [];
  const closed = new Promise<number>((resolve) => socket.on('close', resolve));
  socket.on('message', (data) => {
    const event = JSON.parse(String(data)) as SocketEvent;
    if (event.type !== 'heartbeat') events.push(event);
  });
  await new Promise((resolve, reject) => {
    socket.once('message', resolve).on('error', reject);
    void closed.then((code) => reject(new Error(`The socket closed with ${code}`)));
  });
  return { socket, events, closed };
}

export const bearer = ({ token }: { token: string }): Record<string, string> => ({
  authorization: `Bearer ${token}`,
});
