import { createPublicKey, randomUUID, verify } from 'node:crypto';
import { once } from 'node:events';
import { createServer, type IncomingMessage } from 'node:http';
import type { AddressInfo } from 'node:net';
import { buffer } from 'node:stream/consumers';
import { gunzipSync } from 'node:zlib';

import type { Device, WebPushPayload } from '@tresse/contract/notifications/devices';
import type { ExpoPushErrorReceipt, ExpoPushMessage } from 'expo-server-sdk';

import { BrowserSubscription } from './browser-subscription';

type ExpoError = NonNullable<ExpoPushErrorReceipt['details']>['error'];
type Reply = [status: number, body?: unknown];

export interface Phone {
  device: Device;
  received: ExpoPushMessage[];
  project: string;
  ticketError?: ExpoError;
  receiptError?: ExpoError;
}

export interface Browser {
  device: Device;
  received: (WebPushPayload & { ttl: number; signedBy: string })[];
  /** Answered instead of taking the push. */
  failWith?: number;
}

/** Expo's push API and a Web Push service on loopback, for a server's `PUSH_RELAY_URL`. */
export class PushServices {
  /** Answered to every Expo request while set. */
  expoFailsWith?: number;
  /** The size of each batch that Expo accepted. */
  readonly batches: number[] = [];

  readonly #phones = new Map<string, Phone>();
  readonly #browsers = new Map<string, Browser & { subscription: BrowserSubscription }>();
  readonly #tickets = new Map<string, { error: ExpoError }>();
  readonly #server = createServer((request, response) => {
    void this.#answer(request)
      .catch((): Reply => [400])
      .then(([status, body]) => response.writeHead(status).end(JSON.stringify(body ?? {})));
  });

  /** Resolves to the address to relay to. */
  async start(): Promise<string> {
    await once(this.#server.listen(0, '127.0.0.1'), 'listening');
    return `http://127.0.0.1:${(this.#server.address() as AddressInfo).port}`;
  }

  stop(): void {
    this.#server.close();
    this.#server.closeAllConnections();
  }

  phone(project = '@tresse/tresse'): Phone {
    const token = `ExponentPushToken[${randomUUID()}]`;
    const phone: Phone = { device: { platform: 'android', token }, received: [], project };
    this.#phones.set(token, phone);
    return phone;
  }

  browser(): Browser {
    const subscription = new BrowserSubscription();
    const token = `https://fcm.googleapis.com/wp/${randomUUID()}`;
    const device: Device = { platform: 'web', token, keys: subscription.keys };
    const browser = { device, received: [], subscription };
    this.#browsers.set(token, browser);
    return browser;
  }

  async #answer(request: IncomingMessage): Promise<Reply> {
    const url = `https:/${request.url}`;
    const body = await buffer(request);
    if (!url.startsWith('https://exp.host/')) return this.#webPush(url, request, body);
    if (this.expoFailsWith) return [this.expoFailsWith];

    const plain = request.headers['content-encoding'] === 'gzip' ? gunzipSync(body) : body;
    const json: unknown = JSON.parse(plain.toString());
    if (url.endsWith('/--/api/v2/push/send')) return this.#send(json as ExpoPushMessage[]);
    if (url.endsWith('/--/api/v2/push/getReceipts')) return this.#receipts(json as { ids: [] });
    return [404];
  }

  #send(messages: ExpoPushMessage[]): Reply {
    if (messages.length > 100) return expoRefusal('PUSH_TOO_MANY_NOTIFICATIONS');
    const tokensByProject: Record<string, string[]> = {};
    for (const token of messages.map(({ to }) => String(to))) {
      (tokensByProject[this.#phones.get(token)?.project ?? '@tresse/tresse'] ??= []).push(token);
    }
    if (Object.keys(tokensByProject).length > 1) {
      return expoRefusal('PUSH_TOO_MANY_EXPERIENCE_IDS', tokensByProject);
    }

    this.batches.push(messages.length);
    const tickets = messages.map((message) => {
      const phone = this.#phones.get(String(message.to));
      if (!phone) return expoError('DeviceNotRegistered');
      if (phone.ticketError) return expoError(phone.ticketError);
      if (Buffer.byteLength(JSON.stringify(message)) > 4096) return expoError('MessageTooBig');
      if (!phone.receiptError) phone.received.push(message);
      const id = randomUUID();
      this.#tickets.set(id, { error: phone.receiptError });
      return { status: 'ok', id };
    });
    return [200, { data: tickets }];
  }

  #receipts({ ids }: { ids: string[] }): Reply {
    if (ids.length > 1000) return expoRefusal('PUSH_TOO_MANY_RECEIPTS');
    const receipts = ids.flatMap((id) => {
      const ticket = this.#tickets.get(id);
      if (!ticket) return [];
      return [[id, ticket.error ? expoError(ticket.error) : { status: 'ok' }] as const];
    });
    return [200, { data: Object.fromEntries(receipts) }];
  }

  #webPush(endpoint: string, { headers }: IncomingMessage, body: Buffer): Reply {
    const browser = this.#browsers.get(endpoint);
    if (!browser) return [404];
    if (browser.failWith) return [browser.failWith];
    const signedBy = vapidSigner(headers.authorization, new URL(endpoint).origin);
    if (!signedBy) return [403];
    if (headers['content-encoding'] !== 'aes128gcm' || !headers.ttl) return [400];
    if (body.length > 4096) return [413];
    const payload = JSON.parse(browser.subscription.decrypt(body)) as WebPushPayload;
    browser.received.push({ ...payload, ttl: Number(headers.ttl), signedBy });
    return [201];
  }
}

const expoError = (error: ExpoError) => ({ status: 'error', message: error, details: { error } });

const expoRefusal = (code: string, details?: unknown): Reply => [
  400,
  { errors: [{ code, message: code, details }] },
];

/** The public key of a valid RFC 8292 header. */
function vapidSigner(authorization = '', audience: string): string | undefined {
  const [, signed = '', claims = '', signature = '', publicKey = ''] =
    /^vapid t=([\w-]+\.([\w-]+))\.([\w-]+), k=([\w-]+)$/.exec(authorization) ?? [];
  const point = Buffer.from(publicKey, 'base64url');
  const [x, y] = [1, 33].map((from) => point.subarray(from, from + 32).toString('base64url'));
  const key = createPublicKey({ format: 'jwk', key: { kty: 'EC', crv: 'P-256', x, y } });
  const isSigned = verify(
    'sha256',
    Buffer.from(signed),
    { key, dsaEncoding: 'ieee-p1363' },
    Buffer.from(signature, 'base64url'),
  );
  const { aud } = JSON.parse(Buffer.from(claims, 'base64url').toString()) as { aud: string };
  return isSigned && aud === audience ? publicKey : undefined;
}
