import { useLingui } from '@lingui/react/macro';
import type { Me } from '@tresse/contract/accounts/schemas';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { useOnline } from '@/platform/connection/use-online';
import { useMe } from '@/platform/session/session';
import { Button } from '@/ui/button';
import { Notice } from '@/ui/notice';
import { Screen } from '@/ui/screen';
import { useToast } from '@/ui/toast';

import { ProfileFields, useProfileForm } from './profile-form';

export function EditProfileScreen(): ReactNode {
  const me = useMe();
  return me && <EditProfile me={me} />;
}

function EditProfile({ me }: { me: Me }) {
  const { t } = useLingui();
  const toast = useToast();
  const online = useOnline();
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
      footer={
        <>
          {form.error && <Notice tone="danger" message={form.error} />}
          <Button
            label={t`Save`}
            busy={form.isSubmitting}
            disabled={!online && t`You can save once you’re back online.`}
            onPress={form.submit}
          />
        </>
      }
    >
      <ProfileFields form={form} role={me.role === 'provider' ? 'provider' : 'client'} />
    </Screen>
  );
}
