import { useLingui } from '@lingui/react/macro';
import { axesOf } from '@tresse/contract/services/grid';
import { quote } from '@tresse/contract/services/quote';
import { type ReactNode, useState } from 'react';

import { describeError } from '@/platform/i18n/describe-error';
import { useFormat } from '@/platform/i18n/use-format';
import { Button } from '@/ui/button';
import { CheckGroup } from '@/ui/choices';
import { Notice } from '@/ui/notice';
import { Text } from '@/ui/text';

import { ServiceNotes } from './service-notes';
import { StepScreen } from './step-screen';
import type { Chosen } from './use-choices';
import { VariantChoice, variantsInView } from './variant-choice';

export function OptionsStep({ choices }: { choices: Chosen }): ReactNode {
  const { t } = useLingui();
  const format = useFormat();
  const { stylist, chosen, lapsed } = choices;
  const { service, visit, quoted } = chosen;
  const options = {
    variantId: visit.variantId,
    addOnIds: visit.addOnIds.join(),
    extraIds: visit.extraIds.join(),
  };
  // Another length of visit needs another time.
  const change = (changes: Partial<typeof options>) =>
    choices.set({ ...options, ...changes, step: 'options', startAt: undefined });
  // The “from” figures are those of the size in view.
  const [size, setSize] = useState<string>();
  const lengths = variantsInView(service.variants, size);
  const least = (figure: 'priceCents' | 'durationMin') =>
    lengths.length > 0 ? Math.min(...lengths.map((cell) => cell[figure])) : service[figure];
  const inSize = { ...service, priceCents: least('priceCents'), durationMin: least('durationMin') };
  const shown = {
    ...chosen,
    service: inSize,
    quoted: quote(inSize, stylist, visit, quoted.extras) ?? quoted,
  };
  const isGrid = axesOf(service.variants).columns.length > 0;
  const question = isGrid ? t`Choose a length first.` : t`Choose an option first.`;

  return (
    <StepScreen
      choices={{ ...choices, chosen: shown, startAt: undefined }}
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
        <VariantChoice
          variants={service.variants}
          currency={stylist.currency}
          value={quoted.variant}
          onChange={(variant) => change({ variantId: variant?.id })}
          size={size}
          onSizeChange={setSize}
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
      <ServiceNotes services={[service]} />
    </StepScreen>
  );
}
