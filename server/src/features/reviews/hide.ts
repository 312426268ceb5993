import { inTransaction, type Scope } from '../../platform/scope';
import { announce } from '../../platform/sockets/announce';
import { hidePhotos } from '../photos/audience';
import { countReview } from './ratings';

/** Takes a review out of the lists and the rating, with its photos. Hiding it again does nothing. */
export function hideReview(scope: Scope, id: string): Promise<void> {
  return inTransaction(scope, async (scope) => {
    const review = await scope.db
      .updateTable('reviews')
      .set({ hidden: true })
      .where('id', '=', id)
      .where('hidden', '=', false)
      .returning(['providerId', 'clientId', 'stars', 'photoIds'])
      .executeTakeFirst();
    if (!review) return;

    await hidePhotos(scope, review.photoIds);
    await countReview(scope, review, -1);
    await announce(scope, [review.providerId, review.clientId], ['reviews', 'provider']);
  });
}

/** The reply is emptied, not removed, so that she cannot write another. */
export async function hideReply(scope: Scope, id: string): Promise<void> {
  const { providerId, clientId } = await scope.db
    .updateTable('reviews')
    .set({ reply: '' })
    .where('id', '=', id)
    .returning(['providerId', 'clientId'])
    .executeTakeFirstOrThrow();
  await announce(scope, [providerId, clientId], ['reviews']);
}
