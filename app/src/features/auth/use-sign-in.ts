import type { Session } from '@tresse/contract/auth/schemas';
import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';

import { USES_COOKIE } from '@/platform/session/credentials';
import { beginSession, useMe } from '@/platform/session/session';
import { useAppDispatch } from '@/platform/store/hooks';

import { moveOn } from './next';

type Exchange = (options: { cookie: boolean }) => { unwrap: () => Promise<Session> };

/** Gives a function that runs one of the sign-in calls, and begins the session that it returns. */
export function useSignIn(): (exchange: Exchange) => Promise<void> {
  const dispatch = useAppDispatch();
  return async (exchange) => {
    await dispatch(beginSession(await exchange({ cookie: USES_COOKIE }).unwrap()));
  };
}

/** Follows the session, not the form: the mailed link may well be opened in another tab. */
export function useMoveOnOnceSignedIn(next: string | undefined, enabled = true): void {
  const me = useMe();
  useFocusEffect(
    useCallback(() => {
      if (me && enabled) moveOn(me, next);
    }, [me, next, enabled]),
  );
}
