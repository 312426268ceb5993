import { useLingui } from '@lingui/react/macro';
import { axesOf } from '@tresse/contract/services/grid';
import type { Variant } from '@tresse/contract/services/schemas';
import type { ReactNode } from 'react';

import { useFormat } from '@/platform/i18n/use-format';
import { RadioChips } from '@/ui/chip';
import { RadioGroup } from '@/ui/choices';

interface VariantChoiceProps {
  variants: Variant[];
  currency: string;
  value: Variant | null;
  onChange: (variant: Variant | undefined) => void;
  /** The size that she has opened, if she has. Its length may still be unchosen. */
  size: string | undefined;
  onSizeChange: (size: string) => void;
}

/** Those that she is choosing among: all of a list, or one size of a grid, at first its first. */
export function variantsInView(variants: Variant[], size: string | undefined): Variant[] {
  const { rows, columns } = axesOf(variants);
  return columns.length > 0 ? variants.filter(({ row }) => row === (size ?? rows[0])) : variants;
}

/** A grid is asked as two questions: its row, then that row's cells with their prices. */
export function VariantChoice({
  variants,
  currency,
  value,
  onChange,
  size,
  onSizeChange,
}: VariantChoiceProps): ReactNode {
  const { t } = useLingui();
  const format = useFormat();
  const { rows, columns } = axesOf(variants);
  const isGrid = columns.length > 0;
  const inView = variantsInView(variants, value?.row ?? size);

  function changeRow(next: string) {
    onSizeChange(next);
    onChange(variants.find((cell) => cell.row === next && cell.column === value?.column));
  }
  return (
    <>
      {isGrid && (
        <RadioChips
          label={t`Size`}
          options={rows.map((name) => ({ value: name, label: name }))}
          value={inView[0]?.row}
          onChange={changeRow}
        />
      )}
      <RadioGroup
        label={isGrid ? t`Length` : t`Choose an option`}
        options={inView.map((cell) => ({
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
