import { useLingui } from '@lingui/react';
import type { Point } from '@tresse/contract/places/distance';
import { MAX_SURROUNDINGS_KM } from '@tresse/contract/places/schemas';
import type { Map as Libre } from 'maplibre-gl';
import type { ReactNode } from 'react';

import { Text } from '@/ui/text';
import { space } from '@/ui/tokens';

import { api } from '../api/api';
import { LibreMarker } from './libre-marker.web';
import type { Viewport } from './map-props';

const ROOM_FOR_A_NAME = { x: 130, y: 56 };
/** A view this wide, as of France and the Antilles, may have its centre in an ocean. */
const FAR_OUT_KM = 3 * MAX_SURROUNDINGS_KM;

interface TownNamesProps {
  map: Libre;
  viewport: Viewport;
  markers: Point[];
}

/** Bearings for a map without tiles: the largest towns in view or, from far out, each marker’s country. */
export function TownNames({ map, viewport, markers }: TownNamesProps): ReactNode {
  const reachKm = map.getCenter().distanceTo(map.getBounds().getNorthEast()) / 1000;
  if (reachKm < FAR_OUT_KM) return <InView map={map} centre={viewport.centre} reachKm={reachKm} />;
  return uncrowded(map, markers).map((at) => <Country key={keyOf(at)} map={map} at={at} />);
}

function InView({ map, centre, reachKm }: { map: Libre; centre: Point; reachKm: number }) {
  const radiusKm = Math.min(MAX_SURROUNDINGS_KM, Math.ceil(reachKm));
  const { data } = api.listTownsAround.useQuery({ ...rounded(centre), radiusKm, limit: 100 });
  return uncrowded(map, data?.items ?? []).map((at) => (
    <Name key={keyOf(at)} map={map} at={at} name={at.town} />
  ));
}

function Country({ map, at }: { map: Libre; at: Point }) {
  const { locale } = useLingui().i18n;
  const code = api.getTownAt.useQuery(rounded(at)).data?.place?.countryCode;
  const name = code && new Intl.DisplayNames(locale, { type: 'region' }).of(code);
  return name && <Name map={map} at={at} name={name} />;
}

const rounded = ({ lat, lng }: Point) => ({ lat: +lat.toFixed(2), lng: +lng.toFixed(2) });

/** Those that leave room for the names before them. */
function uncrowded<Spot extends Point>(map: Libre, spots: Spot[]): Spot[] {
  const named: Spot[] = [];
  for (const spot of spots) {
    const at = map.project(spot);
    const crowded = named.some((other) => {
      const { x, y } = map.project(other).sub(at);
      return Math.abs(x) < ROOM_FOR_A_NAME.x && Math.abs(y) < ROOM_FOR_A_NAME.y;
    });
    if (!crowded) named.push(spot);
  }
  return named;
}

const keyOf = ({ lat, lng }: Point) => `${lat},${lng}`;

function Name({ map, at, name }: { map: Libre; at: Point; name: string }) {
  return (
    <LibreMarker map={map} lat={at.lat} lng={at.lng} layer={0}>
      {/* Beneath the point, where a pin on the town does not cover it. */}
      <Text
        aria-hidden
        variant="caption"
        muted
        maxFontSizeMultiplier={1}
        style={{ position: 'relative', top: space.xl + space.xs }}
      >
        {name}
      </Text>
    </LibreMarker>
  );
}
