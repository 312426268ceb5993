import type { Scope } from '../../platform/scope';

type Which = { providerId: string } & ({ clientId: string } | { bookEntryId: string });

/** Puts a provider's bookings under an entry of her client book. Her diary must be locked. */
export async function fileBookings({ db }: Scope, which: Which, entryId: string): Promise<void> {
  await db
    .updateTable('bookings')
    .set({ bookEntryId: entryId })
    .where((eb) => eb.and(which))
    .execute();
}
