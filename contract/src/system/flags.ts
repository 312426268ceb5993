import * as v from 'valibot';

/** What the server starts with, and what the app assumes while it cannot reach the server. */
export const DEFAULT_FLAGS: Flags = {
  mobileMode: true,
};

export const Flags = v.object({
  /** Home visits can be offered and booked. */
  mobileMode: v.boolean(),
});
export type Flags = v.InferOutput<typeof Flags>;

export const FlagName = v.keyof(Flags);
export type FlagName = keyof Flags;
