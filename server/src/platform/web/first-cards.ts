import { photoPath, SHORT_EDGES, STRETCH } from '@tresse/contract/photos/sizes';
import escape from 'escape-html';

import { fillSlot } from './slots';

/** What the shell knows of a card before the app has loaded. */
export interface FirstCard {
  href: string;
  name: string;
  photoId: string | undefined;
}

/** Where the second line starts depends on what the first one's cards say. */
const FIRST_LINE = 2;

/** About as the app's grid draws them. Where the two differ, a photo is fetched in two sizes. */
const WIDTH = '(min-width: 900px) 260px, (min-width: 720px) 300px, calc(50vw - 22px)';

/** From these widths, a browser takes the file that `sizeToFill` will ask for. */
const filesOf = (photoId: string): string =>
  (['small', 'card', 'medium'] as const)
    .map((size) => `${photoPath(photoId, size)} ${SHORT_EDGES[size] * STRETCH}w`)
    .join();

export function withFirstCards(shell: string, cards: FirstCard[]): string {
  const links = cards.slice(0, FIRST_LINE).map(({ href, name, photoId }) => {
    const photo = photoId
      ? `<img srcset="${filesOf(photoId)}" sizes="${WIDTH}" alt="" fetchpriority="high" />`
      : '';
    return `<a href="${escape(href)}"><div>${photo}</div>${escape(name)}</a>`;
  });
  return fillSlot(shell, 'cards', links.join(''));
}

export const preloadsOfCards = (cards: FirstCard[]): string[] =>
  cards
    .flatMap(({ photoId }) => photoId ?? [])
    .map((photoId, rank) => {
      const priority = rank === 0 ? 'high' : 'auto';
      return `<link rel="preload" as="image" imagesrcset="${filesOf(photoId)}" imagesizes="${WIDTH}" fetchpriority="${priority}" />`;
    });
