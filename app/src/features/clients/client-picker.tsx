import { useLingui } from '@lingui/react/macro';
import type { BookEntry } from '@tresse/contract/clients/schemas';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { type ReactNode, useState } from 'react';

import { api } from '@/platform/api/api';
import { useSettled } from '@/platform/use-settled';
import { Avatar } from '@/ui/avatar';
import { Button } from '@/ui/button';
import { SearchField } from '@/ui/field';
import { Icon } from '@/ui/icon';
import { Labelled, useBoxStyles } from '@/ui/labelled';
import { List } from '@/ui/list';
import { ListRow } from '@/ui/list-row';
import { Sheet } from '@/ui/sheet';
import { SkeletonRows } from '@/ui/skeleton';
import { Text } from '@/ui/text';
import { Touchable } from '@/ui/touchable';

import { EntrySheet } from './entry-sheet';

interface ClientPickerProps {
  /** The id of an entry of her book. */
  value: string | null | undefined;
  onChange: (id: string, entry: BookEntry) => void;
  error?: string;
}

/** A field that chooses someone from her book, or adds them to it. */
export function ClientPicker({ value, onChange, error }: ClientPickerProps): ReactNode {
  const { t } = useLingui();
  const box = useBoxStyles();
  // One sheet at a time: iOS presents no second one beside the first.
  const [step, setStep] = useState<'choosing' | { typed: string }>();
  const { currentData } = api.getClient.useQuery({ id: value ?? '' }, { skip: !value });
  const chosen = value ? currentData : undefined;
  const label = t`Client`;
  const shown = chosen?.name ?? (value ? '…' : t`Choose or add someone`);
  const close = () => setStep(undefined);
  function choose(entry: BookEntry) {
    close();
    onChange(entry.id, entry);
  }

  return (
    <Labelled label={label} error={error}>
      <Touchable
        aria-label={`${label}, ${shown}`}
        aria-haspopup="dialog"
        feedback="fade"
        onPress={() => setStep('choosing')}
        style={[box.box, Boolean(error) && box.invalid]}
      >
        <Text muted={!chosen} style={{ flex: 1 }}>
          {shown}
        </Text>
        <Icon icon={ChevronDown} color="inkMuted" />
      </Touchable>
      <Sheet tall scroll={false} open={step === 'choosing'} title={label} onClose={close}>
        <Choices onChoose={choose} onAdd={(typed) => setStep({ typed })} />
      </Sheet>
      {typeof step === 'object' && <EntrySheet {...step} onSaved={choose} onClose={close} />}
    </Labelled>
  );
}

interface ChoicesProps {
  onChoose: (entry: BookEntry) => void;
  onAdd: (typed: string) => void;
}

function Choices({ onChoose, onAdd }: ChoicesProps) {
  const { t } = useLingui();
  const [typed, setTyped] = useState('');
  const q = useSettled(typed.trim());
  return (
    <List
      query={api.listClients.useInfiniteQuery({ q })}
      header={
        <>
          <SearchField
            label={t`Name or phone`}
            maxLength={100}
            value={typed}
            onChangeText={setTyped}
          />
          <Button
            variant="soft"
            icon={UserPlus}
            label={t`New client`}
            onPress={() => onAdd(typed.trim())}
          />
        </>
      }
      loading={<SkeletonRows avatar />}
      failed={t`Could not load your client book`}
      empty={
        <Text muted align="center">
          {q ? t`Nobody matches “${q}”` : t`Your book is empty`}
        </Text>
      }
      renderItem={(entry) => (
        <ListRow
          title={entry.name}
          subtitle={entry.phoneText ?? entry.email ?? undefined}
          leading={<Avatar name={entry.name} photo={entry.photo} />}
          onPress={() => onChoose(entry)}
        />
      )}
    />
  );
}
