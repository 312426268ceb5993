import { useLingui } from '@lingui/react/macro';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';

import { EmptyState } from '@/ui/empty-state';

interface Props {
  hasText: boolean;
  /** Given when a filter is on. */
  onClear: (() => void) | undefined;
}

export function NoStylists({ hasText, onClear }: Props): ReactNode {
  const { t } = useLingui();
  const hint = hasText
    ? t`Search for a style (“knotless”), a hair type (“4C”) or a stylist’s name.`
    : undefined;
  return (
    <EmptyState
      icon={SearchX}
      title={t`No stylist matches; widen the distance or clear filters.`}
      message={onClear ? hint : t`Stylists appear here once our team has approved their work.`}
      action={onClear && { label: t`Clear filters`, variant: 'secondary', onPress: onClear }}
    />
  );
}
