import { useLingui } from '@lingui/react/macro';
import type { Place } from '@tresse/contract/places/schemas';
import { type ReactNode, useState } from 'react';

import { Card } from '@/ui/card';
import { Field, type FieldProps } from '@/ui/field';
import { Stack } from '@/ui/stack';
import { space } from '@/ui/tokens';

import { completeAddress, namesTown } from './complete-address';
import { TownRows } from './town-rows';
import { useTowns } from './use-towns';

interface PlaceFieldProps extends FieldProps {
  /** An address: choosing a town completes what was typed, instead of replacing it. */
  withStreet?: boolean;
}

/**
 * A text field that suggests towns. Taking one is optional, since the server reads the text anyway.
 * They stay when the field loses the focus: a list that closed would move what is being pressed.
 */
export function PlaceField({ withStreet, ...field }: PlaceFieldProps): ReactNode {
  const { t } = useLingui();
  const [suggesting, setSuggesting] = useState(false);
  const { value } = field;
  const towns = useTowns(suggesting ? value : '');
  // An address that names one town in full has nothing left to choose.
  const isSettled =
    towns.length === 1 &&
    towns.every((place) => (withStreet ? namesTown(value, place) : value.includes(place.town)));

  function choose(place: Place) {
    setSuggesting(false);
    field.onChangeText(withStreet ? completeAddress(value, place) : place.formattedAddress);
  }
  return (
    <Stack gap="xs">
      <Field
        autoCorrect={false}
        autoComplete={withStreet ? 'street-address' : 'off'}
        {...field}
        onChangeText={(typed) => {
          setSuggesting(true);
          field.onChangeText(typed);
        }}
      />
      {suggesting && towns.length > 0 && !isSettled && (
        <Card padding="none" style={{ paddingHorizontal: space.md }}>
          <Stack role="group" aria-label={t`Suggested towns`}>
            <TownRows towns={towns} onChoose={choose} />
          </Stack>
        </Card>
      )}
    </Stack>
  );
}
