import { useLingui } from '@lingui/react/macro';
import { describeService } from '@tresse/contract/bookings/visit-name';
import type { Extra } from '@tresse/contract/services/extras';
import type { ComponentProps, ReactNode } from 'react';

import { Field } from '@/ui/field';
import { Section } from '@/ui/section';

interface ForWhomProps {
  serviceName: string;
  extras: Extra[];
  hint: string;
  field: (
    name: 'forName' | `extras.${number}.forName`,
  ) => Omit<ComponentProps<typeof Field>, 'label'>;
}

/** In a visit of several services, a first name for each. */
export function ForWhom({ serviceName, extras, hint, field }: ForWhomProps): ReactNode {
  const { t } = useLingui();
  return (
    <Section title={t`Who is each one for?`} hint={hint}>
      <Field label={`1. ${serviceName}`} keypad="name" {...field('forName')} />
      {extras.map((extra, index) => (
        <Field
          key={index}
          label={`${index + 2}. ${describeService(extra)}`}
          keypad="name"
          {...field(`extras.${index}.forName`)}
        />
      ))}
    </Section>
  );
}
