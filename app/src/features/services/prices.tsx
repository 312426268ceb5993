import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';

import { useFormat } from '@/platform/i18n/use-format';
import { RadioChips } from '@/ui/chip';
import { PriceField } from '@/ui/field';
import { Notice } from '@/ui/notice';
import { SideBySide } from '@/ui/panes';
import { Section } from '@/ui/section';
import { DurationField } from '@/ui/time-field';

import { isBlank, type PricedPartProps, type Pricing } from './service-form';
import { useFit } from './use-fit';
import { VariantGrid } from './variant-grid';

export function Prices({ form, currency }: PricedPartProps): ReactNode {
  const { t } = useLingui();
  const format = useFormat();
  const { longestVisitMin = 0, misfitOf } = useFit();
  const { pricing, rows, durationMin } = form.values;
  const offered = rows
    .flatMap(({ cells }) => (pricing === 'grid' ? cells : cells.slice(0, 1)))
    .filter((cell) => !isBlank(cell));
  const misfit = misfitOf(pricing === 'single' ? [{ durationMin }] : offered);
  const longest = format.duration(longestVisitMin);

  return (
    <Section title={t`Price and duration`}>
      <RadioChips<Pricing>
        hideLabel
        label={t`How it is priced`}
        options={[
          { value: 'single', label: t`One price` },
          { value: 'list', label: t`By option` },
          { value: 'grid', label: t`By size and length` },
        ]}
        value={pricing}
        onChange={(chosen) => form.set('pricing', chosen)}
      />
      {pricing === 'single' ? (
        <SideBySide>
          <PriceField label={t`Price`} currency={currency} {...form.field('priceCents')} />
          <DurationField
            label={t`Duration`}
            value={durationMin}
            onChange={(minutes) => form.set('durationMin', minutes)}
          />
        </SideBySide>
      ) : (
        <VariantGrid form={form} currency={currency} />
      )}
      {misfit && (
        <Notice
          tone="caution"
          title={misfit}
          message={t`Your hours leave room for ${longest} at most, so nobody can book a longer visit.`}
          action={{ label: t`Change my hours`, href: '/studio/hours' }}
        />
      )}
    </Section>
  );
}
