import * as v from 'valibot';

import { WeeklyRange } from '../availability/schemas';
import { Photo } from '../photos/schemas';
import { PortfolioItem } from '../portfolio/schemas';
import { Id, Skill } from '../primitives';
import { Service } from '../services/schemas';

export const Mode = v.picklist(['salon', 'mobile', 'both']);
export type Mode = v.InferOutput<typeof Mode>;

/** What a card and a profile both show. The point of a private home is snapped to a grid. */
export const ProviderSummary = v.object({
  id: Id,
  handle: v.string(),
  displayName: v.string(),
  photo: v.nullable(Photo),
  skills: v.array(Skill),
  mode: Mode,
  town: v.string(),
  lat: v.number(),
  lng: v.number(),
  timezone: v.string(),
  currency: v.string(),
  /** Null without reviews. */
  ratingAvg: v.nullable(v.number()),
  ratingCount: v.number(),
});

export const ProviderProfile = v.object({
  ...ProviderSummary.entries,
  bio: v.string(),
  /** Null unless she has marked it as a public salon. */
  salonAddress: v.nullable(v.string()),
  travelRadiusKm: v.number(),
  homeVisitFeeCents: v.number(),
  /** How many reviews gave one star, two stars, and so on. */
  ratingBreakdown: v.array(v.number()),
  services: v.array(Service),
  portfolio: v.array(PortfolioItem),
  hours: v.array(WeeklyRange),
});
export type ProviderProfile = v.InferOutput<typeof ProviderProfile>;
