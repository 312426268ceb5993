import { SECOND } from '@tresse/contract/durations';
import { type Topic, TOPICS } from '@tresse/contract/topics';
import { useEffect } from 'react';

import { topicsChanged } from '../api/api';
import { useInForeground } from '../connection/use-in-foreground';
import { useOnline } from '../connection/use-online';
import { useUserId } from '../session/session';
import { useAppDispatch } from '../store/hooks';
import { keepConnected } from './keep-connected';

const POLL_EVERY = 5 * SECOND;

/** What other people change from one minute to the next. */
const LIVELY: Topic[] = ['threads', 'notifications', 'bookings'];

/**
 * Refetches what is on screen when the server says that it changed, and polls while the socket is
 * down. Coming back to the foreground or to the network refetches by itself.
 */
export function useLiveUpdates(): void {
  const dispatch = useAppDispatch();
  const userId = useUserId();
  const online = useOnline();
  const inForeground = useInForeground();

  useEffect(() => {
    if (!userId || !online || !inForeground) return;
    let isLive = false;
    let missed: readonly Topic[] = LIVELY;

    const poll = setInterval(() => {
      if (!isLive) dispatch(topicsChanged(LIVELY));
    }, POLL_EVERY);

    const disconnect = keepConnected({
      onEvent(event) {
        if (event.type === 'changed') dispatch(topicsChanged(event.topics));
        if (event.type === 'ready') {
          isLive = true;
          dispatch(topicsChanged(missed));
        }
      },
      onDown(reason) {
        isLive = false;
        missed = TOPICS;
        // The refusal of that call is what signs this device out.
        if (reason === 'session_ended') dispatch(topicsChanged(['me']));
      },
    });

    return () => {
      clearInterval(poll);
      disconnect();
    };
  }, [dispatch, userId, online, inForeground]);
}
