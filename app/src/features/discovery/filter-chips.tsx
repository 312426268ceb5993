import { useLingui } from '@lingui/react/macro';
import { SKILLS } from '@tresse/contract/primitives';
import Calendar from 'lucide-react-native/icons/calendar';
import House from 'lucide-react-native/icons/house';
import Radar from 'lucide-react-native/icons/radar';
import type { ReactNode } from 'react';

import { useSkillNames } from '@/features/providers/skills';
import { useFormat } from '@/platform/i18n/use-format';
import { useFlag } from '@/platform/public-config';
import { Chip, ChipStrip, ChipWrap } from '@/ui/chip';
import { Stack } from '@/ui/stack';

import type { SheetName } from './filter-sheets';
import type { ChangeFilters, Filters } from './filters';

interface FilterChipsProps {
  filters: Filters;
  onChange: ChangeFilters;
  placed: boolean;
  onOpen: (sheet: SheetName) => void;
}

export function SkillChips({
  filters: { skill },
  onChange,
}: Pick<FilterChipsProps, 'filters' | 'onChange'>): ReactNode {
  const { t } = useLingui();
  const skillNames = useSkillNames();
  return (
    <ChipStrip>
      <ChipWrap role="radiogroup" aria-label={t`Skill`}>
        {[undefined, ...SKILLS].map((choice) => (
          <Chip
            key={choice ?? 'all'}
            role="radio"
            label={choice ? skillNames[choice] : t`All styles`}
            selected={choice === skill}
            onPress={() => onChange({ skill: choice })}
          />
        ))}
      </ChipWrap>
    </ChipStrip>
  );
}

export function FilterChips({
  filters: { km, date, home },
  onChange,
  placed,
  onOpen,
}: FilterChipsProps): ReactNode {
  const { t } = useLingui();
  const format = useFormat();
  const homeVisits = useFlag('mobileMode');
  const day = date && format.date(date);
  return (
    <Stack>
      <ChipStrip>
        <Chip
          quiet
          icon={Radar}
          label={km && placed ? t`Within ${km} km` : t`Distance`}
          selected={km !== undefined && placed}
          onPress={() => onOpen('distance')}
        />
        <Chip
          quiet
          icon={Calendar}
          label={day ? t`Free on ${day}` : t`Date`}
          selected={date !== undefined}
          onPress={() => onOpen('date')}
        />
        {homeVisits && (
          <Chip
            quiet
            role="checkbox"
            icon={House}
            label={t`Comes to me`}
            selected={home !== undefined}
            onPress={() => {
              onChange({ home: home ? undefined : 'yes' });
              if (!home && !placed) onOpen('place');
            }}
          />
        )}
      </ChipStrip>
    </Stack>
  );
}
