import type { MessagePage } from '@tresse/contract/chat/schemas';
import { useState } from 'react';

import { api } from '@/platform/api/api';
import { useAppDispatch } from '@/platform/store/hooks';
import type { Query } from '@/ui/query-view';

import { type History, withLatest, withOlder } from './history';

const LATEST = 30;
const OLDER = 60;

export interface LoadedHistory {
  /** Undefined until the first page is there. */
  history: History | undefined;
  otherReadSeq: number;
  query: Query<unknown>;
  older: 'idle' | 'loading' | 'failed';
  loadOlder: () => void;
}

/** Only the latest page is ever refetched, however far back the reader has scrolled. */
export function useHistory(threadId: string): LoadedHistory {
  const dispatch = useAppDispatch();
  const query = api.listMessages.useInfiniteQuery({ threadId, limit: LATEST });
  const page = query.currentData?.pages[0];

  const [joined, setJoined] = useState<{ page?: MessagePage; history?: History }>({});
  const [older, setOlder] = useState<LoadedHistory['older']>('idle');
  if (page && page !== joined.page) setJoined({ page, history: withLatest(joined.history, page) });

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
  };
}
