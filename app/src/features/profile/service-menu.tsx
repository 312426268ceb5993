import { useLingui } from '@lingui/react/macro';
import type { ProviderProfile } from '@tresse/contract/providers/schemas';
import type { Service } from '@tresse/contract/services/schemas';
import { type ReactNode, useState } from 'react';

import { useFormat } from '@/platform/i18n/use-format';
import { Button } from '@/ui/button';
import { Ruled } from '@/ui/divider';
import { ListRow } from '@/ui/list-row';
import { Section } from '@/ui/section';
import { Stack } from '@/ui/stack';
import { Text } from '@/ui/text';

import { bookingLink, useCanBook } from './booking-link';

const SHOWN_AT_FIRST = 8;

export function ServiceMenu({ stylist }: { stylist: ProviderProfile }): ReactNode {
  const { t } = useLingui();
  const [all, setAll] = useState(false);
  const count = stylist.services.length;
  const shown = all ? stylist.services : stylist.services.slice(0, SHOWN_AT_FIRST);
  return (
    <Section
      title={t`Services`}
      hint={count > 0 ? t`You pay your stylist on the day.` : t`No service can be booked yet.`}
    >
      <Ruled>
        {shown.map((service) => (
          <ServiceRow key={service.id} stylist={stylist} service={service} />
        ))}
      </Ruled>
      {count > shown.length && (
        <Button variant="secondary" label={t`All ${count} services`} onPress={() => setAll(true)} />
      )}
    </Section>
  );
}

function ServiceRow({ stylist, service }: { stylist: ProviderProfile; service: Service }) {
  const { t } = useLingui();
  const format = useFormat();
  const canBook = useCanBook();
  const varies = service.variants.length > 1;
  const duration = format.duration(service.durationMin);
  const hair = { none: undefined, included: t`Hair included`, brought: t`Bring your own hair` };
  return (
    <ListRow
      strong
      title={service.name}
      subtitle={[varies ? t`${duration} or more` : duration, hair[service.hair]]
        .filter(Boolean)
        .join(' · ')}
      href={canBook ? bookingLink(stylist.id, service.id) : undefined}
      trailing={
        <Stack align="flex-end">
          {varies && <Text variant="caption" muted>{t`from`}</Text>}
          <Text strong>{format.price(service.priceCents, stylist.currency)}</Text>
        </Stack>
      }
    >
      {service.description ? (
        <Text variant="small" muted numberOfLines={2}>
          {service.description}
        </Text>
      ) : null}
    </ListRow>
  );
}
