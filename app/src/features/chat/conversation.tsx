import { useLingui } from '@lingui/react/macro';
import type { Thread } from '@tresse/contract/chat/schemas';
import { useIsFocused } from 'expo-router';
import Flag from 'lucide-react-native/icons/flag';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { type ReactNode, useEffect, useState } from 'react';
import { ScrollView } from 'react-native';

import { useBlocking } from '@/features/blocks/use-blocking';
import { LazyReportSheet } from '@/features/curation/lazy-report-sheet';
import { api } from '@/platform/api/api';
import { useInForeground } from '@/platform/connection/use-in-foreground';
import { useOnline } from '@/platform/connection/use-online';
import { useMe } from '@/platform/session/session';
import { useBreakpoint } from '@/ui/breakpoints';
import { Divider } from '@/ui/divider';
import { EmptyState } from '@/ui/empty-state';
import { Notice } from '@/ui/notice';
import { Waiting } from '@/ui/query-view';
import { SkeletonRows } from '@/ui/skeleton';
import { Stack } from '@/ui/stack';
import { InBar } from '@/ui/text';
import { space } from '@/ui/tokens';

import { Composer } from './composer';
import { MessageList } from './message-list';
import { NextAppointment } from './next-appointment';
import { type LoadedHistory, useHistory } from './use-history';
import { useName } from './use-name';
import { useOutgoing } from './use-outgoing';

interface ConversationProps {
  thread: Thread;
  /** While true, the reader is choosing a message to report. */
  isReporting: boolean;
  onReported: () => void;
}

export function Conversation({ thread, isReporting, onReported }: ConversationProps): ReactNode {
  const { t } = useLingui();
  const { gutter } = useBreakpoint();
  const loaded = useHistory(thread.id);
  const outgoing = useOutgoing(thread.id, loaded.history);
  const [reportedId, setReportedId] = useState<string>();
  useReadReceipt(thread, loaded.history);

  const sides = { paddingHorizontal: gutter };
  return (
    <Stack grow>
      <InBar>
        <NextAppointment userId={thread.other.id} />
      </InBar>
      <Divider />
      {loaded.history?.messages.length || outgoing.length > 0 ? (
        <MessageList
          loaded={loaded}
          outgoing={outgoing}
          other={thread.other}
          onReport={isReporting ? setReportedId : undefined}
        />
      ) : (
        <ScrollView
          keyboardShouldPersistTaps="handled"
          role="group"
          aria-label={t`Messages`}
          tabIndex={0}
          contentContainerStyle={[sides, { flexGrow: 1, justifyContent: 'center' }]}
        >
          {loaded.history ? (
            <FirstWords thread={thread} />
          ) : (
            <Waiting query={loaded.query} loading={<SkeletonRows />} failed={t`Chat unavailable`} />
          )}
        </ScrollView>
      )}
      <Divider />
      <Stack style={[sides, { paddingVertical: space.sm }]}>
        {isReporting && (
          <Notice
            icon={Flag}
            message={t`Press the flag beside a message to report it. Curators will see only that one.`}
            action={{ label: t`Cancel`, onPress: onReported }}
          />
        )}
        <Stack style={isReporting && { display: 'none' }}>
          {thread.closed ? <Closed thread={thread} /> : <Composer threadId={thread.id} />}
        </Stack>
      </Stack>
      {reportedId && (
        <LazyReportSheet
          subject="message"
          id={reportedId}
          onClose={() => {
            setReportedId(undefined);
            onReported();
          }}
        />
      )}
    </Stack>
  );
}

/** A message is read once it is on a screen that someone can see. */
function useReadReceipt({ id, unreadCount }: Thread, history: LoadedHistory['history']): void {
  const [readThread] = api.readThread.useMutation();
  const online = useOnline();
  const inForeground = useInForeground();
  const isFocused = useIsFocused();
  const isDue = online && inForeground && isFocused && unreadCount > 0;
  const seq = history?.messages.at(-1)?.seq;
  useEffect(() => {
    if (isDue && seq) void readThread({ id, seq });
  }, [readThread, isDue, id, seq]);
}

function FirstWords({ thread }: { thread: Thread }) {
  const { t } = useLingui();
  const name = useName(thread.other);
  const isClient = useMe()?.role === 'client';
  if (thread.closed) return null;
  return (
    <EmptyState
      icon={MessageCircle}
      title={t`Write to ${name}`}
      message={isClient ? t`A photo of your hair or of the style you want helps a lot.` : undefined}
    />
  );
}

function Closed({ thread: { other, closed } }: { thread: Thread }) {
  const { t } = useLingui();
  const name = useName(other);
  const { unblock } = useBlocking(other.id, name);
  if (closed === 'unavailable') {
    return <Notice message={t`This conversation can’t receive messages any more.`} />;
  }
  return (
    <Notice
      message={t`You have blocked this person.`}
      action={{ label: t`Unblock`, onPress: () => void unblock() }}
    />
  );
}
