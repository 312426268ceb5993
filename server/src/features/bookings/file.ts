import { prepared, type Param } from '../../platform/db/prepared';
import type { Scope } from '../../platform/scope';

type Which = { providerId: string } & ({ clientId: string } | { bookEntryId: string });

/** Puts a provider's bookings under an entry of her client book. Her diary must be locked. */
export async function fileBookings({ db }: Scope, which: Which, entryId: string): Promise<void> {
  if ('clientId' in which) await fileByClient(db, { ...which, entryId });
  else
    await db
      .updateTable('bookings')
      .set({ bookEntryId: entryId })
      .where((eb) => eb.and(which))
      .execute();
}

const fileByClient = prepared(
  (db, param: Param<Record<'providerId' | 'clientId' | 'entryId', string>>) =>
    db
      .updateTable('bookings')
      .set({ bookEntryId: param('entryId') })
      .where('providerId', '=', param('providerId'))
      .where('clientId', '=', param('clientId')),
);
