import { useLingui } from '@lingui/react/macro';
import UserX from 'lucide-react-native/icons/user-x';
import type { ReactNode } from 'react';

import { EmptyState } from '@/ui/empty-state';

export function StylistGone(): ReactNode {
  const { t } = useLingui();
  return (
    <EmptyState
      icon={UserX}
      title={t`This profile is not available`}
      message={t`The link may be wrong, or this stylist is not taking bookings on Tresse.`}
      action={{ label: t`Find a stylist`, href: '/' }}
    />
  );
}
