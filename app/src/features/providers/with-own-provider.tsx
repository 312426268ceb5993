import { useLingui } from '@lingui/react/macro';
import type { OwnProvider } from '@tresse/contract/providers/schemas';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactNode } from 'react';

import { isApplying } from '@/features/navigation/home';
import { api } from '@/platform/api/api';
import { errorCodeOf } from '@/platform/api/call-error';
import { useMe } from '@/platform/session/session';
import type { Back } from '@/ui/back-button';
import { EmptyState } from '@/ui/empty-state';
import { Waiting } from '@/ui/query-view';
import { Screen } from '@/ui/screen';
import { SkeletonRows } from '@/ui/skeleton';

/** Where an editor's back button leads when it was opened by its address. */
export function useStudioHome(): '/account' | '/application' {
  const me = useMe();
  return me && isApplying(me) ? '/application' : '/account';
}

interface Props {
  title: string;
  back?: Back;
  /** Draws the whole screen. */
  children: (provider: OwnProvider) => ReactNode;
}

/** Stands in for a screen that needs the stylist's own profile, until that has come. */
export function WithOwnProvider({ children, ...frame }: Props): ReactNode {
  const { t } = useLingui();
  const query = api.getOwnProvider.useQuery();
  if (query.data) return children(query.data);

  return (
    <Screen {...frame}>
      {errorCodeOf(query.error) === 'profile_needed' ? (
        <EmptyState
          icon={UserRound}
          title={t`Start with your profile`}
          message={t`Tell us what you do and where. Saving your profile sends your application.`}
          action={{ label: t`Create my profile`, href: '/studio/profile' }}
        />
      ) : (
        <Waiting query={query} loading={<SkeletonRows />} failed={t`Could not open this page`} />
      )}
    </Screen>
  );
}
