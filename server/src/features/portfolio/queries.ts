import type { OwnPortfolioItem } from '@tresse/contract/portfolio/schemas';
import type { Page } from '@tresse/contract/primitives';

import { notFound } from '../../platform/refusal';
import type { Call } from '../../platform/scope';
import { photoOf } from '../photos/select';

export async function listPortfolio(call: Call): Promise<Page<OwnPortfolioItem>> {
  return { items: await ownItems(call).orderBy('position').execute(), nextCursor: null };
}

export function ownItem(call: Call, id: string): Promise<OwnPortfolioItem> {
  return ownItems(call).where('id', '=', id).executeTakeFirstOrThrow(notFound);
}

function ownItems({ db, caller }: Call) {
  return db
    .selectFrom('portfolioItems')
    .select(['id', 'caption', 'skill', 'serviceId', photoOf('portfolioItems.photoId').as('photo')])
    .where('providerId', '=', caller.id);
}
