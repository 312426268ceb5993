import { isOpen } from '@tresse/contract/bookings/lifecycle';
import type { Booking } from '@tresse/contract/bookings/schemas';
import { router } from 'expo-router';

import { api } from '@/platform/api/api';
import { errorCodeOf } from '@/platform/api/call-error';
import { newId } from '@/platform/ids';
import { useConfirm } from '@/ui/confirm';
import type { Question } from '@/ui/question';

/** One try at making a booking. */
export interface Attempt {
  id: string;
  /** What was typed for it, as a text that is equal for equal tries. */
  details: string;
}

type SendOnce = (
  details: object,
  earlier: Attempt | undefined,
  send: (attempt: Attempt) => Promise<Booking>,
) => Promise<string | null>;

/**
 * Makes a booking so that a lost answer neither makes two nor drops what was changed since. It gives
 * the booking's id. If an earlier try stands without the changes, it offers to open that one instead.
 */
export function useSendOnce(offerOfEarlier: Question): SendOnce {
  const confirm = useConfirm();
  const [getBooking] = api.getBooking.useLazyQuery();

  async function stands({ id }: Attempt): Promise<boolean> {
    try {
      return isOpen(await getBooking({ id }).unwrap());
    } catch (error) {
      if (errorCodeOf(error) === 'not_found') return false;
      throw error;
    }
  }

  return async (typed, earlier, send) => {
    const details = JSON.stringify(typed);
    if (earlier && earlier.details !== details && (await stands(earlier))) {
      if (await confirm(offerOfEarlier)) router.push(`/bookings/${earlier.id}`);
      return null;
    }
    // The earlier one may have arrived, and been called off since.
    if (earlier && isOpen(await send({ id: earlier.id, details }))) return earlier.id;
    const id = newId();
    await send({ id, details });
    return id;
  };
}
