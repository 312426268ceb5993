import { useLingui } from '@lingui/react/macro';
import type { Point } from '@tresse/contract/places/distance';
import type { Place } from '@tresse/contract/places/schemas';
import MapPinned from 'lucide-react-native/icons/map-pinned';
import { type ReactNode, useState } from 'react';

import { PinPicker } from '@/platform/map/pin-picker';
import { Button } from '@/ui/button';
import { ListRow } from '@/ui/list-row';
import { Notice } from '@/ui/notice';
import { Sheet } from '@/ui/sheet';
import { Text } from '@/ui/text';

interface PinRowProps {
  town: Place;
  /** Above the map: what the pin is for. */
  hint: string;
  /** Null while it stands at the town's centre. */
  value: Point | null | undefined;
  onChange: (pin: Point) => void;
}

/** The town read in an address, which opens a map: the gazetteer knows no streets. */
export function PinRow({ town, hint, value, onChange }: PinRowProps): ReactNode {
  const { t } = useLingui();
  const [open, setOpen] = useState(false);
  const close = () => setOpen(false);
  const name = town.town;
  const isMoved = !!value && (value.lat !== town.lat || value.lng !== town.lng);
  return (
    <>
      {town.isApproximate && !isMoved && (
        <Notice
          tone="caution"
          message={t`We only know roughly where ${name} is. Move the pin, or distances may be out by several kilometres.`}
        />
      )}
      <ListRow
        icon={MapPinned}
        title={town.formattedAddress}
        subtitle={t`Move the pin on the map`}
        chevron
        onPress={() => setOpen(true)}
      />
      <Sheet
        open={open}
        title={t`Move the pin`}
        onClose={close}
        footer={<Button label={t`Done`} onPress={close} />}
      >
        <Text variant="small" muted>
          {hint}
        </Text>
        <PinPicker value={value ?? town} onChange={({ lat, lng }) => onChange({ lat, lng })} />
      </Sheet>
    </>
  );
}
