import { useLingui } from '@lingui/react/macro';
import type { Person } from '@tresse/contract/accounts/schemas';
import type { Message } from '@tresse/contract/chat/schemas';
import type { Photo } from '@tresse/contract/photos/schemas';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { type ReactNode, useEffect, useMemo, useRef, useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { useBreakpoint } from '@/ui/breakpoints';
import { Button } from '@/ui/button';
import { IconButton } from '@/ui/icon-button';
import { renderInvertedScroll } from '@/ui/inverted-scroll';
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
  /** While given, each of the other person's messages has a flag that calls it. */
  onReport?: (messageId: string) => void;
}

type Line = Outgoing | Message;
const isDelivered = (line: Line | undefined): line is Message => !!line && 'senderId' in line;

/** Someone who has scrolled up further than this is reading, and must not be disturbed. */
const AWAY = 240;

/** Upside down, so that it opens at the latest message and older pages are added at its end. */
export function MessageList({ loaded, outgoing, other, onReport }: MessageListProps): ReactNode {
  const { t } = useLingui();
  const { gutter } = useBreakpoint();
  const { history, otherReadSeq, older, loadOlder, hold } = loaded;
  const otherName = useName(other);
  const list = useRef<FlatList<Line>>(null);
  const [viewed, setViewed] = useState<Photo | null>(null);
  const lines = useMemo<Line[]>(
    () => [...(history?.messages ?? []), ...outgoing].reverse(),
    [history, outgoing],
  );

  const showLatest = () => list.current?.scrollToOffset({ offset: 0, animated: false });
  const justWritten = outgoing.at(-1)?.id;
  useEffect(() => {
    if (justWritten) showLatest();
  }, [justWritten]);

  function renderLine({ item, index }: { item: Line; index: number }) {
    if (!isDelivered(item)) return <OutgoingBubble message={item} />;
    const previous = lines[index + 1];
    const isTheirs = item.senderId === other.id;
    return (
      <MessageBubble
        message={item}
        previous={isDelivered(previous) ? previous : undefined}
        from={isTheirs ? otherName : null}
        isRead={!isTheirs && item.seq <= otherReadSeq}
        onViewPhoto={setViewed}
        onReport={isTheirs ? onReport : undefined}
      />
    );
  }

  return (
    <View style={styles.fill}>
      <FlatList
        ref={list}
        inverted
        renderScrollComponent={renderInvertedScroll}
        data={lines}
        keyExtractor={({ id }) => id}
        renderItem={renderLine}
        role="log"
        aria-label={t`Conversation with ${otherName}`}
        // Rows come and go as it scrolls, which is no news.
        aria-live="off"
        tabIndex={0}
        initialNumToRender={15}
        windowSize={9}
        keyboardShouldPersistTaps="handled"
        scrollEventThrottle={50}
        onScroll={({ nativeEvent }) => hold(nativeEvent.contentOffset.y > AWAY)}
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
        style={styles.fill}
        contentContainerStyle={{ paddingHorizontal: gutter, paddingVertical: space.md }}
      />
      {loaded.isHeld && (
        <View style={[styles.latest, { right: gutter }]}>
          <IconButton
            icon={ChevronDown}
            variant="raised"
            label={loaded.heldBack > 0 ? t`New messages` : t`Latest messages`}
            count={loaded.heldBack}
            onPress={showLatest}
          />
        </View>
      )}
      <PhotoViewer
        photos={viewed ? [{ photo: viewed, caption: '' }] : []}
        index={viewed ? 0 : null}
        onClose={() => setViewed(null)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  latest: { position: 'absolute', bottom: space.sm },
});
