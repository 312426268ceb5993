import type { Me } from '@tresse/contract/accounts/schemas';

/** The screen on which the app opens for this person. */
export function homeOf(me: Me | undefined): string {
  if (me?.role === 'curator') return '/curation';
  if (me?.role !== 'provider') return '/';
  return isApplying(me) ? '/application' : '/dashboard';
}

export const isApplying = ({ providerStatus }: Me): boolean =>
  providerStatus !== 'approved' && providerStatus !== 'suspended';
