import type { ReactNode } from 'react';

import { Chip, ChipWrap } from '@/ui/chip';

import { useEarlier } from './use-earlier';

export function EarlierNames({ onChoose }: { onChoose: (name: string) => void }): ReactNode {
  const names = useEarlier((booking) => [booking, ...booking.extras].map(({ forName }) => forName));
  if (names.length === 0) return null;
  return (
    <ChipWrap>
      {names.map((name) => (
        <Chip key={name} label={name} onPress={() => onChoose(name)} />
      ))}
    </ChipWrap>
  );
}
