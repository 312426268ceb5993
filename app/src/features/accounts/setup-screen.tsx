import { useLingui } from '@lingui/react/macro';
import type { Me } from '@tresse/contract/accounts/schemas';
import { Redirect, router, useFocusEffect } from 'expo-router';
import Scissors from 'lucide-react-native/icons/scissors';
import Search from 'lucide-react-native/icons/search';
import { type ReactNode, useCallback, useState } from 'react';

import { moveOn, useNext } from '@/features/auth/next';
import { WaitingForAccount } from '@/features/navigation/role-gate';
import { useMe, useUserId } from '@/platform/session/session';
import { Button } from '@/ui/button';
import { RadioGroup } from '@/ui/choices';
import { Screen } from '@/ui/screen';
import { Text } from '@/ui/text';

import { LanguageChoice } from './language-choice';
import { type MemberRole, ProfileFields, SaveProfile, useProfileForm } from './profile-form';

/** Someone who came from these is about to book or write, and is asked for a name only. */
const ON_THE_WAY_TO_A_STYLIST = /^\/(book\/|stylists\/|messages\/new)/;

export function SetupScreen(): ReactNode {
  const { t } = useLingui();
  const me = useMe();
  const next = useNext();

  useFocusEffect(
    useCallback(() => {
      if (me?.role === 'provider' && !me.providerStatus) router.replace('/studio/profile');
      else if (me?.role) moveOn(me, next);
    }, [me, next]),
  );

  if (useUserId() === null) {
    return <Redirect href={{ pathname: '/sign-in', params: next ? { next } : {} }} />;
  }
  if (me) return <Setup key={me.id} me={me} hurried={ON_THE_WAY_TO_A_STYLIST.test(next ?? '')} />;
  return (
    <Screen title={t`Your profile`} width="form" back="/">
      <WaitingForAccount />
    </Screen>
  );
}

function Setup({ me, hurried }: { me: Me; hurried: boolean }) {
  const { t } = useLingui();
  const [nameOnly, setNameOnly] = useState(hurried);
  const [role, setRole] = useState<MemberRole>('client');
  const form = useProfileForm(me, { role });

  return (
    <Screen
      title={t`Your profile`}
      width="form"
      back="/"
      footer={<SaveProfile form={form} label={t`Continue`} />}
    >
      {nameOnly ? (
        <Text variant="display" level={2}>{t`What shall we call you?`}</Text>
      ) : (
        <RadioGroup<MemberRole>
          label={t`What brings you here?`}
          hint={t`You can’t change this later.`}
          value={role}
          onChange={setRole}
          options={[
            {
              value: 'client',
              icon: Search,
              label: t`I’m looking for a stylist`,
              hint: t`Browse their work and book any time.`,
            },
            {
              value: 'provider',
              icon: Scissors,
              label: t`I’m a stylist`,
              hint: t`Show your work and fill your diary, with no commission.`,
            },
          ]}
        />
      )}
      <ProfileFields form={form} role={role} nameOnly={nameOnly} />
      {nameOnly ? (
        <Button
          label={t`Are you a stylist? Sign up as one`}
          variant="quiet"
          onPress={() => {
            setRole('provider');
            setNameOnly(false);
          }}
        />
      ) : (
        <LanguageChoice />
      )}
    </Screen>
  );
}
