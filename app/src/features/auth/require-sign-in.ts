import { router, useGlobalSearchParams, useUnstableGlobalHref } from 'expo-router';

import { useMe } from '@/platform/session/session';

/**
 * Gives a function that is true for someone with a role. It sends anyone else to sign in, then back
 * to `next`, by default this screen. The screen stays mounted meanwhile, but the mailed link opens
 * `next` afresh, so whatever must survive that belongs in the address.
 */
export function useRequireSignIn(): (next?: string) => boolean {
  const me = useMe();
  const here = useHere();
  return (next = here) => {
    if (me?.role) return true;
    router.push({ pathname: me ? '/setup' : '/sign-in', params: { next } });
    return false;
  };
}

/** The router's own address writes a parameter that was cleared as the word "undefined". */
function useHere(): string {
  const [path = '/', query] = useUnstableGlobalHref().split('?');
  const params: Record<string, unknown> = useGlobalSearchParams();
  const kept = [...new URLSearchParams(query)].filter(([name]) => params[name] !== undefined);
  return kept.length > 0 ? `${path}?${new URLSearchParams(kept).toString()}` : path;
}
