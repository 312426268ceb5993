import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import {
  type Hair,
  MAX_HAIR_PACKS,
  MAX_REDO_WEEKS,
  MAX_SERVICE_TEXT_LENGTH,
} from '@tresse/contract/services/schemas';
import type { ReactNode } from 'react';

import type { Form } from '@/platform/forms/use-form';
import { RadioChips } from '@/ui/chip';
import { Field } from '@/ui/field';
import { Section } from '@/ui/section';
import { Stack } from '@/ui/stack';
import { Stepper } from '@/ui/stepper';

import type { ServiceValues } from './service-form';

/** What a client brings, how she prepares, and when she should come back. */
export function BeforeAndAfter({ form }: { form: Form<ServiceValues> }): ReactNode {
  const { t } = useLingui();
  const { hair, hairPacks, redoAfterWeeks } = form.values;
  return (
    <Section title={t`Before and after`}>
      <Stack gap="lg">
        <RadioChips<Hair>
          label={t`Extensions`}
          options={[
            { value: 'none', label: t`Not needed` },
            { value: 'included', label: t`Included` },
            { value: 'brought', label: t`Client provides them` },
          ]}
          value={hair}
          onChange={(chosen) => form.set('hair', chosen)}
        />
        {hair !== 'none' && (
          <Stepper
            label={t`Number of packs`}
            min={0}
            max={MAX_HAIR_PACKS}
            value={hairPacks ?? 0}
            format={(packs) =>
              packs ? plural(packs, { one: '# pack', other: '# packs' }) : t`Not specified`
            }
            onChange={(packs) => form.set('hairPacks', packs || null)}
          />
        )}
        <Field
          label={t`How to prepare (optional)`}
          hint={t`Shown when booking, and again in the reminder the day before.`}
          multiline
          limit={MAX_SERVICE_TEXT_LENGTH}
          {...form.field('preparation')}
        />
        <Stepper
          label={t`Suggest rebooking after`}
          hint={t`The client gets one nudge to book again.`}
          min={0}
          max={MAX_REDO_WEEKS}
          value={redoAfterWeeks ?? 0}
          format={(weeks) =>
            weeks ? plural(weeks, { one: '# week', other: '# weeks' }) : t`No suggestion`
          }
          onChange={(weeks) => form.set('redoAfterWeeks', weeks || null)}
        />
      </Stack>
    </Section>
  );
}
