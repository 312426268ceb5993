import { SECOND } from '@tresse/contract/durations';
import { Expo } from 'expo-server-sdk';
import { Agent, type Dispatcher } from 'undici';

import { readExpoReceipts, sendToExpo, type ExpoPush } from './expo-push';
import type { Push, PushOutcome } from './push';
import { sendWebPush, type VapidDetails, type WebPush } from './web-push';

export interface Notifier {
  /** Never rejects: each push has its own outcome. */
  push: (pushes: Push[], vapid: VapidDetails) => Promise<Map<Push, PushOutcome>>;
  /** By ticket id. One whose receipt is not ready is left out. */
  receipts: (ticketIds: string[]) => Promise<Map<string, PushOutcome>>;
}

interface NotifierSettings {
  expoAccessToken?: string;
  /** Receives every push request in the services' place, as `/HOST/PATH`. */
  pushRelayUrl?: string;
}

const TIMEOUT = 10 * SECOND;

export function createNotifier({ expoAccessToken, pushRelayUrl }: NotifierSettings): Notifier {
  const agent = new Agent({
    connectTimeout: TIMEOUT,
    headersTimeout: TIMEOUT,
    bodyTimeout: TIMEOUT,
  });
  const dispatcher = pushRelayUrl ? agent.compose(relayingTo(pushRelayUrl)) : agent;
  const expo = new Expo({ accessToken: expoAccessToken, httpAgent: dispatcher });
  return {
    async push(pushes, vapid) {
      const toPhones = pushes.filter((push): push is ExpoPush => push.to.service === 'expo');
      const toBrowsers = pushes.filter((push): push is WebPush => push.to.service === 'web');
      const [phones, ...browsers] = await Promise.all([
        sendToExpo(expo, toPhones),
        ...toBrowsers.map(
          async (push) => [push, await sendWebPush(dispatcher, vapid, push)] as const,
        ),
      ]);
      return new Map([...phones, ...browsers]);
    },
    receipts: (ticketIds) => readExpoReceipts(expo, ticketIds),
  };
}

function relayingTo(relayUrl: string): Dispatcher.DispatcherComposeInterceptor {
  const relay = new URL(relayUrl);
  return (dispatch) => (request, handler) => {
    const { host } = new URL(String(request.origin));
    return dispatch({ ...request, origin: relay.origin, path: `/${host}${request.path}` }, handler);
  };
}
