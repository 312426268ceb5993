import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import type { Thread } from '@tresse/contract/chat/schemas';
import { router } from 'expo-router';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { PushOffer } from '@/features/notifications/push-offer';
import { useRecency } from '@/features/notifications/use-recency';
import { api } from '@/platform/api/api';
import { useOnline } from '@/platform/connection/use-online';
import { useMe } from '@/platform/session/session';
import { useAppSelector } from '@/platform/store/hooks';
import { Avatar } from '@/ui/avatar';
import { CountBadge } from '@/ui/badge';
import { EmptyState } from '@/ui/empty-state';
import { Icon } from '@/ui/icon';
import { List } from '@/ui/list';
import { Notice } from '@/ui/notice';
import { SkeletonRows } from '@/ui/skeleton';
import { Row, Stack } from '@/ui/stack';
import { Text } from '@/ui/text';
import { makeStyles } from '@/ui/theme';
import { radius, space } from '@/ui/tokens';
import { Touchable } from '@/ui/touchable';

import { selectOutbox } from './outbox-slice';
import { useName } from './use-name';

export function ThreadList({ openId }: { openId?: string }): ReactNode {
  const { t } = useLingui();
  const online = useOnline();
  const isClient = useMe()?.role === 'client';
  const threads = api.listThreads.useInfiniteQuery({});
  const hasThreads = Boolean(threads.currentData?.pages[0]?.items.length);
  const howToStart = isClient
    ? {
        message: t`Ask a stylist anything before you book: open their profile and choose Message.`,
        action: { label: t`Find a stylist`, href: '/' },
      }
    : {
        message: t`Clients can message you from your profile, and you can message them from an appointment.`,
      };
  return (
    <List
      query={threads}
      loading={<SkeletonRows avatar />}
      failed={t`Chat unavailable`}
      header={
        threads.currentData &&
        !online && (
          <Notice
            tone="caution"
            title={t`Chat unavailable`}
            message={t`You can read your saved conversations. Anything you write will be sent once you’re back online.`}
          />
        )
      }
      footer={
        online &&
        hasThreads &&
        !openId && (
          <Stack style={{ paddingTop: space.lg }}>
            <PushOffer about="messages" />
          </Stack>
        )
      }
      empty={
        <EmptyState
          icon={MessageCircle}
          title={t`No conversations yet`}
          {...(!openId && howToStart)}
        />
      }
      renderItem={(thread) => <ThreadRow thread={thread} openId={openId} />}
    />
  );
}

function ThreadRow({ thread, openId }: { thread: Thread; openId: string | undefined }) {
  const { t } = useLingui();
  const styles = useStyles();
  const recency = useRecency();
  const { id, other, lastMessage, unreadCount } = thread;
  const name = useName(other);
  const unsent = useAppSelector((state) =>
    selectOutbox(state).findLast(({ threadId, seq }) => threadId === id && seq === undefined),
  );

  const said = lastMessage?.hidden && !unsent ? t`Message removed` : (unsent ?? lastMessage)?.text;
  const text = (said || t`Photo`).replace(/\s+/g, ' ');
  const isMine = unsent !== undefined || lastMessage?.senderId !== other.id;
  const isUnread = unreadCount > 0;
  const isOpen = id === openId;
  return (
    <Touchable
      // Beside an open thread the screen stays, and the list with it, scrolled as it was.
      {...(openId ? { onPress: () => router.setParams({ id }) } : { href: `/messages/${id}` })}
      {...(isOpen && { 'aria-current': true })}
      feedback={isOpen ? 'fade' : 'tint'}
      style={[styles.row, isOpen && styles.open]}
    >
      <Avatar name={name} photo={other.photo} />
      <Stack grow gap="xxs">
        <Row gap="sm" justify="space-between">
          <Text strong numberOfLines={1}>
            {name}
          </Text>
          <Text variant="caption" color={isUnread ? 'accent' : 'inkMuted'} style={styles.whole}>
            {lastMessage && recency(lastMessage.createdAt)}
          </Text>
        </Row>
        <Row gap="xs">
          {unsent &&
            (unsent.refusal ? (
              <Icon icon={CircleAlert} size="xs" color="danger" label={t`Not sent`} />
            ) : (
              <Icon icon={Clock} size="xs" color="inkMuted" label={t`Waiting to be sent`} />
            ))}
          <Text variant="small" muted={!isUnread} numberOfLines={1} style={styles.preview}>
            {isMine ? t`You: ${text}` : text}
          </Text>
          {isUnread && (
            <View
              accessible
              role="img"
              aria-label={t({
                message: plural(unreadCount, {
                  one: '# unread message',
                  other: '# unread messages',
                }),
              })}
            >
              <CountBadge count={unreadCount} />
            </View>
          )}
        </Row>
      </Stack>
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingVertical: space.md,
    paddingHorizontal: space.sm,
    marginHorizontal: -space.sm,
    borderRadius: radius.control,
  },
  open: { backgroundColor: colors.accentSoft },
  whole: { flexShrink: 0 },
  preview: { flex: 1 },
}));
