import { API_PREFIX } from '../endpoint';

export const PHOTO_SIZES = ['small', 'card', 'medium', 'large'] as const;
export type PhotoSize = (typeof PHOTO_SIZES)[number];

/** In pixels. The largest size fits in a square of this side. */
export const LONGEST_EDGE = 2048;

/** The smaller sizes go by their short edge, since they are shown cropped to fill a frame. */
export const SHORT_EDGES = { small: 320, card: 440, medium: 800 } as const;

/** A size may be drawn a quarter wider: that is not visible at arm's length, and often saves a size. */
export const STRETCH = 1.25;

/** The smallest size that fills a frame this many device pixels wide. */
export function sizeToFill(pixels: number): PhotoSize {
  const needed = pixels / STRETCH;
  if (needed <= SHORT_EDGES.small) return 'small';
  if (needed <= SHORT_EDGES.card) return 'card';
  return needed <= SHORT_EDGES.medium ? 'medium' : 'large';
}

export const photoPath = (id: string, size: PhotoSize): string =>
  `${API_PREFIX}/photos/${id}/${size}`;
