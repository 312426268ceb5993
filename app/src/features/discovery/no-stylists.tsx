import { useLingui } from '@lingui/react/macro';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';

import { EmptyState } from '@/ui/empty-state';

/** `onClear` is given when a filter is on. */
export function NoStylists({ onClear }: { onClear: (() => void) | undefined }): ReactNode {
  const { t } = useLingui();
  return (
    <EmptyState
      icon={SearchX}
      title={t`No stylist matches; widen the distance or clear filters.`}
      action={onClear && { label: t`Clear filters`, variant: 'secondary', onPress: onClear }}
    />
  );
}
