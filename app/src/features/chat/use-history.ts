import type { MessagePage } from '@tresse/contract/chat/schemas';
import { useState } from 'react';

import { api } from '@/platform/api/api';
import { useAppDispatch } from '@/platform/store/hooks';
import type { Query } from '@/ui/query-view';

import { type History, withLatest, withOlder } from './history';

const LATEST = 50;
const OLDER = 100;

export interface LoadedHistory {
  /** Undefined until the first page is there. */
  history: History | undefined;
  otherReadSeq: number;
  query: Query<unknown>;
  older: 'idle' | 'loading' | 'failed';
  loadOlder: () => void;
  /** While held, new messages wait: they would move what is being read, and count as read. */
  hold: (isHeld: boolean) => void;
  isHeld: boolean;
  /** How many are waiting. */
  heldBack: number;
}

/** Only the latest page is ever refetched, however far back the reader has scrolled. */
export function useHistory(threadId: string): LoadedHistory {
  const dispatch = useAppDispatch();
  const query = api.listMessages.useInfiniteQuery({ threadId, limit: LATEST });
  const page = query.currentData?.pages[0];

  const [joined, setJoined] = useState<{ page?: MessagePage; history?: History }>({});
  const [older, setOlder] = useState<LoadedHistory['older']>('idle');
  const [isHeld, hold] = useState(false);
  // A message that moderation has removed goes at once, wherever the reader is.
  const mayJoin = !isHeld || page?.revision !== joined.history?.revision;
  if (page && page !== joined.page && mayJoin) {
    setJoined({ page, history: withLatest(joined.history, page) });
  }

  async function loadOlder(): Promise<void> {
    const before = joined.history?.messages[0]?.seq;
    if (older === 'loading' || !joined.history?.hasOlder || before === undefined) return;
    setOlder('loading');
    const { data, isSuccess } = await dispatch(
      api.listMessages.initiate(
        { threadId, before, limit: OLDER },
        { subscribe: false, forceRefetch: true },
      ),
    );
    const loaded = isSuccess ? data.pages[0] : undefined;
    setOlder(loaded ? 'idle' : 'failed');
    if (!loaded) return;
    setJoined(({ page, history }) => ({
      page,
      history: history && withOlder(history, before, loaded),
    }));
  }

  return {
    history: joined.history,
    otherReadSeq: page?.otherReadSeq ?? 0,
    query,
    older,
    loadOlder: () => void loadOlder(),
    hold,
    isHeld,
    heldBack: (page?.items[0]?.seq ?? 0) - (joined.history?.messages.at(-1)?.seq ?? 0),
  };
}
