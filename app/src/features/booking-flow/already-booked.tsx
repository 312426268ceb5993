import { useLingui } from '@lingui/react/macro';
import { skipToken } from '@reduxjs/toolkit/query';
import { choiceOf } from '@tresse/contract/bookings/as-booked';
import type { Booking } from '@tresse/contract/bookings/schemas';
import type { ReactNode } from 'react';

import { api, itemsOf } from '@/platform/api/api';
import { useFormat } from '@/platform/i18n/use-format';
import { useMe } from '@/platform/session/session';
import { Notice } from '@/ui/notice';

import { termsOf } from './terms';
import type { Chosen } from './use-choices';
import { useLeaveFlow } from './use-leave-flow';
import type { RequestProps } from './use-request';

/** A move changes only the time, so nothing else that she has chosen may differ. */
const isSameVisit = (held: Booking, { visit, quoted }: Chosen['chosen']): boolean =>
  held.durationMin === quoted.durationMin &&
  termsOf({ ...held, ...choiceOf(held) }) === termsOf(visit);

/** A client who found a better time, as through the waitlist, may mean to move her visit to it. */
export function AlreadyBooked({
  choices: { stylist, chosen },
  startAt,
}: Pick<RequestProps, 'choices' | 'startAt'>): ReactNode {
  const { t } = useLingui();
  const format = useFormat();
  const leaveFlow = useLeaveFlow();
  const isClient = useMe()?.role === 'client';
  const { currentData } = api.listBookings.useInfiniteQuery(
    isClient ? { view: 'upcoming', userId: stylist.id } : skipToken,
  );
  const booking = itemsOf(currentData).find(
    (held) =>
      isSameVisit(held, chosen) &&
      held.actions.includes('move') &&
      // The request that she has just sent, if it was confirmed at once.
      held.startAt !== startAt,
  );
  if (!booking) return null;

  const { forName } = booking;
  const when = format.dateTime(booking.startAt, 'long');
  return (
    <Notice
      title={
        forName
          ? t`You already have this service booked for ${forName}`
          : t`You already have this service booked`
      }
      message={t`It is on ${when}. This request would add a second appointment.`}
      action={{
        label: t`Move that one instead`,
        onPress: () => leaveFlow(`/bookings/${booking.id}/move?startAt=${startAt}`),
      }}
    />
  );
}
