import { useLingui } from '@lingui/react/macro';
import MapPin from 'lucide-react-native/icons/map-pin';
import RotateCcwClock from 'lucide-react-native/icons/rotate-ccw-clock';
import type { ReactNode } from 'react';

import { ListRow } from '@/ui/list-row';

import { useEarlier } from './use-earlier';

interface EarlierAddressesProps {
  /** For a stylist: whose addresses. */
  bookEntryId?: string;
  /** Offered when no earlier visit has one. */
  noted?: string[];
  onChoose: (address: string) => void;
}

export function EarlierAddresses({
  bookEntryId,
  noted = [],
  onChoose,
}: EarlierAddressesProps): ReactNode {
  const { t } = useLingui();
  const earlier = useEarlier(
    ({ place, addressText }) => [place === 'client' ? addressText : null],
    bookEntryId,
  );
  const isEarlier = earlier.length > 0;
  return (isEarlier ? earlier : noted).map((address) => (
    <ListRow
      key={address}
      icon={isEarlier ? RotateCcwClock : MapPin}
      title={address}
      subtitle={isEarlier ? t`Use this address again` : t`Use this address from your notes`}
      chevron
      onPress={() => onChoose(address)}
    />
  ));
}
