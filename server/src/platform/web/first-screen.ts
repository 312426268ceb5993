import { API_PREFIX } from '@tresse/contract/endpoint';
import escape from 'escape-html';

import { preloadsOfCards, withFirstCards, type FirstCard } from './first-cards';
import { withPreview, type LinkPreview } from './link-preview';
import { fillSlot } from './slots';

/** What the shell says of the screen that an address opens, before the app can ask for any of it. */
export interface FirstScreen {
  preview?: LinkPreview;
  /** The path, under the API's prefix, of the read that the screen starts with. */
  read: string;
  /** From the top of Discover. */
  cards?: FirstCard[];
}

export function withFirstScreen(shell: string, screen: FirstScreen): string {
  const { preview, read, cards = [] } = screen;
  const preloads = [
    `<link rel="preload" as="fetch" href="${escape(API_PREFIX + read)}" crossorigin />`,
    ...preloadsOfCards(cards),
  ];
  const announced = fillSlot(shell, 'preloads', preloads.join(''));
  return preview ? withPreview(announced, preview) : withFirstCards(announced, cards);
}
