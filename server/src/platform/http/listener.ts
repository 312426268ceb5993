import { once } from 'node:events';
import { createServer, type RequestListener, type Server } from 'node:http';
import { isIPv6, type AddressInfo } from 'node:net';

import { StartupError } from '../startup-error';

/** How long requests under way get to finish when the server stops. */
const DRAIN_MS = 10_000;

const STARTING = JSON.stringify({
  error: { code: 'unavailable', message: 'The server is starting.' },
});

export interface Listener {
  server: Server;
  url: string;
  /** Until this is called, every request gets a 503. */
  serve: (handler: RequestListener) => void;
  close: () => Promise<void>;
}

/** Takes the port before anything slow is done, so that a clash is reported at once. */
export async function listen(host: string, port: number): Promise<Listener> {
  let handle: RequestListener = (_request, response) => {
    response
      .writeHead(503, { 'content-type': 'application/json', 'retry-after': '1' })
      .end(STARTING);
  };
  const server = createServer((request, response) => handle(request, response));
  // Longer than the minute for which proxies keep a connection, or they would reuse a closed one.
  server.keepAliveTimeout = 72_000;

  await once(server.listen(port, host), 'listening').catch((error: NodeJS.ErrnoException) => {
    throw new StartupError(
      error.code === 'EADDRINUSE'
        ? `Port ${port} is already in use. Stop what is using it, or choose another port.`
        : `Cannot listen on ${host}, port ${port}: ${error.message}`,
    );
  });

  return {
    server,
    url: `http://${reachableHost(host)}:${(server.address() as AddressInfo).port}`,
    serve: (handler) => (handle = handler),
    async close() {
      const idle = setInterval(() => server.closeIdleConnections(), 50);
      const deadline = setTimeout(() => server.closeAllConnections(), DRAIN_MS);
      await once(server.close(), 'close');
      clearInterval(idle);
      clearTimeout(deadline);
    },
  };
}

function reachableHost(host: string): string {
  if (host === '0.0.0.0' || host === '::') return '127.0.0.1';
  return isIPv6(host) ? `[${host}]` : host;
}
