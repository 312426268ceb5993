import { useLingui } from '@lingui/react/macro';
import type { ProviderProfile } from '@tresse/contract/providers/schemas';
import { type ReactNode, useState } from 'react';

import { Button } from '@/ui/button';
import { Ruled } from '@/ui/divider';
import { Section } from '@/ui/section';

import { useBookingLink, useCanBook } from './booking-link';
import { ServiceRow } from './service-row';

const SHOWN_AT_FIRST = 8;

export function ServiceMenu({ stylist }: { stylist: ProviderProfile }): ReactNode {
  const { t } = useLingui();
  const canBook = useCanBook();
  const linkTo = useBookingLink(stylist.id);
  const [all, setAll] = useState(false);
  const count = stylist.services.length;
  const shown = all ? stylist.services : stylist.services.slice(0, SHOWN_AT_FIRST);
  return (
    <Section
      title={t`Services`}
      hint={count > 0 ? t`You pay your stylist on the day.` : t`No services to book yet.`}
    >
      <Ruled>
        {shown.map((service) => (
          <ServiceRow
            key={service.id}
            service={service}
            currency={stylist.currency}
            href={canBook ? linkTo(service.id) : undefined}
          />
        ))}
      </Ruled>
      {count > shown.length && (
        <Button variant="secondary" label={t`All ${count} services`} onPress={() => setAll(true)} />
      )}
    </Section>
  );
}
