import type { PhotoSize } from '@tresse/contract/photos/sizes';

import type { Download } from '../../platform/http/route';
import { notFound } from '../../platform/refusal';
import type { Call, Caller } from '../../platform/scope';
import { isCurating } from '../accounts/roles';
import { mediaTypeOf, readPhotoFile } from './files';

/** Whoever has seen a photo keeps it for a day. A shared cache drops a hidden one in five minutes. */
const PUBLIC_CACHE = 'public, max-age=86400, s-maxage=300';
/** Asked for again each time, so that the next person on this browser is refused. */
const PRIVATE_CACHE = 'private, no-cache';

export async function servePhoto(
  call: Call<Caller | null>,
  { id, size: wanted }: { id: string; size: PhotoSize },
): Promise<Download> {
  const { sizes, isPublic } = await findVisiblePhoto(call, id);
  const size = sizes.includes(wanted) ? wanted : 'large';
  const body = await readPhotoFile(call, id, size);
  if (!body) throw notFound();
  return {
    body,
    type: mediaTypeOf(size),
    cache: isPublic ? PUBLIC_CACHE : PRIVATE_CACHE,
    etag: `${id}-${size}`,
  };
}

export async function findVisiblePhoto(
  call: Call<Caller | null>,
  id: string,
): Promise<{ ownerId: string; sizes: string[]; isPublic: boolean }> {
  const photo = await call.db
    .selectFrom('photos')
    .leftJoin('listedProviders', 'listedProviders.userId', 'photos.ownerId')
    .select(['sizes', 'audience', 'ownerId', 'otherPartyId', 'reported', 'userId as listedId'])
    .where('id', '=', id)
    .where('hidden', '=', false)
    .where('audience', '<>', 'nobody')
    .executeTakeFirstOrThrow(notFound);

  const { caller } = call;
  const isListing = photo.audience === 'listing';
  const isPublic = photo.audience === 'public' || (isListing && photo.listedId !== null);
  const isParty = caller !== null && [photo.ownerId, photo.otherPartyId].includes(caller.id);
  const isUnderReview = isCurating(caller) && (isListing || photo.reported);
  if (!isPublic && !isParty && !isUnderReview) throw notFound();
  return { ...photo, isPublic };
}
