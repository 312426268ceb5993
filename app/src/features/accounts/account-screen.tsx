import { useLingui } from '@lingui/react/macro';
import type { Me } from '@tresse/contract/accounts/schemas';
import type { ReactNode } from 'react';

import { WaitingForAccount } from '@/features/navigation/role-gate';
import { useMe, useUserId } from '@/platform/session/session';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { Notice } from '@/ui/notice';
import { Columns } from '@/ui/panes';
import { Portrait } from '@/ui/portrait';
import { Screen } from '@/ui/screen';
import { Stack } from '@/ui/stack';
import { Text } from '@/ui/text';

import { AboutMenu, PrivacyMenu, RoleMenus } from './menus';
import { Settings } from './settings';
import { SignOutButton } from './sign-out-button';

export function AccountScreen(): ReactNode {
  const { t } = useLingui();
  const me = useMe();
  const userId = useUserId();

  return (
    <Screen title={t`Account`} width="wide">
      <Columns
        main={
          <Stack gap="xl">
            {userId === null ? <Welcome /> : me ? <Identity me={me} /> : <WaitingForAccount />}
            {me?.suspension && (
              <Notice
                tone="danger"
                title={t`Your account is suspended`}
                message={me.suspension.reason}
                action={{ label: t`Contact us`, href: '/legal/contact' }}
              />
            )}
            {me && <RoleMenus me={me} />}
            <Settings key={me?.id} me={me} />
          </Stack>
        }
        aside={
          <Stack gap="xl">
            {me && <PrivacyMenu me={me} />}
            <AboutMenu />
            {userId && <SignOutButton />}
          </Stack>
        }
      />
    </Screen>
  );
}

function Welcome() {
  const { t } = useLingui();
  return (
    <Card tone="accent" padding="xl" gap="lg">
      <Stack gap="xs">
        <Text variant="heading" level={2}>{t`Welcome to Tresse`}</Text>
        <Text>{t`Sign in to book, message stylists and save your favourites, or to offer your own services.`}</Text>
      </Stack>
      <Button label={t`Sign in`} href="/sign-in" />
    </Card>
  );
}

function Identity({ me }: { me: Me }) {
  const { t } = useLingui();
  const name = me.displayName ?? (me.role === 'curator' ? t`Curation` : t`Welcome to Tresse`);
  return (
    <>
      <Portrait name={name} photo={me.photo}>
        <Text variant="small" muted>
          {me.email}
        </Text>
      </Portrait>
      {me.role === null && <Button label={t`Finish setting up`} href="/setup" />}
    </>
  );
}
