import type { BookingEntry } from '@tresse/contract/bookings/schemas';
import type * as v from 'valibot';

import { notFound } from '../../platform/refusal';
import { inTransaction, type Call } from '../../platform/scope';
import { eitherBlocks } from '../accounts/blocked';
import { requireEnterable, requireQuarterHour } from './free-start';
import { notedHome } from './home-visit';
import { bookingExists, insertBooking } from './insert';
import { lockDiary } from './lock';
import { findOwnService, requireQuote } from './offer';
import type { ShownBooking } from './present';
import { findBooking } from './queries';

type Entry = v.InferOutput<typeof BookingEntry>;

/** A visit that the provider writes in her own diary: at any time, so long as it overlaps no other. */
export function enterBooking(call: Call, entry: Entry): Promise<ShownBooking> {
  return inTransaction(call, async (call) => {
    const service = await findOwnService(call, entry.serviceId);
    const provider = await lockDiary(call, call.caller.id);
    if (await bookingExists(call, entry.id)) return findBooking(call, entry.id);

    const startAt = new Date(entry.startAt);
    requireQuarterHour(startAt);
    const quote = await requireQuote(call, service, provider, entry);
    const durationMin = entry.durationMin ?? quote.durationMin;
    requireEnterable(durationMin);
    await insertBooking(call, {
      ...entry,
      beginning: 'entered',
      clientId: await reachableAccount(call, entry.bookEntryId),
      provider,
      service,
      quote: { ...quote, priceCents: entry.priceCents ?? quote.priceCents, durationMin },
      startAt,
      home: entry.place === 'client' ? await notedHome(call, entry) : null,
    });
    return findBooking(call, entry.id);
  });
}

/** The account behind an entry of her book, unless it may no longer hear from her. */
async function reachableAccount({ caller, db }: Call, bookEntryId: string): Promise<string | null> {
  const { id } = await db
    .selectFrom('bookEntries')
    .leftJoin('users', (join) =>
      join
        .onRef('users.id', '=', 'bookEntries.userId')
        .on('users.suspendedAt', 'is', null)
        .on('users.deletedAt', 'is', null)
        .on((eb) => eb.not(eitherBlocks('users.id', 'bookEntries.providerId'))),
    )
    .select('users.id')
    .where('bookEntries.id', '=', bookEntryId)
    .where('bookEntries.providerId', '=', caller.id)
    .executeTakeFirstOrThrow(notFound);
  return id;
}
