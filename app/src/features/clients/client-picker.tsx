import { useLingui } from '@lingui/react/macro';
import type { BookEntry } from '@tresse/contract/clients/schemas';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { type ReactNode, useState } from 'react';

import { api } from '@/platform/api/api';
import { Icon } from '@/ui/icon';
import { Labelled, useBoxStyles } from '@/ui/labelled';
import { Sheet } from '@/ui/sheet';
import { Text } from '@/ui/text';
import { space } from '@/ui/tokens';
import { Touchable } from '@/ui/touchable';

import { EntryList } from './entry-list';
import { EntrySheet } from './entry-sheet';

interface ClientPickerProps {
  /** The id of an entry of her book. */
  value: string | null | undefined;
  onChange: (id: string) => void;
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
    onChange(entry.id);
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
        <Text muted={!chosen} style={{ flex: 1, paddingVertical: space.sm }}>
          {shown}
        </Text>
        <Icon icon={ChevronDown} color="inkMuted" />
      </Touchable>
      <Sheet tall scroll={false} open={step === 'choosing'} title={label} onClose={close}>
        <EntryList
          inSheet
          actionOf={(entry) => ({ onPress: () => choose(entry) })}
          onAdd={(typed) => setStep({ typed })}
        />
      </Sheet>
      {typeof step === 'object' && <EntrySheet {...step} onSaved={choose} onClose={close} />}
    </Labelled>
  );
}
