import type { BookEntry } from './schemas';

/**
 * Of two entries being merged, the one whose name stays. A name that she gave outlives the account,
 * and of two such, that of the client who books here is the one that her diary shows.
 */
export function namingEntry<Entry extends Pick<BookEntry, 'userId' | 'madeByBooking'>>(
  open: Entry,
  other: Entry,
): Entry {
  return open.madeByBooking || (other.userId !== null && !other.madeByBooking) ? other : open;
}
