import { useLingui } from '@lingui/react/macro';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { type ReactNode, useState } from 'react';

import { api } from '@/platform/api/api';
import { useMe } from '@/platform/session/session';
import { EmptyState } from '@/ui/empty-state';
import { List } from '@/ui/list';
import { Screen } from '@/ui/screen';
import { Segmented } from '@/ui/segmented';
import { SkeletonRows } from '@/ui/skeleton';

import { BookingRow } from './booking-row';

type View = 'requests' | 'upcoming' | 'past';

/** A client's appointments, or a stylist's, whose requests come first. */
export function BookingsScreen(): ReactNode {
  const { t } = useLingui();
  const isStylist = useMe()?.role === 'provider';
  const [view, setView] = useState<View>(isStylist ? 'requests' : 'upcoming');
  const query = api.listBookings.useInfiniteQuery({ view });
  const views: { value: View; label: string }[] = [
    { value: 'requests', label: t`Requests` },
    { value: 'upcoming', label: t`Upcoming` },
    { value: 'past', label: t`Past` },
  ];
  return (
    <Screen title={t`My appointments`} scroll={false}>
      <List
        query={query}
        header={
          <Segmented
            label={t`My appointments`}
            options={views.slice(isStylist ? 0 : 1)}
            value={view}
            onChange={setView}
          />
        }
        loading={<SkeletonRows />}
        failed={t`Could not load your appointments`}
        empty={
          <EmptyState
            icon={CalendarDays}
            title={t`Nothing here yet`}
            action={
              isStylist
                ? { label: t`Share my link`, href: '/studio/share' }
                : { label: t`Find a stylist`, href: '/' }
            }
          />
        }
        renderItem={(booking) => <BookingRow booking={booking} />}
      />
    </Screen>
  );
}
