import { lapseOf } from '@tresse/contract/bookings/lifecycle';

import { prepared, type Param } from '../../platform/db/prepared';
import { notFound } from '../../platform/refusal';
import type { Call, Db, Scope } from '../../platform/scope';
import { lockProvider, type ProviderRow } from '../providers/lock';
import { applyStep } from './step';
import { belongsTo, storedBookings, type StoredBooking } from './stored';

const selectOverdue = prepared((db, param: Param<{ providerId: string; now: Date }>) =>
  storedBookings(db)
    .where('providerId', '=', param('providerId'))
    .where('deadlineAt', '<=', param('now')),
);

const lockedAccount = (db: Db, param: Param<{ userId: string }>) =>
  db
    .selectFrom('users')
    .select(['displayName', 'suspendedAt', 'deletedAt'])
    .where('id', '=', param('userId'))
    .forNoKeyUpdate();

const selectLockedAccount = prepared(lockedAccount);

/** What a new booking needs of its provider. */
const TERMS = [
  'userId',
  'mode',
  'lat',
  'lng',
  'travelRadiusKm',
  'travelMin',
  'pauseMin',
  'timezone',
  'currency',
  'homeVisitFeeCents',
  'confirmsReturningClients',
] as const;
export type Terms = Pick<ProviderRow, (typeof TERMS)[number]>;

/** The provider's row is locked as it leaves the join, and so after the account. */
const selectLockedParties = prepared((db, param: Param<{ userId: string; serviceId: string }>) =>
  db
    .selectFrom([lockedAccount(db, param).as('account'), 'providers'])
    .innerJoin('services', 'services.providerId', 'providers.userId')
    .selectAll('account')
    .select(TERMS)
    .where('services.id', '=', param('serviceId'))
    .forNoKeyUpdate('providers'),
);

/**
 * Every change to the status or time of a provider's bookings starts here or at `lockParties`, inside
 * a transaction: they then happen one at a time, and none sees a booking whose deadline has passed.
 */
export async function lockDiary(scope: Scope, providerId: string): Promise<ProviderRow> {
  const provider = await lockProvider(scope, providerId);
  await applyOverdue(scope, providerId);
  return provider;
}

/** Takes the steps that passed deadlines call for. The provider's row must be locked. */
export async function applyOverdue(scope: Scope, providerId: string): Promise<void> {
  const overdue = await selectOverdue(scope.db, { providerId, now: scope.now });
  for (const booking of overdue) {
    const lapse = lapseOf(booking, scope.now);
    if (lapse) await applyStep(scope, booking, 'system', lapse.step, { at: lapse.at });
  }
}

/**
 * The caller's account, then the provider of a service, in one round trip. Unlike `lockDiary`, it
 * leaves `applyOverdue` to the caller.
 */
export async function lockParties({ caller, db }: Call, serviceId: string) {
  const [parties] = await selectLockedParties(db, { userId: caller.id, serviceId });
  if (!parties) throw notFound();
  const { displayName, suspendedAt, deletedAt, ...provider } = parties;
  return { account: { displayName, suspendedAt, deletedAt }, provider };
}

/** One of the caller's own bookings, as it stands once its diary is locked. */
export async function lockOwnBooking(call: Call, id: string): Promise<StoredBooking> {
  return lockBooking(call, id, belongsTo(call.caller));
}

export async function lockBooking(
  scope: Scope,
  id: string,
  visible: ReturnType<typeof belongsTo> = (eb) => eb.lit(true),
): Promise<StoredBooking> {
  const { providerId } = await scope.db
    .selectFrom('bookings')
    .select('providerId')
    .where('id', '=', id)
    .where(visible)
    .executeTakeFirstOrThrow(notFound);
  await lockDiary(scope, providerId);
  return storedBookings(scope.db).where('id', '=', id).executeTakeFirstOrThrow();
}

/**
 * Keeps an account's bookings with different providers in single file. Take it before any diary, or
 * two transactions could wait for each other.
 */
export async function lockAccount({ db }: Scope, userId: string) {
  const [account] = await selectLockedAccount(db, { userId });
  if (!account) throw notFound();
  return account;
}
