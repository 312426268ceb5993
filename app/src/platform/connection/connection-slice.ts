import { createSlice } from '@reduxjs/toolkit';

export const connectionSlice = createSlice({
  name: 'connection',
  initialState: { online: true },
  reducers: {
    connectionLost(state) {
      state.online = false;
    },
    connectionFound(state) {
      state.online = true;
    },
  },
  selectors: { selectOnline: (state) => state.online },
});

export const { connectionLost, connectionFound } = connectionSlice.actions;
export const { selectOnline } = connectionSlice.selectors;
