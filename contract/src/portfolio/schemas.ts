import * as v from 'valibot';

import { Photo } from '../photos/schemas';
import { Id, Skill, text } from '../primitives';

export const MAX_PORTFOLIO_ITEMS = 30;
export const MAX_CAPTION_LENGTH = 140;

export const PortfolioItem = v.object({
  id: Id,
  photo: Photo,
  caption: v.string(),
  skill: Skill,
  /** The service that "Book this look" opens. */
  serviceId: v.nullable(Id),
});
export type PortfolioItem = v.InferOutput<typeof PortfolioItem>;

/** An item as its owner sees it. */
export const OwnPortfolioItem = v.object({
  ...PortfolioItem.entries,
  /** Null once a curator has hidden it. */
  photo: v.nullable(Photo),
});
export type OwnPortfolioItem = v.InferOutput<typeof OwnPortfolioItem>;

export const PortfolioDetails = v.object({
  caption: v.optional(text(0, MAX_CAPTION_LENGTH), ''),
  skill: Skill,
  serviceId: v.optional(v.nullable(Id), null),
});
export type PortfolioDetails = v.InferOutput<typeof PortfolioDetails>;
