import { endpoints } from '@tresse/contract/endpoints';

import type { Scope } from '../../platform/scope';
import type { FirstScreen } from '../../platform/web/first-screen';
import { previewOfLink } from '../providers/link-preview';
import { searchProviders } from './search';

const PROFILE_PATH = /^\/stylists\/([\w.-]+)\/?(?:\?|$)/;

/** What shows without scrolling: two lines of cards on a phone, and one on a desk. */
const FIRST_CARDS = 4;

/** For the two addresses at which people arrive: a stylist's link, and Discover. */
export async function firstScreenOf(scope: Scope, path: string): Promise<FirstScreen | null> {
  const id = PROFILE_PATH.exec(path)?.[1];
  if (id) {
    const read = endpoints.getProvider.path.replace(':id', id);
    return { read, preview: await previewOfLink(scope, id) };
  }
  if (path !== '/') return null;

  const { items } = await searchProviders(scope, { limit: FIRST_CARDS });
  return {
    read: endpoints.searchProviders.path,
    cards: items.map(({ handle, displayName, cover, photo }) => ({
      href: `/stylists/${handle}`,
      name: String(displayName),
      photoId: (cover ?? photo)?.id.toString(),
    })),
  };
}
