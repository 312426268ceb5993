import { useLingui } from '@lingui/react/macro';
import MapPin from 'lucide-react-native/icons/map-pin';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';

import { EmptyState } from '@/ui/empty-state';

import { type ChangeFilters, NO_FILTERS } from './filters';
import { useMeantFilter } from './use-meant-filter';

interface Props {
  q: string | undefined;
  isFiltered: boolean;
  onChange: ChangeFilters;
}

export function NoStylists({ q, isFiltered, onChange }: Props): ReactNode {
  const { t } = useLingui();
  const meant = useMeantFilter(q);
  if (meant) {
    const { question, label, changes } = meant;
    const action = { label, onPress: () => onChange(changes) };
    return <EmptyState icon={MapPin} title={question} action={action} />;
  }

  const hint = q
    ? t`Search for a style (“knotless”), a hair type (“4C”) or a stylist’s name.`
    : undefined;
  return (
    <EmptyState
      icon={SearchX}
      title={t`No stylist matches; widen the distance or clear filters.`}
      message={isFiltered ? hint : t`Stylists appear here once our team has approved their work.`}
      action={
        isFiltered
          ? { label: t`Clear filters`, variant: 'secondary', onPress: () => onChange(NO_FILTERS) }
          : undefined
      }
    />
  );
}
