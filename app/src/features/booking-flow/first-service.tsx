import { useLingui } from '@lingui/react/macro';
import { quote, variantName } from '@tresse/contract/services/quote';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';

import { useForWhom } from '@/features/bookings/use-summary';
import { useFormat } from '@/platform/i18n/use-format';
import { useBreakpoint } from '@/ui/breakpoints';
import { Button } from '@/ui/button';
import { IconButton } from '@/ui/icon-button';
import { joined } from '@/ui/joined';
import { ListRow } from '@/ui/list-row';
import { Row } from '@/ui/stack';
import { Text } from '@/ui/text';
import { space } from '@/ui/tokens';

import { type Chosen, hasOptions } from './use-choices';
import type { VisitServices } from './use-visit-services';

interface FirstServiceProps {
  choices: Chosen;
  services: VisitServices;
}

/** "Book again" and the waitlist open the times directly, so they say what is being booked. */
export function FirstService({ choices, services }: FirstServiceProps): ReactNode {
  const { t } = useLingui();
  const format = useFormat();
  const { cramped } = useBreakpoint();
  const { service, visit, quoted } = choices.chosen;
  const { variant, addOns } = quoted;
  const forWhom = useForWhom()(services);
  const title = joined(service.name, forWhom);
  const options = joined(variant && variantName(variant), ...addOns.map(({ name }) => name));
  const change = hasOptions(service) && (
    <Button
      variant="quiet"
      compact
      label={t`Change`}
      accessibilityLabel={t`Change the options`}
      style={{ marginHorizontal: -space.md }}
      onPress={() => choices.advance({ step: 'options' })}
    />
  );

  if (services.removeFirst) {
    const serviceName = joined(service.name, variant && variantName(variant), forWhom);
    const alone = quote(service, { homeVisitFeeCents: 0 }, { ...visit, extraIds: [] });
    return (
      <ListRow
        strong
        title={title}
        subtitle={joined(
          options,
          alone && format.duration(alone.durationMin),
          alone && format.price(alone.priceCents, choices.stylist.currency),
        )}
        trailing={
          <IconButton
            icon={X}
            color="inkMuted"
            label={t`Remove ${serviceName}`}
            onPress={services.removeFirst}
          />
        }
      >
        {change && <Row style={{ marginBottom: -space.md }}>{change}</Row>}
      </ListRow>
    );
  }
  return (
    change && (
      <Row
        wrap={cramped}
        justify="space-between"
        style={{ columnGap: space.lg, paddingTop: space.sm }}
      >
        <Text variant="small" strong>
          {joined(title, options)}
        </Text>
        {change}
      </Row>
    )
  );
}
