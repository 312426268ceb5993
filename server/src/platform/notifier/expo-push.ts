import { Expo, type ExpoPushMessage, type ExpoPushReceipt } from 'expo-server-sdk';
import * as v from 'valibot';

import {
  outcomeOfStatus,
  UNREACHABLE,
  type Push,
  type PushAddress,
  type PushOutcome,
} from './push';

export type ExpoPush = Push<Extract<PushAddress, { service: 'expo' }>>;

/** Expo refuses a whole batch that mixes projects, and says which token belongs to which. */
const MixedProjects = v.object({
  code: v.literal('PUSH_TOO_MANY_EXPERIENCE_IDS'),
  details: v.record(v.string(), v.array(v.string())),
});
const HttpFailure = v.object({ statusCode: v.number() });

export async function sendToExpo(expo: Expo, pushes: ExpoPush[]): Promise<Map<Push, PushOutcome>> {
  const size = Expo.pushNotificationChunkSizeLimit;
  const batches = Array.from({ length: Math.ceil(pushes.length / size) }, (_, index) =>
    pushes.slice(index * size, (index + 1) * size),
  );
  return new Map((await Promise.all(batches.map((batch) => sendBatch(expo, batch)))).flat());
}

async function sendBatch(expo: Expo, batch: ExpoPush[]): Promise<[Push, PushOutcome][]> {
  try {
    const tickets = await expo.sendPushNotificationsAsync(batch.map(messageOf));
    return batch.map((push, index) => {
      const ticket = tickets[index];
      if (!ticket) return [push, UNREACHABLE];
      if (ticket.status === 'ok') return [push, { status: 'sent', ticketId: ticket.id }];
      return [push, outcomeOfReceipt(ticket)];
    });
  } catch (error) {
    const projects = v.is(MixedProjects, error) ? byProject(batch, error.details) : [];
    if (projects.length > 1) {
      return (await Promise.all(projects.map((part) => sendBatch(expo, part)))).flat();
    }
    const outcome = v.is(HttpFailure, error) ? outcomeOfStatus(error.statusCode) : UNREACHABLE;
    return batch.map((push) => [push, outcome]);
  }
}

function byProject(batch: ExpoPush[], tokensByProject: Record<string, string[]>): ExpoPush[][] {
  const projects = Object.values(tokensByProject);
  const parts = new Map<number, ExpoPush[]>();
  for (const push of batch) {
    const project = projects.findIndex((tokens) => tokens.includes(push.to.token));
    parts.set(project, [...(parts.get(project) ?? []), push]);
  }
  return [...parts.values()];
}

function messageOf(push: ExpoPush): ExpoPushMessage {
  return {
    to: push.to.token,
    title: push.title,
    body: push.body,
    data: { path: push.path, notificationId: push.notificationId },
    channelId: push.channel,
    tag: push.tag,
    // For an Android phone that is off, Firebase keeps only four pushes that have such a key.
    collapseId: push.to.isIos ? push.tag : undefined,
    ttl: push.ttlSeconds,
    sound: 'default',
    priority: 'high',
  };
}

/** A ticket whose receipt is not ready yet is left out. */
export async function readExpoReceipts(
  expo: Expo,
  ticketIds: string[],
): Promise<Map<string, PushOutcome>> {
  const outcomes = new Map<string, PushOutcome>();
  for (const ids of expo.chunkPushNotificationReceiptIds(ticketIds)) {
    const receipts = await expo.getPushNotificationReceiptsAsync(ids);
    for (const [id, receipt] of Object.entries(receipts)) {
      outcomes.set(id, outcomeOfReceipt(receipt));
    }
  }
  return outcomes;
}

function outcomeOfReceipt(receipt: ExpoPushReceipt): PushOutcome {
  if (receipt.status === 'ok') return { status: 'sent' };
  const reason = receipt.details?.error ?? 'unknown';
  if (reason === 'DeviceNotRegistered') return { status: 'gone' };
  const mayPass = ['MessageRateExceeded', 'ExpoError', 'ProviderError'].includes(reason);
  return { status: mayPass ? 'retry' : 'refused', reason };
}
