import { useLingui } from '@lingui/react/macro';
import { HORIZON_DAYS } from '@tresse/contract/availability/schemas';
import { RADIUS_CHOICES_KM } from '@tresse/contract/discovery/schemas';
import { addDays } from '@tresse/contract/time/dates';
import type { ReactNode } from 'react';

import { useNow } from '@/platform/clock';
import { useFormat } from '@/platform/i18n/use-format';
import { Button } from '@/ui/button';
import { RadioGroup } from '@/ui/choices';
import { MonthGrid } from '@/ui/month-grid';
import { Sheet } from '@/ui/sheet';

import type { ChangeFilters, Filters } from './filters';

export type SheetName = 'place' | 'distance' | 'date';

interface FilterSheetsProps {
  sheet: SheetName | undefined;
  filters: Filters;
  onChange: ChangeFilters;
  onClose: () => void;
}

/** Apart from their chips, which are drawn anew in another place when a tablet turns. */
export function FilterSheets({ sheet, filters, onChange, onClose }: FilterSheetsProps): ReactNode {
  const { t } = useLingui();
  const today = useFormat().localDate(useNow());
  function choose(changes: Filters) {
    onClose();
    onChange(changes);
  }

  return (
    <>
      <Sheet open={sheet === 'distance'} title={t`How far?`} onClose={onClose}>
        <RadioGroup
          plain
          hideLabel
          label={t`Distance`}
          options={[
            ...RADIUS_CHOICES_KM.map((km) => ({ value: km, label: t`Within ${km} km` })),
            { value: 0, label: t`Any distance` },
          ]}
          value={filters.km ?? 0}
          onChange={(chosen) => choose({ km: chosen || undefined })}
        />
      </Sheet>
      <Sheet
        open={sheet === 'date'}
        title={t`Free on which day?`}
        onClose={onClose}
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
          value={filters.date}
          onChange={(chosen) => choose({ date: chosen })}
        />
      </Sheet>
    </>
  );
}
