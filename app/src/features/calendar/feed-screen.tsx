import { useLingui } from '@lingui/react/macro';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import CalendarSync from 'lucide-react-native/icons/calendar-sync';
import Copy from 'lucide-react-native/icons/copy';
import Lock from 'lucide-react-native/icons/lock';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Unlink from 'lucide-react-native/icons/unlink';
import type { ReactNode } from 'react';

import { useStudioHome } from '@/features/providers/with-own-provider';
import { api } from '@/platform/api/api';
import { describeError } from '@/platform/i18n/describe-error';
import { copyText } from '@/platform/sharing/clipboard';
import { openLink } from '@/platform/sharing/links';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { useConfirm } from '@/ui/confirm';
import { Ruled } from '@/ui/divider';
import { EmptyState } from '@/ui/empty-state';
import { ListRow } from '@/ui/list-row';
import { Notice } from '@/ui/notice';
import { QueryView } from '@/ui/query-view';
import { Screen } from '@/ui/screen';
import { Section } from '@/ui/section';
import { SkeletonRows } from '@/ui/skeleton';
import { Stack } from '@/ui/stack';
import { Text } from '@/ui/text';
import { useToast } from '@/ui/toast';

export function FeedScreen(): ReactNode {
  const { t } = useLingui();
  const query = api.getCalendarFeed.useQuery();
  return (
    <Screen title={t`Calendar feed`} back={useStudioHome()} width="form">
      <QueryView
        query={query}
        loading={<SkeletonRows />}
        failed={t`Could not load your calendar feed`}
        empty={null}
      >
        {({ url }) =>
          url ? (
            <>
              <Subscribe url={url} />
              <Revoke />
            </>
          ) : (
            <NoFeed />
          )
        }
      </QueryView>
    </Screen>
  );
}

function NoFeed() {
  const { t } = useLingui();
  const [create, { isLoading, error }] = api.renewCalendarFeed.useMutation();
  return (
    <>
      <EmptyState
        icon={CalendarSync}
        title={t`Your appointments in your own calendar`}
        message={t`A private link keeps Apple Calendar, Google Calendar or Outlook up to date. You can turn it off at any time.`}
        action={{ label: t`Create my private link`, busy: isLoading, onPress: () => void create() }}
      />
      {error ? <Notice tone="danger" message={describeError(error)} /> : null}
    </>
  );
}

function Subscribe({ url }: { url: string }) {
  const { t } = useLingui();
  const toast = useToast();

  async function copy() {
    toast((await copyText(url)) ? t`Link copied.` : t`Could not copy. Select the link instead.`);
  }
  async function subscribe() {
    const opened = await openLink(url.replace(/^https?:/, 'webcal:'));
    if (!opened) toast(t`No app on this device can open it. Copy the link instead.`);
  }

  return (
    <>
      <Stack gap="md">
        <Card>
          <Text variant="small" selectable>
            {url}
          </Text>
        </Card>
        <Button icon={Copy} label={t`Copy the link`} onPress={() => void copy()} />
        <Button
          variant="secondary"
          icon={CalendarPlus}
          label={t`Open in my calendar`}
          onPress={() => void subscribe()}
        />
      </Stack>
      <Notice
        icon={Lock}
        message={t`Anyone with this link sees your appointments and your clients’ names, so keep it to yourself. It never includes a home address.`}
      />
      <Section title={t`With Google Calendar`}>
        <Text muted>
          {t`On a computer, choose “Other calendars”, then “From URL”, and paste the link. Changes can take several hours to show there.`}
        </Text>
      </Section>
    </>
  );
}

function Revoke() {
  const { t } = useLingui();
  const confirm = useConfirm();
  const toast = useToast();
  const [renew] = api.renewCalendarFeed.useMutation();
  const [revoke] = api.revokeCalendarFeed.useMutation();

  async function end(label: string, change: () => Promise<{ error?: unknown }>, done: string) {
    const isSure = await confirm({
      title: t`${label}?`,
      message: t`The current link will stop working in every calendar that uses it.`,
      confirmLabel: label,
      destructive: true,
    });
    if (!isSure) return;
    const { error } = await change();
    if (error) toast(describeError(error), 'danger');
    else toast(done);
  }

  const [replace, turnOff] = [t`Replace the link`, t`Turn the feed off`];
  return (
    <Ruled>
      <ListRow
        icon={RefreshCw}
        title={replace}
        onPress={() => void end(replace, () => renew(), t`Link replaced`)}
      />
      <ListRow
        danger
        icon={Unlink}
        title={turnOff}
        onPress={() => void end(turnOff, () => revoke(), t`Feed turned off.`)}
      />
    </Ruled>
  );
}
