import type { Scope } from '../../platform/scope';
import { removePhotoFiles } from './files';

const BATCH = 50;

/** Erases the uploads that were never used and the photos that were released. */
export async function sweepPhotos(scope: Scope): Promise<void> {
  const { db, now } = scope;
  for (;;) {
    const due = db.selectFrom('photos').select('id').where('sweepAt', '<=', now).limit(BATCH);
    // Taking away the audience first settles a race with someone attaching the photo.
    const photos = await db
      .updateTable('photos')
      .set({ audience: 'nobody' })
      .where('id', 'in', due.forUpdate().skipLocked())
      .returning('id')
      .execute();
    if (photos.length === 0) return;

    const ids = photos.map(({ id }) => id);
    await Promise.all(ids.map((id) => removePhotoFiles(scope, id)));
    await db.deleteFrom('photos').where('id', 'in', ids).execute();
  }
}
