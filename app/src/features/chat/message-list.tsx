import { useLingui } from '@lingui/react/macro';
import type { Person } from '@tresse/contract/accounts/schemas';
import type { Message } from '@tresse/contract/chat/schemas';
import type { Photo } from '@tresse/contract/photos/schemas';
import { type ReactNode, useEffect, useMemo, useRef, useState } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import { useBreakpoint } from '@/ui/breakpoints';
import { Button } from '@/ui/button';
import { PhotoViewer } from '@/ui/photo-viewer';
import { space } from '@/ui/tokens';

import { MessageBubble } from './message-bubble';
import type { Outgoing } from './outbox-slice';
import { OutgoingBubble } from './outgoing-bubble';
import type { LoadedHistory } from './use-history';
import { useName } from './use-name';

interface MessageListProps {
  loaded: LoadedHistory;
  outgoing: Outgoing[];
  other: Person;
}

type Line = Outgoing | Message;
const isDelivered = (line: Line | undefined): line is Message => !!line && 'senderId' in line;

/** Someone reading further up is not pulled down by a new message. */
const FOLLOW = { minIndexForVisible: 0, autoscrollToTopThreshold: 120 };

/** Upside down, so that it opens at the latest message and older pages are added at its end. */
export function MessageList({ loaded, outgoing, other }: MessageListProps): ReactNode {
  const { t } = useLingui();
  const { gutter } = useBreakpoint();
  const { history, otherReadSeq, older, loadOlder } = loaded;
  const otherName = useName(other);
  const list = useRef<FlatList<Line>>(null);
  const [viewed, setViewed] = useState<Photo | null>(null);
  const lines = useMemo<Line[]>(
    () => [...(history?.messages ?? []), ...outgoing].reverse(),
    [history, outgoing],
  );

  const justWritten = outgoing.at(-1)?.id;
  useEffect(() => {
    if (justWritten) list.current?.scrollToOffset({ offset: 0 });
  }, [justWritten]);

  function renderLine({ item, index }: { item: Line; index: number }) {
    if (!isDelivered(item)) return <OutgoingBubble message={item} />;
    const previous = lines[index + 1];
    return (
      <MessageBubble
        message={item}
        previous={isDelivered(previous) ? previous : undefined}
        from={item.senderId === other.id ? otherName : null}
        isRead={item.senderId !== other.id && item.seq <= otherReadSeq}
        onViewPhoto={setViewed}
      />
    );
  }

  return (
    <>
      <FlatList
        ref={list}
        inverted
        data={lines}
        extraData={otherReadSeq}
        keyExtractor={({ id }) => id}
        renderItem={renderLine}
        role="log"
        aria-label={t`Conversation with ${otherName}`}
        // Rows come and go as it scrolls, which is no news.
        aria-live="off"
        tabIndex={0}
        initialNumToRender={15}
        windowSize={9}
        maintainVisibleContentPosition={FOLLOW}
        keyboardShouldPersistTaps="handled"
        onEndReachedThreshold={1.5}
        onEndReached={older === 'failed' ? undefined : loadOlder}
        ListFooterComponent={
          history?.hasOlder ? (
            <Button
              variant="quiet"
              label={
                older === 'failed'
                  ? t`Earlier messages didn’t load. Try again`
                  : t`Earlier messages`
              }
              busy={older === 'loading'}
              onPress={loadOlder}
            />
          ) : null
        }
        style={styles.list}
        contentContainerStyle={{ paddingHorizontal: gutter, paddingVertical: space.md }}
      />
      <PhotoViewer
        photos={viewed ? [{ photo: viewed, caption: '' }] : []}
        index={viewed ? 0 : null}
        onClose={() => setViewed(null)}
      />
    </>
  );
}

const styles = StyleSheet.create({ list: { flex: 1 } });
