import type { StyleSpecification } from 'maplibre-gl';

import type { Colors } from '@/ui/tokens';

import { circleAround } from './geometry';
import type { MapProps } from './map-props';

export const RING = 'tresse-ring';

const PLAIN: StyleSpecification = { version: 8, sources: {}, layers: [] };

/** The tiles' style, or else a see-through ground, with the ring drawn on top. */
export function mapStyle(
  tiles: StyleSpecification | undefined,
  ring: MapProps['ring'],
  colors: Colors,
): StyleSpecification {
  const base = tiles ?? PLAIN;
  if (!ring) return base;
  const edge = circleAround(ring, ring.km, 96).map(({ lat, lng }) => [lng, lat]);
  return {
    ...base,
    sources: {
      ...base.sources,
      [RING]: { type: 'geojson', data: { type: 'Polygon', coordinates: [edge] } },
    },
    layers: [
      ...base.layers,
      {
        id: `${RING}-fill`,
        type: 'fill',
        source: RING,
        paint: { 'fill-color': colors.accent, 'fill-opacity': 0.06 },
      },
      {
        id: `${RING}-edge`,
        type: 'line',
        source: RING,
        paint: { 'line-color': colors.accent, 'line-width': 1.5, 'line-dasharray': [3, 3] },
      },
    ],
  };
}

/** The little of MapLibre's stylesheet that we use. Importing it would hold up every page. */
export const mapCss = (colors: Colors): string => `
  .maplibregl-map{position:absolute;inset:0;overflow:clip}
  .maplibregl-canvas-container{cursor:grab;touch-action:none;user-select:none}
  .maplibregl-canvas,.maplibregl-marker{position:absolute;top:0;left:0}
  .maplibregl-canvas{touch-action:none;outline-offset:-2px}
  .maplibregl-ctrl-bottom-right{position:absolute;right:0;bottom:0;z-index:3}
  .maplibregl-ctrl-attrib{padding:2px 8px;font:12px "Tresse Sans",sans-serif;background:${colors.surface};color:${colors.inkMuted}}
  .maplibregl-ctrl-attrib a{color:inherit}
  .maplibregl-ctrl-attrib-button,.maplibregl-attrib-empty{display:none}
`;
