import { useLingui } from '@lingui/react/macro';
import { ADD_ON_MINUTES, MAX_ADD_ONS } from '@tresse/contract/services/schemas';
import type { ReactNode } from 'react';

import { Card } from '@/ui/card';
import { Section } from '@/ui/section';

import { AddButton } from './add-button';
import { NameLine } from './name-line';
import { PricedLine } from './priced-line';
import { blankCell, type PricedPartProps } from './service-form';

export function AddOns({ form, currency }: PricedPartProps): ReactNode {
  const { t } = useLingui();
  const { addOns } = form.values;
  const labelOf = (number: number) => t`Add-on ${number}`;
  const add = () => {
    form.focusWhenShown(`addOns.${addOns.length}.name`);
    form.set('addOns', [...addOns, { ...blankCell(30), name: '' }]);
  };
  const remove = (removed: string) => {
    form.set(
      'addOns',
      addOns.filter(({ id }) => id !== removed),
    );
  };

  return (
    <Section
      title={t`Add-ons`}
      hint={t`A wash, a take-down, beads: each adds its price and its time to the visit.`}
    >
      {addOns.map(({ id, name, durationMin }, index) => (
        <Card key={id} padding="md" gap="sm">
          <NameLine
            label={labelOf(index + 1)}
            {...form.field(`addOns.${index}.name`)}
            onRemove={() => remove(id)}
          />
          <PricedLine
            {...{ form, currency, durationMin }}
            path={`addOns.${index}`}
            name={name.trim() || labelOf(index + 1)}
            minutes={ADD_ON_MINUTES}
          />
        </Card>
      ))}
      {addOns.length < MAX_ADD_ONS && <AddButton label={t`New add-on`} onPress={add} />}
    </Section>
  );
}
