import { useLingui } from '@lingui/react/macro';
import type { Me } from '@tresse/contract/accounts/schemas';
import { router, useSegments } from 'expo-router';
import KeyRound from 'lucide-react-native/icons/key-round';
import Signpost from 'lucide-react-native/icons/signpost';
import { type ComponentType, Fragment, type ReactNode } from 'react';

import { useRequireSignIn } from '@/features/auth/require-sign-in';
import { api } from '@/platform/api/api';
import { useMe, useUserId } from '@/platform/session/session';
import { EmptyState } from '@/ui/empty-state';
import { Waiting } from '@/ui/query-view';
import { Screen } from '@/ui/screen';
import { SkeletonRows } from '@/ui/skeleton';

import { homeOf } from './home';
import { useTabs } from './use-tabs';

/** `member` is a client or a provider, `anyRole` a curator too, and `signedIn` needs no role. */
type Audience = 'client' | 'provider' | 'curator' | 'member' | 'anyRole' | 'signedIn';

const admits = (audience: Audience, { role }: Me) =>
  audience === 'signedIn' ||
  (role !== null &&
    (audience === role || audience === 'anyRole' || (audience === 'member' && role !== 'curator')));

/** Shows a private screen to those it is for, afresh for each person, and a way in to the others. */
export function RoleGate({
  access,
  children,
}: {
  access: Audience;
  children: ReactNode;
}): ReactNode {
  const me = useMe();
  return me && admits(access, me) ? (
    <Fragment key={me.id}>{children}</Fragment>
  ) : (
    <Closed access={access} />
  );
}

/** For a route file: `export default gated('client', AppointmentsScreen)`. */
export function gated(access: Audience, Content: ComponentType): () => ReactNode {
  return function Gated() {
    return (
      <RoleGate access={access}>
        <Content />
      </RoleGate>
    );
  };
}

function Closed({ access }: { access: Audience }) {
  const isTab = useSegments()[0] === '(tabs)';
  const tab = useTabs().find(({ current }) => current);
  return (
    <Screen title={(isTab && tab?.label) || 'Tresse'} back={isTab ? undefined : '/'}>
      <WayIn access={access} />
    </Screen>
  );
}

function WayIn({ access }: { access: Audience }) {
  const { t } = useLingui();
  const me = useMe();
  const userId = useUserId();
  const requireSignIn = useRequireSignIn();

  if (userId !== null && !me) return <WaitingForAccount />;
  if (me?.role) {
    return (
      <EmptyState
        icon={Signpost}
        title={t`This page is for another kind of account`}
        action={{ label: t`Go to the home screen`, onPress: () => router.dismissTo(homeOf(me)) }}
      />
    );
  }
  const why =
    access === 'curator'
      ? t`A curator’s session ends after a day without use.`
      : t`Your appointments, messages and favourites are kept in your account. All it takes is an email address.`;
  return (
    <EmptyState
      icon={KeyRound}
      title={me ? t`One last step` : t`Sign in to see this`}
      message={me ? t`Tell us your name, and your account is ready.` : why}
      action={{ label: me ? t`Finish setting up` : t`Sign in`, onPress: () => requireSignIn() }}
    />
  );
}

/** For the moment between knowing that someone is signed in and knowing who. */
export function WaitingForAccount(): ReactNode {
  const { t } = useLingui();
  const query = api.getMe.useQuery(undefined, { skip: !useUserId() });
  return (
    <Waiting query={query} loading={<SkeletonRows />} failed={t`Could not load your account`} />
  );
}
