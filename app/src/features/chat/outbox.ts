import { uploadPicture } from '@/features/photos/upload-picture';
import { api } from '@/platform/api/api';
import { type CallError, isCallError } from '@/platform/api/call-error';
import { forgetPicture, keptPicture } from '@/platform/pictures/keep';
import type { AppThunk } from '@/platform/store/hooks';
import { whenKept } from '@/platform/store/kept-slices';

import { isWaiting, type Outgoing, removed, selectOutbox, updated } from './outbox-slice';

/** Failures that say nothing against the message itself. */
const PASSING: CallError['code'][] = [
  'offline',
  'unavailable',
  'storage_unavailable',
  'internal',
  'too_often',
  'unreadable_answer',
];

/** The upload may have been swept since, so the picture is sent again. */
export const retryMessage =
  (id: string): AppThunk =>
  (dispatch) => {
    dispatch(updated({ id, refusal: undefined, photoId: undefined }));
  };

export const dropMessage =
  ({ id, hasPicture }: Outgoing): AppThunk =>
  (dispatch) => {
    dispatch(removed(id));
    if (hasPicture) forgetPicture(id).catch(console.warn);
  };

/**
 * Sends what waits, one at a time and in order. A message that fails for a passing reason holds back
 * those after it in its thread. Resolves to whether any is still waiting.
 */
export const sendWaiting = (): AppThunk<Promise<boolean>> => async (dispatch, getState) => {
  const stalled = new Set<string>();
  for (;;) {
    const next = selectOutbox(getState()).find(
      (message) => isWaiting(message) && !stalled.has(message.threadId),
    );
    if (!next) return stalled.size > 0;
    try {
      await dispatch(deliver(next));
    } catch (error) {
      if (isCallError(error) && !PASSING.includes(error.code)) {
        dispatch(updated({ id: next.id, refusal: error }));
      } else stalled.add(next.threadId);
    }
  }
};

const deliver =
  ({ id, threadId, text, hasPicture, photoId }: Outgoing): AppThunk<Promise<void>> =>
  async (dispatch) => {
    // A device with no room left to save the message can still send it.
    await whenKept().catch(() => undefined);
    if (hasPicture && !photoId) {
      const picture = await keptPicture(id);
      if (!picture) throw { code: 'not_found' } satisfies CallError;
      // The loop comes back to it, unless its sender has signed out meanwhile.
      dispatch(updated({ id, photoId: (await uploadPicture(picture)).id }));
      return;
    }
    const sending = api.sendMessage.initiate({ id, threadId, text, photoId }, { track: false });
    const { seq } = await dispatch(sending).unwrap();
    dispatch(updated({ id, seq }));
  };
