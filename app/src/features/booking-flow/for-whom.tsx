import { useLingui } from '@lingui/react/macro';
import { type Extra, MAX_EXTRAS } from '@tresse/contract/services/extras';
import type { ComponentProps, ReactNode } from 'react';

import { Field } from '@/ui/field';
import { Section } from '@/ui/section';

/** A form keeps a name for every place that an extra could take. */
export const inEveryPlace = (names: readonly (string | null)[] = []): string[] =>
  Array.from({ length: MAX_EXTRAS }, (_, index) => names[index] ?? '');

export const without = <Item,>(items: readonly Item[], index: number): Item[] =>
  items.filter((_, at) => at !== index);

interface ForWhomProps {
  serviceName: string;
  extras: Extra[];
  hint: string;
  field: (
    name: 'forName' | `extraForNames.${number}`,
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
          label={`${index + 2}. ${extra.serviceName}`}
          keypad="name"
          {...field(`extraForNames.${index}`)}
        />
      ))}
    </Section>
  );
}
