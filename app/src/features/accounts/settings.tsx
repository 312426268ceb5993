import { useLingui } from '@lingui/react/macro';
import type { Me } from '@tresse/contract/accounts/schemas';
import type { ReactNode } from 'react';

import { PushOffer } from '@/features/notifications/push-offer';
import { api } from '@/platform/api/api';
import { describeError } from '@/platform/i18n/describe-error';
import { SwitchRow } from '@/ui/choices';
import { Notice } from '@/ui/notice';
import { Section } from '@/ui/section';
import { Stack } from '@/ui/stack';
import { space } from '@/ui/tokens';

import { LanguageChoice } from './language-choice';

export function Settings({ me }: { me: Me | undefined }): ReactNode {
  const { t } = useLingui();
  const member = me?.role === 'client' || me?.role === 'provider';
  return (
    <Section title={t`Settings`}>
      {member && <NotificationSwitch enabled={me.notificationsEnabled} />}
      <LanguageChoice />
    </Section>
  );
}

function NotificationSwitch({ enabled }: { enabled: boolean }) {
  const { t } = useLingui();
  const [updateMe, { error, isLoading, originalArgs }] = api.updateMe.useMutation();
  return (
    <Stack gap="sm" style={{ marginBottom: space.sm }}>
      <SwitchRow
        label={t`Push and email notifications`}
        hint={t`Appointments, reminders and messages. They stay in the app either way.`}
        value={isLoading ? Boolean(originalArgs?.notificationsEnabled) : enabled}
        onChange={(notificationsEnabled) => void updateMe({ notificationsEnabled })}
      />
      {error && <Notice tone="danger" message={describeError(error)} />}
      <PushOffer about="settings" />
    </Stack>
  );
}
