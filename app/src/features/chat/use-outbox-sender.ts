import { SECOND } from '@tresse/contract/durations';
import { useEffect, useRef } from 'react';

import { useOnline } from '@/platform/connection/use-online';
import { useAppDispatch, useAppSelector } from '@/platform/store/hooks';

import { sendWaiting } from './outbox';
import { isWaiting, selectOutbox } from './outbox-slice';

const FIRST_WAIT = 2 * SECOND;
const LONGEST_WAIT = 60 * SECOND;

/** Empties the outbox from any screen, at start, on reconnection and after growing waits. */
export function useOutboxSender(): void {
  const dispatch = useAppDispatch();
  const online = useOnline();
  const waitingCount = useAppSelector((state) => selectOutbox(state).filter(isWaiting).length);
  // Runs follow one another, or two could send a thread's messages out of order.
  const lastRun = useRef<Promise<unknown>>(undefined);

  useEffect(() => {
    if (!online || waitingCount === 0) return;
    let timer: ReturnType<typeof setTimeout> | undefined;
    let isCurrent = true;

    function run(wait: number): void {
      lastRun.current = Promise.resolve(lastRun.current).then(async () => {
        const someWait = isCurrent && (await dispatch(sendWaiting()));
        if (someWait && isCurrent) timer = setTimeout(run, wait, Math.min(wait * 2, LONGEST_WAIT));
      });
    }
    run(FIRST_WAIT);

    return () => {
      isCurrent = false;
      clearTimeout(timer);
    };
  }, [dispatch, online, waitingCount]);
}
