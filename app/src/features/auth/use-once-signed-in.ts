import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { HOUR } from '@tresse/contract/durations';
import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import * as v from 'valibot';

import { currentTime } from '@/platform/clock';
import { useMe } from '@/platform/session/session';
import { personChanged } from '@/platform/session/session-slice';
import { type AppThunk, useAppDispatch } from '@/platform/store/hooks';
import { kept } from '@/platform/store/kept-slices';

import { useRequireSignIn } from './require-sign-in';

// Kept on the device, since a phone may close the page while its owner fetches her code.
const Press = v.nullable(v.object({ control: v.string(), at: v.number() }));
type Press = v.InferOutput<typeof Press>;

const slice = createSlice({
  name: 'visitorPress',
  initialState: null as Press,
  reducers: { saved: (_, { payload }: PayloadAction<Press>) => payload },
  extraReducers(builder) {
    // A new object is saved again, and so passes from the visitor to the account she signs in to.
    builder.addCase(personChanged, (state) => state && { ...state });
  },
});

export const keptVisitorPress = kept(slice, Press);

/** Forgets a press of this control, and says whether there was a recent one. */
const takePress =
  (control: string): AppThunk<boolean> =>
  (dispatch, getState) => {
    const press = (getState() as { visitorPress?: Press }).visitorPress;
    if (press?.control !== control) return false;
    dispatch(slice.actions.saved(null));
    return currentTime() - press.at < HOUR;
  };

/** For a client's one-press action. A visitor's press is carried out when she is back, signed in. */
export function useOnceSignedIn(control: string, act: () => unknown, next?: string): () => void {
  const dispatch = useAppDispatch();
  const requireSignIn = useRequireSignIn();
  const isClient = useMe()?.role === 'client';
  const isFocused = useIsFocused();

  const resume = useEffectEvent(() => {
    if (dispatch(takePress(control)) && isClient) act();
  });
  useEffect(() => {
    if (isFocused) resume();
  }, [isFocused]);

  return () => {
    if (requireSignIn(next)) act();
    else dispatch(slice.actions.saved({ control, at: currentTime() }));
  };
}
