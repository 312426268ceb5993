import { randomUUID } from 'node:crypto';

import { DAY } from '@tresse/contract/durations';
import type { Photo } from '@tresse/contract/photos/schemas';
import { photoPath } from '@tresse/contract/photos/sizes';

import { Refusal } from '../../platform/refusal';
import type { Call } from '../../platform/scope';
import { writePhotoFiles } from './files';
import { render } from './render';

/** Room for some two thousand phone pictures, in all their sizes. */
export const QUOTA_BYTES = 1024 ** 3;
const ATTACH_WITHIN = DAY;

/**
 * Keeps a picture for the caller to attach. The row comes before the files and gets its audience
 * after them, so a crash leaves neither a broken photo nor a file that the sweep cannot find.
 */
export async function addPhoto(call: Call, picture: Buffer): Promise<Photo> {
  const { db, caller, now } = call;
  await checkQuota(call);
  const { files, ...looks } = await render(picture);

  const id = randomUUID();
  await db
    .insertInto('photos')
    .values({
      id,
      ownerId: caller.id,
      ...looks,
      sizes: files.map(({ size }) => size),
      bytes: files.reduce((sum, { bytes }) => sum + bytes.length, 0),
      audience: 'nobody',
      sweepAt: new Date(+now + ATTACH_WITHIN),
      createdAt: now,
    })
    .execute();
  await writePhotoFiles(call, id, files);
  await db.updateTable('photos').set({ audience: 'unused' }).where('id', '=', id).execute();

  return { id, url: call.config.publicUrl + photoPath(id, 'large'), ...looks };
}

async function checkQuota({ db, caller }: Call): Promise<void> {
  const { used } = await db
    .selectFrom('photos')
    .select((eb) => eb.fn.sum('bytes').as('used'))
    .where('ownerId', '=', caller.id)
    .where('audience', '<>', 'nobody')
    .executeTakeFirstOrThrow();
  if (Number(used) >= QUOTA_BYTES) throw new Refusal('photo_quota_reached');
}
