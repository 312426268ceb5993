import { useLingui } from '@lingui/react/macro';
import type { CaseDetail, Outcome } from '@tresse/contract/curation/schemas';

import { useFormat } from '@/platform/i18n/use-format';

import type { Choice } from './decision';

type Wording = Omit<Choice, 'send'>;

export function useSuspension(name: string | null | undefined): Wording {
  const { t } = useLingui();
  return {
    label: t`Suspend the account`,
    variant: 'danger',
    needsNote: true,
    done: name ? t`${name}’s account is suspended.` : t`Account suspended.`,
    question: {
      title: name ? t`Suspend ${name}?` : t`Suspend this account?`,
      message: t`Their profile is hidden and their chat stops. Their requests and upcoming appointments are cancelled for good, and the other people are told.`,
      destructive: true,
    },
  };
}

export function useOutcomes({
  subject,
  reported,
  isSuspended,
  evidence: { visit },
}: CaseDetail): Record<Outcome, Wording> {
  const { t } = useLingui();
  // The toast is read over the next case, which may show another appointment.
  const format = useFormat(visit?.timezone);
  const day = visit ? format.day(visit.startAt, 'long') : '';
  const closed = t`The report is closed.`;
  const forGood = { message: t`This can’t be undone.`, destructive: true };
  return {
    keep: { label: t`Leave it visible`, variant: 'secondary', done: closed },
    dismiss:
      subject === 'no_show'
        ? {
            label: t`Keep the no-show`,
            variant: 'secondary',
            done: t`The dispute is closed.`,
            question: {
              title: t`Keep the no-show?`,
              message: t`The appointment stays marked as missed, and both sides are told. This can’t be undone.`,
              destructive: true,
            },
          }
        : {
            label: isSuspended ? t`Close the report` : t`Dismiss`,
            variant: 'secondary',
            done: closed,
          },
    hide: {
      label: subject === 'review' ? t`Hide the review` : t`Hide`,
      variant: 'danger',
      done: t`The reported content is now hidden.`,
      question: { ...forGood, title: t`Hide it from everyone?` },
    },
    hide_reply: {
      label: t`Hide the reply only`,
      variant: 'secondary',
      done: t`The reply is now hidden.`,
      question: { ...forGood, title: t`Hide the reply and keep the review?` },
    },
    uphold: {
      label: t`Count as attended`,
      variant: 'secondary',
      done: t`The appointment of ${day} now counts as attended.`,
      question: {
        title: t`Count this visit as attended?`,
        message: t`It will count as completed, at the booked price, and both sides are told. This can’t be undone.`,
        destructive: true,
      },
    },
    lift: {
      label: t`Count as cancelled`,
      variant: 'secondary',
      done: t`The appointment of ${day} now counts as cancelled.`,
      question: {
        title: t`Was it the stylist who didn’t come?`,
        message: t`The appointment will count as cancelled by the stylist. This can’t be undone.`,
        destructive: true,
      },
    },
    suspend: useSuspension(reported?.displayName),
  };
}
