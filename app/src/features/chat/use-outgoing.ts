import { useEffect, useMemo } from 'react';

import { useAppDispatch, useAppSelector } from '@/platform/store/hooks';

import { dropMessage } from './outbox';
import { type Outgoing, selectOutbox } from './outbox-slice';
import type { LoadedHistory } from './use-history';

/** This thread's part of the outbox, which lets go of each message once the history has it. */
export function useOutgoing(threadId: string, history: LoadedHistory['history']): Outgoing[] {
  const dispatch = useAppDispatch();
  const outbox = useAppSelector(selectOutbox);
  const { arrived, outgoing } = useMemo(() => {
    const messages = history?.messages ?? [];
    const lastSeq = messages.at(-1)?.seq ?? 0;
    const own = outbox.filter((message) => message.threadId === threadId);
    // By id too: a message can have arrived although its answer was lost.
    const arrived = own.filter(
      ({ id, seq = Infinity }) => seq <= lastSeq || messages.some((message) => message.id === id),
    );
    return { arrived, outgoing: own.filter((message) => !arrived.includes(message)) };
  }, [outbox, threadId, history]);

  useEffect(() => {
    for (const message of arrived) dispatch(dropMessage(message));
  }, [dispatch, arrived]);
  return outgoing;
}
