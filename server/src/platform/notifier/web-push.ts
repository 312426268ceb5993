import type { WebPushPayload } from '@tresse/contract/notifications/devices';
import { request, type Dispatcher } from 'undici';
import { generateRequestDetails } from 'web-push';

import {
  outcomeOfStatus,
  UNREACHABLE,
  type Push,
  type PushAddress,
  type PushOutcome,
} from './push';

export type WebPush = Push<Extract<PushAddress, { service: 'web' }>>;

export interface VapidDetails {
  subject: string;
  publicKey: string;
  privateKey: string;
}

/** The library encrypts and signs. The request is ours, and follows no redirect. */
export async function sendWebPush(
  dispatcher: Dispatcher,
  vapidDetails: VapidDetails,
  { to, title, body, path, notificationId, tag, ttlSeconds }: WebPush,
): Promise<PushOutcome> {
  const payload: WebPushPayload = { title, body, path, notificationId, tag };
  let details;
  try {
    details = generateRequestDetails(to, JSON.stringify(payload), {
      vapidDetails,
      TTL: ttlSeconds,
      urgency: 'high',
    });
  } catch {
    return { status: 'refused', reason: 'unusable keys' };
  }
  try {
    const response = await request(to.endpoint, {
      dispatcher,
      method: 'POST',
      headers: Object.entries(details.headers).flat().map(String),
      body: details.body,
    });
    await response.body.dump();
    if (response.statusCode < 300) return { status: 'sent' };
    if (response.statusCode === 404 || response.statusCode === 410) return { status: 'gone' };
    return outcomeOfStatus(response.statusCode);
  } catch {
    return UNREACHABLE;
  }
}
