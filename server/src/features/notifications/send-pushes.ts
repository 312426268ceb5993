import { SECOND } from '@tresse/contract/durations';
import { sql } from 'kysely';

import type { Push, PushOutcome } from '../../platform/notifier/push';
import { inTransaction, type Scope } from '../../platform/scope';
import { devicesOf, forgetDevices, type PushDevice } from './devices';
import type { Described } from './queries';
import { drain, expiryOf, finish, passToMail, retry } from './queue';
import { keepTickets } from './receipts';
import { vapidDetails } from './web-push-key';
import { wordingOf } from './wording';

/** A push has 4,096 bytes in all, and a lock screen shows far less. */
const MAX_BODY_LENGTH = 600;

/** About five minutes of retries. Booking news that has reached no device by then goes by mail. */
const TRIES_BEFORE_MAIL = 7;

interface Attempt {
  row: Described;
  device: PushDevice;
  outcome: PushOutcome | undefined;
}

/** Every notification starts here. One that no device took goes on to the mail. */
export function sendPushes(scope: Scope): Promise<void> {
  return drain(scope, { byMail: false, batchSize: 200 }, async (rows) => {
    const attempts = await attempt(scope, rows);
    await inTransaction(scope, (scope) => record(scope, rows, attempts));
  });
}

async function attempt(scope: Scope, rows: Described[]): Promise<Attempt[]> {
  const devices = await devicesOf(
    scope,
    rows.map(({ userId }) => userId),
  );
  const planned = rows.flatMap((row) =>
    devices
      .filter((device) => device.userId === row.userId && !row.pushedTo.includes(device.id))
      .map((device) => ({ row, device, push: pushOf(row, device, scope.now) })),
  );
  if (planned.length === 0) return [];
  const pushes = planned.map(({ push }) => push);
  const outcomes = await scope.notifier.push(pushes, await vapidDetails(scope));
  return planned.map(({ row, device, push }) => ({ row, device, outcome: outcomes.get(push) }));
}

function pushOf(row: Described, device: PushDevice, now: Date): Push {
  const { title, body, path, channel } = wordingOf(row, now);
  const characters = [...body];
  return {
    to: device.address,
    title,
    body:
      characters.length > MAX_BODY_LENGTH
        ? `${characters.slice(0, MAX_BODY_LENGTH).join('')}…`
        : body,
    path,
    channel,
    notificationId: row.id,
    tag: row.threadId ?? String(row.id),
    ttlSeconds: Math.ceil((+expiryOf(row) - +now) / SECOND),
  };
}

async function record(scope: Scope, rows: Described[], attempts: Attempt[]): Promise<void> {
  for (const { row, device, outcome } of attempts) {
    if (!outcome || !('reason' in outcome)) continue;
    const failure = { notificationId: row.id, service: device.address.service, ...outcome };
    scope.log.warn(failure, 'a push was not sent');
  }
  const having = (status: PushOutcome['status']): Attempt[] =>
    attempts.filter(({ outcome }) => outcome?.status === status);

  const sent = having('sent').map(({ row, device, outcome }) => ({
    notificationId: row.id,
    deviceId: device.id,
    ticketId: outcome?.status === 'sent' ? outcome.ticketId : undefined,
  }));
  await markPushed(scope, sent);
  await keepTickets(scope, sent);
  await forgetDevices(
    scope,
    having('gone').map(({ device }) => device.id),
  );

  const failed = new Set(having('retry').map(({ row }) => row));
  const reached = new Set(having('sent').map(({ row }) => row));
  const next = new Map([retry, passToMail, finish].map((step) => [step, [] as Described[]]));
  for (const row of rows) {
    const needsMail =
      !reached.has(row) && row.pushedTo.length === 0 && wordingOf(row, scope.now).mailed;
    const mayRetry = failed.has(row) && !(needsMail && row.attempts >= TRIES_BEFORE_MAIL);
    next.get(mayRetry ? retry : needsMail ? passToMail : finish)?.push(row);
  }
  for (const [step, rows] of next) await step(scope, rows);
}

async function markPushed(
  { db }: Scope,
  sent: { notificationId: number; deviceId: string }[],
): Promise<void> {
  if (sent.length === 0) return;
  await sql`
    update notifications set pushed_to = pushed_to || sent.device_ids
    from (
      select "notificationId" as id, array_agg("deviceId") as device_ids
      from json_to_recordset(${JSON.stringify(sent)}) as sent("notificationId" bigint, "deviceId" uuid)
      group by 1
    ) as sent
    where notifications.id = sent.id
  `.execute(db);
}
