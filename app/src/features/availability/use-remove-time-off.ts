import { useLingui } from '@lingui/react/macro';
import type { TimeOff } from '@tresse/contract/availability/schemas';

import { api } from '@/platform/api/api';
import { describeError } from '@/platform/i18n/describe-error';
import { useFormat } from '@/platform/i18n/use-format';
import { useMe } from '@/platform/session/session';
import { useConfirm } from '@/ui/confirm';
import { useToast } from '@/ui/toast';

import { periodInWords } from './period';

/** It asks first, because the freed time can be booked, and is offered to a waitlist, at once. */
export function useRemoveTimeOff(): (timeOff: TimeOff) => Promise<void> {
  const { t } = useLingui();
  const format = useFormat(useMe()?.timezone);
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
    if (error) toast(describeError(error), 'danger');
    else toast(t`Time off removed`);
  };
}
