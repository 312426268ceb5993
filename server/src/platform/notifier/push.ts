import type { PushChannel } from '@tresse/contract/notifications/devices';

export type PushAddress =
  | { service: 'expo'; token: string; isIos: boolean }
  | { service: 'web'; endpoint: string; keys: { p256dh: string; auth: string } };

export interface Push<Address extends PushAddress = PushAddress> {
  to: Address;
  title: string;
  body: string;
  /** The screen that a tap opens. */
  path: string;
  /** Marked as read by a tap. */
  notificationId: number;
  channel: PushChannel;
  /** A push replaces an earlier one with the same tag, so a repeated try shows once. */
  tag: string;
  /** How long the push service may hold it for a device that is off. */
  ttlSeconds: number;
}

export type PushOutcome =
  /** An Expo ticket is later exchanged for a receipt. */
  | { status: 'sent'; ticketId?: string }
  /** The address will never work again. */
  | { status: 'gone' }
  /** `reason` is a code that is safe to log: services repeat the token in their messages. */
  | { status: 'retry' | 'refused'; reason: string };

export function outcomeOfStatus(status: number): PushOutcome {
  const mayPass = status === 408 || status === 429 || status >= 500;
  return { status: mayPass ? 'retry' : 'refused', reason: `HTTP ${status}` };
}

export const UNREACHABLE: PushOutcome = { status: 'retry', reason: 'unreachable' };
