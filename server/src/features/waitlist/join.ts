import { randomUUID } from 'node:crypto';

import { instantAt } from '@tresse/contract/time/zones';
import { MAX_WAITS, type WaitRequest } from '@tresse/contract/waitlist/schemas';

import { notFound, Refusal, requireRoom } from '../../platform/refusal';
import { inTransaction, type Call } from '../../platform/scope';
import { eitherBlocks } from '../accounts/blocked';
import { listSlots } from '../availability/slots';
import { lockAccount, lockDiary } from '../bookings/lock';
import { findService, requireBookablePlace, requireQuote } from '../bookings/offer';
import { openWaits } from './queries';

/** Joining again for the same service and day replaces the options. */
export function joinWaitlist(call: Call, request: WaitRequest): Promise<{ id: string }> {
  return inTransaction(call, async (call) => {
    const { caller, db, now } = call;
    const { serviceId, date, place } = request;
    const service = await findService(call, serviceId);
    const { providerId } = service;
    if ((await lockAccount(call, caller.id)).deletedAt) throw new Refusal('signed_out');
    const provider = await lockDiary(call, providerId);
    await requireBookablePlace(call, provider, place);

    const variantId = request.variantId ?? undefined;
    const search = { ...request, variantId, id: providerId, from: date, to: date };
    const { days } = await listSlots(call, search);
    const { addOns, extras } = await requireQuote(call, service, provider, request);
    if (!days[0]?.full) throw new Refusal('not_possible');

    const waits = await openWaits(call, { clientId: caller.id });
    const others = waits.filter((wait) => wait.serviceId !== serviceId || wait.date !== date);
    requireRoom(others.length + 1, MAX_WAITS);

    const dayStart = new Date(instantAt(date, '00:00', provider.timezone));
    const dayEnd = new Date(instantAt(date, '24:00', provider.timezone));
    const earlier = await db
      .selectFrom('bookings')
      .select('id')
      .where((eb) => eb.and({ clientId: caller.id, providerId }))
      .where('startAt', '>=', dayStart)
      .where('startAt', '<', dayEnd)
      .execute();
    const terms = {
      variantId: variantId ?? null,
      addOnIds: addOns.map(({ id }) => id),
      extraIds: extras.map(({ id }) => id),
      place,
      dayStart,
      dayEnd,
      earlierBookingIds: earlier.map(({ id }) => id),
      createdAt: now,
      hadRoom: false,
    };
    const { id, isBlocked } = await db
      .insertInto('waits')
      .values({ id: randomUUID(), clientId: caller.id, providerId, serviceId, date, ...terms })
      .onConflict((same) => same.columns(['clientId', 'serviceId', 'date']).doUpdateSet(terms))
      .returning(['id', eitherBlocks('waits.clientId', 'waits.providerId').as('isBlocked')])
      .executeTakeFirstOrThrow();
    if (isBlocked) throw new Refusal('blocked');
    return { id };
  });
}

export async function leaveWaitlist({ caller, db }: Call, { id }: { id: string }): Promise<void> {
  await db
    .deleteFrom('waits')
    .where('id', '=', id)
    .where('clientId', '=', caller.id)
    .returning('id')
    .executeTakeFirstOrThrow(notFound);
}
