import * as v from 'valibot';

import { Id } from '../primitives';

export const Photo = v.object({
  id: Id,
  /** The largest size. */
  url: v.string(),
  width: v.number(),
  height: v.number(),
  /** In base64. */
  thumbhash: v.string(),
});
export type Photo = v.InferOutput<typeof Photo>;

export const photoIds = (max: number) => v.optional(v.pipe(v.array(Id), v.maxLength(max)), []);
