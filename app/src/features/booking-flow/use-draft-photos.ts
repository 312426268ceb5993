import { MAX_INSPIRATION_PHOTOS } from '@tresse/contract/bookings/schemas';
import { useState } from 'react';

import { type Uploads, useUploads } from '@/features/photos/use-uploads';
import { useAppDispatch } from '@/platform/store/hooks';

import { type Draft, editDraft } from './draft';

/** Each photo joins the draft once it is sent, and is shown from there. */
export function useDraftPhotos(providerId: string, { photos }: Draft): Uploads {
  const dispatch = useAppDispatch();
  const [cancel] = useState(() => new AbortController());
  const sending = useUploads({
    max: MAX_INSPIRATION_PHOTOS - photos.length,
    onUploaded(photo) {
      dispatch(editDraft(providerId, (draft) => ({ photos: [...draft.photos, photo] })));
    },
  });
  return {
    ...sending,
    items: [
      ...photos.map((photo) => ({ key: photo.id, photo, progress: 1, cancel })),
      ...sending.items,
    ],
    photoIds: photos.map(({ id }) => id),
    remove(upload) {
      if (sending.items.includes(upload)) return sending.remove(upload);
      dispatch(
        editDraft(providerId, () => ({ photos: photos.filter(({ id }) => id !== upload.key) })),
      );
    },
  };
}
