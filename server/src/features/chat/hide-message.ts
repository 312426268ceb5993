import { notFound } from '../../platform/refusal';
import { inTransaction, type Scope } from '../../platform/scope';
import { announce } from '../../platform/sockets/announce';
import { hidePhotos } from '../photos/audience';

/** A curator's decision. The message keeps its place, and both sides see that it was removed. */
export function hideMessage(scope: Scope, messageId: string): Promise<void> {
  return inTransaction(scope, async (scope) => {
    const { threadId, photoId } = await scope.db
      .updateTable('messages')
      .set({ hidden: true })
      .where('id', '=', messageId)
      .returning(['threadId', 'photoId'])
      .executeTakeFirstOrThrow(notFound);
    if (photoId) await hidePhotos(scope, [photoId]);

    const { clientId, providerId } = await scope.db
      .updateTable('threads')
      .set((eb) => ({ revision: eb('revision', '+', 1) }))
      .where('id', '=', threadId)
      .returning(['clientId', 'providerId'])
      .executeTakeFirstOrThrow();
    await announce(scope, [clientId, providerId], ['threads']);
  });
}
