import { useLingui } from '@lingui/react/macro';
import { skipToken } from '@reduxjs/toolkit/query';
import type { ReactNode } from 'react';

import { api, itemsOf } from '@/platform/api/api';
import { useFormat } from '@/platform/i18n/use-format';
import { useMe } from '@/platform/session/session';
import { Notice } from '@/ui/notice';

import type { RequestProps } from './use-request';

/** A client who found a better time, as through the waitlist, may mean to move her visit to it. */
export function AlreadyBooked({
  choices: { stylist, chosen },
  startAt,
}: Pick<RequestProps, 'choices' | 'startAt'>): ReactNode {
  const { t } = useLingui();
  const format = useFormat();
  const isClient = useMe()?.role === 'client';
  const { currentData } = api.listBookings.useInfiniteQuery(
    isClient ? { view: 'upcoming', userId: stylist.id } : skipToken,
  );
  const booking = itemsOf(currentData).find(
    (held) =>
      held.serviceId === chosen.service.id &&
      held.actions.includes('move') &&
      // The request that she has just sent, if it was confirmed at once.
      held.startAt !== startAt,
  );
  if (!booking) return null;

  const when = format.dateTime(booking.startAt, 'long');
  return (
    <Notice
      title={t`You already have this service booked`}
      message={t`It is on ${when}. This request would add a second appointment.`}
      action={{
        label: t`Move that one instead`,
        href: `/bookings/${booking.id}/move?startAt=${startAt}`,
      }}
    />
  );
}
