import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';

import { Chip, ChipWrap } from '@/ui/chip';
import { Labelled } from '@/ui/labelled';

/** For a week with no hours yet, which would otherwise be filled in a day at a time. */
export function UsualWeeks({ onChoose }: { onChoose: (weekdays: number[]) => void }): ReactNode {
  const { t } = useLingui();
  const weeks = [
    { label: t`Tuesday to Saturday`, weekdays: [2, 3, 4, 5, 6] },
    { label: t`Monday to Friday`, weekdays: [1, 2, 3, 4, 5] },
    { label: t`Weekends`, weekdays: [6, 0] },
  ];
  return (
    <Labelled label={t`Start from a typical week`}>
      <ChipWrap>
        {weeks.map(({ label, weekdays }) => (
          <Chip key={label} label={label} onPress={() => onChoose(weekdays)} />
        ))}
      </ChipWrap>
    </Labelled>
  );
}
