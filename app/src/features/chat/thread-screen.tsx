import { useLingui } from '@lingui/react/macro';
import type { Thread } from '@tresse/contract/chat/schemas';
import { useLocalSearchParams } from 'expo-router';
import MessageCircleOff from 'lucide-react-native/icons/message-circle-off';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { InboxBell } from '@/features/notifications/inbox-bell';
import { api, itemsOf } from '@/platform/api/api';
import { errorCodeOf } from '@/platform/api/call-error';
import { Avatar } from '@/ui/avatar';
import { useBreakpoint } from '@/ui/breakpoints';
import { EmptyState } from '@/ui/empty-state';
import { focusOnOpen } from '@/ui/focus';
import { TwoPane } from '@/ui/panes';
import { Waiting } from '@/ui/query-view';
import { Screen } from '@/ui/screen';
import { SkeletonRows } from '@/ui/skeleton';
import { Row, Stack } from '@/ui/stack';
import { Text } from '@/ui/text';
import { space } from '@/ui/tokens';

import { Conversation } from './conversation';
import { ThreadList } from './thread-list';
import { ThreadMenu } from './thread-menu';
import { useName } from './use-name';

export function ThreadScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { t } = useLingui();
  const { wide, gutter } = useBreakpoint();
  const query = api.getThread.useQuery({ id });
  // The list's copy opens it at once, and lets one write offline in a thread never opened here.
  const listed = api.listThreads.useInfiniteQueryState({}).currentData;
  const isMissing = ['not_found', 'invalid'].includes(errorCodeOf(query.error) ?? '');
  const thread = isMissing
    ? undefined
    : (query.currentData ?? itemsOf(listed).find((thread) => thread.id === id));
  const waiting = (
    <Stack grow justify="center" style={{ paddingHorizontal: gutter }}>
      {isMissing ? (
        <EmptyState
          icon={MessageCircleOff}
          title={t`Conversation not found`}
          action={{ label: t`See my conversations`, href: '/messages', replace: true }}
        />
      ) : (
        <Waiting query={query} loading={<SkeletonRows />} failed={t`Chat unavailable`} />
      )}
    </Stack>
  );

  if (wide) {
    return (
      <Screen title={t`Messages`} actions={<InboxBell />} width="wide" scroll={false}>
        <TwoPane
          list={<ThreadList openId={id} />}
          detail={thread ? <OpenThread key={id} thread={thread} /> : null}
          placeholder={waiting}
        />
      </Screen>
    );
  }
  if (thread) return <OpenThread key={id} thread={thread} />;
  return (
    <Screen title={t`Messages`} back="/messages" scroll={false}>
      {waiting}
    </Screen>
  );
}

/** A pane beside the list when wide, else the whole screen. */
function OpenThread({ thread }: { thread: Thread }) {
  const { wide, gutter } = useBreakpoint();
  const name = useName(thread.other);
  const [isReporting, setReporting] = useState(false);
  const avatar = <Avatar name={name} photo={thread.other.photo} size={wide ? 'md' : 'sm'} />;
  const menu = <ThreadMenu thread={thread} onReport={() => setReporting(true)} />;
  const conversation = (
    <Conversation
      thread={thread}
      isReporting={isReporting}
      onReported={() => setReporting(false)}
    />
  );

  if (!wide) {
    return (
      <Screen title={name} back="/messages" leading={avatar} actions={menu} scroll={false}>
        {conversation}
      </Screen>
    );
  }
  return (
    <View ref={focusOnOpen} tabIndex={-1} style={{ flex: 1 }}>
      <Row gap="md" style={{ paddingHorizontal: gutter, paddingBottom: space.md }}>
        {avatar}
        <Stack grow>
          <Text variant="heading" level={2} numberOfLines={1}>
            {name}
          </Text>
        </Stack>
        {menu}
      </Row>
      {conversation}
    </View>
  );
}
