import { useLingui } from '@lingui/react/macro';
import type { Role } from '@tresse/contract/accounts/schemas';
import type { EventKind } from '@tresse/contract/bookings/lifecycle';
import type { BookingDetail } from '@tresse/contract/bookings/schemas';
import { visitName } from '@tresse/contract/bookings/visit-name';
import { router, useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';

import { AmendSheet } from '@/features/calendar/amend-sheet';
import { DisputeSheet } from '@/features/curation/dispute-sheet';
import { ReportButton } from '@/features/curation/report-button';
import { homeOf } from '@/features/navigation/home';
import { api } from '@/platform/api/api';
import { useNow } from '@/platform/clock';
import { useMe } from '@/platform/session/session';
import { joined } from '@/ui/joined';
import { Columns } from '@/ui/panes';
import { Screen } from '@/ui/screen';
import { Row, Stack } from '@/ui/stack';
import { Text } from '@/ui/text';
import { space } from '@/ui/tokens';

import { AmountSheet } from './amount-sheet';
import { CancelSheet } from './cancel-sheet';
import { Changes } from './changes';
import { DateTile } from './date-tile';
import { History } from './history';
import { LocalStart } from './local-start';
import { Particulars } from './particulars';
import { Prompts } from './prompts';
import { Shortcuts } from './shortcuts';
import { StatusBadge } from './status-badge';
import { useIsStylist, useOtherParty } from './use-other-party';
import { useRefetchAtNextChange } from './use-refetch-at-next-change';
import { useSummary } from './use-summary';
import type { SheetName } from './visit-props';
import { WaitingForBooking } from './waiting-for-booking';

const STEPS_FROM_THE_FOOT: EventKind[] = ['move_proposed', 'moved', 'withdrawn', 'cancelled'];

export function BookingScreen(): ReactNode {
  const { t } = useLingui();
  const me = useMe();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = api.getBooking.useQuery({ id });
  const booking = query.currentData;
  return (
    <Screen
      key={lastChangeBy(me?.role, booking)}
      title={booking ? visitName(booking) : t`Appointment`}
      width="wide"
      back={me?.role === 'client' ? '/appointments' : homeOf(me)}
      onRefresh={query.refetch}
    >
      {booking ? <Visit key={booking.id} booking={booking} /> : <WaitingForBooking query={query} />}
    </Screen>
  );
}

/**
 * Moving and cancelling are offered at the foot of the page, and what comes of them is at its head.
 * So the page starts afresh after the reader's own, and never under her because of someone else's.
 */
function lastChangeBy(reader: Role | null | undefined, booking: BookingDetail | undefined) {
  return booking?.history.findLast(
    ({ actor, kind }) => actor === reader && STEPS_FROM_THE_FOOT.includes(kind),
  )?.at;
}

function Visit({ booking }: { booking: BookingDetail }) {
  const { t } = useLingui();
  const other = useOtherParty(booking);
  const otherSide = useIsStylist(booking) ? 'client' : 'provider';
  const isAhead = useNow() < Date.parse(booking.startAt);
  useRefetchAtNextChange([booking]);
  // The reminder's "cancel" link opens the question, and only its button answers it.
  const { do: asked } = useLocalSearchParams<{ do?: string }>();
  const [opened, setOpened] = useState<SheetName>();
  const sheet = asked === 'cancel' && booking.actions.includes('cancel') ? 'cancel' : opened;
  const close = () => {
    setOpened(undefined);
    if (asked) router.setParams({ do: undefined });
  };

  return (
    <>
      <Columns
        main={
          <>
            <When booking={booking} />
            <LocalStart booking={booking} />
            <Prompts booking={booking} onOpen={setOpened} />
            <Shortcuts booking={booking} />
            <Particulars booking={booking} />
          </>
        }
        aside={
          <>
            <Changes booking={booking} onOpen={setOpened} />
            <History
              {...booking}
              names={{ client: t`You`, provider: t`You`, [otherSide]: other.name }}
            />
            {other.id && (
              <Row style={{ marginLeft: -space.md }}>
                <ReportButton subject="booking" id={booking.id} isAhead={isAhead} />
              </Row>
            )}
          </>
        }
      />
      {sheet === 'cancel' && <CancelSheet booking={booking} onClose={close} />}
      {sheet === 'amend' && <AmendSheet booking={booking} onClose={close} />}
      {sheet === 'amount' && <AmountSheet booking={booking} onClose={close} />}
      {sheet === 'dispute' && <DisputeSheet booking={booking} onClose={close} />}
    </>
  );
}

function When({ booking }: { booking: BookingDetail }) {
  const { day, hours, duration, forWhom } = useSummary(booking);
  return (
    <Row gap="lg">
      <DateTile large booking={booking} />
      <Stack grow gap="xs">
        <Text variant="heading" level={2}>
          {day}
        </Text>
        <Text>{joined(hours, duration)}</Text>
        {forWhom && booking.extras.length === 0 && <Text strong>{forWhom}</Text>}
        <StatusBadge booking={booking} />
      </Stack>
    </Row>
  );
}
