import type { Call } from '../../platform/scope';
import { requireListed } from '../providers/listing';

export async function addFavourite(call: Call, { id }: { id: string }): Promise<void> {
  const { caller, db, now } = call;
  await requireListed(call, id);
  await db
    .insertInto('favourites')
    .values({ clientId: caller.id, providerId: id, createdAt: now })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

export async function removeFavourite({ caller, db }: Call, { id }: { id: string }): Promise<void> {
  await db
    .deleteFrom('favourites')
    .where('clientId', '=', caller.id)
    .where('providerId', '=', id)
    .execute();
}

export async function listFavouriteIds({ caller, db }: Call): Promise<{ ids: string[] }> {
  const rows = await db
    .selectFrom('favourites')
    .select('providerId')
    .where('clientId', '=', caller.id)
    .execute();
  return { ids: rows.map(({ providerId }) => providerId) };
}
