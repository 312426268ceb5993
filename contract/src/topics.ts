/** What a cached answer can depend on. A write, or an event on the socket, names those it changed. */
export const TOPICS = [
  'me',
  'flags',
  'provider',
  'services',
  'portfolio',
  'availability',
  'bookings',
  'reviews',
  'notifications',
  'threads',
  'blocks',
  'clients',
  'waitlist',
  'favourites',
  'calendarFeed',
  'curation',
] as const;

export type Topic = (typeof TOPICS)[number];
