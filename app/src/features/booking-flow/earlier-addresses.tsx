import { useLingui } from '@lingui/react/macro';
import RotateCcwClock from 'lucide-react-native/icons/rotate-ccw-clock';
import type { ReactNode } from 'react';

import { ListRow } from '@/ui/list-row';

import { useEarlier } from './use-earlier';

interface EarlierAddressesProps {
  /** For a stylist: whose addresses. */
  bookEntryId?: string;
  onChoose: (address: string) => void;
}

export function EarlierAddresses({ bookEntryId, onChoose }: EarlierAddressesProps): ReactNode {
  const { t } = useLingui();
  const addresses = useEarlier(
    ({ place, addressText }) => [place === 'client' ? addressText : null],
    bookEntryId,
  );
  return addresses.map((address) => (
    <ListRow
      key={address}
      icon={RotateCcwClock}
      title={address}
      subtitle={t`Use this address again`}
      chevron
      onPress={() => onChoose(address)}
    />
  ));
}
