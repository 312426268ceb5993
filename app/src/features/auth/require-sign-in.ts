import { router, useIsFocused, useUnstableGlobalHref } from 'expo-router';
import { useEffect, useEffectEvent, useRef } from 'react';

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

/** For a client's one-press action. A visitor's press is carried out when she is back, signed in. */
export function useOnceSignedIn(act: () => unknown, next?: string): () => void {
  const requireSignIn = useRequireSignIn();
  const isClient = useMe()?.role === 'client';
  const isFocused = useIsFocused();
  const pressed = useRef(false);

  const resume = useEffectEvent(() => {
    if (pressed.current && isClient) act();
    pressed.current = false;
  });
  useEffect(() => {
    if (isFocused) resume();
  }, [isFocused]);

  return () => {
    if (requireSignIn(next)) act();
    else pressed.current = true;
  };
}
