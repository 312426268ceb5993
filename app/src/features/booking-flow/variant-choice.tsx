import { useLingui } from '@lingui/react/macro';
import { axesOf } from '@tresse/contract/services/grid';
import type { Variant } from '@tresse/contract/services/schemas';
import { type ReactNode, useState } from 'react';

import { useFormat } from '@/platform/i18n/use-format';
import { RadioChips } from '@/ui/chip';
import { RadioGroup } from '@/ui/choices';

interface VariantChoiceProps {
  variants: Variant[];
  currency: string;
  value: Variant | null;
  onChange: (variant: Variant | undefined) => void;
  onRowChange?: (row: string) => void;
}

/** A grid is asked as two questions: its row, then that row's cells with their prices. */
export function VariantChoice({
  variants,
  currency,
  value,
  onChange,
  onRowChange,
}: VariantChoiceProps): ReactNode {
  const { t } = useLingui();
  const format = useFormat();
  const { rows, columns } = axesOf(variants);
  const isGrid = columns.length > 0;
  const [browsed, setBrowsed] = useState(rows[0]);
  const row = value?.row ?? browsed;

  function changeRow(next: string) {
    setBrowsed(next);
    onRowChange?.(next);
    onChange(variants.find((cell) => cell.row === next && cell.column === value?.column));
  }
  return (
    <>
      {isGrid && (
        <RadioChips
          label={t`Size`}
          options={rows.map((name) => ({ value: name, label: name }))}
          value={row}
          onChange={changeRow}
        />
      )}
      <RadioGroup
        label={isGrid ? t`Length` : t`Choose an option`}
        options={variants
          .filter((cell) => !isGrid || cell.row === row)
          .map((cell) => ({
            value: cell.id,
            label: cell.column ?? cell.row,
            hint: format.duration(cell.durationMin),
            detail: format.price(cell.priceCents, currency),
          }))}
        value={value?.id}
        onChange={(id) => onChange(variants.find((cell) => cell.id === id))}
      />
    </>
  );
}
