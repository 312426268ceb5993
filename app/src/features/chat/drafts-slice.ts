import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import * as v from 'valibot';

import { kept } from '@/platform/store/kept-slices';
import type { RootState } from '@/platform/store/store';

/** What is typed but not sent, by thread. */
type Drafts = Record<string, string>;

const draftsSlice = createSlice({
  name: 'chatDrafts',
  initialState: {} as Drafts,
  reducers: {
    typed(drafts, { payload }: PayloadAction<{ threadId: string; text: string }>) {
      if (payload.text === '') delete drafts[payload.threadId];
      else drafts[payload.threadId] = payload.text;
    },
  },
});

export const { typed } = draftsSlice.actions;
export const keptDrafts = kept(draftsSlice, v.record(v.string(), v.string()));

export const selectDraft = (state: RootState, threadId: string): string =>
  (state as RootState & { chatDrafts: Drafts }).chatDrafts[threadId] ?? '';
