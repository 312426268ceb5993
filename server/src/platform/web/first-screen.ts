import { API_PREFIX } from '@tresse/contract/endpoint';
import { photoPath, SHORT_EDGES, STRETCH } from '@tresse/contract/photos/sizes';
import escape from 'escape-html';

import { withPreview, type LinkPreview } from './link-preview';
import { fillSlot } from './slots';

/** A browser's request for the shell. */
export interface Visit {
  /** With its query. */
  path: string;
  signedIn: boolean;
}

/** What the shell says of the screen that an address opens, before the app can ask for any of it. */
export interface FirstScreen {
  preview?: LinkPreview;
  /** The path, under the API's prefix, of the read that the screen starts with. */
  read: string;
  /** `sizes` is how wide each is drawn, as in an image's attribute of that name. */
  photos?: { id: string; sizes: string }[];
}

export function withFirstScreen(shell: string, screen: FirstScreen): string {
  const { preview, read, photos = [] } = screen;
  const preloads = [
    `<link rel="preload" as="fetch" href="${escape(API_PREFIX + read)}" crossorigin />`,
    ...photos.map(
      ({ id, sizes }) =>
        `<link rel="preload" as="image" imagesrcset="${sourceSetOf(id)}" imagesizes="${sizes}" fetchpriority="high" />`,
    ),
  ];
  const announced = fillSlot(shell, 'preloads', preloads.join(''));
  return preview ? withPreview(announced, preview) : announced;
}

/** From these widths, a browser takes the file that `sizeToFill` will ask for. */
const sourceSetOf = (id: string): string =>
  (['small', 'card', 'medium'] as const)
    .map((size) => `${photoPath(id, size)} ${SHORT_EDGES[size] * STRETCH}w`)
    .join();
