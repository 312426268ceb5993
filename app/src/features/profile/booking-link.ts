import { type Href, useLocalSearchParams } from 'expo-router';

import { useMe } from '@/platform/session/session';

/** Clients book and write, and so do visitors once signed in. Stylists and curators only look. */
export function useCanBook(): boolean {
  const role = useMe()?.role;
  return !role || role === 'client';
}

/** Gives the address that starts a booking, with the day and place searched for in Discover. */
export function useBookingLink(providerId: string): (serviceId?: string, lookId?: string) => Href {
  const { date, place } = useLocalSearchParams<{ date?: string; place?: string }>();
  return (serviceId, lookId) => bookingLink(providerId, { serviceId, lookId, date, place });
}

/** Leaves out what is not chosen yet. */
export function bookingLink(
  providerId: string,
  choices: Record<string, string | undefined>,
): string {
  const given = Object.entries(choices).flatMap(([name, value]) => (value ? [[name, value]] : []));
  const query = new URLSearchParams(given).toString();
  return `/book/${providerId}${query && `?${query}`}`;
}
