import { useLingui } from '@lingui/react/macro';
import type { Booking } from '@tresse/contract/bookings/schemas';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Star from 'lucide-react-native/icons/star';
import { type ReactNode, useState } from 'react';
import { ScrollView } from 'react-native';

import { FavouriteRows } from '@/features/favourites/favourite-rows';
import { InboxBell } from '@/features/notifications/inbox-bell';
import { Waits } from '@/features/waitlist/waits';
import { api } from '@/platform/api/api';
import { useBreakpoint } from '@/ui/breakpoints';
import { Button } from '@/ui/button';
import { Divider } from '@/ui/divider';
import { EmptyState } from '@/ui/empty-state';
import { List } from '@/ui/list';
import { Screen } from '@/ui/screen';
import { Segmented } from '@/ui/segmented';
import { SkeletonRows } from '@/ui/skeleton';
import { Row, Stack } from '@/ui/stack';
import { space } from '@/ui/tokens';

import { BookingRow } from './booking-row';
import { LooseEnds } from './loose-ends';
import { NextVisit } from './next-visit';
import { BookAgainButton } from './shortcuts';
import { useShortcuts } from './use-shortcuts';

const ASIDE_WIDTH = 400;

type View = 'upcoming' | 'past';

export function AppointmentsScreen(): ReactNode {
  const { t } = useLingui();
  const [view, setView] = useState<View>('upcoming');
  const query = api.listBookings.useInfiniteQuery({ view });
  const isPast = view === 'past';
  const isEmpty = query.currentData?.pages[0]?.items.length === 0;
  const { wide, cramped } = useBreakpoint();
  const besides = !isPast && (
    <>
      <LooseEnds />
      {!wide && <Waits />}
    </>
  );
  return (
    <Screen
      title={cramped ? t`Appointments` : t`My appointments`}
      actions={<InboxBell />}
      width="wide"
      scroll={false}
    >
      <Row grow align="stretch">
        <List
          // One view's rows must not stand in for the other's while it loads.
          query={{ ...query, data: query.currentData }}
          gap="none"
          header={
            <>
              <Segmented
                label={t`My appointments`}
                options={[
                  { value: 'upcoming', label: t`Upcoming` },
                  { value: 'past', label: t`Past` },
                ]}
                value={view}
                onChange={setView}
              />
              {isEmpty && besides}
            </>
          }
          footer={
            <Stack gap="xl" style={{ paddingTop: space.xl }}>
              {besides}
            </Stack>
          }
          loading={<SkeletonRows avatar />}
          failed={t`Could not load your appointments`}
          empty={
            <EmptyState
              icon={CalendarDays}
              title={isPast ? t`No past appointments` : t`No upcoming appointments`}
              message={
                isPast
                  ? t`After a visit, come here to review it or book it again.`
                  : t`Choose a stylist by their work, and book in a few taps.`
              }
              action={{ label: t`Find a stylist`, href: '/' }}
            />
          }
          renderItem={(booking, index) =>
            index === 0 && !isPast ? (
              <Stack style={{ paddingBottom: space.md }}>
                <NextVisit booking={booking} />
              </Stack>
            ) : (
              <>
                <BookingRow booking={booking} />
                <AfterVisit booking={booking} />
                <Divider />
              </>
            )
          }
        />
        {wide && <Aside />}
      </Row>
    </Screen>
  );
}

function Aside() {
  const { gutter } = useBreakpoint();
  return (
    <ScrollView
      style={{ flexGrow: 0, width: ASIDE_WIDTH }}
      contentContainerStyle={{
        gap: space.xl,
        paddingHorizontal: gutter,
        paddingVertical: space.md,
      }}
    >
      <Waits />
      <FavouriteRows />
    </ScrollView>
  );
}

function AfterVisit({ booking }: { booking: Booking }) {
  const { t } = useLingui();
  const { againHref } = useShortcuts(booking);
  const mayReview = booking.actions.includes('review');
  if (!againHref && !mayReview) return null;
  return (
    <Row wrap justify="flex-end" style={{ marginTop: -space.md, paddingBottom: space.xs }}>
      {mayReview && (
        <Button
          compact
          variant="quiet"
          icon={Star}
          label={t`Leave a review`}
          href={`/bookings/${booking.id}/review`}
        />
      )}
      <BookAgainButton booking={booking} quiet />
    </Row>
  );
}
