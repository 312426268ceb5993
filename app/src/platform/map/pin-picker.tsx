import { useLingui } from '@lingui/react/macro';
import type { Point } from '@tresse/contract/places/distance';
import { type ReactNode, useRef, useState } from 'react';
import { View } from 'react-native';

import { Button } from '@/ui/button';
import { Stack } from '@/ui/stack';
import { radius } from '@/ui/tokens';

import { Dot } from './dot';
import { boundsAround } from './geometry';
import { MapView } from './map-view';

interface PinPickerProps {
  value: Point;
  onChange: (point: Point) => void;
}

const NEIGHBOURHOOD_KM = 2;

/** A map on which a tap moves the pin. It opens on the first value: give it a `key` to start over. */
export function PinPicker({ value, onChange }: PinPickerProps): ReactNode {
  const { t } = useLingui();
  const [frame] = useState(() => boundsAround([value], NEIGHBOURHOOD_KM));
  const centre = useRef(value);
  return (
    <Stack gap="xs">
      <View style={{ aspectRatio: 4 / 3, borderRadius: radius.control, overflow: 'hidden' }}>
        <MapView
          label={t`Map. Tap it to move the pin.`}
          frame={frame}
          markers={[{ ...value, key: 'pin', label: t`The pin`, view: <Dot /> }]}
          onPress={onChange}
          onViewportChange={({ centre: { lat, lng } }) => {
            centre.current = { lat, lng };
          }}
        />
      </View>
      <Button
        variant="quiet"
        compact
        label={t`Put the pin in the middle of the map`}
        onPress={() => onChange(centre.current)}
      />
    </Stack>
  );
}
