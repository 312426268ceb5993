import type { Me } from '@tresse/contract/accounts/schemas';
import type { Session } from '@tresse/contract/auth/schemas';

import { api } from '../api/api';
import { keepServerAddress } from '../api/server-address';
import { type AppThunk, useAppSelector } from '../store/hooks';
import { serverChanged } from '../store/store';
import { keepToken } from './credentials';
import { personChanged, selectMe, selectUserId } from './session-slice';

/** The signed-in account. Undefined for a visitor, and for an instant after signing in. */
export const useMe = (): Me | undefined => useAppSelector(selectMe);

/** Null for a visitor, and undefined until that is known. */
export const useUserId = (): string | null | undefined => useAppSelector(selectUserId);

export const beginSession =
  ({ token, userId }: Session): AppThunk<Promise<void>> =>
  async (dispatch) => {
    await keepToken(token);
    dispatch(personChanged(userId));
  };

/** Clears the token, cache and kept slices, without telling the server. */
export const forgetSession = (): AppThunk => (dispatch) => {
  dispatch(personChanged(null));
};

/** Ends the session on the server too, which clears a browser's cookie and stops the pushes. */
export const signOut = (): AppThunk<Promise<void>> => async (dispatch) => {
  await dispatch(api.signOut.initiate()).unwrap();
  dispatch(forgetSession());
};

/** One server's token must never reach another. */
export const switchServer =
  (address: string): AppThunk<Promise<void>> =>
  async (dispatch) => {
    await keepToken(null);
    await keepServerAddress(address);
    dispatch(forgetSession());
    dispatch(serverChanged());
  };
