import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import * as v from 'valibot';

import type { CallError } from '@/platform/api/call-error';
import { kept } from '@/platform/store/kept-slices';
import type { RootState } from '@/platform/store/store';

const Outgoing = v.object({
  id: v.string(),
  threadId: v.string(),
  text: v.string(),
  /** The picture is kept on the device under the message's id. */
  hasPicture: v.boolean(),
  /** Once the picture is uploaded, so that a retry does not send it again. */
  photoId: v.optional(v.string()),
  refusal: v.optional(v.custom<CallError>((error) => v.is(v.object({ code: v.string() }), error))),
  /** Once delivered. It stays until the thread shows it, so that it never blinks out. */
  seq: v.optional(v.number()),
});
export type Outgoing = v.InferOutput<typeof Outgoing>;

const outboxSlice = createSlice({
  name: 'outbox',
  initialState: [] as Outgoing[],
  reducers: {
    queued: (outbox, { payload }: PayloadAction<Outgoing[]>) => [...outbox, ...payload],
    updated: (outbox, { payload }: PayloadAction<Pick<Outgoing, 'id'> & Partial<Outgoing>>) =>
      outbox.map((message) => (message.id === payload.id ? { ...message, ...payload } : message)),
    removed: (outbox, { payload: id }: PayloadAction<string>) =>
      outbox.filter((message) => message.id !== id),
  },
});

export const { queued, updated, removed } = outboxSlice.actions;
export const keptOutbox = kept(outboxSlice, v.array(Outgoing));

export const selectOutbox = (state: RootState): Outgoing[] =>
  (state as RootState & { outbox: Outgoing[] }).outbox;

export const isWaiting = ({ refusal, seq }: Outgoing): boolean => !refusal && seq === undefined;
