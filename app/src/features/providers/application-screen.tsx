import { useLingui } from '@lingui/react/macro';
import { CHECKLIST_PHOTOS, type OwnProvider } from '@tresse/contract/providers/schemas';
import { Redirect } from 'expo-router';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Eye from 'lucide-react-native/icons/eye';
import QrCode from 'lucide-react-native/icons/qr-code';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import type { ReactNode } from 'react';

import { api, topicsChanged } from '@/platform/api/api';
import { describeError } from '@/platform/i18n/describe-error';
import { useFormat } from '@/platform/i18n/use-format';
import { useMe } from '@/platform/session/session';
import { useAppDispatch } from '@/platform/store/hooks';
import { Badge } from '@/ui/badge';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { Ruled } from '@/ui/divider';
import { ListRow } from '@/ui/list-row';
import { Notice } from '@/ui/notice';
import { ProgressBar } from '@/ui/progress-bar';
import { Screen } from '@/ui/screen';
import { Section } from '@/ui/section';
import { Row, Stack } from '@/ui/stack';
import { Text } from '@/ui/text';

import { WithOwnProvider } from './with-own-provider';

export function ApplicationScreen(): ReactNode {
  const { t } = useLingui();
  const dispatch = useAppDispatch();
  const title = t`My application`;
  // Her application is then neither waiting nor in force.
  if (useMe()?.suspension) return <Redirect href="/account" />;
  return (
    <WithOwnProvider title={title}>
      {(provider) => (
        <Screen title={title} onRefresh={() => dispatch(topicsChanged(['me']))}>
          <Status provider={provider} />
          <Checklist provider={provider} />
          <Section title={t`When you have a moment`}>
            <Ruled>
              <ListRow icon={Eye} title={t`Preview my profile`} href={`/stylists/${provider.id}`} />
              <ListRow icon={SlidersHorizontal} title={t`Booking rules`} href="/studio/rules" />
              <ListRow icon={CalendarOff} title={t`Time off`} href="/studio/time-off" />
              <ListRow icon={QrCode} title={t`My link`} href="/studio/share" />
            </Ruled>
          </Section>
        </Screen>
      )}
    </WithOwnProvider>
  );
}

function Status({ provider }: { provider: OwnProvider }) {
  const { status, curatorNote, appliedAt, checklist } = provider;
  const { t } = useLingui();
  const day = useFormat().day(appliedAt);
  const [applyAgain, { isLoading, error }] = api.applyAgain.useMutation();
  const { tone, badge, heading, message } = (
    {
      pending: {
        tone: 'accent',
        badge: t`Sent ${day}`,
        heading: t`Application pending`,
        message: t`Our curators look at every stylist’s work before clients can see it. We’ll tell you as soon as they have decided.`,
      },
      rejected: {
        tone: 'caution',
        badge: t`Not approved`,
        heading: t`Not quite there yet`,
        message: t`Improve your profile with the note below in mind, then apply again.`,
      },
      approved: {
        tone: 'positive',
        badge: t`Approved`,
        heading: t`Welcome to Tresse`,
        message:
          checklist.services && checklist.hours
            ? t`Clients can now find you and book.`
            : t`Add your services and hours, and clients can book you.`,
      },
    } as const
  )[status];

  return (
    <Card padding="xl" gap="lg">
      <Stack gap="sm">
        <Row>
          <Badge tone={tone} label={badge} />
        </Row>
        <Text variant="heading" level={2}>
          {heading}
        </Text>
        <Text muted>{message}</Text>
      </Stack>
      {curatorNote ? (
        <Notice
          title={status === 'pending' ? t`The curators’ last note` : t`The curators’ note`}
          message={curatorNote}
        />
      ) : null}
      {error ? <Notice tone="danger" message={describeError(error)} /> : null}
      {status === 'rejected' && (
        <Button label={t`Apply again`} busy={isLoading} onPress={() => void applyAgain()} />
      )}
      {status === 'approved' && <Button label={t`Open my dashboard`} href="/dashboard" replace />}
    </Card>
  );
}

function Checklist({ provider }: { provider: OwnProvider }) {
  const { t } = useLingui();
  const photos = CHECKLIST_PHOTOS;
  const checklist = { ...provider.checklist, travel: provider.rules.travelMin > 0 };
  const every = [
    ['services', '/studio/services', t`Services`, t`Your styles and prices, from templates`],
    ['hours', '/studio/hours', t`Hours`, t`When clients can book`],
    ['travel', '/studio/rules', t`Travel time`, t`Kept free around each home visit`],
    ['portfolio', '/studio/portfolio', t`Portfolio`, t`At least ${photos} photos of your work`],
    ['photo', '/studio/profile', t`Profile photo`, t`You, or your logo`],
    ['bio', '/studio/profile', t`About you`, t`A few lines on how you work`],
  ] as const;
  const steps = every.filter(([step]) => step !== 'travel' || provider.mode !== 'salon');
  const done = steps.filter(([step]) => checklist[step]).length;
  const total = steps.length;
  const progress = t`${done} of ${total} done`;

  return (
    <Section title={t`Get your profile ready`} hint={progress}>
      <ProgressBar label={progress} value={done / total} />
      <Ruled>
        {steps.map(([step, href, title, subtitle]) => (
          <ListRow
            key={step}
            {...{ href, title, subtitle }}
            strong={!checklist[step]}
            icon={checklist[step] ? CircleCheck : Circle}
            iconProps={
              checklist[step]
                ? { size: 'lg', color: 'positive', label: t`Step done` }
                : { size: 'lg', color: 'lineStrong', label: t`Step to do` }
            }
          />
        ))}
      </Ruled>
    </Section>
  );
}
