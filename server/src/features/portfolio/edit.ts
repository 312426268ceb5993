import { randomUUID } from 'node:crypto';

import {
  MAX_PORTFOLIO_ITEMS,
  type OwnPortfolioItem,
  type PortfolioDetails,
} from '@tresse/contract/portfolio/schemas';
import { sql } from 'kysely';

import { notFound, requireRoom } from '../../platform/refusal';
import { inTransaction, type Call } from '../../platform/scope';
import { attachPhotos, releasePhotos } from '../photos/audience';
import { lockProvider } from '../providers/lock';
import { ownItem } from './queries';

/** Sending the same photo again returns its item, so a retry adds nothing. */
export function addItem(
  call: Call,
  item: PortfolioDetails & { photoId: string },
): Promise<OwnPortfolioItem> {
  return inTransaction(call, async (call) => {
    const items = await lockItems(call);
    const added = items.find(({ photoId }) => photoId === item.photoId);
    if (added) return ownItem(call, added.id);
    requireRoom(items.length + 1, MAX_PORTFOLIO_ITEMS);

    await checkOwnService(call, item.serviceId);
    await attachPhotos(call, [item.photoId], 'listing');
    const id = randomUUID();
    const position = (items.at(-1)?.position ?? -1) + 1;
    await call.db
      .insertInto('portfolioItems')
      .values({ ...item, id, providerId: call.caller.id, position })
      .execute();
    return ownItem(call, id);
  });
}

export async function describeItem(
  call: Call,
  { id, ...details }: PortfolioDetails & { id: string },
): Promise<OwnPortfolioItem> {
  await checkOwnService(call, details.serviceId);
  await call.db
    .updateTable('portfolioItems')
    .set(details)
    .where('id', '=', id)
    .where('providerId', '=', call.caller.id)
    .execute();
  return ownItem(call, id);
}

export function moveItem(
  call: Call,
  { id, position }: { id: string; position: number },
): Promise<void> {
  return inTransaction(call, async (call) => {
    const ids = (await lockItems(call)).map((item) => item.id);
    if (!ids.includes(id)) throw notFound();

    const order = ids.filter((other) => other !== id).toSpliced(position, 0, id);
    await call.db
      .updateTable('portfolioItems')
      .set({ position: sql`array_position(${order}::uuid[], id) - 1` })
      .where('id', 'in', order)
      .execute();
  });
}

export function removeItem(call: Call, { id }: { id: string }): Promise<void> {
  return inTransaction(call, async (call) => {
    const { photoId } = await call.db
      .deleteFrom('portfolioItems')
      .where('id', '=', id)
      .where('providerId', '=', call.caller.id)
      .returning('photoId')
      .executeTakeFirstOrThrow(notFound);
    await releasePhotos(call, [photoId]);
  });
}

/** Her items in order. Until the transaction ends, none is added or moved. */
async function lockItems(call: Call) {
  await lockProvider(call, call.caller.id);
  return call.db
    .selectFrom('portfolioItems')
    .select(['id', 'photoId', 'position'])
    .where('providerId', '=', call.caller.id)
    .orderBy('position')
    .execute();
}

async function checkOwnService({ db, caller }: Call, serviceId: string | null): Promise<void> {
  if (!serviceId) return;
  await db
    .selectFrom('services')
    .select('id')
    .where('id', '=', serviceId)
    .where('providerId', '=', caller.id)
    .executeTakeFirstOrThrow(notFound);
}
