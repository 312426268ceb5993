import { useLingui } from '@lingui/react/macro';
import { MAX_INSPIRATION_PHOTOS } from '@tresse/contract/bookings/schemas';
import { type ReactNode, useState } from 'react';

import { PhotosField } from '@/features/photos/photos-field';
import { PinRow } from '@/features/places/pin-row';
import { PlaceField } from '@/features/places/place-field';
import { useTownOf } from '@/features/places/use-towns';
import { useCanBook } from '@/features/profile/booking-link';
import { useOnline } from '@/platform/connection/use-online';
import { useMe } from '@/platform/session/session';
import { useBreakpoint } from '@/ui/breakpoints';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { SwitchRow } from '@/ui/choices';
import { Field } from '@/ui/field';
import { Labelled } from '@/ui/labelled';
import { Notice } from '@/ui/notice';
import { Stack } from '@/ui/stack';
import { Text } from '@/ui/text';

import { ServiceNotes } from './service-notes';
import { StepScreen } from './step-screen';
import { Summary } from './summary';
import { hasOptions } from './use-choices';
import { type Request, type RequestProps, useRequest } from './use-request';

export function ConfirmStep(props: RequestProps): ReactNode {
  const { t } = useLingui();
  const { wide } = useBreakpoint();
  const { choices } = props;
  const { service, visit } = choices.chosen;
  const request = useRequest(props);
  const { form, uploads } = request;
  const signedIn = Boolean(useMe()?.role);
  const offline = !useOnline() && t`Booking needs a connection.`;
  const notAClient = !useCanBook() && t`Booking needs a client account.`;
  const photosLabel = t`Inspiration photos (optional)`;

  return (
    <StepScreen
      choices={choices}
      step={3}
      title={t`Confirm your request`}
      back={choices.linkWith({ startAt: undefined })}
      action={
        <>
          {form.error ? <Notice tone="danger" message={form.error} /> : null}
          <Button
            label={signedIn ? t`Send the request` : t`Sign in to book`}
            busy={form.isSubmitting}
            disabled={offline || notAClient || uploads.unsettled}
            onPress={form.submit}
          />
        </>
      }
    >
      {!wide && (
        <Card gap="lg">
          <Summary choices={choices} />
        </Card>
      )}
      {visit.place === 'client' && <Home request={request} />}
      {service.description && !hasOptions(service) ? <Text>{service.description}</Text> : null}
      <ServiceNotes service={service} />
      <ForSomeoneElse form={form} />
      <Field
        label={t`Note for the stylist (optional)`}
        placeholder={t`Your hair type, a colour, a tender scalp…`}
        multiline
        limit={300}
        {...form.field('note')}
      />
      {signedIn ? (
        <PhotosField
          label={photosLabel}
          hint={t`Up to ${MAX_INSPIRATION_PHOTOS}. Only the stylist sees them.`}
          uploads={uploads}
        />
      ) : (
        <Labelled label={photosLabel} hint={t`You can add some once you have signed in.`}>
          {null}
        </Labelled>
      )}
      <Text variant="small" muted>
        {t`The stylist answers within 24 hours. You pay in person, and you can cancel until the appointment starts.`}
      </Text>
    </StepScreen>
  );
}

function Home({ request: { form, pin, movePin } }: { request: Request }) {
  const { t } = useLingui();
  const town = useTownOf(form.values.addressText);
  const address = form.field('addressText');
  return (
    <Stack gap="xs">
      <PlaceField
        withStreet
        label={t`Your address`}
        hint={t`Street, postcode and town. The stylist sees the street only after accepting.`}
        {...address}
        onChangeText={(typed) => {
          address.onChangeText(typed);
          if (pin) movePin(null);
        }}
      />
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

function ForSomeoneElse({ form }: Pick<Request, 'form'>) {
  const { t } = useLingui();
  const [on, setOn] = useState(form.values.forName !== '');
  return (
    <Stack gap="xs">
      <SwitchRow
        label={t`It is for someone else`}
        hint={t`Your child, for example`}
        value={on}
        onChange={(next) => {
          setOn(next);
          if (!next) form.set('forName', '');
        }}
      />
      {on && <Field label={t`Their first name`} keypad="name" {...form.field('forName')} />}
    </Stack>
  );
}
