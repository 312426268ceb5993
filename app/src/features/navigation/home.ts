import type { Me } from '@tresse/contract/accounts/schemas';

/** The screen on which the app opens for this person. */
export function homeOf(me: Me | undefined): string {
  if (me?.role === 'curator') return '/curation';
  if (me?.role !== 'provider') return '/';
  return isApplying(me) ? '/application' : '/dashboard';
}

/** A suspended stylist is not: the application's page would tell her that clients can book. */
export const isApplying = ({ providerStatus }: Me): boolean =>
  providerStatus !== 'approved' && providerStatus !== 'suspended';
