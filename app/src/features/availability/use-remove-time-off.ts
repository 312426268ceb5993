import { useLingui } from '@lingui/react/macro';
import type { TimeOff } from '@tresse/contract/availability/schemas';

import { api } from '@/platform/api/api';
import { describeError } from '@/platform/i18n/describe-error';
import { useConfirm } from '@/ui/confirm';
import { useToast } from '@/ui/toast';

import { periodInWords } from './period';
import { useHerTime } from './use-her-time';

/** It asks first, because the freed time can be booked, and is offered to a waitlist, at once. */
export function useRemoveTimeOff(onRemoved: () => void): (timeOff: TimeOff) => Promise<void> {
  const { t } = useLingui();
  const { format } = useHerTime();
  const confirm = useConfirm();
  const toast = useToast();
  const [remove] = api.removeTimeOff.useMutation();

  return async (timeOff) => {
    const period = periodInWords(timeOff, format);
    const isSure = await confirm({
      title: t`Remove this time off?`,
      message: t`Clients will be able to book it again: ${period}`,
      confirmLabel: t`Remove`,
      cancelLabel: t`Keep`,
      destructive: true,
    });
    if (!isSure) return;
    const { error } = await remove({ id: timeOff.id });
    if (error) return toast(describeError(error), 'danger');
    toast(t`Time off removed.`);
    onRemoved();
  };
}
