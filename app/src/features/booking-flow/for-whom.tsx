import { useLingui } from '@lingui/react/macro';
import { describeService } from '@tresse/contract/bookings/visit-name';
import type { Extra } from '@tresse/contract/services/extras';
import type { ComponentProps, ReactNode } from 'react';

import { Field } from '@/ui/field';
import { Section } from '@/ui/section';
import { Stack } from '@/ui/stack';

import { EarlierNames } from './earlier-names';

interface ForWhomProps {
  serviceName: string;
  extras: Extra[];
  hint: string;
  field: (
    name: 'forName' | `extras.${number}.forName`,
  ) => Omit<ComponentProps<typeof Field>, 'label'>;
  /** For a client: the first names that she has booked for. */
  offersEarlier?: boolean;
}

/** In a visit of several services, a first name for each. */
export function ForWhom({
  serviceName,
  extras,
  hint,
  field,
  offersEarlier,
}: ForWhomProps): ReactNode {
  const { t } = useLingui();
  const lines = [
    { service: serviceName, input: field('forName') },
    ...extras.map((extra, index) => ({
      service: describeService(extra),
      input: field(`extras.${index}.forName`),
    })),
  ];
  return (
    <Section title={t`Who is each one for?`} hint={hint}>
      {lines.map(({ service, input }, index) => (
        <Stack key={index} gap="xs">
          <Field label={`${index + 1}. ${service}`} keypad="name" {...input} />
          {offersEarlier && input.value === '' && <EarlierNames onChoose={input.onChangeText} />}
        </Stack>
      ))}
    </Section>
  );
}
