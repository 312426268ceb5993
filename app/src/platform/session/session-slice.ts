import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Me } from '@tresse/contract/accounts/schemas';

export interface SessionState {
  /** Null for a visitor, and undefined until the device or the server has said which. */
  userId?: string | null;
  me?: Me;
}

const initialState: SessionState = {};

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    personChanged: (state, { payload: userId }: PayloadAction<string | null>) =>
      userId === state.userId ? state : { userId },
    accountLoaded(state, { payload: me }: PayloadAction<Me>) {
      if (me.id === state.userId) state.me = me;
    },
  },
  selectors: {
    selectUserId: (state) => state.userId,
    selectMe: (state) => state.me,
  },
});

export const { personChanged, accountLoaded } = sessionSlice.actions;
export const { selectUserId, selectMe } = sessionSlice.selectors;
