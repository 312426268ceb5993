import type { AccountChanges, Me } from '@tresse/contract/accounts/schemas';
import type * as v from 'valibot';

import { invalidField, Refusal } from '../../platform/refusal';
import { inTransaction, type Call } from '../../platform/scope';
import { announce } from '../../platform/sockets/announce';
import { attachPhotos, releasePhotos } from '../photos/audience';
import { geocoder } from '../places/geocoder';
import { getMe } from './get-me';

type Changes = v.InferOutput<typeof AccountChanges>;

export function updateMe(call: Call, changes: Changes): Promise<Me> {
  return inTransaction(call, async (call) => {
    const { db, caller } = call;
    const { addressText, ...columns } = changes;
    const current = await db
      .selectFrom('users')
      .select(['role', 'displayName', 'photoId'])
      .where('id', '=', caller.id)
      .where('deletedAt', 'is', null)
      .forNoKeyUpdate()
      .executeTakeFirstOrThrow(() => new Refusal('signed_out'));

    const { role = current.role, displayName = current.displayName } = changes;
    const { photoId = current.photoId } = changes;
    if (role !== current.role) {
      if (current.role || caller.role === 'curator') throw new Refusal('role_fixed');
      if (!displayName) throw invalidField('displayName', 'required');
    }
    // A suspended person keeps her private settings, but cannot change what others see.
    const changesLook = displayName !== current.displayName || photoId !== current.photoId;
    if (caller.suspended && changesLook) throw new Refusal('suspended');

    if (photoId !== current.photoId) {
      if (photoId) await attachPhotos(call, [photoId], 'public');
      if (current.photoId) await releasePhotos(call, [current.photoId]);
    }
    await db
      .updateTable('users')
      .set({ ...columns, role })
      .where('id', '=', caller.id)
      .execute();
    if (addressText !== undefined) await saveTown(call, addressText);

    await announce(call, [caller.id], ['me']);
    return getMe(call);
  });
}

/** A town that matches nothing is kept as typed, without a point. */
async function saveTown(call: Call, addressText: string | null): Promise<void> {
  const { db, caller } = call;
  if (!addressText) {
    await db.deleteFrom('clientProfiles').where('userId', '=', caller.id).execute();
    return;
  }
  const place = await geocoder.resolve(call, addressText);
  const town = { addressText, lat: place?.lat ?? null, lng: place?.lng ?? null };
  await db
    .insertInto('clientProfiles')
    .values({ userId: caller.id, ...town })
    .onConflict((conflict) => conflict.column('userId').doUpdateSet(town))
    .execute();
}
