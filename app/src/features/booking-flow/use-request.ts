import { useLingui } from '@lingui/react/macro';
import { BookingRequest } from '@tresse/contract/bookings/schemas';
import { kmBeyondReach } from '@tresse/contract/places/reach';
import type { Place } from '@tresse/contract/places/schemas';
import { useEffect, useState } from 'react';
import * as v from 'valibot';

import { useRequireSignIn } from '@/features/auth/require-sign-in';
import { useSendOnce } from '@/features/bookings/use-send-once';
import type { Uploads } from '@/features/photos/use-uploads';
import { namesTown } from '@/features/places/complete-address';
import { useTownOf } from '@/features/places/use-towns';
import { api, topicsChanged } from '@/platform/api/api';
import { errorCodeOf } from '@/platform/api/call-error';
import { type Form, useForm } from '@/platform/forms/use-form';
import { describeError } from '@/platform/i18n/describe-error';
import { useAppDispatch, useAppSelector } from '@/platform/store/hooks';
import { useToast } from '@/ui/toast';

import { detailsFor, type Draft, draftEnded, editDraft, selectDraft } from './draft';
import { asSent, NamedExtra, namedExtrasOf, withEarlierNames } from './named-extras';
import type { Chosen } from './use-choices';
import { useDraftPhotos } from './use-draft-photos';
import { useLeaveFlow } from './use-leave-flow';

const { entries } = BookingRequest;
const requiredIf = (isAsked: boolean, entry: v.GenericSchema<string>) =>
  isAsked ? v.pipe(entry, v.minLength(1)) : v.string();

const detailsSchema = (atHome: boolean, forSomeoneElse: boolean) =>
  v.object({
    note: v.unwrap(entries.note),
    forName: requiredIf(forSomeoneElse, v.unwrap(entries.forName)),
    extras: v.array(NamedExtra),
    addressText: requiredIf(atHome, v.unwrap(entries.addressText)),
  });

const MENU_HAS_CHANGED = [
  'price_changed',
  'duration_changed',
  'service_unavailable',
  'place_not_offered',
];

export interface RequestProps {
  choices: Chosen;
  startAt: string;
  reloadMenu: () => Promise<{ error?: unknown }>;
  onTimeLost: (reason: string) => void;
}

export interface Request {
  form: Form<Pick<Draft, 'note' | 'forName' | 'extras' | 'addressText'>>;
  forSomeoneElse: boolean;
  setForSomeoneElse: (on: boolean) => void;
  uploads: Uploads;
  home: {
    /** Undefined until the address names one. */
    town: Place | undefined;
    pin: Draft['pin'];
    movePin: (pin: Draft['pin']) => void;
    /** How much further it is than the stylist travels. */
    overKm: number;
  };
}

/** The last step's form. All of it is saved as it is typed, so no way out of the step loses any. */
export function useRequest({ choices, startAt, reloadMenu, onTimeLost }: RequestProps): Request {
  const { stylist, chosen } = choices;
  const { t } = useLingui();
  const toast = useToast();
  const dispatch = useAppDispatch();
  const requireSignIn = useRequireSignIn();
  const leaveFlow = useLeaveFlow();
  const draft = useAppSelector((state) => selectDraft(state, stylist.id));
  const edit = (changes: Partial<Draft>) => dispatch(editDraft(stylist.id, () => changes));
  const uploads = useDraftPhotos(stylist.id, draft);
  const [requestBooking] = api.requestBooking.useMutation();
  const sendOnce = useSendOnce({
    title: t`Your first request did arrive`,
    message: t`It doesn’t have your latest changes. Send them in a message, or withdraw it and come back to send this one.`,
    confirmLabel: t`See that request`,
    cancelLabel: t`Back`,
  });
  const atHome = chosen.visit.place === 'client';
  const { serviceId } = chosen.visit;
  const { note, forName } = detailsFor(draft, serviceId);
  const [forSomeoneElse, setForSomeoneElse] = useState(forName !== '');

  const form = useForm({
    schema: detailsSchema(atHome, forSomeoneElse && chosen.quoted.extras.length === 0),
    defaultValues: {
      note,
      forName,
      extras: withEarlierNames(chosen.visit.extraIds, draft.extras),
      addressText: draft.addressText,
    },
    guard: false,
    async onSubmit({ addressText, extras, ...details }) {
      if (!requireSignIn(choices.linkWith({}))) return;
      const visit = JSON.stringify([chosen.visit, startAt]);
      const typed = {
        ...details,
        ...asSent(extras),
        ...(atHome && { addressText, ...draft.pin }),
        photoIds: uploads.photoIds,
      };
      const earlier = draft.attempt?.visit === visit ? draft.attempt : undefined;
      try {
        const id = await sendOnce(typed, earlier, (attempt) => {
          edit({ attempt: { ...attempt, visit } });
          return requestBooking({
            id: attempt.id,
            ...chosen.visit,
            startAt,
            ...typed,
            lookId: choices.look?.id,
            expectedPriceCents: chosen.quoted.priceCents,
            expectedDurationMin: chosen.quoted.durationMin,
          }).unwrap();
        });
        if (!id) return;
        leaveFlow(`/bookings/${id}`);
        dispatch(draftEnded());
      } catch (error) {
        const code = errorCodeOf(error) ?? '';
        if (code.startsWith('slot_')) return onTimeLost(describeError(error));
        // Unless the stylist has gone, it is an upload: the server sweeps one that waited a day.
        if (code === 'not_found' && !(await reloadMenu()).error && draft.photos.length > 0) {
          edit({ photos: [] });
          return toast(
            t`Your photos have expired. Add them again, then send the request.`,
            'danger',
          );
        }
        // The new total or end must be on screen before she is asked again.
        if (MENU_HAS_CHANGED.includes(code)) await reloadMenu();
        if (code === 'place_not_offered') dispatch(topicsChanged(['flags']));
        throw error;
      }
    },
  });

  const { values } = form;
  const { addressText } = values;
  useEffect(() => {
    dispatch(
      editDraft(stylist.id, () => ({ ...values, serviceId, extras: namedExtrasOf(values.extras) })),
    );
  }, [dispatch, stylist.id, serviceId, values]);

  const likeliest = useTownOf(atHome ? addressText : '');
  const town = atHome && likeliest && namesTown(addressText, likeliest) ? likeliest : undefined;
  const overKm = town ? kmBeyondReach(stylist, town, draft.pin) : 0;
  return {
    form,
    uploads,
    forSomeoneElse,
    setForSomeoneElse,
    home: { town, overKm, pin: draft.pin, movePin: (pin) => edit({ pin }) },
  };
}
