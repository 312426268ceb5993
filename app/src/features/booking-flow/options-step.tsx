import { useLingui } from '@lingui/react/macro';
import { axesOf } from '@tresse/contract/services/grid';
import type { Variant } from '@tresse/contract/services/schemas';
import { type ReactNode, useState } from 'react';

import { describeError } from '@/platform/i18n/describe-error';
import { useFormat } from '@/platform/i18n/use-format';
import { Button } from '@/ui/button';
import { RadioChips } from '@/ui/chip';
import { CheckGroup, RadioGroup } from '@/ui/choices';
import { Notice } from '@/ui/notice';
import { Text } from '@/ui/text';

import { ServiceNotes } from './service-notes';
import { StepScreen } from './step-screen';
import type { Chosen } from './use-choices';

export function OptionsStep({ choices }: { choices: Chosen }): ReactNode {
  const { t } = useLingui();
  const format = useFormat();
  const { stylist, chosen, lapsed } = choices;
  const { service, visit, quoted } = chosen;
  const options = { variantId: visit.variantId, addOnIds: visit.addOnIds.join(',') };
  // Another length of visit needs another time.
  const change = (changes: Partial<typeof options>) =>
    choices.set({ ...options, ...changes, step: undefined, startAt: undefined });
  const isGrid = axesOf(service.variants).columns.length > 0;
  const question = isGrid ? t`Choose a length first.` : t`Choose an option first.`;

  return (
    <StepScreen
      choices={{ ...choices, startAt: undefined }}
      step={1}
      title={service.name}
      action={
        <Button
          label={t`Continue`}
          disabled={quoted.needsVariant && question}
          onPress={() => choices.advance({ ...options, step: 'time', startAt: undefined })}
        />
      }
    >
      {lapsed && <Notice tone="caution" message={describeError({ code: 'service_unavailable' })} />}
      {service.description ? <Text>{service.description}</Text> : null}
      {service.variants.length > 0 && (
        <Variants
          variants={service.variants}
          currency={stylist.currency}
          value={quoted.variant}
          onChange={(variant) => change({ variantId: variant?.id })}
        />
      )}
      {service.addOns.length > 0 && (
        <CheckGroup
          label={t`Add-ons (optional)`}
          options={service.addOns.map(({ id, name, priceCents, durationMin }) => ({
            value: id,
            label: name,
            hint: durationMin > 0 ? `+ ${format.duration(durationMin)}` : undefined,
            detail: `+ ${format.price(priceCents, stylist.currency)}`,
          }))}
          value={visit.addOnIds}
          onChange={(ids) => change({ addOnIds: ids.join(',') })}
        />
      )}
      <ServiceNotes service={service} />
    </StepScreen>
  );
}

interface VariantsProps {
  variants: Variant[];
  currency: string;
  value: Variant | null;
  onChange: (variant: Variant | undefined) => void;
}

/** A grid is asked as two questions: its row, then that row's cells with their prices. */
function Variants({ variants, currency, value, onChange }: VariantsProps) {
  const { t } = useLingui();
  const format = useFormat();
  const { rows, columns } = axesOf(variants);
  const isGrid = columns.length > 0;
  const [browsed, setBrowsed] = useState(rows[0]);
  const row = value?.row ?? browsed;

  function changeRow(next: string) {
    setBrowsed(next);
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
