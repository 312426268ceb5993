import { skipToken } from '@reduxjs/toolkit/query';
import { choiceOf } from '@tresse/contract/bookings/as-booked';
import type { Booking } from '@tresse/contract/bookings/schemas';
import type { Wait } from '@tresse/contract/waitlist/schemas';
import { router, useFocusEffect } from 'expo-router';
import { useCallback } from 'react';

import { api } from '@/platform/api/api';
import { useMe } from '@/platform/session/session';
import { useAppDispatch } from '@/platform/store/hooks';

import { type Draft, editDraft, typedNote } from './draft';
import { namedExtrasOf } from './named-extras';
import type { Choices } from './use-choices';

type Earlier = Pick<Wait, 'serviceId' | 'variantId' | 'addOnIds' | 'extraIds' | 'place'>;

function goToTimes({ serviceId, variantId, addOnIds, extraIds, place }: Earlier) {
  router.setParams({
    serviceId,
    variantId: variantId ?? undefined,
    addOnIds: addOnIds.join(',') || undefined,
    extraIds: extraIds.join(',') || undefined,
    place,
    step: 'time',
    again: undefined,
  });
}

/** The street is erased a month after a visit, and is then asked for again. */
const detailsOf = (
  { note, forName, serviceId, extras, place, addressText, lat, lng }: Booking,
  draft: Draft,
) => ({
  note: typedNote(draft) || note,
  recalledNote: note,
  forName: forName ?? '',
  serviceId,
  extras: namedExtrasOf(extras),
  ...(place === 'client' && {
    addressText: addressText ?? '',
    pin: lat === null || lng === null ? null : { lat, lng },
  }),
});

/**
 * Brings back the options of the booking named by `again`, or of the wait for the day in the link.
 * True while they are on their way. If they cannot be had, the flow simply asks.
 */
export function useRecall({ stylist, params }: Choices): boolean {
  const dispatch = useAppDispatch();
  const { again, serviceId, date, step } = params;
  const isClient = useMe()?.role === 'client';
  const mayHaveWaited = isClient && Boolean(serviceId && date) && !step;
  const bookings = api.getBooking.useQuery(again && isClient ? { id: again } : skipToken);
  const waits = api.listWaits.useQuery(mayHaveWaited ? undefined : skipToken);
  const booking = bookings.currentData;
  const wait = waits.currentData?.items.find(
    (item) => item.serviceId === serviceId && item.date === date,
  );

  useFocusEffect(
    useCallback(() => {
      if (booking) {
        dispatch(editDraft(stylist.id, (draft) => detailsOf(booking, draft)));
        goToTimes({ ...booking, ...choiceOf(booking) });
      } else if (wait) goToTimes(wait);
    }, [booking, wait, dispatch, stylist.id]),
  );
  return bookings.isLoading || waits.isLoading || Boolean(booking ?? wait);
}
