import { MAX_ADDRESS_LENGTH, type Place } from '@tresse/contract/places/schemas';

import { api } from '@/platform/api/api';
import { useSettled } from '@/platform/use-settled';
import { useLanguage } from '@/ui/language';

const SHORTEST = 2;
const MOST = 4;

/** The towns that a text may mean, best first, once the typing pauses. */
export function useTowns(typed: string): Place[] {
  const language = useLanguage();
  const q = useSettled(typed.trim());
  const skip = q.length < SHORTEST || q.length > MAX_ADDRESS_LENGTH;
  const { data, isError } = api.suggestPlaces.useQuery({ q, language, limit: MOST }, { skip });
  return skip || isError ? [] : (data?.items ?? []);
}

export const useTownOf = (typed: string): Place | undefined => useTowns(typed)[0];
