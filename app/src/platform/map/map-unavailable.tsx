import { useLingui } from '@lingui/react/macro';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import type { ReactNode } from 'react';

import { EmptyState } from '@/ui/empty-state';

export function MapUnavailable(): ReactNode {
  const { t } = useLingui();
  return <EmptyState icon={MapPinOff} title={t`The map cannot be shown on this device`} />;
}
