import { api } from '@/platform/api/api';
import { errorCodeOf } from '@/platform/api/call-error';
import { describeError } from '@/platform/i18n/describe-error';
import { useToast } from '@/ui/toast';

export function useLeaveWaitlist(): (wait: { id: string }) => Promise<void> {
  const toast = useToast();
  const [leaveWaitlist] = api.leaveWaitlist.useMutation();
  return async ({ id }) => {
    const { error } = await leaveWaitlist({ id });
    if (error && errorCodeOf(error) !== 'not_found') toast(describeError(error), 'danger');
  };
}
