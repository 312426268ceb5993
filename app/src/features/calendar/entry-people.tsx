import { useLingui } from '@lingui/react/macro';
import { MAX_VISIT_NOTE_LENGTH } from '@tresse/contract/bookings/schemas';
import { extrasNamed } from '@tresse/contract/services/quote';
import type { ReactNode } from 'react';

import { ForWhom } from '@/features/booking-flow/for-whom';
import { asSent } from '@/features/booking-flow/named-extras';
import { Field } from '@/ui/field';
import { Stack } from '@/ui/stack';

import type { VisitForm } from './entry-form';
import type { Menu } from './entry-menu';

interface EntryPeopleProps {
  form: VisitForm;
  menu: Menu;
  noteHint: string | undefined;
}

/** Who sits in the chair, and the note that goes with the visit. */
export function EntryPeople({ form, menu, noteHint }: EntryPeopleProps): ReactNode {
  const { t } = useLingui();
  const service = menu.services.find(({ id }) => id === form.values.serviceId);
  const extras = extrasNamed(asSent(form.values.extras).extraIds, menu.extras);
  return (
    <Stack gap="lg">
      {service && extras.length > 0 ? (
        <ForWhom
          service={service}
          variant={service.variants.find(({ id }) => id === form.values.variantId) ?? null}
          extras={extras}
          hint={t`A first name, or nothing if it’s for your client.`}
          field={form.field}
        />
      ) : (
        <Field
          label={t`For someone else (optional)`}
          hint={t`A child’s first name, for instance.`}
          keypad="name"
          {...form.field('forName')}
        />
      )}
      <Field
        multiline
        label={t`Note for the client (optional)`}
        hint={noteHint}
        limit={MAX_VISIT_NOTE_LENGTH}
        {...form.field('note')}
      />
    </Stack>
  );
}
