import { SECOND } from '@tresse/contract/durations';
import { useEffect } from 'react';

import { api, apiSlice } from '../api/api';
import { type AppThunk, useAppDispatch } from '../store/hooks';
import { connectionFound, connectionLost } from './connection-slice';
import { onFocusChange, onNetworkChange } from './device-events';
import { useOnline } from './use-online';

const FIRST_WAIT = 2 * SECOND;
const LONGEST_WAIT = 15 * SECOND;

const { onFocus, onFocusLost, onOnline } = apiSlice.internalActions;

/** Only `/health` ends an outage: some other calls succeed while the database is still down. */
const probe = (): AppThunk<Promise<void>> => async (dispatch) => {
  const { isSuccess } = await dispatch(
    api.getHealth.initiate(undefined, { subscribe: false, forceRefetch: true }),
  );
  if (!isSuccess) return;
  dispatch(connectionFound());
  dispatch(onOnline());
};

/** Refetches what is on screen when the app comes back, and when the server does. */
export function useConnectionWatch(): void {
  const dispatch = useAppDispatch();
  const online = useOnline();

  useEffect(
    () =>
      onFocusChange((focused) => {
        dispatch(focused ? onFocus() : onFocusLost());
      }),
    [dispatch],
  );

  useEffect(
    () =>
      onNetworkChange((connected) => {
        if (online && !connected) dispatch(connectionLost());
        if (!online && connected) void dispatch(probe());
      }),
    [dispatch, online],
  );

  useEffect(() => {
    if (online) return;
    let timer: ReturnType<typeof setTimeout>;
    const probeIn = (wait: number) => {
      timer = setTimeout(() => {
        void dispatch(probe());
        probeIn(Math.min(wait * 1.5, LONGEST_WAIT));
      }, wait);
    };
    probeIn(FIRST_WAIT);
    return () => {
      clearTimeout(timer);
    };
  }, [dispatch, online]);
}
