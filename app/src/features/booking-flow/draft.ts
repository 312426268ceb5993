import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { DAY } from '@tresse/contract/durations';
import { Photo } from '@tresse/contract/photos/schemas';
import * as v from 'valibot';

import { currentTime } from '@/platform/clock';
import { personChanged } from '@/platform/session/session-slice';
import type { AppThunk } from '@/platform/store/hooks';
import { kept } from '@/platform/store/kept-slices';
import type { RootState } from '@/platform/store/store';

// What a client types for a booking may hold her street, so it stays on the device, and out of the
// address that the sign-in mail carries.

const Draft = v.object({
  note: v.string(),
  /** The note that “Book again” brought back. Unless she edits it, it does not pass to another visit. */
  recalledNote: v.optional(v.string()),
  forName: v.string(),
  /** The one that `forName` was given for: a child's name must not pass to her mother's style. */
  serviceId: v.optional(v.string()),
  extras: v.array(v.object({ id: v.string(), forName: v.string() })),
  addressText: v.string(),
  pin: v.nullable(v.object({ lat: v.number(), lng: v.number() })),
  photos: v.array(Photo),
  /** What was last sent, and under which id, in case its answer was lost. */
  attempt: v.optional(v.object({ visit: v.string(), details: v.string(), id: v.string() })),
});
export type Draft = v.InferOutput<typeof Draft>;

const BLANK: Draft = {
  note: '',
  forName: '',
  extras: [],
  addressText: '',
  pin: null,
  photos: [],
};

const State = v.object({
  providerId: v.nullable(v.string()),
  savedAt: v.pipe(
    v.number(),
    v.check((savedAt) => currentTime() - savedAt < DAY),
  ),
  draft: Draft,
});
type State = v.InferOutput<typeof State>;

const initialState: State = { providerId: null, savedAt: 0, draft: BLANK };

const slice = createSlice({
  name: 'bookingDraft',
  initialState,
  reducers: {
    saved: (_, { payload }: PayloadAction<State>) => payload,
    draftEnded: () => initialState,
  },
  extraReducers(builder) {
    // A new object is saved again, and so passes from the visitor to the account she signs in to.
    builder.addCase(personChanged, (state) => (state.providerId ? { ...state } : state));
  },
});

export const keptBookingDraft = kept(slice, State);
export const { draftEnded } = slice.actions;

export function selectDraft(root: RootState, providerId: string): Draft {
  const state = (root as RootState & { bookingDraft: State }).bookingDraft;
  return state.providerId === providerId ? state.draft : BLANK;
}

export const typedNote = ({ note, recalledNote }: Draft): string =>
  note === recalledNote ? '' : note;

/** The note and first name that hold for this service. */
export const detailsFor = (draft: Draft, serviceId: string): Pick<Draft, 'note' | 'forName'> =>
  draft.serviceId === serviceId ? draft : { note: typedNote(draft), forName: '' };

export const editDraft =
  (providerId: string, changesTo: (draft: Draft) => Partial<Draft>): AppThunk =>
  (dispatch, getState) => {
    const before = selectDraft(getState(), providerId);
    const draft = { ...before, ...changesTo(before) };
    dispatch(slice.actions.saved({ providerId, savedAt: currentTime(), draft }));
  };
