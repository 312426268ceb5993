import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';

import { PinRow } from '@/features/places/pin-row';
import { PlaceField } from '@/features/places/place-field';
import { describeError } from '@/platform/i18n/describe-error';
import { Notice } from '@/ui/notice';
import { Stack } from '@/ui/stack';

import { EarlierAddresses } from './earlier-addresses';
import type { Choices } from './use-choices';
import type { Request } from './use-request';

interface HomeAddressProps {
  choices: Choices;
  request: Request;
}

export function HomeAddress({ choices, request: { form, home } }: HomeAddressProps): ReactNode {
  const { t } = useLingui();
  const address = form.field('addressText');
  const { town, pin, movePin, overKm } = home;
  const otherwise = choices.places.includes('salon')
    ? { label: t`Go to the stylist’s instead`, onPress: () => choices.set({ place: 'salon' }) }
    : { label: t`Find a stylist`, href: '/' };

  function type(typed: string) {
    address.onChangeText(typed);
    if (pin) movePin(null);
  }
  return (
    <Stack gap="sm">
      <PlaceField
        withStreet
        label={t`Your address`}
        hint={t`Street, postcode and town. The stylist sees the street only after accepting.`}
        {...address}
        onChangeText={type}
      />
      {address.value === '' && <EarlierAddresses onChoose={type} />}
      {overKm > 0 && (
        <Notice
          tone="danger"
          message={describeError({ code: 'too_far', figures: { overKm } })}
          action={otherwise}
        />
      )}
      {town && (
        <PinRow
          town={town}
          hint={t`Tap the map where you live. The distance is measured to this pin.`}
          value={pin}
          onChange={movePin}
        />
      )}
    </Stack>
  );
}
