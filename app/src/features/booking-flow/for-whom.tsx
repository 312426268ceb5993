import { useLingui } from '@lingui/react/macro';
import { describeService } from '@tresse/contract/bookings/visit-name';
import type { Extra } from '@tresse/contract/services/extras';
import { variantName } from '@tresse/contract/services/quote';
import type { Service, Variant } from '@tresse/contract/services/schemas';
import type { ComponentProps, ReactNode } from 'react';

import { Field } from '@/ui/field';
import { Section } from '@/ui/section';
import { Stack } from '@/ui/stack';

import { EarlierNames } from './earlier-names';

interface ForWhomProps {
  service: Service;
  variant: Variant | null;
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
  service,
  variant,
  extras,
  hint,
  field,
  offersEarlier,
}: ForWhomProps): ReactNode {
  const { t } = useLingui();
  const lines = [
    {
      name: describeService({
        serviceName: service.name,
        variantName: variant && variantName(variant),
      }),
      input: field('forName'),
    },
    ...extras.map((extra, index) => ({
      name: describeService(extra),
      input: field(`extras.${index}.forName`),
    })),
  ];
  const typed = lines.map(({ input }) => input.value);
  return (
    <Section title={t`Who is each one for?`} hint={hint}>
      {lines.map(({ name, input }, index) => (
        <Stack key={index} gap="xs">
          <Field label={`${index + 1}. ${name}`} keypad="name" {...input} />
          {offersEarlier && input.value === '' && (
            <EarlierNames except={typed} onChoose={input.onChangeText} />
          )}
        </Stack>
      ))}
    </Section>
  );
}
