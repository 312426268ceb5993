import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { CODE_MINUTES } from '@tresse/contract/auth/schemas';
import { MINUTE } from '@tresse/contract/durations';
import * as v from 'valibot';

import { currentTime } from '@/platform/clock';
import { personChanged } from '@/platform/session/session-slice';
import { kept } from '@/platform/store/kept-slices';
import type { RootState } from '@/platform/store/store';

// A phone may close the page while its owner fetches the code from her mail. She must find its
// field again, and not a form that would send another.

const Awaited = v.nullable(v.object({ email: v.string(), sentAt: v.number() }));
type Awaited = v.InferOutput<typeof Awaited>;

const slice = createSlice({
  name: 'awaitedCode',
  initialState: null as Awaited,
  reducers: {
    codeSent: {
      prepare: (email: string) => ({ payload: { email, sentAt: currentTime() } }),
      reducer: (_, { payload }: PayloadAction<Awaited>) => payload,
    },
    codeGivenUp: () => null,
  },
  extraReducers(builder) {
    builder.addCase(personChanged, (state, { payload: userId }) => (userId ? null : state));
  },
});

export const keptAwaitedCode = kept(slice, Awaited);
export const { codeSent, codeGivenUp } = slice.actions;

/** The address whose code may still be typed. */
export function selectAwaitedEmail(root: RootState): string | undefined {
  const awaited = (root as RootState & { awaitedCode: Awaited }).awaitedCode;
  const isAlive = awaited && currentTime() - awaited.sentAt < CODE_MINUTES * MINUTE;
  return isAlive ? awaited.email : undefined;
}
