import { skipToken } from '@reduxjs/toolkit/query';

import { api } from '@/platform/api/api';

/** A line under such a heading, or one that runs from a street's number to a postcode. */
const ADDRESS = /^(?:(?:adresse|address) ?[·:] ?(.+)|(\d{1,4},? ?\p{L}.*\b\d{5}\b.*))$/gimu;

/** The addresses in a client's notes, where an import leaves them. */
export function useNotedAddresses(id: string | undefined): string[] {
  const notes = api.getClient.useQuery(id ? { id } : skipToken).currentData?.notes ?? '';
  return [
    ...new Set(Array.from(notes.matchAll(ADDRESS), ([, headed, bare = '']) => headed ?? bare)),
  ];
}
