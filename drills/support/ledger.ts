import type { Booking } from '@tresse/contract/bookings/schemas';

/** In milliseconds, half-open. */
export interface Span {
  from: number;
  until: number;
}

export const overlap = (one: Span, other: Span): boolean =>
  one.from < other.until && other.from < one.until;

export const spanOf = ({ startAt, endAt }: { startAt: string; endAt: string }): Span => ({
  from: Date.parse(startAt),
  until: Date.parse(endAt),
});

const HOLDING = ['requested', 'confirmed', 'completed', 'no_show'];

/** An answer, which was true at some moment of the call. */
interface Sighting {
  booking: Booking;
  call: Span;
}

/** What the clients were told, from which their refusals are judged without asking the server. */
export class Ledger {
  private readonly sightings = new Map<string, Sighting[]>();

  saw(booking: Booking, call: Span): void {
    this.sightings.set(booking.id, [...(this.sightings.get(booking.id) ?? []), { booking, call }]);
  }

  get size(): number {
    return this.sightings.size;
  }

  /** Whether another booking of hers may have held some of `wanted` while the call was under way. */
  explains(providerId: string, ownId: string, wanted: Span, call: Span): boolean {
    for (const [id, all] of this.sightings) {
      if (id === ownId || all[0]?.booking.providerId !== providerId) continue;
      const holds = all.filter(
        ({ booking }) => HOLDING.includes(booking.status) && overlap(spanOf(booking), wanted),
      );
      if (holds.length > 0 && overlap(heldDuring(holds, all), call)) return true;
    }
    return false;
  }
}

/** From the first call that showed the hold, to the first answer that proves it was over. */
function heldDuring(holds: Sighting[], all: Sighting[]): Span {
  const lastSeen = Math.max(...holds.map(({ call }) => call.until));
  const ends = all
    .filter(({ booking, call }) => !HOLDING.includes(booking.status) || call.from > lastSeen)
    .map(({ call }) => call.until);
  const [request] = all.every(({ booking }) => booking.status === 'requested') ? all : [];
  if (request?.booking.deadlineAt) ends.push(Date.parse(request.booking.deadlineAt));
  return { from: Math.min(...holds.map(({ call }) => call.from)), until: Math.min(...ends) };
}
