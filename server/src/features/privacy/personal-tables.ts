import type { DB } from '../../platform/db/schema.generated';
import type { Db } from '../../platform/scope';
import { releasePhotosOf } from '../photos/audience';
import {
  bookEntries,
  bookingEvents,
  bookings,
  curatorActions,
  messages,
  reminders,
  reports,
  reviews,
} from './shared-rows';
import { copied, deleted, owned, type Treatment } from './treatment';

/** Tables that say nothing of a person, or only follow another table by trigger or cascade. */
export const OTHER_TABLES = [
  'callCounts',
  'cardSources',
  'deletionRequests',
  'flags',
  'gazetteerVersion',
  'generatedKeys',
  'listedProviders',
  'listingPoints',
  'listingSources',
  'listingCards',
  'listingOffers',
  'offerSources',
  'listingWords',
  'listings',
  'placeAreas',
  'placeNames',
  'places',
  'pushTickets',
  'rateLimits',
  'routines',
  'threads',
] as const;

const addressOf = (db: Db, id: string) =>
  db.selectFrom('users').select('email').where('id', '=', id);

/** Erased in this order. A table that is in neither list does not compile. */
const TREATMENTS: Record<Exclude<keyof DB, (typeof OTHER_TABLES)[number]>, Treatment> = {
  devices: copied('devices', 'userId', ['platform', 'updatedAt']),
  sessions: {
    ...copied('sessions', 'userId', ['createdAt', 'lastUsedAt', 'expiresAt']),
    ...deleted('sessions', 'userId'),
  },
  signInCodes: {
    erase: ({ db }, id) =>
      db.deleteFrom('signInCodes').where('email', '=', addressOf(db, id)).execute(),
  },
  // Mail to others that names her leaves this table after a week.
  devOutbox: {
    erase: ({ db }, id) =>
      db.deleteFrom('devOutbox').where('recipient', '=', addressOf(db, id)).execute(),
  },
  users: {
    ...copied('users', 'id'),
    erase: ({ db, now }, id) =>
      db
        .updateTable('users')
        .set({ email: null, displayName: null, photoId: null, suspensionReason: null })
        .set((eb) => ({ deletedAt: eb.fn.coalesce('deletedAt', eb.val(now)) }))
        .where('id', '=', id)
        .execute(),
  },
  clientProfiles: owned('clientProfiles', 'userId'),
  notifications: {
    ...copied('notifications', 'userId', ['kind', 'bookingId', 'createdAt', 'readAt']),
    ...deleted('notifications', 'userId', 'providerId'),
  },

  // Her clients' bookings refer to these two, so the rows stay, emptied.
  providers: {
    ...copied('providers', 'userId'),
    erase: ({ db }, id) =>
      db
        .updateTable('providers')
        .set({ handle: id, bio: '', skills: [], curatorNote: null })
        .set({ addressText: '', town: '', exactLat: 0, exactLng: 0, lat: 0, lng: 0 })
        .where('userId', '=', id)
        .execute(),
  },
  services: {
    ...copied('services', 'providerId'),
    erase: ({ db }, id) =>
      db
        .updateTable('services')
        .set({
          name: '',
          description: '',
          preparation: '',
          variants: '[]',
          addOns: '[]',
          active: false,
        })
        .where('providerId', '=', id)
        .execute(),
  },
  portfolioItems: owned('portfolioItems', 'providerId'),
  weeklyHours: owned('weeklyHours', 'providerId'),
  extraHours: owned('extraHours', 'providerId'),
  unavailability: owned('unavailability', 'providerId'),
  ratings: owned('ratings', 'providerId'),
  calendarFeeds: {
    ...copied('calendarFeeds', 'providerId', ['createdAt']),
    ...deleted('calendarFeeds', 'providerId'),
  },

  // Some are found through her entry in a client book, so they go before it.
  bookings,
  bookingEvents,
  reminders,
  reviews,
  messages,
  bookEntries,
  reports,
  curatorActions,
  threadMembers: {
    // Until someone writes, a thread is known only to whoever opened it.
    copy: (db, id) =>
      db
        .selectFrom('threadMembers')
        .selectAll()
        .where('userId', '=', id)
        .where('lastMessageAt', 'is not', null),
  },
  blocks: owned('blocks', 'blockerId', 'blockedId'),
  favourites: owned('favourites', 'clientId', 'providerId'),
  waits: owned('waits', 'clientId', 'providerId'),
  photos: {
    copy: (db, id) =>
      db
        .selectFrom('photos')
        .select(['id', 'width', 'height', 'createdAt'])
        .where('ownerId', '=', id)
        .where('audience', '<>', 'nobody')
        .where('hidden', '=', false),
    erase: releasePhotosOf,
  },
};

export const PERSONAL_TABLES: Record<string, Treatment> = TREATMENTS;
