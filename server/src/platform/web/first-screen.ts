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

interface DrawnPhoto {
  id: string;
  /** How wide it is drawn, as in an image's attribute of that name. */
  sizes: string;
}

/** What the shell says of the screen that an address opens, before the app can ask for any of it. */
export interface FirstScreen {
  preview?: LinkPreview;
  /** The path, under the API's prefix, of the read that the screen starts with. */
  read: string;
  /** From the top of the screen. */
  photos?: DrawnPhoto[];
}

export function withFirstScreen(shell: string, screen: FirstScreen): string {
  const { preview, read, photos = [] } = screen;
  const preloads = [
    `<link rel="preload" as="fetch" href="${escape(API_PREFIX + read)}" crossorigin />`,
    ...photos.map(preloadOfPhoto),
  ];
  const announced = fillSlot(shell, 'preloads', preloads.join(''));
  return preview ? withPreview(announced, preview) : announced;
}

function preloadOfPhoto({ id, sizes }: DrawnPhoto, rank: number): string {
  // From these widths, a browser takes the file that `sizeToFill` will ask for.
  const files = (['small', 'card', 'medium'] as const).map(
    (size) => `${photoPath(id, size)} ${SHORT_EDGES[size] * STRETCH}w`,
  );
  const priority = rank === 0 ? 'high' : 'auto';
  return `<link rel="preload" as="image" imagesrcset="${files.join()}" imagesizes="${sizes}" fetchpriority="${priority}" />`;
}
