import type { Href } from 'expo-router';

import { useMe } from '@/platform/session/session';

/** Clients book and write, and so do visitors once signed in. Stylists and curators only look. */
export function useCanBook(): boolean {
  const role = useMe()?.role;
  return !role || role === 'client';
}

export const bookingLink = (providerId: string, serviceId?: string): Href =>
  serviceId ? `/book/${providerId}?serviceId=${serviceId}` : `/book/${providerId}`;
