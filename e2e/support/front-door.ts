import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';

interface FrontDoor {
  url: string;
  /** From now on the page carries this release's mark, and the service worker its version. */
  deploy: (release: string) => void;
  close: () => void;
}

/** A proxy for a visitor's reads, which can make the built web app look newly deployed. */
export async function frontDoor(serverUrl: string): Promise<FrontDoor> {
  let release: string | undefined;

  async function relay(path: string) {
    const answer = await fetch(serverUrl + path);
    const type = answer.headers.get('content-type') ?? '';
    let body: Buffer | string = Buffer.from(await answer.arrayBuffer());
    if (release && type.startsWith('text/html')) {
      body = body.toString().replace('<html', `<html data-release="${release}"`);
    }
    if (release && path === '/sw.js') {
      body = body
        .toString()
        .replace(/"tresse-shell-"(.*?)"[\da-f]{16}"/, `"tresse-shell-"$1"${release}"`);
    }
    const cacheControl = answer.headers.get('cache-control') ?? 'no-store';
    return { status: answer.status, body, type, cacheControl };
  }

  const proxy = createServer((request, response) => {
    relay(request.url ?? '/').then(
      ({ status, body, type, cacheControl }) =>
        response
          .writeHead(status, { 'content-type': type, 'cache-control': cacheControl })
          .end(body),
      () => response.destroy(),
    );
  });
  await once(proxy.listen(0, '127.0.0.1'), 'listening');
  return {
    url: `http://127.0.0.1:${(proxy.address() as AddressInfo).port}`,
    deploy: (name) => (release = name),
    close() {
      proxy.close();
      proxy.closeAllConnections();
    },
  };
}
