import { useLingui } from '@lingui/react/macro';
import { termsOf } from '@tresse/contract/bookings/as-booked';
import type { Sent } from '@tresse/contract/endpoint';
import type { Endpoints } from '@tresse/contract/endpoints';
import { router } from 'expo-router';

import { api } from '@/platform/api/api';
import { errorCodeOf } from '@/platform/api/call-error';
import { newId } from '@/platform/ids';
import { useAppDispatch } from '@/platform/store/hooks';
import { useConfirm } from '@/ui/confirm';

import { type Draft, editDraft } from './draft';

type Request = Omit<Sent<Endpoints['requestBooking']>, 'id'>;
type Details = Pick<
  Request,
  'note' | 'forName' | 'extraForNames' | 'addressText' | 'lat' | 'lng' | 'photoIds'
>;

/**
 * Sends a request so that a lost answer can neither make two bookings nor drop what she has changed
 * since. It gives the booking's id, or null if she must first deal with the earlier one.
 */
export function useSendOnce(
  providerId: string,
  { attempt }: Draft,
): (visit: Omit<Request, keyof Details>, details: Details) => Promise<string | null> {
  const { t } = useLingui();
  const confirm = useConfirm();
  const dispatch = useAppDispatch();
  const [requestBooking] = api.requestBooking.useMutation();
  const [getBooking] = api.getBooking.useLazyQuery();

  async function isOpen(id: string): Promise<boolean> {
    try {
      return (await getBooking({ id }).unwrap()).deadlineAt !== null;
    } catch (error) {
      if (errorCodeOf(error) === 'not_found') return false;
      throw error;
    }
  }

  async function offerEarlier(id: string): Promise<null> {
    const question = {
      title: t`Your first request did arrive`,
      message: t`It doesn’t have your latest changes. Send them in a message, or cancel it and come back to send this one.`,
      confirmLabel: t`See that request`,
      cancelLabel: t`Back`,
    };
    if (await confirm(question)) router.push(`/bookings/${id}`);
    return null;
  }

  return async (visit, details) => {
    const asked = {
      visit: `${termsOf(visit)} ${visit.startAt}`,
      details: JSON.stringify(details),
    };
    const earlier = attempt?.visit === asked.visit ? attempt : undefined;
    if (earlier && earlier.details !== asked.details && (await isOpen(earlier.id)))
      return offerEarlier(earlier.id);

    async function send(id: string): Promise<string> {
      dispatch(editDraft(providerId, () => ({ attempt: { ...asked, id } })));
      const { deadlineAt } = await requestBooking({ id, ...visit, ...details }).unwrap();
      // The earlier one has been withdrawn or declined since.
      return id === earlier?.id && deadlineAt === null ? send(newId()) : id;
    }
    return send(earlier?.id ?? newId());
  };
}
