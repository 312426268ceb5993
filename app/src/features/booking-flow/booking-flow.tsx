import { useLingui } from '@lingui/react/macro';
import { BookingRequest } from '@tresse/contract/bookings/schemas';
import { MINUTE } from '@tresse/contract/durations';
import type { ProviderProfile } from '@tresse/contract/providers/schemas';
import { router, useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';
import * as v from 'valibot';

import { useRequireSignIn } from '@/features/auth/require-sign-in';
import { api } from '@/platform/api/api';
import { errorCodeOf } from '@/platform/api/call-error';
import { useOnline } from '@/platform/connection/use-online';
import { useForm } from '@/platform/forms/use-form';
import { describeError } from '@/platform/i18n/describe-error';
import { useFormat } from '@/platform/i18n/use-format';
import { newId } from '@/platform/ids';
import { Button } from '@/ui/button';
import { Field } from '@/ui/field';
import { ListRow } from '@/ui/list-row';
import { Notice } from '@/ui/notice';
import { Waiting } from '@/ui/query-view';
import { Screen } from '@/ui/screen';
import { SkeletonRows } from '@/ui/skeleton';
import { Row, Stack } from '@/ui/stack';
import { Text } from '@/ui/text';

import { ServiceStep } from './service-step';
import { TimeStep } from './time-step';
import { useChoices } from './use-choices';

const Details = v.pick(BookingRequest, ['addressText', 'note', 'forName']);

export function BookingFlowScreen(): ReactNode {
  const { t } = useLingui();
  const { providerId } = useLocalSearchParams<{ providerId: string }>();
  const query = api.getProvider.useQuery({ id: providerId });
  if (query.data) return <Flow stylist={query.data} />;
  return (
    <Screen title={t`Book`} back="/">
      <Waiting query={query} loading={<SkeletonRows />} failed={t`Could not load the services`} />
    </Screen>
  );
}

function Flow({ stylist }: { stylist: ProviderProfile }) {
  const { t } = useLingui();
  const format = useFormat();
  const online = useOnline();
  const requireSignIn = useRequireSignIn();
  const [requestBooking] = api.requestBooking.useMutation();
  const choices = useChoices(stylist);
  const { service, variantId, addOnIds, place, startAt, quoted, choose } = choices;
  const ready =
    service && place && quoted && !quoted.needsVariant ? { service, place, quoted } : undefined;
  const [pastMenu, setPastMenu] = useState(Boolean(ready));
  const [lostTime, setLostTime] = useState<string>();
  const step = !ready || !pastMenu ? 1 : startAt ? 3 : 2;

  // A retry of the same choice keeps its id, so that a lost answer cannot make two bookings.
  const [ids] = useState(() => new Map<string, string>());
  const form = useForm({
    schema: Details,
    defaultValues: { addressText: '', note: '', forName: '' },
    guard: false,
    async onSubmit(details) {
      if (!ready || !startAt || !requireSignIn()) return;
      const visit = {
        serviceId: ready.service.id,
        variantId,
        addOnIds,
        place: ready.place,
        startAt,
      };
      const key = JSON.stringify(visit);
      const id = ids.get(key) ?? newId();
      ids.set(key, id);
      setLostTime(undefined);
      try {
        await requestBooking({
          ...details,
          ...visit,
          id,
          expectedPriceCents: ready.quoted.priceCents,
        }).unwrap();
        router.replace(`/bookings/${id}`);
      } catch (error) {
        if (!errorCodeOf(error)?.startsWith('slot_')) throw error;
        setLostTime(describeError(error));
        choose({});
      }
    },
  });

  const name = stylist.displayName;
  const end = quoted && startAt && Date.parse(startAt) + quoted.durationMin * MINUTE;
  return (
    <Screen
      title={{ 1: t`Choose a service`, 2: t`Choose a time`, 3: t`Confirm your request` }[step]}
      subtitle={t`Step ${step} of 3, with ${name}`}
      back={
        step === 1
          ? `/stylists/${stylist.id}`
          : step === 2
            ? () => setPastMenu(false)
            : () => choose({})
      }
      footer={
        <>
          {service && quoted && (
            <Row gap="md" justify="space-between">
              <Stack grow>
                <Text strong>{service.name}</Text>
                <Text variant="small" muted>
                  {startAt && end
                    ? `${format.dateTime(startAt)} – ${format.time(end)}`
                    : format.duration(quoted.durationMin)}
                </Text>
              </Stack>
              <Text variant="figure">{format.price(quoted.priceCents, stylist.currency)}</Text>
            </Row>
          )}
          {step === 1 && (
            <Button label={t`Continue`} disabled={!ready} onPress={() => setPastMenu(true)} />
          )}
          {step === 3 && (
            <Button
              label={t`Send the request`}
              busy={form.isSubmitting}
              disabled={!online && t`Booking needs a connection.`}
              onPress={form.submit}
            />
          )}
        </>
      }
    >
      {step === 1 && <ServiceStep stylist={stylist} choices={choices} />}
      {step === 2 && lostTime ? <Notice tone="danger" message={lostTime} /> : null}
      {step === 2 && ready && (
        <TimeStep providerId={stylist.id} serviceId={ready.service.id} choices={choices} />
      )}
      {step === 3 && (
        <>
          {form.error ? <Notice tone="danger" message={form.error} /> : null}
          {place === 'client' ? (
            <Field
              label={t`Your address`}
              hint={t`With its postcode. The stylist sees the street only after accepting.`}
              {...form.field('addressText')}
            />
          ) : (
            <ListRow title={t`At the stylist’s`} subtitle={stylist.salonAddress ?? stylist.town} />
          )}
          {service?.preparation ? (
            <Notice title={t`Before you come`} message={service.preparation} />
          ) : null}
          <Field label={t`First name, if it is for someone else`} {...form.field('forName')} />
          <Field label={t`Note for the stylist`} multiline limit={300} {...form.field('note')} />
          <Text
            variant="small"
            muted
          >{t`The stylist answers within 24 hours. You pay in person.`}</Text>
        </>
      )}
    </Screen>
  );
}
