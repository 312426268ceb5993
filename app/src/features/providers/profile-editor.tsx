import { useLingui } from '@lingui/react/macro';
import type { Me } from '@tresse/contract/accounts/schemas';
import { MAX_BIO_LENGTH, type OwnProvider } from '@tresse/contract/providers/schemas';
import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';

import { AvatarField } from '@/features/photos/avatar-field';
import { SaveBar } from '@/platform/forms/save-bar';
import { useMe } from '@/platform/session/session';
import { CheckChips } from '@/ui/chip';
import { Field } from '@/ui/field';
import { Screen } from '@/ui/screen';
import { Stack } from '@/ui/stack';
import { useToast } from '@/ui/toast';

import { useProfileForm } from './profile-form';
import { useSkillOptions } from './skills';
import { useStudioHome, WithOwnProvider } from './with-own-provider';
import { Workplace } from './workplace';

export function ProfileEditor(): ReactNode {
  const { t } = useLingui();
  const me = useMe();
  const home = useStudioHome();
  // Fixed on opening, so that the form stays in place when its own first save changes her status.
  const [isFirst] = useState(!me?.providerStatus);
  if (!me) return null;
  if (isFirst) return <Editor me={me} title={t`Your stylist profile`} />;
  return (
    <WithOwnProvider title={t`My profile`} back={home}>
      {(provider) => <Editor me={me} title={t`My profile`} saved={provider} />}
    </WithOwnProvider>
  );
}

function Editor({ me, title, saved }: { me: Me; title: string; saved?: OwnProvider }) {
  const { t } = useLingui();
  const toast = useToast();
  const home = useStudioHome();
  const skillOptions = useSkillOptions();
  const [isUploading, setUploading] = useState(false);
  const form = useProfileForm(me, saved, () => {
    toast(saved ? t`Profile saved.` : t`Application sent.`);
    router.dismissTo(home);
  });

  return (
    <Screen
      title={title}
      back={home}
      footer={
        <SaveBar
          form={form}
          label={saved ? t`Save` : t`Save and apply`}
          disabled={isUploading && t`Your photo is still uploading.`}
        />
      }
    >
      <Stack gap="lg">
        {/* A newcomer gave these on the screen before. */}
        {saved && (
          <>
            <AvatarField
              name={form.values.displayName}
              photo={form.values.photo}
              onChange={(photo) => form.set('photo', photo)}
              onBusyChange={setUploading}
            />
            <Field
              label={t`Your name`}
              hint={t`Your own name or your salon’s, as clients will see it.`}
              keypad="name"
              {...form.field('displayName')}
            />
          </>
        )}
        <CheckChips
          label={t`Your specialities`}
          options={skillOptions}
          value={form.values.skills}
          error={form.errorOf('skills')}
          onChange={(skills) => form.set('skills', skills)}
        />
        <Field
          label={t`About you`}
          hint={t`Your experience, and what a visit is like. Name the hair types you know best (4C, curly…): clients search for them.`}
          multiline
          limit={MAX_BIO_LENGTH}
          {...form.field('bio')}
        />
      </Stack>
      <Workplace form={form} saved={saved} />
    </Screen>
  );
}
