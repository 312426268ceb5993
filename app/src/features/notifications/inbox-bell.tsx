import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import Bell from 'lucide-react-native/icons/bell';
import type { ReactNode } from 'react';

import { api } from '@/platform/api/api';
import { useMe } from '@/platform/session/session';
import { IconButton } from '@/ui/icon-button';

/** For a screen's `actions`. Visitors and curators have no inbox, and get nothing. */
export function InboxBell(): ReactNode {
  const { t } = useLingui();
  const role = useMe()?.role;
  const skip = role !== 'client' && role !== 'provider';
  const count = api.countUnreadNotifications.useQuery(undefined, { skip }).currentData?.count ?? 0;
  if (skip) return null;
  const label =
    count === 0
      ? t`Notifications`
      : t({
          message: plural(count, {
            one: 'Notifications, # unread',
            other: 'Notifications, # unread',
          }),
        });
  return <IconButton icon={Bell} label={label} count={count} href="/inbox" />;
}
