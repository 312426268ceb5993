import { BookingRequest } from '@tresse/contract/bookings/schemas';
import * as v from 'valibot';

const { extraIds, extraForNames } = BookingRequest.entries;

/** An extra as a form holds it, so that its first name goes wherever it does. */
export const NamedExtra = v.object({
  id: extraIds.wrapped.item,
  forName: extraForNames.wrapped.item,
});
export type NamedExtra = v.InferOutput<typeof NamedExtra>;

export const namedExtrasOf = (extras: { id: string; forName: string | null }[]): NamedExtra[] =>
  extras.map(({ id, forName }) => ({ id, forName: forName ?? '' }));

/** Gives each the name that the same extra had earlier, if any. */
export function withEarlierNames(ids: string[], earlier: NamedExtra[]): NamedExtra[] {
  return ids.map((id, index) => {
    const sameBefore = ids.slice(0, index).filter((other) => other === id).length;
    return { id, forName: earlier.filter((extra) => extra.id === id)[sameBefore]?.forName ?? '' };
  });
}

export const asSent = (extras: NamedExtra[]): { extraIds: string[]; extraForNames: string[] } => ({
  extraIds: extras.map(({ id }) => id),
  extraForNames: extras.map(({ forName }) => forName),
});
