import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import * as v from 'valibot';

import { kept } from '@/platform/store/kept-slices';
import type { RootState } from '@/platform/store/store';

/** What is written but not sent. Each picture is on the device, under its future message's id. */
const Draft = v.object({ text: v.string(), pictureIds: v.array(v.string()) });
type Draft = v.InferOutput<typeof Draft>;

/** By thread. */
type Drafts = Record<string, Draft>;

const BLANK: Draft = { text: '', pictureIds: [] };

const draftsSlice = createSlice({
  name: 'chatDrafts',
  initialState: {} as Drafts,
  reducers: {
    drafted(drafts, { payload }: PayloadAction<{ threadId: string } & Partial<Draft>>) {
      const { threadId, ...changes } = payload;
      const draft = { ...BLANK, ...drafts[threadId], ...changes };
      if (draft.text === '' && draft.pictureIds.length === 0) delete drafts[threadId];
      else drafts[threadId] = draft;
    },
  },
});

export const { drafted } = draftsSlice.actions;
export const keptDrafts = kept(draftsSlice, v.record(v.string(), Draft));

export const selectDraft = (state: RootState, threadId: string): Draft =>
  (state as RootState & { chatDrafts: Drafts }).chatDrafts[threadId] ?? BLANK;
