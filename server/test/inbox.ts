import type { Api } from './api-client';

/** The kinds of notification that someone has had about a booking, oldest first. */
export async function newsOf(reader: Api, booking: { id: string }): Promise<string[]> {
  const { items } = await reader.listNotifications({ limit: 100 });
  return items
    .filter(({ bookingId }) => bookingId === booking.id)
    .map(({ kind }) => kind)
    .reverse();
}
