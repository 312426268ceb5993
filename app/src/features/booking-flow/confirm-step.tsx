import { useLingui } from '@lingui/react/macro';
import { MAX_INSPIRATION_PHOTOS, MAX_VISIT_NOTE_LENGTH } from '@tresse/contract/bookings/schemas';
import type { ReactNode } from 'react';

import { ChosenLook } from '@/features/bookings/chosen-look';
import { PhotosField } from '@/features/photos/photos-field';
import { useCanBook } from '@/features/profile/booking-link';
import { useOnline } from '@/platform/connection/use-online';
import { describeError } from '@/platform/i18n/describe-error';
import { useMe } from '@/platform/session/session';
import { useBreakpoint } from '@/ui/breakpoints';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { Field } from '@/ui/field';
import { Labelled } from '@/ui/labelled';
import { Notice } from '@/ui/notice';
import { Text } from '@/ui/text';

import { AlreadyBooked } from './already-booked';
import { ForSomeoneElse } from './for-someone-else';
import { ForWhom } from './for-whom';
import { HomeAddress } from './home-address';
import { ServiceNotes } from './service-notes';
import { StepScreen } from './step-screen';
import { Summary } from './summary';
import { hasOptions } from './use-choices';
import { type RequestProps, useRequest } from './use-request';

export function ConfirmStep(props: RequestProps): ReactNode {
  const { t } = useLingui();
  const { wide } = useBreakpoint();
  const { choices } = props;
  const { service, visit, quoted } = choices.chosen;
  const { extras } = quoted;
  const serviceIds = [service.id, ...extras.map(({ serviceId }) => serviceId)];
  const services = serviceIds.flatMap((asked) =>
    choices.stylist.services.filter(({ id }) => id === asked),
  );
  const request = useRequest(props);
  const { form, uploads } = request;
  const me = useMe();
  const signedIn = Boolean(me?.role);
  const suspended = Boolean(me?.suspension) && describeError({ code: 'suspended' });
  const offline = !useOnline() && t`You need to be online to book.`;
  const notAClient = !useCanBook() && t`You need a client account to book.`;
  const tooFar = request.home.overKm > 0 && t`Your address is too far away for a home visit.`;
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
            disabled={offline || suspended || notAClient || tooFar || uploads.unsettled}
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
      <AlreadyBooked choices={choices} startAt={props.startAt} request={request} />
      {visit.place === 'client' && <HomeAddress choices={choices} request={request} />}
      {service.description && !hasOptions(service) ? <Text>{service.description}</Text> : null}
      {extras.length > 0 && (
        <ForWhom
          offersEarlier
          service={service}
          variant={quoted.variant}
          extras={extras}
          hint={t`A first name, or nothing if it’s for you.`}
          field={form.field}
        />
      )}
      <ServiceNotes services={services} />
      {extras.length === 0 && <ForSomeoneElse request={request} />}
      <Field
        label={t`Note for the stylist (optional)`}
        placeholder={t`Your hair type, a colour, a tender scalp…`}
        multiline
        limit={MAX_VISIT_NOTE_LENGTH}
        {...form.field('note')}
      />
      {choices.look && <ChosenLook photo={choices.look.photo} />}
      {signedIn ? (
        <PhotosField
          label={photosLabel}
          hint={t`Up to ${MAX_INSPIRATION_PHOTOS}. Only the stylist sees them, and our curators if the appointment is reported.`}
          uploads={uploads}
        />
      ) : (
        <Labelled label={photosLabel} hint={t`You can add some once you have signed in.`}>
          {null}
        </Labelled>
      )}
      <Text variant="small" muted>
        {t`The stylist has 24 hours at most to answer. You pay in person, and you can cancel until the appointment starts.`}
      </Text>
    </StepScreen>
  );
}
