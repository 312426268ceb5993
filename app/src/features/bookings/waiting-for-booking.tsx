import { useLingui } from '@lingui/react/macro';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import type { ReactNode } from 'react';

import { errorCodeOf } from '@/platform/api/call-error';
import { useMe } from '@/platform/session/session';
import { EmptyState } from '@/ui/empty-state';
import { type Query, Waiting } from '@/ui/query-view';
import { SkeletonRows } from '@/ui/skeleton';

/** Someone else's booking is not found, as when a mail's link opens under another account. */
export function WaitingForBooking({ query }: { query: Query<unknown> }): ReactNode {
  const { t } = useLingui();
  const email = useMe()?.email ?? '';
  if (!['not_found', 'invalid'].includes(errorCodeOf(query.error) ?? '')) {
    return (
      <Waiting
        query={query}
        loading={<SkeletonRows avatar />}
        failed={t`Could not load this appointment`}
      />
    );
  }
  return (
    <EmptyState
      icon={CalendarX}
      title={t`This appointment is not in your account`}
      message={t`You are signed in as ${email}. It may have been booked with another address.`}
      action={{ label: t`See my account`, href: '/account', replace: true }}
    />
  );
}
