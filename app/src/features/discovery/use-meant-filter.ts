import { useLingui } from '@lingui/react/macro';
import { SYNONYMS } from '@tresse/contract/discovery/synonyms';

import { withoutTown } from '@/features/places/complete-address';
import { api } from '@/platform/api/api';
import { useFlag } from '@/platform/public-config';
import { useLanguage } from '@/ui/language';

import type { Filters } from './filters';

const AT_HOME = /(?:^|\s)(?:(?:[àa] )?domicile|(?:at )?home(?: visits?)?|mobile)(?=$|[\s,.])/i;
const LINKING_WORDS = /(?:(?:^|\s+)(?:[àa]|de|sur|pr[èe]s|vers|in|near|around))+$/i;

const tidy = (q: string) => q.trim().replace(LINKING_WORDS, '') || undefined;

interface MeantFilter {
  question: string;
  label: string;
  changes: Filters;
}

/** For a search that found nobody: the filter that some of its words stand for. */
export function useMeantFilter(q = ''): MeantFilter | undefined {
  const { t } = useLingui();
  const language = useLanguage();
  const homeVisits = useFlag('mobileMode');
  const place = api.suggestPlaces.useQuery({ q, language }, { skip: !q }).currentData?.items[0];

  if (homeVisits && AT_HOME.test(q)) {
    const changes = { q: tidy(q.replace(AT_HOME, '')), home: 'yes' as const };
    return {
      question: t`Looking for a home visit?`,
      label: t`Show stylists who come to you`,
      changes,
    };
  }
  // Tresses is also a village near Bordeaux.
  if (!q || !place || SYNONYMS.flat().includes(place.town.toLowerCase())) return undefined;
  const { town, lat, lng } = place;
  const rest = withoutTown(q, place);
  // A stylist's name may only resemble a town's.
  if (rest === undefined) return undefined;
  return {
    question: t`Did you mean the town?`,
    label: t`Search near ${town}`,
    changes: { q: tidy(rest), place: town, lat, lng },
  };
}
