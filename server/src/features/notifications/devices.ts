import { randomUUID } from 'node:crypto';

import type { Device } from '@tresse/contract/notifications/devices';

import type { PushAddress } from '../../platform/notifier/push';
import { inTransaction, type Call, type Scope } from '../../platform/scope';

export interface PushDevice {
  id: string;
  userId: string;
  address: PushAddress;
}

/** A token belongs to whoever signed in last on its device, even if the one before never left. */
export function registerDevice(call: Call, { platform, token, keys }: Device): Promise<void> {
  return inTransaction(call, async ({ db, caller, now }) => {
    // Two registrations of one session take turns.
    await db
      .selectFrom('sessions')
      .select('id')
      .where('id', '=', caller.sessionId)
      .forNoKeyUpdate()
      .execute();
    await db
      .deleteFrom('devices')
      .where('sessionId', '=', caller.sessionId)
      .where('token', '<>', token)
      .execute();
    const registration = {
      sessionId: caller.sessionId,
      userId: caller.id,
      platform,
      p256dh: keys?.p256dh ?? null,
      auth: keys?.auth ?? null,
      updatedAt: now,
    };
    await db
      .insertInto('devices')
      .values({ id: randomUUID(), token, ...registration })
      .onConflict((conflict) => conflict.column('token').doUpdateSet(registration))
      .execute();
  });
}

export async function unregisterDevice({ db, caller }: Call): Promise<void> {
  await db.deleteFrom('devices').where('sessionId', '=', caller.sessionId).execute();
}

export async function devicesOf({ db, now }: Scope, userIds: string[]): Promise<PushDevice[]> {
  const devices = await db
    .selectFrom('devices')
    .innerJoin('sessions', 'sessions.id', 'devices.sessionId')
    .select(['devices.id', 'devices.userId', 'devices.token', 'devices.p256dh', 'devices.auth'])
    .select('devices.platform')
    .where('devices.userId', 'in', userIds)
    .where('sessions.expiresAt', '>', now)
    .execute();
  return devices.map(({ id, userId, token, p256dh, auth, platform }) => ({
    id,
    userId,
    address:
      p256dh && auth
        ? { service: 'web', endpoint: token, keys: { p256dh, auth } }
        : { service: 'expo', token, isIos: platform === 'ios' },
  }));
}

export async function forgetDevices({ db }: Scope, ids: string[]): Promise<void> {
  if (ids.length > 0) await db.deleteFrom('devices').where('id', 'in', ids).execute();
}
