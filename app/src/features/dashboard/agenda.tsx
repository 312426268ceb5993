import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import type { Booking } from '@tresse/contract/bookings/schemas';
import type { Dashboard } from '@tresse/contract/dashboard/schemas';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';

import { BookingRow } from '@/features/bookings/booking-row';
import { RequestCard } from '@/features/bookings/request-card';
import { useRefetchAtNextChange } from '@/features/bookings/use-refetch-at-next-change';
import { Button } from '@/ui/button';
import { Ruled } from '@/ui/divider';
import { IconButton } from '@/ui/icon-button';
import { Notice } from '@/ui/notice';
import { Section } from '@/ui/section';
import { Stack } from '@/ui/stack';
import { space } from '@/ui/tokens';

import { countAwaiting } from './awaiting';

export function Requests(dashboard: Dashboard): ReactNode {
  const { t } = useLingui();
  const { requests, requestCount } = dashboard;
  const count = countAwaiting(dashboard);
  const waiting = t({
    message: plural(count, { one: '# awaits your answer', other: '# await your answer' }),
  });
  return (
    <Section title={t`Requests`} hint={count > 0 ? waiting : undefined}>
      {count === 0 && (
        <Notice
          message={t`No pending requests`}
          action={{ label: t`Share my link`, href: '/studio/share' }}
        />
      )}
      {requests.map((booking, rank) => (
        <RequestCard key={booking.id} booking={booking} rank={rank} />
      ))}
      {requestCount > requests.length && (
        <Button variant="soft" label={t`See all requests`} href="/requests" />
      )}
      {dashboard.moves.map((booking) => (
        <BookingRow byName key={booking.id} booking={booking} />
      ))}
    </Section>
  );
}

export function Day(dashboard: Dashboard): ReactNode {
  const { t } = useLingui();
  const { today, date, moves } = dashboard;
  const followUps = dashboard.followUps.filter(({ id }) => !moves.some((move) => move.id === id));
  useRefetchAtNextChange(today);
  const count = today.length;
  return (
    <>
      <Section
        title={t`Today`}
        hint={t({
          message: plural(count, {
            0: 'No appointments today',
            one: '# appointment',
            other: '# appointments',
          }),
        })}
        action={
          <Stack style={{ marginVertical: -space.md }}>
            <IconButton
              icon={Plus}
              color="accent"
              label={t`Add an appointment`}
              href={`/studio/new-booking?date=${date}`}
            />
          </Stack>
        }
      >
        <Ruled>
          {today.map((booking) => (
            <BookingRow withinDay key={booking.id} booking={booking} />
          ))}
        </Ruled>
      </Section>
      <Listed title={t`To follow up`} bookings={followUps} />
      <Listed title={t`Disputed no-shows`} bookings={dashboard.disputes} />
    </>
  );
}

function Listed({ title, bookings }: { title: string; bookings: Booking[] }) {
  if (bookings.length === 0) return null;
  return (
    <Section title={title}>
      <Ruled>
        {bookings.map((booking) => (
          <BookingRow byName key={booking.id} booking={booking} />
        ))}
      </Ruled>
    </Section>
  );
}
