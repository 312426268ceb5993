import { skipToken } from '@reduxjs/toolkit/query';
import { ADDRESS_MARK } from '@tresse/contract/clients/schemas';

import { api } from '@/platform/api/api';

/** The addresses that an import left in a client's notes. */
export function useNotedAddresses(id: string | undefined): string[] {
  const notes = api.getClient.useQuery(id ? { id } : skipToken).currentData?.notes ?? '';
  const lines = notes.split('\n').filter((line) => line.startsWith(ADDRESS_MARK));
  return [...new Set(lines)].map((line) => line.slice(ADDRESS_MARK.length));
}
