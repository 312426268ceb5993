import * as v from 'valibot';

import { WeeklyRange } from '../availability/schemas';
import { Currency } from '../money/currencies';
import { Photo } from '../photos/schemas';
import { MAX_ADDRESS_LENGTH } from '../places/schemas';
import { PortfolioItem } from '../portfolio/schemas';
import {
  Id,
  Instant,
  integer,
  Latitude,
  Longitude,
  minutes,
  problem,
  Skill,
  SKILLS,
  text,
  WallTime,
} from '../primitives';
import { Price, Service } from '../services/schemas';

export const MAX_BIO_LENGTH = 800;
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

/** The end of her readable link. It is too short to be mistaken for an id. */
export const Handle = v.pipe(
  v.string(),
  v.trim(),
  v.toLowerCase(),
  v.minLength(3),
  v.maxLength(30),
  v.regex(/^[a-z0-9]+(?:-[a-z0-9]+)*$/),
);

/** How far the pin may be moved from the town that the address names. */
export const MAX_PIN_SHIFT_KM = 100;
export const MAX_TRAVEL_KM = 50;

/** An optional field left out keeps its value, except that a new address resets the pin. */
export const ProfileDraft = v.object({
  bio: text(0, MAX_BIO_LENGTH),
  skills: v.pipe(v.array(Skill), v.minLength(1), v.maxLength(SKILLS.length)),
  mode: Mode,
  addressText: text(1, MAX_ADDRESS_LENGTH),
  travelRadiusKm: integer(1, MAX_TRAVEL_KM),
  lat: v.nullish(Latitude),
  lng: v.nullish(Longitude),
  addressIsPublic: v.optional(v.boolean()),
  /** It can change only while her menu is empty, since her prices are written in it. */
  currency: v.optional(Currency),
});
export type ProfileDraft = v.InferOutput<typeof ProfileDraft>;

export const BookingRules = v.object({
  /** Kept free after each visit. */
  pauseMin: minutes(0, 180),
  /** Kept free before a home visit, and again after it. */
  travelMin: minutes(0, 180),
  homeVisitFeeCents: Price,
  noticeHours: integer(2, 14 * 24),
  dailyCap: v.nullable(integer(1, 20)),
  /** The only times at which a visit may start. Empty means any quarter hour. */
  fixedStarts: v.pipe(
    v.array(v.pipe(WallTime, v.notValue('24:00', problem('invalid')))),
    v.maxLength(24),
  ),
  /** Someone who has completed a visit with her is confirmed without waiting. */
  confirmsReturningClients: v.boolean(),
});
export type BookingRules = v.InferOutput<typeof BookingRules>;

export const CHECKLIST_PHOTOS = 3;

/** What a provider sees of her own profile, her street and exact pin included. */
export const OwnProvider = v.object({
  id: Id,
  handle: v.string(),
  status: v.picklist(['pending', 'approved', 'rejected']),
  curatorNote: v.nullable(v.string()),
  appliedAt: Instant,
  bio: v.string(),
  skills: v.array(Skill),
  mode: Mode,
  travelRadiusKm: v.number(),
  addressText: v.string(),
  addressIsPublic: v.boolean(),
  lat: v.number(),
  lng: v.number(),
  town: v.string(),
  countryCode: v.string(),
  timezone: v.string(),
  currency: v.string(),
  rules: BookingRules,
  /** What is done. It is advice: approval needs none of it. */
  checklist: v.object({
    photo: v.boolean(),
    bio: v.boolean(),
    services: v.boolean(),
    hours: v.boolean(),
    portfolio: v.boolean(),
  }),
});
export type OwnProvider = v.InferOutput<typeof OwnProvider>;
