import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import type { BookingDetail, Preparation } from '@tresse/contract/bookings/schemas';
import type { ReactNode } from 'react';

import { Section } from '@/ui/section';
import { Stack } from '@/ui/stack';
import { Text } from '@/ui/text';

import { useIsStylist } from './use-other-party';
import { usePreparationHeading } from './use-preparation-heading';

export function Preparations({ booking }: { booking: BookingDetail }): ReactNode {
  const { t } = useLingui();
  const headingOf = usePreparationHeading([booking, ...booking.extras]);
  const isStylist = useIsStylist(booking);
  if (booking.preparations.length === 0) return null;
  return (
    <Section title={isStylist ? t`What you ask of the client` : t`Before the appointment`}>
      {booking.preparations.map((asked, index) => (
        <Asked key={index} {...asked} heading={headingOf(asked)} />
      ))}
    </Section>
  );
}

function Asked({
  preparation,
  hair,
  hairPacks: packs,
  heading,
}: Preparation & { heading: string | undefined }) {
  const { t } = useLingui();
  const extensions = {
    none: null,
    included: t`Hair included`,
    brought: packs
      ? t`Hair needed: ${plural(packs, { one: '# pack', other: '# packs' })}`
      : t`Hair needed`,
  }[hair];
  return (
    <Stack gap="xs">
      {heading ? (
        <Text variant="small" muted>
          {heading}
        </Text>
      ) : null}
      {extensions && <Text strong>{extensions}</Text>}
      {preparation ? <Text>{preparation}</Text> : null}
    </Stack>
  );
}
