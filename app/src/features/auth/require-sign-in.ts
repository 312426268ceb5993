import { router, useUnstableGlobalHref } from 'expo-router';

import { useMe } from '@/platform/session/session';

/**
 * Gives a function that is true for someone with a role. It sends anyone else to sign in, then back
 * to `next`, by default this screen. The screen stays mounted meanwhile, but the mailed link opens
 * `next` afresh, so whatever must survive that belongs in the address.
 */
export function useRequireSignIn(): (next?: string) => boolean {
  const me = useMe();
  const here = useUnstableGlobalHref();
  return (next = here) => {
    if (me?.role) return true;
    router.push({ pathname: me ? '/setup' : '/sign-in', params: { next } });
    return false;
  };
}
