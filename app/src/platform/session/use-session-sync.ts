import { useEffect } from 'react';

import { api } from '../api/api';
import { onFocusChange } from '../connection/device-events';
import { useOnline } from '../connection/use-online';
import { type AppThunk, useAppDispatch } from '../store/hooks';
import { readOwner, OWNER_KEY } from '../store/personal-storage';
import { onWriteElsewhere } from './other-tabs';
import { useUserId } from './session';
import { personChanged, selectUserId } from './session-slice';

const askServerWhoIsHere = (): AppThunk<Promise<void>> => async (dispatch, getState) => {
  const before = selectUserId(getState());
  const { data, isSuccess } = await dispatch(
    api.getSession.initiate(undefined, { subscribe: false, forceRefetch: true }),
  );
  // A sign-in or sign-out that finished meanwhile is newer than this answer.
  if (selectUserId(getState()) !== before) return;
  dispatch(personChanged(isSuccess ? data.userId : (before ?? null)));
};

/** Keeps the store's idea of who is signed in true to the server and to the other tabs. */
export function useSessionSync(): void {
  const dispatch = useAppDispatch();
  const online = useOnline();
  const userId = useUserId();
  api.getMe.useQuery(undefined, { skip: !userId, refetchOnMountOrArgChange: true });

  useEffect(() => {
    if (!online) return;
    void dispatch(askServerWhoIsHere());
    return onFocusChange((focused) => {
      if (focused) void dispatch(askServerWhoIsHere());
    });
  }, [dispatch, online]);

  useEffect(
    () =>
      onWriteElsewhere(OWNER_KEY, () => {
        void readOwner().then((owner) => dispatch(personChanged(owner)));
      }),
    [dispatch],
  );
}
