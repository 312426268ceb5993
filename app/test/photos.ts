import type { Photo } from '@tresse/contract/photos/schemas';

export function aPhoto(number = 1): Photo {
  const id = `00000000-0000-4000-8000-${String(number).padStart(12, '0')}`;
  const url = `/api/v1/photos/${id}/large`;
  return { id, url, width: 1600, height: 2000, thumbhash: 'HBkSHYSIeHiPiHh8eJd4eTN0EEQG' };
}
