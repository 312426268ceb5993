import { router, useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';

import { useBreakpoint } from '@/ui/breakpoints';
import { TwoPane } from '@/ui/panes';
import { Screen } from '@/ui/screen';

/** What is open beside the list. */
export interface Opened {
  id: string;
  note: string;
  setNote: (note: string) => void;
  close: () => void;
}

interface DeskProps {
  title: string;
  /** `rowOf` gives the props that make a ListRow open its item. */
  list: (rowOf: (id: string) => { selected: boolean; onPress: () => void }) => ReactNode;
  detail: (opened: Opened) => ReactNode;
  placeholder: ReactNode;
}

/** The open item is in the address, and a half-written note waits while another is looked at. */
export function Desk({ title, list, detail, placeholder }: DeskProps): ReactNode {
  const { wide } = useBreakpoint();
  const { open: id } = useLocalSearchParams<{ open?: string }>();
  const [notes, setNotes] = useState<Record<string, string>>({});
  const close = () => router.setParams({ open: undefined });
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
                close,
              })
            : null
        }
        placeholder={placeholder}
      />
    </Screen>
  );
}
