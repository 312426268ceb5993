import { endpoints } from '@tresse/contract/endpoints';

import type { Scope } from '../../platform/scope';
import type { FirstScreen, Visit } from '../../platform/web/first-screen';
import { previewOfLink } from '../providers/link-preview';
import { searchProviders } from './search';

const PROFILE_PATH = /^\/stylists\/([\w.-]+)\/?(?:\?|$)/;

/** What shows without scrolling: two lines of cards on a phone, and one on a desk. */
const FIRST_CARDS = 4;
/** About as the app's grid draws them. Where the two differ, a photo is fetched in two sizes. */
const CARD_WIDTH = '(min-width: 900px) 260px, (min-width: 720px) 300px, calc(50vw - 22px)';

/** For the two addresses at which people arrive: a stylist's link, and Discover. */
export async function firstScreenOf(scope: Scope, visit: Visit): Promise<FirstScreen | null> {
  const id = PROFILE_PATH.exec(visit.path)?.[1];
  if (id) {
    const read = endpoints.getProvider.path.replace(':id', id);
    return { read, preview: await previewOfLink(scope, id) };
  }
  // Someone who is signed in starts from her own address, or on another screen.
  if (visit.path !== '/' || visit.signedIn) return null;

  const { items } = await searchProviders(scope, { limit: FIRST_CARDS });
  return {
    read: endpoints.searchProviders.path,
    photos: items
      .flatMap(({ cover, photo }) => cover ?? photo ?? [])
      .map(({ id }) => ({ id: String(id), sizes: CARD_WIDTH })),
  };
}
