import type { Point } from '@tresse/contract/places/distance';
import { type Map as Libre, Marker } from 'maplibre-gl';
import { type ReactNode, useEffect, useState } from 'react';
import { createPortal } from 'react-dom';

interface LibreMarkerProps extends Point {
  map: Libre;
  layer: number;
  children: ReactNode;
}

/** Keeps its children over a point of the map. */
export function LibreMarker({ map, lat, lng, layer, children }: LibreMarkerProps): ReactNode {
  const [element] = useState(() => document.createElement('div'));
  useEffect(() => {
    const marker = new Marker({ element }).setLngLat({ lat, lng }).addTo(map);
    // MapLibre calls every marker a button. Ours bring their own roles.
    element.removeAttribute('role');
    element.removeAttribute('aria-label');
    element.style.setProperty('pointer-events', 'none');
    return () => void marker.remove();
  }, [map, element, lat, lng]);
  // Apart, since a marker that is added again loses the keyboard's focus.
  useEffect(() => element.style.setProperty('z-index', String(layer)), [element, layer]);
  return createPortal(children, element);
}
