import {
  combineReducers,
  configureStore,
  createAction,
  createListenerMiddleware,
  type PayloadAction,
  type Reducer,
  type Store,
  type UnknownAction,
} from '@reduxjs/toolkit';
import { Me } from '@tresse/contract/accounts/schemas';
import { TOPICS } from '@tresse/contract/topics';
import * as v from 'valibot';

import { clearImageCache } from '@/ui/image';

import { api, apiSlice, topicsChanged } from '../api/api';
import { handOverAnswers, loadAnswers } from '../api/last-answers';
import { loadServerAddress } from '../api/server-address';
import { connectionSlice } from '../connection/connection-slice';
import { forgetAllPictures } from '../pictures/keep';
import { forgetScreen } from '../preview/saved-screen';
import { keepToken, loadToken } from '../session/credentials';
import { accountLoaded, personChanged, sessionSlice } from '../session/session-slice';
import { forgetSavedFile } from '../sharing/save-file';
import { keepSlices, kept, type KeptSlice, readKept } from './kept-slices';
import { readOwner, writeOwner } from './personal-storage';

const platformReducers = {
  api: apiSlice.reducer,
  connection: connectionSlice.reducer,
  session: sessionSlice.reducer,
};

export type RootState = {
  [Name in keyof typeof platformReducers]: ReturnType<(typeof platformReducers)[Name]>;
};

export const serverChanged = createAction('serverChanged');

const keptSession = kept(sessionSlice, v.object({ userId: v.string(), me: v.optional(Me) }));

/** When someone leaves, every feature's slice starts afresh. */
function rootReducer(featureSlices: readonly KeptSlice[]): Reducer<RootState> {
  const combined: Reducer<RootState> = combineReducers({
    ...Object.fromEntries(featureSlices.map(({ name, reducer }) => [name, reducer])),
    ...platformReducers,
  });
  return (state, action) => {
    const userId = state?.session.userId;
    if (!state || !userId || !personChanged.match(action) || action.payload === userId) {
      return combined(state, action);
    }
    return combined({ api: state.api, connection: state.connection, session: {} }, action);
  };
}

function sessionEffects() {
  const { middleware, startListening } = createListenerMiddleware<RootState>();
  startListening({
    actionCreator: personChanged,
    async effect({ payload: next }, { dispatch, getOriginalState }) {
      const previous = getOriginalState().session.userId ?? null;
      if (next === previous) return;
      handOverAnswers(next);
      // What a visitor saw is public, and resetting it would blank the booking being filled in.
      dispatch(previous ? apiSlice.util.resetApiState() : topicsChanged(TOPICS));
      await Promise.all([
        writeOwner(next),
        forgetScreen(),
        next === null && keepToken(null),
        previous && forgetAllPictures(),
        previous && clearImageCache(),
      ]);
      if (previous) forgetSavedFile();
    },
  });
  for (const matcher of [api.getMe.matchFulfilled, api.updateMe.matchFulfilled]) {
    startListening({
      matcher: matcher as (action: UnknownAction) => action is PayloadAction<Me>,
      effect({ payload }, { dispatch }) {
        dispatch(accountLoaded(payload));
      },
    });
  }
  startListening({
    actionCreator: serverChanged,
    effect(_action, { dispatch }) {
      handOverAnswers(null);
      dispatch(apiSlice.util.resetApiState());
    },
  });
  return middleware;
}

/** Builds the store from what the device kept for the person who used it last. */
export async function openStore(featureSlices: readonly KeptSlice[]): Promise<Store<RootState>> {
  const slices = [keptSession, ...featureSlices];
  const owner = await readOwner();
  const [saved] = await Promise.all([
    readKept(slices, owner),
    loadAnswers(owner),
    loadServerAddress(),
    loadToken(),
  ]);

  const store = configureStore({
    reducer: rootReducer(featureSlices),
    preloadedState: { ...saved, session: saved.session ?? { userId: owner ?? undefined } } as never,
    middleware: (defaults) =>
      // An upload's arguments hold a file, and the checks are slow on long lists.
      defaults({ serializableCheck: false, immutableCheck: false })
        .prepend(sessionEffects())
        .concat(apiSlice.middleware),
  });
  keepSlices(store, slices);
  return store;
}
