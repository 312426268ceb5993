import { useLingui } from '@lingui/react/macro';
import { skipToken } from '@reduxjs/toolkit/query';
import { choiceOf, termsOf } from '@tresse/contract/bookings/as-booked';
import type { Booking } from '@tresse/contract/bookings/schemas';
import type { ReactNode } from 'react';

import { api, itemsOf } from '@/platform/api/api';
import { useFormat } from '@/platform/i18n/use-format';
import { useMe } from '@/platform/session/session';
import { useAppDispatch } from '@/platform/store/hooks';
import { useConfirm } from '@/ui/confirm';
import { Notice } from '@/ui/notice';

import { draftEnded } from './draft';
import type { Chosen } from './use-choices';
import { useLeaveFlow } from './use-leave-flow';
import type { Request, RequestProps } from './use-request';

/** A move changes only the time. The person and the address are not known yet, so the notice names them. */
const isSameVisit = (held: Booking, { visit, quoted }: Chosen['chosen']): boolean =>
  held.durationMin === quoted.durationMin &&
  termsOf({ ...held, ...choiceOf(held) }) === termsOf(visit);

/**
 * A client who found a better time, as through the waitlist, may mean to move her nearest visit to
 * it. And one who never got the answer to a request may not know that it stands.
 */
export function AlreadyBooked({
  choices: { stylist, chosen, look },
  startAt,
  request,
}: Pick<RequestProps, 'choices' | 'startAt'> & { request: Request }): ReactNode {
  const { t } = useLingui();
  const format = useFormat();
  const leaveFlow = useLeaveFlow();
  const confirm = useConfirm();
  const dispatch = useAppDispatch();
  const isClient = useMe()?.role === 'client';
  const { currentData } = api.listBookings.useInfiniteQuery(
    isClient ? { view: 'upcoming', userId: stylist.id } : skipToken,
  );
  const apart = (held: Booking) => Math.abs(Date.parse(held.startAt) - Date.parse(startAt));
  const alike = itemsOf(currentData)
    // One at this very time is the request that she has just sent.
    .filter((held) => isSameVisit(held, chosen) && apart(held) > 0)
    .sort((a, b) => apart(a) - apart(b));
  const booking =
    alike.find(({ actions }) => actions.includes('move')) ??
    alike.find(({ status }) => status === 'requested');
  if (!booking) return null;

  async function move(held: Booking) {
    const question = {
      title: t`Move it without what you added?`,
      message: t`Only the time changes. You can send a note or photos as a message.`,
      confirmLabel: t`Move it`,
      cancelLabel: t`Back`,
    };
    const isNoteNew = !['', held.note].includes(request.form.values.note.trim());
    const hasAdded = isNoteNew || request.uploads.photoIds.length > 0 || look !== undefined;
    if (hasAdded && !(await confirm(question))) return;
    leaveFlow(`/bookings/${held.id}/move?startAt=${startAt}`);
    dispatch(draftEnded());
  }

  const { forName, place, addressText: address } = booking;
  const when = format.dateTime(booking.startAt, 'long');
  const message =
    place === 'client' && address
      ? t`It is on ${when}, at ${address}. This request would add another appointment.`
      : t`It is on ${when}. This request would add another appointment.`;
  return booking.status === 'requested' ? (
    <Notice
      title={
        forName
          ? t`You have already requested this service for ${forName}`
          : t`You have already requested this service`
      }
      message={message}
      action={{ label: t`See that request`, href: `/bookings/${booking.id}` }}
    />
  ) : (
    <Notice
      title={
        forName
          ? t`You already have this service booked for ${forName}`
          : t`You already have this service booked`
      }
      message={message}
      action={{ label: t`Move that one instead`, onPress: () => void move(booking) }}
    />
  );
}
