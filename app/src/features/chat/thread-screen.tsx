import { useLingui } from '@lingui/react/macro';
import type { Thread } from '@tresse/contract/chat/schemas';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { InboxBell } from '@/features/notifications/inbox-bell';
import { api } from '@/platform/api/api';
import { Avatar } from '@/ui/avatar';
import { useBreakpoint } from '@/ui/breakpoints';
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
  const thread = query.currentData;
  const waiting = (
    <Stack style={{ paddingHorizontal: gutter }}>
      <Waiting query={query} loading={<SkeletonRows />} failed={t`Chat unavailable`} />
    </Stack>
  );

  if (wide) {
    return (
      <Screen title={t`Messages`} actions={<InboxBell />} width="wide" scroll={false}>
        <TwoPane
          list={<ThreadList openId={id} />}
          detail={thread ? <ThreadPane key={id} thread={thread} /> : null}
          placeholder={waiting}
        />
      </Screen>
    );
  }
  if (thread) return <WholeScreenThread key={id} thread={thread} />;
  return (
    <Screen title={t`Messages`} back="/messages" scroll={false}>
      {waiting}
    </Screen>
  );
}

function WholeScreenThread({ thread }: { thread: Thread }) {
  const name = useName(thread.other);
  return (
    <Screen
      title={name}
      back="/messages"
      leading={<Avatar name={name} photo={thread.other.photo} size="sm" />}
      actions={<ThreadMenu thread={thread} />}
      scroll={false}
    >
      <Conversation thread={thread} />
    </Screen>
  );
}

function ThreadPane({ thread }: { thread: Thread }) {
  const { gutter } = useBreakpoint();
  const name = useName(thread.other);
  return (
    <>
      <Row gap="md" style={{ paddingHorizontal: gutter, paddingBottom: space.md }}>
        <Avatar name={name} photo={thread.other.photo} />
        <Stack grow>
          <Text variant="heading" level={2} numberOfLines={1}>
            {name}
          </Text>
        </Stack>
        <ThreadMenu thread={thread} />
      </Row>
      <Conversation thread={thread} />
    </>
  );
}
