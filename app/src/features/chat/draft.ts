import { newId } from '@/platform/ids';
import { forgetPicture, keepPicture } from '@/platform/pictures/keep';
import type { Picture } from '@/platform/pictures/picture';
import type { AppThunk } from '@/platform/store/hooks';

import { drafted, selectDraft } from './drafts-slice';
import { queued } from './outbox-slice';

/** Rejects if the device has no room for it. */
export const attachPicture =
  (threadId: string, picture: Picture): AppThunk<Promise<void>> =>
  async (dispatch, getState) => {
    const id = newId();
    await keepPicture(id, picture);
    const { pictureIds } = selectDraft(getState(), threadId);
    dispatch(drafted({ threadId, pictureIds: [...pictureIds, id] }));
  };

export const detachPicture =
  (threadId: string, id: string): AppThunk =>
  (dispatch, getState) => {
    const { pictureIds } = selectDraft(getState(), threadId);
    dispatch(drafted({ threadId, pictureIds: pictureIds.filter((other) => other !== id) }));
    forgetPicture(id).catch(console.warn);
  };

/** One message for each picture, with the text under the last. */
export const queueDraft =
  (threadId: string): AppThunk =>
  (dispatch, getState) => {
    const { text, pictureIds } = selectDraft(getState(), threadId);
    const messages = pictureIds.map((id) => ({ id, threadId, text: '', hasPicture: true }));
    const last = messages.pop() ?? { id: newId(), threadId, hasPicture: false };
    dispatch(queued([...messages, { ...last, text: text.trim() }]));
    dispatch(drafted({ threadId, text: '', pictureIds: [] }));
  };
