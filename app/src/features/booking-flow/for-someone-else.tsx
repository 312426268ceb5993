import { useLingui } from '@lingui/react/macro';
import { type ReactNode, useState } from 'react';

import { SwitchRow } from '@/ui/choices';
import { Field } from '@/ui/field';
import { Stack } from '@/ui/stack';

import { EarlierNames } from './earlier-names';
import type { Request } from './use-request';

export function ForSomeoneElse({ request }: { request: Request }): ReactNode {
  const { t } = useLingui();
  const { form, forSomeoneElse: on, setForSomeoneElse } = request;
  // A draft that comes back with a name must not open the keyboard.
  const [justAsked, setJustAsked] = useState(false);
  return (
    <Stack gap="xs">
      <SwitchRow
        label={t`It’s for someone else`}
        hint={t`Your child, for example`}
        value={on}
        onChange={(next) => {
          setForSomeoneElse(next);
          setJustAsked(next);
          if (!next) form.set('forName', '');
        }}
      />
      {on && (
        <Field
          label={t`Their first name`}
          keypad="name"
          autoFocus={justAsked}
          {...form.field('forName')}
        />
      )}
      {on && form.values.forName === '' && (
        <EarlierNames onChoose={(name) => form.set('forName', name)} />
      )}
    </Stack>
  );
}
