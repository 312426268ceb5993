import { router, useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';

import { useUnloadWarning } from '@/platform/forms/use-unload-warning';
import { useBreakpoint } from '@/ui/breakpoints';
import { TwoPane } from '@/ui/panes';
import { Screen } from '@/ui/screen';

import { type Queued, useMoveOn } from './use-move-on';

/** What is open beside the list. */
export interface Opened {
  id: string;
  note: string;
  setNote: (note: string) => void;
  /** Call it once the item is decided. */
  moveOn: () => void;
}

interface DeskProps extends Queued {
  title: string;
  /** `rowOf` gives the props that make a ListRow open its item. */
  list: (rowOf: (id: string) => { selected: boolean; onPress: () => void }) => ReactNode;
  detail: (opened: Opened) => ReactNode;
  placeholder: ReactNode;
}

/** The open item is in the address, and a half-written note waits while another is looked at. */
export function Desk({ title, list, detail, placeholder, ...queued }: DeskProps): ReactNode {
  const { wide } = useBreakpoint();
  const { open: id } = useLocalSearchParams<{ open?: string }>();
  const [notes, setNotes] = useState<Record<string, string>>({});
  useUnloadWarning(Object.values(notes).some((note) => note.trim() !== ''));
  const close = () => router.setParams({ open: undefined });
  const moveOn = useMoveOn(id, queued);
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
                moveOn,
              })
            : null
        }
        placeholder={placeholder}
      />
    </Screen>
  );
}
