import { useLingui } from '@lingui/react/macro';
import type { Booking } from '@tresse/contract/bookings/schemas';
import { Instant } from '@tresse/contract/primitives';
import { instantAt } from '@tresse/contract/time/zones';
import { router, useLocalSearchParams } from 'expo-router';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import { type ReactNode, useState } from 'react';
import * as v from 'valibot';

import { EntrySpan } from '@/features/calendar/entry-span';
import { api } from '@/platform/api/api';
import { errorCodeOf } from '@/platform/api/call-error';
import { useOnline } from '@/platform/connection/use-online';
import { describeError } from '@/platform/i18n/describe-error';
import { useFormat } from '@/platform/i18n/use-format';
import { Button } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import { Notice } from '@/ui/notice';
import { Screen } from '@/ui/screen';
import { Segmented } from '@/ui/segmented';
import { Text } from '@/ui/text';
import { useToast } from '@/ui/toast';

import { LocalStart } from './local-start';
import { AnyTime, FreeTimes } from './move-pickers';
import { useIsStylist, useOtherParty } from './use-other-party';
import { WaitingForBooking } from './waiting-for-booking';

export function MoveScreen(): ReactNode {
  const { t } = useLingui();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = api.getBooking.useQuery({ id });
  const booking = query.currentData;
  if (booking?.actions.includes('move')) return <MoveForm booking={booking} />;
  return (
    <Screen title={t`Move the appointment`} back={`/bookings/${id}`}>
      {booking ? (
        <EmptyState
          icon={CalendarX}
          title={t`This appointment can’t be moved`}
          message={t`Only a confirmed appointment can be moved, and only before it starts.`}
          action={{ label: t`See the appointment`, href: `/bookings/${id}`, replace: true }}
        />
      ) : (
        <WaitingForBooking query={query} />
      )}
    </Screen>
  );
}

function MoveForm({ booking }: { booking: Booking }) {
  const { t } = useLingui();
  const format = useFormat();
  const online = useOnline();
  const toast = useToast();
  const { name } = useOtherParty(booking);
  const isStylist = useIsStylist(booking);
  const [move, { error, isLoading, reset }] = api.moveBooking.useMutation();
  const [freely, setFreely] = useState(false);
  const { startAt: asked, then } = useLocalSearchParams<{ startAt?: string; then?: string }>();
  const [startAt, setStartAt] = useState(v.is(Instant, asked) ? asked : undefined);
  // A day that she has opened among the free times, without choosing one of them.
  const [openedDay, setOpenedDay] = useState<string>();
  const { id } = booking;
  const atOnce = booking.clientId === null;
  const present = format.dateTime(booking.startAt, 'long');
  const time = startAt && startAt !== booking.startAt && format.dateTime(startAt);

  function choose(chosen: string | undefined) {
    reset();
    setStartAt(chosen);
    setOpenedDay(undefined);
  }
  function switchPicker(toAnyTime: boolean) {
    if (toAnyTime && openedDay)
      choose(instantAt(openedDay, format.time(startAt ?? booking.startAt), format.zone));
    setFreely(toAnyTime);
  }
  async function send(startAt: string) {
    const { data } = await move({ id, startAt });
    if (!data) return;
    toast(
      atOnce
        ? t`Appointment moved. Remember to let ${name} know.`
        : t`Suggestion sent. The original time stands until ${name} accepts.`,
    );
    // A list of clashes may hold others for her to settle.
    if (then === 'back' && router.canGoBack()) router.back();
    else router.dismissTo(`/bookings/${id}`);
  }
  const overlaps = freely && errorCodeOf(error) === 'slot_taken';
  const label = atOnce ? t`Move to ${time}` : t`Suggest ${time}`;

  return (
    <Screen
      title={t`Move the appointment`}
      subtitle={t`Currently: ${present}`}
      back={`/bookings/${id}`}
      footer={
        <>
          {freely && time && (!error || overlaps) && (
            <EntrySpan
              {...booking}
              start={Date.parse(startAt)}
              format={format}
              refused={overlaps}
            />
          )}
          {error && !overlaps && <Notice tone="danger" message={describeError(error)} />}
          <Button
            label={time ? label : t`Choose a new time`}
            busy={isLoading}
            disabled={online ? !time : t`You need to be online for this.`}
            onPress={() => startAt && void send(startAt)}
          />
        </>
      }
    >
      <LocalStart booking={booking} />
      <Text muted>
        {atOnce
          ? t`${name} doesn’t see this appointment on Tresse, so let them know yourself.`
          : t`The original time stands until ${name} accepts.`}
      </Text>
      {isStylist && (
        <Segmented
          label={t`Choose a new time`}
          options={[
            { value: false, label: t`Free times` },
            { value: true, label: t`Any other time` },
          ]}
          value={freely}
          onChange={switchPicker}
        />
      )}
      {freely ? (
        <AnyTime booking={booking} value={startAt} onChange={choose} />
      ) : (
        <FreeTimes
          booking={booking}
          value={startAt}
          onChange={choose}
          onDateChange={setOpenedDay}
        />
      )}
    </Screen>
  );
}
