import { useLingui } from '@lingui/react/macro';
import type { Me } from '@tresse/contract/accounts/schemas';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { useMe } from '@/platform/session/session';
import { Screen } from '@/ui/screen';
import { useToast } from '@/ui/toast';

import { ProfileFields, SaveProfile, useProfileForm } from './profile-form';

export function EditProfileScreen(): ReactNode {
  const me = useMe();
  return me && <EditProfile me={me} />;
}

function EditProfile({ me }: { me: Me }) {
  const { t } = useLingui();
  const toast = useToast();
  const form = useProfileForm(me, {
    onSaved() {
      toast(t`Profile saved.`);
      router.dismissTo('/account');
    },
  });

  return (
    <Screen
      title={t`Edit profile`}
      width="form"
      back="/account"
      footer={<SaveProfile form={form} label={t`Save`} />}
    >
      <ProfileFields form={form} role={me.role === 'provider' ? 'provider' : 'client'} />
    </Screen>
  );
}
