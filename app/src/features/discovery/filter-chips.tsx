import { useLingui } from '@lingui/react/macro';
import { HORIZON_DAYS } from '@tresse/contract/availability/schemas';
import { RADIUS_CHOICES_KM } from '@tresse/contract/discovery/schemas';
import { SKILLS } from '@tresse/contract/primitives';
import { addDays } from '@tresse/contract/time/dates';
import Calendar from 'lucide-react-native/icons/calendar';
import House from 'lucide-react-native/icons/house';
import Radar from 'lucide-react-native/icons/radar';
import { type ReactNode, useState } from 'react';

import { useSkillNames } from '@/features/providers/skills';
import { useNow } from '@/platform/clock';
import { useFlag } from '@/platform/flags';
import { useFormat } from '@/platform/i18n/use-format';
import { Button } from '@/ui/button';
import { Chip, ChipStrip, ChipWrap } from '@/ui/chip';
import { RadioGroup } from '@/ui/choices';
import { MonthGrid } from '@/ui/month-grid';
import { Sheet } from '@/ui/sheet';
import { Stack } from '@/ui/stack';

import type { ChangeFilters, Filters } from './filters';

interface FilterChipsProps {
  filters: Filters;
  onChange: ChangeFilters;
  /** A distance means nothing without a place, so its chip asks for one first. */
  placed: boolean;
  onChoosePlace: () => void;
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
  onChoosePlace,
}: FilterChipsProps): ReactNode {
  const { t } = useLingui();
  const format = useFormat();
  const homeVisits = useFlag('mobileMode');
  const today = format.localDate(useNow());
  const [sheet, setSheet] = useState<'distance' | 'date'>();
  const close = () => setSheet(undefined);
  function choose(changes: Filters) {
    close();
    onChange(changes);
  }

  const within = (km: number) => t`Within ${km} km`;
  const day = date && format.date(date);
  return (
    <Stack>
      <ChipStrip>
        <Chip
          quiet
          icon={Radar}
          label={km && placed ? within(km) : t`Distance`}
          selected={km !== undefined && placed}
          onPress={placed ? () => setSheet('distance') : onChoosePlace}
        />
        <Chip
          quiet
          icon={Calendar}
          label={day ? t`Free on ${day}` : t`Date`}
          selected={date !== undefined}
          onPress={() => setSheet('date')}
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
              if (!home && !placed) onChoosePlace();
            }}
          />
        )}
      </ChipStrip>

      <Sheet open={sheet === 'distance'} title={t`How far?`} onClose={close}>
        <RadioGroup
          plain
          hideLabel
          label={t`Distance`}
          options={[
            ...RADIUS_CHOICES_KM.map((value) => ({ value, label: within(value) })),
            { value: 0, label: t`Any distance` },
          ]}
          value={km ?? 0}
          onChange={(chosen) => choose({ km: chosen || undefined })}
        />
      </Sheet>
      <Sheet
        open={sheet === 'date'}
        title={t`Free on which day?`}
        onClose={close}
        footer={
          <Button
            variant="secondary"
            label={t`Any day`}
            onPress={() => choose({ date: undefined })}
          />
        }
      >
        <MonthGrid
          today={today}
          min={today}
          max={addDays(today, HORIZON_DAYS - 1)}
          value={date}
          onChange={(chosen) => choose({ date: chosen })}
        />
      </Sheet>
    </Stack>
  );
}
