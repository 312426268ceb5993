import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { saidOnce } from '@tresse/contract/bookings/preparations';
import type { Preparation } from '@tresse/contract/bookings/schemas';
import type { Service } from '@tresse/contract/services/schemas';
import ListChecks from 'lucide-react-native/icons/list-checks';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import type { ReactNode } from 'react';

import { usePreparationHeading } from '@/features/bookings/use-preparation-heading';
import { Notice } from '@/ui/notice';
import { Stack } from '@/ui/stack';
import { Text } from '@/ui/text';

/** What the client must know before she comes, for each service of the visit. One may come twice. */
export function ServiceNotes({ services }: { services: Service[] }): ReactNode {
  const lines = services.map((service) => ({ ...service, serviceName: service.name }));
  const headingOf = usePreparationHeading(lines);
  return saidOnce(lines).map((asked, index) => (
    <Notes key={index} {...asked} heading={headingOf(asked)} />
  ));
}

function Notes({
  hair,
  hairPacks: packs,
  preparation,
  heading,
}: Preparation & { heading: string | undefined }) {
  const { t } = useLingui();
  const needed = packs
    ? t({
        message: plural(packs, {
          one: 'You’ll need # pack of hair.',
          other: 'You’ll need # packs of hair.',
        }),
      })
    : t`You’ll need your own hair extensions.`;
  return (
    <Stack gap="sm">
      {heading ? <Text strong>{heading}</Text> : null}
      {hair !== 'none' && (
        <Notice
          icon={ShoppingBag}
          message={hair === 'brought' ? needed : t`Hair extensions are included in the price.`}
        />
      )}
      {preparation ? (
        <Notice icon={ListChecks} title={t`How to prepare`} message={preparation} />
      ) : null}
    </Stack>
  );
}
