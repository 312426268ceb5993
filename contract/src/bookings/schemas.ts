import * as v from 'valibot';

import { Photo, photoIds } from '../photos/schemas';
import { MAX_ADDRESS_LENGTH } from '../places/schemas';
import { Id, Instant, Latitude, Longitude, minutes, paging, Skill, text } from '../primitives';
import { VisitPlace } from '../providers/places-offered';
import { Extra, ExtraIds, MAX_EXTRAS } from '../services/extras';
import { AddOn, Hair } from '../services/schemas';
import { ACTIONS, ACTORS, EVENT_KINDS, SIDES, STATUSES } from './lifecycle';

export const MAX_WAITING_REQUESTS = 5;
export const MAX_INSPIRATION_PHOTOS = 3;
export const MAX_REASON_LENGTH = 300;
export const MAX_VISIT_NOTE_LENGTH = 300;
export const MAX_ENTERED_MINUTES = 960;
export const MAX_AMOUNT = 2_000_000_000;

/** A total of several prices, in the currency's minor unit. */
export const Amount = v.pipe(v.number(), v.integer(), v.minValue(0), v.maxValue(MAX_AMOUNT));
export const Reason = text(1, MAX_REASON_LENGTH);

const FirstName = text(0, 40);

const visit = {
  /** Made by the caller, so that a retry returns the same booking. */
  id: Id,
  serviceId: Id,
  variantId: v.nullish(Id),
  addOnIds: v.optional(v.pipe(v.array(Id), v.maxLength(12)), []),
  extraIds: v.optional(ExtraIds),
  startAt: Instant,
  place: VisitPlace,
  addressText: v.nullish(text(0, MAX_ADDRESS_LENGTH)),
  note: v.nullish(text(0, MAX_VISIT_NOTE_LENGTH)),
  /** The first name of whoever sits in the chair, if it is not the client. */
  forName: v.nullish(FirstName),
  /** The same for each of `extraIds`, and empty for the client herself. */
  extraForNames: v.optional(v.pipe(v.array(FirstName), v.maxLength(MAX_EXTRAS))),
};

export const BookingRequest = v.object({
  ...visit,
  /** The pin of a home visit, if the client moved it. */
  lat: v.nullish(Latitude),
  lng: v.nullish(Longitude),
  photoIds: photoIds(MAX_INSPIRATION_PHOTOS),
  /** The item of the provider's portfolio that the client chose. Any other id is ignored. */
  lookId: v.nullish(Id),
  /** The total that the client saw. If it has changed, she is asked again. */
  expectedPriceCents: v.optional(Amount),
  /** The length that she saw, likewise. */
  expectedDurationMin: v.optional(v.pipe(v.number(), v.integer())),
});

/** A visit that the provider enters herself. Price and duration default to the quote. */
export const BookingEntry = v.object({
  ...visit,
  bookEntryId: Id,
  priceCents: v.optional(Amount),
  durationMin: v.optional(minutes(15, MAX_ENTERED_MINUTES)),
});

/**
 * What she may change in a visit that she entered. Whatever is left out stays as it is, but a
 * `serviceId` comes with all its options and extras. Those already booked keep their price and duration.
 */
export const Amendment = v.object({
  ...v.omit(BookingEntry, ['bookEntryId', 'startAt']).entries,
  place: v.optional(VisitPlace),
  serviceId: v.optional(Id),
});

export const BookingSearch = v.object({
  ...paging,
  /**
   * `requests` await an answer, most urgent first. `upcoming` are open and not over, soonest first.
   * `to_close` are confirmed and over. `past` is all but upcoming, latest first, like no view.
   */
  view: v.optional(v.picklist(['requests', 'upcoming', 'to_close', 'past'])),
  /** Only those with this other party. */
  userId: v.optional(Id),
  /** Only those of this entry of the provider's client book. */
  bookEntryId: v.optional(Id),
});

export const Booking = v.object({
  id: Id,
  status: v.picklist(STATUSES),
  /** Declined by its deadline, not by the provider. */
  expired: v.boolean(),
  declineReason: v.nullable(v.string()),
  cancelReason: v.nullable(v.string()),
  /** When a request lapses, or a confirmed visit completes by itself. */
  deadlineAt: v.nullable(Instant),
  /** What the caller may do now. */
  actions: v.array(v.picklist(ACTIONS)),

  startAt: Instant,
  /** As booked, unless the visit took place and was ended early. */
  endAt: Instant,
  durationMin: v.number(),
  timezone: v.string(),
  proposal: v.nullable(v.object({ by: v.picklist(SIDES), startAt: Instant, endAt: Instant })),

  providerId: Id,
  /** Names are null once the account is deleted. */
  providerName: v.nullable(v.string()),
  providerPhoto: v.nullable(Photo),
  /** False once her page is closed, by a suspension or a deletion. */
  providerIsListed: v.boolean(),
  /** A suspension ended it, and neither side chose to. */
  endedByCurator: v.boolean(),
  /** Null for someone without an account. */
  clientId: v.nullable(Id),
  clientName: v.nullable(v.string()),
  clientPhoto: v.nullable(Photo),
  /** For the provider only. */
  bookEntryId: v.nullable(Id),
  enteredByProvider: v.boolean(),
  forName: v.nullable(v.string()),

  serviceId: Id,
  serviceName: v.string(),
  skill: Skill,
  variantId: v.nullable(Id),
  variantName: v.nullable(v.string()),
  addOns: v.array(AddOn),
  extras: v.array(v.object({ ...Extra.entries, forName: v.nullable(v.string()) })),
  /** The booked total, options, extras and fee included. */
  priceCents: v.number(),
  homeVisitFeeCents: v.number(),
  paidCents: v.nullable(v.number()),
  currency: v.string(),

  place: VisitPlace,
  town: v.nullable(v.string()),
  /** Where the visit is. The other side's home is null until the booking is confirmed. */
  addressText: v.nullable(v.string()),
  lat: v.nullable(v.number()),
  lng: v.nullable(v.number()),

  note: v.string(),
  /** The portfolio photo that the client booked from, until it is removed or hidden. */
  look: v.nullable(Photo),
  /** Whether the client has answered "Still on?". Null until she is asked. */
  attendance: v.nullable(v.picklist(['asked', 'confirmed'])),
  reviewed: v.boolean(),
  disputed: v.boolean(),
  createdAt: Instant,
});
export type Booking = v.InferOutput<typeof Booking>;

export const BookingEvent = v.object({
  at: Instant,
  actor: v.picklist(ACTORS),
  kind: v.picklist(EVENT_KINDS),
  /** The time proposed or moved to. */
  startAt: v.nullable(Instant),
  amountCents: v.nullable(v.number()),
});
export type BookingEvent = v.InferOutput<typeof BookingEvent>;

/** What a service asks of the client beforehand. */
export const Preparation = v.object({
  serviceName: v.string(),
  preparation: v.string(),
  hair: Hair,
  hairPacks: v.nullable(v.number()),
});
export type Preparation = v.InferOutput<typeof Preparation>;

export const BookingDetail = v.object({
  ...Booking.entries,
  photos: v.array(Photo),
  /** For each of its services that has something to say. */
  preparations: v.array(Preparation),
  /** What the caller has told the curators, while her dispute is open. */
  statement: v.nullable(v.string()),
  /** The proposed time has since been taken or closed, and can no longer be accepted. */
  proposalIsGone: v.boolean(),
  /** Those still to be sent. */
  reminders: v.array(v.object({ kind: v.picklist(['h24', 'h2']), sendAt: Instant })),
  history: v.array(BookingEvent),
});
export type BookingDetail = v.InferOutput<typeof BookingDetail>;
