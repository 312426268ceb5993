import * as v from 'valibot';

import { Photo, photoIds } from '../photos/schemas';
import { Id, Instant, integer, paging, text } from '../primitives';

export const MAX_REVIEW_LENGTH = 1000;
export const MAX_REVIEW_PHOTOS = 3;

const Stars = integer(1, 5);

export const ReviewDraft = v.object({
  stars: Stars,
  text: v.optional(text(0, MAX_REVIEW_LENGTH), ''),
  photoIds: photoIds(MAX_REVIEW_PHOTOS),
});

export const ReplyDraft = v.object({ text: text(1, MAX_REVIEW_LENGTH) });

export const ReviewSearch = v.object({ stars: v.optional(Stars), ...paging });
export type ReviewSearch = v.InferOutput<typeof ReviewSearch>;

export const Review = v.object({
  id: Id,
  stars: v.number(),
  text: v.string(),
  photos: v.array(Photo),
  /** The caller wrote it. */
  isOwn: v.boolean(),
  /** Null for a former client. */
  authorName: v.nullable(v.string()),
  serviceName: v.string(),
  /** As `2027-03`. The day would tell strangers where the author was. */
  visitMonth: v.string(),
  /** Empty once curators have hidden it. */
  reply: v.nullable(v.string()),
  repliedAt: v.nullable(Instant),
  /** Only its author is ever shown a hidden review. */
  hidden: v.boolean(),
  createdAt: Instant,
});
export type Review = v.InferOutput<typeof Review>;

export const Rating = v.object({
  /** Null without reviews. */
  ratingAvg: v.nullable(v.number()),
  ratingCount: v.number(),
  /** How many reviews gave one star, two stars, and so on. */
  ratingBreakdown: v.array(v.number()),
});
export type Rating = v.InferOutput<typeof Rating>;
