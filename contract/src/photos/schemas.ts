import * as v from 'valibot';

import { Id, problem } from '../primitives';

export const MAX_PICTURE_BYTES = 25 * 1024 * 1024;
export const MAX_PICTURE_PIXELS = 100_000_000;

export const Photo = v.object({
  id: Id,
  /** The largest size, to be resolved against the server's address. */
  url: v.string(),
  width: v.number(),
  height: v.number(),
  /** In base64. */
  thumbhash: v.string(),
});
export type Photo = v.InferOutput<typeof Photo>;

/** Uploads of the caller's that are not in use yet, in the order to show them. */
export const photoIds = (max: number) =>
  v.optional(
    v.pipe(
      v.array(Id),
      v.maxLength(max),
      v.check((ids) => new Set(ids).size === ids.length, problem('duplicate')),
    ),
    [],
  );
