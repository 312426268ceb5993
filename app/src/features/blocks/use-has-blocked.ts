import { skipToken } from '@reduxjs/toolkit/query';

import { api, itemsOf } from '@/platform/api/api';
import { useMe } from '@/platform/session/session';

/** False until known, so that no screen waits for it: the server refuses in any case. */
export function useHasBlocked(userId: string): boolean {
  const role = useMe()?.role;
  const mayBlock = role === 'client' || role === 'provider';
  const { currentData } = api.listBlocks.useInfiniteQuery(mayBlock ? { userId } : skipToken);
  return itemsOf(currentData).length > 0;
}
