import { useLingui } from '@lingui/react/macro';
import { skipToken } from '@reduxjs/toolkit/query';
import { marginsOf } from '@tresse/contract/availability/margins';
import type { Booking } from '@tresse/contract/bookings/schemas';
import { Id, LocalDate, WallTime } from '@tresse/contract/primitives';
import { placesOffered } from '@tresse/contract/providers/places-offered';
import type { OwnProvider } from '@tresse/contract/providers/schemas';
import type { Service } from '@tresse/contract/services/schemas';
import { styleDueAt } from '@tresse/contract/services/style-due';
import { instantAt } from '@tresse/contract/time/zones';
import { router, useLocalSearchParams } from 'expo-router';
import Scissors from 'lucide-react-native/icons/scissors';
import { type ReactNode, useEffect, useState } from 'react';
import * as v from 'valibot';

import { useHerTime } from '@/features/availability/use-her-time';
import { asSent } from '@/features/booking-flow/named-extras';
import { type Attempt, useSendOnce } from '@/features/bookings/use-send-once';
import { ClientPicker } from '@/features/clients/client-picker';
import { WithOwnProvider } from '@/features/providers/with-own-provider';
import { api } from '@/platform/api/api';
import { errorCodeOf } from '@/platform/api/call-error';
import { SaveBar } from '@/platform/forms/save-bar';
import { useForm } from '@/platform/forms/use-form';
import type { Back } from '@/ui/back-button';
import { Divider } from '@/ui/divider';
import { EmptyState } from '@/ui/empty-state';
import { Waiting } from '@/ui/query-view';
import { Screen } from '@/ui/screen';
import { SkeletonRows } from '@/ui/skeleton';
import { useToast } from '@/ui/toast';

import { entrySchema, optionsOf, whereOf } from './entry-form';
import { menuOf, quoted, stillOffered } from './entry-menu';
import { EntryPeople } from './entry-people';
import { EntryService } from './entry-service';
import { EntrySpan } from './entry-span';
import { EntryTime } from './entry-time';
import { useDaysFrom } from './use-days-from';

/** What a link may fill in. */
const Suggested = v.object({
  date: v.fallback(v.optional(LocalDate), undefined),
  time: v.fallback(WallTime, ''),
  bookEntryId: v.fallback(Id, ''),
  serviceId: v.fallback(Id, ''),
});

interface Frame {
  title: string;
  back: Back;
  provider: OwnProvider;
}

export function NewBookingScreen(): ReactNode {
  const { t } = useLingui();
  const frame = { title: t`New appointment`, back: '/calendar' as const };
  return (
    <WithOwnProvider {...frame}>
      {(provider) => <WithMenu {...frame} provider={provider} />}
    </WithOwnProvider>
  );
}

function WithMenu({ provider, ...frame }: Frame) {
  const { t } = useLingui();
  const query = api.listServices.useQuery();
  const services = query.data?.items.filter(({ active }) => active);
  const { again } = useLocalSearchParams<{ again?: string }>();
  const { currentData: earlier, isLoading } = api.getBooking.useQuery(
    again ? { id: again } : skipToken,
  );
  if (services?.length && !isLoading)
    return <EntryForm {...{ ...frame, provider, services, earlier }} />;
  return (
    <Screen {...frame}>
      {services?.length === 0 ? (
        <EmptyState
          icon={Scissors}
          title={t`Add a service first`}
          message={t`An appointment takes its price and duration from your menu.`}
          action={{ label: t`Open my services`, href: '/studio/services' }}
        />
      ) : (
        <Waiting
          query={query}
          loading={<SkeletonRows />}
          failed={t`Could not load your services`}
        />
      )}
    </Screen>
  );
}

interface EntryFormProps extends Frame {
  services: Service[];
  /** A visit to book again. */
  earlier: Booking | undefined;
}

function EntryForm({ provider, services, earlier, ...frame }: EntryFormProps) {
  const { t } = useLingui();
  const toast = useToast();
  const { format, today } = useHerTime();
  const { date, time, bookEntryId, serviceId } = v.parse(Suggested, useLocalSearchParams());
  const [lastAttempt, setLastAttempt] = useState<Attempt>();
  const sendOnce = useSendOnce({
    title: t`This appointment has already been added`,
    message: t`It doesn’t have your latest changes. You can edit or move it from its page.`,
    confirmLabel: t`See the appointment`,
    cancelLabel: t`Back`,
  });
  const [enter, entering] = api.enterBooking.useMutation();
  const wasTaken = errorCodeOf(entering.error) === 'slot_taken';

  const only = services.length === 1 ? services[0] : undefined;
  const menu = menuOf(services, { ...provider.rules, currency: provider.currency });
  const blank = { serviceId: only?.id ?? serviceId, addOnIds: [], extras: [], forName: '' };
  const places = placesOffered(provider.mode);
  const choices = {
    ...stillOffered(menu, earlier ? optionsOf(earlier) : blank),
    ...whereOf(earlier, places),
  };
  const weeks = services.find((service) => service.id === earlier?.serviceId)?.redoAfterWeeks;
  const due =
    earlier?.status === 'completed' && weeks
      ? format.localDate(+styleDueAt(earlier.startAt, weeks))
      : undefined;
  const form = useForm({
    schema: entrySchema(services, provider.currency),
    defaultValues: {
      ...choices,
      ...quoted(menu, choices, format.language),
      bookEntryId: earlier?.bookEntryId ?? bookEntryId,
      date: date ?? (due && due > today ? due : today),
      time,
      note: '',
    },
    currency: provider.currency,
    guard: !entering.isSuccess,
    async onSubmit({ date: day, time, extras, ...entry }) {
      const typed = { ...entry, ...asSent(extras), startAt: instantAt(day, time, format.zone) };
      // A try that was refused made no booking, so there is none to look for.
      const id = await sendOnce(typed, wasTaken ? undefined : lastAttempt, (attempt) => {
        setLastAttempt(attempt);
        return enter({ ...typed, id: attempt.id }).unwrap();
      });
      if (id) toast(t`Appointment added.`);
    },
  });

  const savedAt = entering.data?.startAt;
  const [savedOn, savedTime] = savedAt ? [format.localDate(savedAt), format.time(savedAt)] : [];
  useEffect(() => {
    if (savedOn)
      router.dismissTo({ pathname: '/calendar', params: { date: savedOn, time: savedTime } });
  }, [savedOn, savedTime]);

  const { values } = form;
  const calendar = useDaysFrom(values.date);
  const start = values.time ? Date.parse(instantAt(values.date, values.time, format.zone)) : null;
  const margins = marginsOf(provider.rules, values.place);
  const isSameTime = Date.parse(entering.originalArgs?.startAt ?? '') === start;
  // `EntrySpan` words that refusal, for as long as she keeps the time.
  const refusal = wasTaken ? undefined : form.error;
  // A picker cannot take the focus as a text field does, so it may be out of sight.
  const pickers = [
    ['bookEntryId', t`Choose the client.`],
    ['serviceId', t`Choose the service.`],
    ['variantId', t`Choose the service’s option.`],
    ['time', t`Choose the start time.`],
  ] as const;
  const error = pickers.find(([name]) => !values[name] && form.errorOf(name))?.[1] ?? refusal;

  /** One client's address and children must not pass to another. */
  function chooseClient(entryId: string) {
    if (values.bookEntryId && values.bookEntryId !== entryId) {
      form.set('addressText', '');
      form.set('forName', '');
      form.set(
        'extras',
        values.extras.map(({ id }) => ({ id, forName: '' })),
      );
    }
    form.set('bookEntryId', entryId);
  }

  return (
    <Screen
      {...frame}
      width="form"
      footer={
        <>
          {start !== null && values.serviceId ? (
            <EntrySpan
              {...values}
              id={lastAttempt?.id ?? ''}
              start={start}
              format={format}
              refused={wasTaken && isSameTime}
            />
          ) : null}
          <SaveBar form={{ ...form, error }} label={t`Add to my calendar`} />
        </>
      }
    >
      <ClientPicker
        value={values.bookEntryId || null}
        error={form.errorOf('bookEntryId')}
        onChange={chooseClient}
      />
      <EntryService {...{ form, menu, places }} bookEntryId={values.bookEntryId} />
      <Divider />
      <EntryTime {...{ form, menu, calendar, margins, due }} />
      <Divider />
      <EntryPeople
        {...{ form, menu }}
        noteHint={t`A client who has an account sees the appointment, and this note.`}
      />
    </Screen>
  );
}
