import { useLingui } from '@lingui/react/macro';
import type { Service } from '@tresse/contract/services/schemas';
import type { ReactNode } from 'react';

import { useFormat } from '@/platform/i18n/use-format';
import { joined } from '@/ui/joined';
import { ListRow } from '@/ui/list-row';
import { Text } from '@/ui/text';
import type { Action } from '@/ui/touchable';

interface ServiceRowProps extends Action {
  service: Service;
  currency: string;
  leading?: ReactNode;
  chevron?: boolean;
}

export function ServiceRow({ service, currency, ...row }: ServiceRowProps): ReactNode {
  const { t } = useLingui();
  const format = useFormat();
  const varies = service.variants.length > 1;
  const duration = format.duration(service.durationMin);
  const price = format.price(service.priceCents, currency);
  const hair = {
    none: undefined,
    included: t`Hair included`,
    brought: t`Hair not included`,
  };
  return (
    <ListRow
      strong
      title={service.name}
      subtitle={joined(varies ? t`${duration} or more` : duration, hair[service.hair])}
      {...row}
      strongValue
      value={varies ? t`From ${price}` : price}
    >
      {service.description ? (
        <Text variant="small" muted numberOfLines={2}>
          {service.description}
        </Text>
      ) : null}
    </ListRow>
  );
}
