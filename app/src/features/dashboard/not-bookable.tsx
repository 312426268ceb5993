import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';

import { api } from '@/platform/api/api';
import { Notice } from '@/ui/notice';

/** Approval needs neither a menu nor hours, so a stylist may wait for requests that cannot come. */
export function NotBookable(): ReactNode {
  const { t } = useLingui();
  const checklist = api.getOwnProvider.useQuery().data?.checklist;
  if (!checklist || (checklist.services && checklist.hours)) return null;
  return (
    <Notice
      tone="caution"
      title={t`Nobody can book you yet`}
      {...(checklist.services
        ? {
            message: t`You haven’t set your hours.`,
            action: { label: t`Set my hours`, href: '/studio/hours' },
          }
        : {
            message: t`Your menu is empty.`,
            action: { label: t`Add my services`, href: '/studio/services' },
          })}
    />
  );
}
