import type { Place } from '@tresse/contract/places/schemas';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactNode } from 'react';

import { Ruled } from '@/ui/divider';
import { ListRow } from '@/ui/list-row';

interface TownRowsProps {
  towns: Place[];
  onChoose: (town: Place) => void;
}

export function TownRows({ towns, onChoose }: TownRowsProps): ReactNode {
  return (
    <Ruled>
      {towns.map((town) => (
        <ListRow
          key={`${town.formattedAddress} ${town.lat}`}
          icon={MapPin}
          title={town.formattedAddress}
          onPress={() => onChoose(town)}
        />
      ))}
    </Ruled>
  );
}
