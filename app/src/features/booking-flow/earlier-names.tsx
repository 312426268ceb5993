import type { ReactNode } from 'react';

import { Chip, ChipWrap } from '@/ui/chip';

import { useEarlier } from './use-earlier';

interface EarlierNamesProps {
  /** Those who already have a line of this visit. */
  except?: string[];
  onChoose: (name: string) => void;
}

export function EarlierNames({ except = [], onChoose }: EarlierNamesProps): ReactNode {
  const names = useEarlier((booking) =>
    [booking, ...booking.extras]
      .map(({ forName }) => forName)
      .filter((name) => name && !except.includes(name)),
  );
  if (names.length === 0) return null;
  return (
    <ChipWrap>
      {names.map((name) => (
        <Chip key={name} label={name} onPress={() => onChoose(name)} />
      ))}
    </ChipWrap>
  );
}
