import type { Place } from '@tresse/contract/places/schemas';
import type { Map as Libre } from 'maplibre-gl';
import type { ReactNode } from 'react';

import { Text } from '@/ui/text';
import { space } from '@/ui/tokens';

import { api } from '../api/api';
import { LibreMarker } from './libre-marker.web';
import type { Viewport } from './map-props';

const ROOM_FOR_A_NAME = { x: 130, y: 56 };

/** Bearings for a map without tiles: the largest towns in view, as far as their names fit. */
export function TownNames({ map, viewport }: { map: Libre; viewport: Viewport }): ReactNode {
  const reachKm = map.getCenter().distanceTo(map.getBounds().getNorthEast()) / 1000;
  const { data } = api.listTownsAround.useQuery({
    lat: Number(viewport.centre.lat.toFixed(2)),
    lng: Number(viewport.centre.lng.toFixed(2)),
    radiusKm: Math.min(500, Math.ceil(reachKm)),
    limit: 100,
  });

  const named: Place[] = [];
  for (const town of data?.items ?? []) {
    const at = map.project(town);
    const crowded = named.some((other) => {
      const { x, y } = map.project(other).sub(at);
      return Math.abs(x) < ROOM_FOR_A_NAME.x && Math.abs(y) < ROOM_FOR_A_NAME.y;
    });
    if (!crowded) named.push(town);
  }

  return named.map(({ town, lat, lng }) => (
    <LibreMarker key={`${lat},${lng}`} map={map} lat={lat} lng={lng} layer={0}>
      {/* Beneath the point, where a pin on the town does not cover it. */}
      <Text
        aria-hidden
        variant="caption"
        muted
        maxFontSizeMultiplier={1}
        style={{ position: 'relative', top: space.xl }}
      >
        {town}
      </Text>
    </LibreMarker>
  ));
}
