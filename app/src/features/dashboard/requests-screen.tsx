import { useLingui } from '@lingui/react/macro';
import Inbox from 'lucide-react-native/icons/inbox';
import type { ReactNode } from 'react';

import { BookingRow } from '@/features/bookings/booking-row';
import { RequestCard } from '@/features/bookings/request-card';
import { api } from '@/platform/api/api';
import { useBreakpoint } from '@/ui/breakpoints';
import { Ruled } from '@/ui/divider';
import { EmptyState } from '@/ui/empty-state';
import { List } from '@/ui/list';
import { Screen } from '@/ui/screen';
import { Section } from '@/ui/section';
import { SkeletonRows } from '@/ui/skeleton';
import { Stack } from '@/ui/stack';
import { space } from '@/ui/tokens';

export function RequestsScreen(): ReactNode {
  const { t } = useLingui();
  const { wide } = useBreakpoint();
  const query = api.listBookings.useInfiniteQuery({ view: 'requests' });
  const moves = api.getDashboard.useQuery().data?.moves ?? [];
  const suggestions = moves.length > 0 && (
    <Section title={t`New times to confirm`}>
      <Ruled>
        {moves.map((booking) => (
          <BookingRow byName key={booking.id} booking={booking} />
        ))}
      </Ruled>
    </Section>
  );
  return (
    <Screen
      title={t`Requests`}
      subtitle={t`Most urgent first`}
      back="/dashboard"
      width="wide"
      scroll={false}
    >
      <List
        query={query}
        columns={wide ? 2 : 1}
        gap={wide ? 'xl' : 'md'}
        footer={suggestions && <Stack style={{ paddingTop: space.lg }}>{suggestions}</Stack>}
        loading={<SkeletonRows avatar />}
        failed={t`Could not load your requests`}
        empty={
          suggestions || (
            <EmptyState
              icon={Inbox}
              title={t`No pending requests`}
              message={t`Put your link in your bio, and new requests will arrive here.`}
              action={{ label: t`Share my link`, href: '/studio/share' }}
            />
          )
        }
        renderItem={(booking, rank) => <RequestCard booking={booking} rank={rank} />}
      />
    </Screen>
  );
}
