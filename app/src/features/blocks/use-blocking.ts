import { useLingui } from '@lingui/react/macro';

import { api } from '@/platform/api/api';
import { describeError } from '@/platform/i18n/describe-error';
import { useConfirm } from '@/ui/confirm';
import { useToast } from '@/ui/toast';

interface Blocking {
  /** Warns first. Neither rejects: the outcome is shown as a toast. */
  block: () => Promise<void>;
  unblock: () => Promise<void>;
}

export function useBlocking(id: string, name: string): Blocking {
  const { t } = useLingui();
  const confirm = useConfirm();
  const toast = useToast();
  const [blockUser] = api.blockUser.useMutation();
  const [unblockUser] = api.unblockUser.useMutation();
  const tell = (error: unknown, done: string) =>
    error ? toast(describeError(error), 'danger') : toast(done);
  return {
    async block() {
      const agreed = await confirm({
        title: t`Block ${name}?`,
        message: t`You won’t be able to message or book with each other. Your upcoming appointments and requests together will be cancelled.`,
        confirmLabel: t`Block and cancel appointments`,
        cancelLabel: t`Don’t block`,
        destructive: true,
      });
      if (!agreed) return;
      const { error } = await blockUser({ id });
      tell(error, t`You have blocked ${name}.`);
    },
    async unblock() {
      const { error } = await unblockUser({ id });
      tell(error, t`You have unblocked ${name}.`);
    },
  };
}
