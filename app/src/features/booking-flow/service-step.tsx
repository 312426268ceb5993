import { useLingui } from '@lingui/react/macro';
import type { ProviderProfile } from '@tresse/contract/providers/schemas';
import { variantName } from '@tresse/contract/services/quote';
import type { ReactNode } from 'react';

import { describeError } from '@/platform/i18n/describe-error';
import { useFormat } from '@/platform/i18n/use-format';
import { RadioChips } from '@/ui/chip';
import { CheckGroup, RadioGroup } from '@/ui/choices';
import { Notice } from '@/ui/notice';

import type { Choices } from './use-choices';

export function ServiceStep({
  stylist,
  choices,
}: {
  stylist: ProviderProfile;
  choices: Choices;
}): ReactNode {
  const { t } = useLingui();
  const format = useFormat();
  const { service, places, choose } = choices;
  const option = (
    item: { id: string; priceCents: number; durationMin: number },
    label: string,
  ) => ({
    value: item.id,
    label,
    hint: format.duration(item.durationMin),
    detail: format.price(item.priceCents, stylist.currency),
  });
  const placeNames = { salon: t`At the stylist’s`, client: t`At my home` };

  return (
    <>
      <RadioGroup
        label={t`Service`}
        options={stylist.services.map((item) => option(item, item.name))}
        value={service?.id}
        onChange={(serviceId) => choose({ serviceId })}
      />
      {service && service.variants.length > 0 && (
        <RadioGroup
          label={t`Size and length`}
          options={service.variants.map((item) => option(item, variantName(item)))}
          value={choices.variantId}
          onChange={(variantId) => choose({ variantId })}
        />
      )}
      {service && service.addOns.length > 0 && (
        <CheckGroup
          label={t`Add-ons`}
          options={service.addOns.map((item) => option(item, item.name))}
          value={choices.addOnIds}
          onChange={(ids) => choose({ addOnIds: ids.join(',') })}
        />
      )}
      {places.length > 1 && (
        <RadioChips
          label={t`Where?`}
          options={places.map((value) => ({ value, label: placeNames[value] }))}
          value={choices.place}
          onChange={(place) => choose({ place })}
        />
      )}
      {places.length === 0 && <Notice message={describeError({ code: 'place_not_offered' })} />}
    </>
  );
}
