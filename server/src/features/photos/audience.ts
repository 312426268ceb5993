import { HOUR } from '@tresse/contract/durations';

import { notFound } from '../../platform/refusal';
import type { Call, Scope } from '../../platform/scope';

/** `listing` is public while its owner is a listed provider. `sharedWith` is the other party's id. */
export type Audience = 'public' | 'listing' | { sharedWith: string };

/** Files outlast their release, so that a backup under way still finds those of its rows. */
const KEPT_AFTER_RELEASE = HOUR;

/**
 * Puts the caller's unused uploads to use, in the transaction that stores their ids. A photo has
 * one use only, so that releasing it there breaks nothing elsewhere.
 */
export async function attachPhotos(
  { db, caller }: Call,
  ids: readonly string[],
  audience: Audience,
): Promise<void> {
  if (ids.length === 0) return;
  const { numUpdatedRows } = await db
    .updateTable('photos')
    .set(
      typeof audience === 'string'
        ? { audience, sweepAt: null }
        : { audience: 'parties', otherPartyId: audience.sharedWith, sweepAt: null },
    )
    .where('id', 'in', ids)
    .where('ownerId', '=', caller.id)
    .where('audience', '=', 'unused')
    .executeTakeFirstOrThrow();
  if (Number(numUpdatedRows) !== ids.length) throw notFound();
}

/** Stops serving these photos at once. The sweep then erases their files and rows. */
export async function releasePhotos(scope: Scope, ids: readonly string[]): Promise<void> {
  if (ids.length > 0) await release(scope).where('id', 'in', ids).execute();
}

export async function releasePhotosOf(scope: Scope, ownerId: string): Promise<void> {
  await release(scope).where('ownerId', '=', ownerId).execute();
}

function release({ db, now }: Scope) {
  return db
    .updateTable('photos')
    .set({ audience: 'nobody', sweepAt: new Date(+now + KEPT_AFTER_RELEASE) })
    .where('audience', '<>', 'nobody');
}

/** A curator's decision: they are served to no one, their owner included. */
export async function hidePhotos({ db }: Scope, ids: readonly string[]): Promise<void> {
  if (ids.length === 0) return;
  await db.updateTable('photos').set({ hidden: true }).where('id', 'in', ids).execute();
}

/** Lets curators fetch these private photos, because one of their two parties reported them. */
export async function showPhotosToCurators({ db }: Scope, ids: readonly string[]): Promise<void> {
  if (ids.length === 0) return;
  await db.updateTable('photos').set({ reported: true }).where('id', 'in', ids).execute();
}
