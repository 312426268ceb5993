import * as v from 'valibot';

import { Photo } from '../photos/schemas';
import { MAX_ADDRESS_LENGTH } from '../places/schemas';
import { Id, Language, text } from '../primitives';

export const DisplayName = text(2, 40);

export const Role = v.picklist(['client', 'provider', 'curator']);
export type Role = v.InferOutput<typeof Role>;

/** Someone as the other side sees her. The name is null once she has deleted her account. */
export const Person = v.object({
  id: Id,
  displayName: v.nullable(v.string()),
  photo: v.nullable(Photo),
});
export type Person = v.InferOutput<typeof Person>;

export const Me = v.object({
  ...Person.entries,
  email: v.string(),
  /** Null until she has chosen one. */
  role: v.nullable(Role),
  language: Language,
  notificationsEnabled: v.boolean(),
  /** A client's saved town. One that matches nothing has no point. */
  addressText: v.nullable(v.string()),
  lat: v.nullable(v.number()),
  lng: v.nullable(v.number()),
  /** Null until a provider has saved her profile. */
  providerStatus: v.nullable(v.picklist(['pending', 'approved', 'rejected', 'suspended'])),
  /** A provider's zone. */
  timezone: v.nullable(v.string()),
  suspension: v.nullable(v.object({ reason: v.string() })),
});
export type Me = v.InferOutput<typeof Me>;

/** A field left out keeps its value, and null clears it. */
export const AccountChanges = v.object({
  role: v.optional(v.picklist(['client', 'provider'])),
  displayName: v.optional(DisplayName),
  language: v.optional(Language),
  notificationsEnabled: v.optional(v.boolean()),
  photoId: v.nullish(Id),
  addressText: v.nullish(text(0, MAX_ADDRESS_LENGTH)),
});
