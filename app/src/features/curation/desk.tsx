import { router, useLocalSearchParams, useNavigation } from 'expo-router';
import { type ReactNode, useState } from 'react';

import { useUnloadWarning } from '@/platform/forms/use-unload-warning';
import { useBreakpoint } from '@/ui/breakpoints';
import { TwoPane } from '@/ui/panes';
import { Screen } from '@/ui/screen';

/** What is open beside the list. */
export interface Opened {
  id: string;
  note: string;
  setNote: (note: string) => void;
  /** Once it is decided: on to the next in the queue at a desk, and back to the list on a phone. */
  moveOn: () => void;
}

interface DeskProps {
  title: string;
  /** What waits for a decision, in order. */
  queue?: { id: string }[];
  /** For a queue in which one decision can close other items too. */
  reloadQueue?: () => Promise<{ id: string }[]>;
  /** `rowOf` gives the props that make a ListRow open its item. */
  list: (rowOf: (id: string) => { selected: boolean; onPress: () => void }) => ReactNode;
  detail: (opened: Opened) => ReactNode;
  placeholder: ReactNode;
}

/** The open item is in the address, and a half-written note waits while another is looked at. */
export function Desk({
  title,
  queue = [],
  reloadQueue,
  list,
  detail,
  placeholder,
}: DeskProps): ReactNode {
  const { wide } = useBreakpoint();
  const { open: id } = useLocalSearchParams<{ open?: string }>();
  const navigation = useNavigation<{ setParams: (params: object) => void }>();
  const [notes, setNotes] = useState<Record<string, string>>({});
  useUnloadWarning(Object.values(notes).some((note) => note.trim() !== ''));
  const close = () => router.setParams({ open: undefined });
  // Not the router's: she may have left for another desk while the decision was on its way.
  const open = (item?: { id: string }) => navigation.setParams({ open: item?.id });
  async function moveOn() {
    const at = queue.findIndex((item) => item.id === id);
    const rest = wide ? [...queue.slice(at + 1), ...queue.slice(0, Math.max(0, at))] : [];
    open(rest[0]);
    if (!rest[0] || !reloadQueue) return;
    const waiting = new Set((await reloadQueue()).map((item) => item.id));
    if (!waiting.has(rest[0].id)) open(rest.find((item) => waiting.has(item.id)));
  }
  return (
    <Screen title={title} width="wide" scroll={false} back={id && !wide ? close : undefined}>
      <TwoPane
        list={list((own) => ({
          selected: own === id,
          onPress: () => router.setParams({ open: own }),
        }))}
        detail={
          id
            ? detail({
                id,
                note: notes[id] ?? '',
                setNote: (note) => setNotes((others) => ({ ...others, [id]: note })),
                moveOn: () => void moveOn(),
              })
            : null
        }
        placeholder={placeholder}
      />
    </Screen>
  );
}
