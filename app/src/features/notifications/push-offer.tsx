import { useLingui } from '@lingui/react/macro';
import BellOff from 'lucide-react-native/icons/bell-off';
import BellRing from 'lucide-react-native/icons/bell-ring';
import type { ReactNode } from 'react';

import { useMe } from '@/platform/session/session';
import { openSettings } from '@/platform/system-settings';
import { Notice } from '@/ui/notice';

import { requestPushPermission, usePushPermission } from './use-push-permission';

interface PushOfferProps {
  /** What the person is waiting for. Only `settings` also explains a refusal. */
  about: 'answer' | 'requests' | 'messages' | 'inbox' | 'settings';
}

/** The system asks only once, so it is asked where the reason is plain, and only after a press. */
export function PushOffer({ about }: PushOfferProps): ReactNode {
  const { t } = useLingui();
  const permission = usePushPermission();
  if (!useMe()?.notificationsEnabled) return null;

  if (permission === 'askable') {
    const everything = t`Get your appointments, reminders and messages on this device.`;
    const reasons = {
      answer: t`Know as soon as your stylist answers, and get a reminder before your appointment.`,
      requests: t`See each new request straight away: you have 24 hours to answer.`,
      messages: t`Never miss a message, even when Tresse is closed.`,
      inbox: everything,
      settings: everything,
    };
    return (
      <Notice
        tone="accent"
        icon={BellRing}
        message={reasons[about]}
        action={{
          label: t`Turn on notifications`,
          onPress: () => void requestPushPermission().catch(console.warn),
        }}
      />
    );
  }
  if (permission !== 'denied' || about !== 'settings') return null;
  const open = openSettings;
  return (
    <Notice
      icon={BellOff}
      message={t`Notifications are blocked in this device’s settings. If no other device gets them, appointment updates come by email.`}
      action={open ? { label: t`Open settings`, onPress: () => void open() } : undefined}
    />
  );
}
