import * as v from 'valibot';

import type { EndpointTable } from '../endpoint';
import { Id } from '../primitives';
import { MAX_PICTURE_BYTES, Photo } from './schemas';
import { PHOTO_SIZES } from './sizes';

export const photosEndpoints = {
  uploadPhoto: {
    method: 'POST',
    path: '/photos',
    summary: 'Upload a JPEG, PNG, WebP or HEIC picture, to be attached within a day',
    access: 'signedIn',
    upload: { maxBytes: MAX_PICTURE_BYTES },
    output: Photo,
  },
  getPhoto: {
    method: 'GET',
    path: '/photos/:id/:size',
    summary: 'One size of a photo, if the caller is in its audience',
    access: 'anyone',
    input: v.object({ id: Id, size: v.picklist(PHOTO_SIZES) }),
    download: 'image/*',
  },
} as const satisfies EndpointTable;
