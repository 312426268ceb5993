import { useLingui } from '@lingui/react/macro';
import type { Point } from '@tresse/contract/places/distance';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { Map as Libre, type StyleSpecification } from 'maplibre-gl';
import { type ReactNode, useEffect, useEffectEvent, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useBreakpoint } from '@/ui/breakpoints';
import { IconButton } from '@/ui/icon-button';
import { useTheme } from '@/ui/theme';
import { radius, space } from '@/ui/tokens';
import { Touchable } from '@/ui/touchable';

import { useConfig } from '../public-config';
import { hideCoveredPins, showAllPins } from './covered-pins.web';
import { liftFor } from './geometry';
import { LibreMarker } from './libre-marker.web';
import { mapCss, mapStyle, RING } from './libre-style.web';
import type { MapProps, Viewport } from './map-props';
import { MapUnavailable } from './map-unavailable';
import { TownNames } from './town-names.web';

/** Leaves room for the buttons along the map's edges, as far as a small map can. */
const fitIn = ({ clientWidth, clientHeight }: HTMLElement) => ({
  padding: Math.min(space.huge + space.xl, clientWidth / 4, clientHeight / 3),
});

export function LibreMap({
  label,
  frame,
  markers,
  ring,
  uncover,
  onPress,
  onViewportChange,
}: MapProps): ReactNode {
  const { t } = useLingui();
  const { colors } = useTheme();
  const { medium } = useBreakpoint();
  const container = useRef<HTMLDivElement>(null);
  const [map, setMap] = useState<Libre | 'failed'>();
  const [viewport, setViewport] = useState<Viewport>();
  const [tiled, setTiled] = useState(false);
  const tiles = useTileStyle();

  const press = useEffectEvent(({ lat, lng }: Point) => onPress?.({ lat, lng }));
  const report = useEffectEvent((moved: Libre) => {
    const now = { centre: moved.getCenter().wrap(), zoom: moved.getZoom() };
    setViewport(now);
    onViewportChange?.(now);
  });
  const open = useEffectEvent((element: HTMLElement) => {
    let opened: Libre;
    try {
      opened = new Libre({
        container: element,
        bounds: frame,
        fitBoundsOptions: fitIn(element),
        maxZoom: 17,
        maxPitch: 0,
        dragRotate: false,
        attributionControl: { compact: false },
        locale: { 'Map.Title': label },
      });
    } catch {
      // The browser has no WebGL.
      setMap('failed');
      return undefined;
    }
    opened.touchZoomRotate.disableRotation();
    opened.keyboard.disableRotation();
    opened.on('movestart', () => showAllPins(element));
    opened.on('moveend', () => report(opened));
    opened.on('click', ({ lngLat, originalEvent }) => {
      if (originalEvent.target === opened.getCanvas()) press(lngLat.wrap());
    });
    opened.on('sourcedata', (event) => {
      if (event.tile && event.sourceId !== RING) setTiled(true);
    });
    setMap(opened);
    report(opened);
    return opened;
  });

  useEffect(() => {
    const opened = container.current ? open(container.current) : undefined;
    return () => opened?.remove();
  }, []);

  useEffect(() => {
    if (map instanceof Libre) map.fitBounds(frame, { ...fitIn(map.getContainer()), duration: 400 });
  }, [map, frame]);

  useEffect(() => {
    if (map instanceof Libre) map.setStyle(mapStyle(tiles, ring, colors));
  }, [map, tiles, ring, colors]);

  useEffect(() => {
    if (!(map instanceof Libre) || !uncover) return;
    const room = map.getContainer().clientHeight - uncover.panelHeight;
    map.panBy([0, liftFor(map.project(uncover).y, room)], { duration: 200 });
  }, [map, uncover]);

  // After every drawing, since a move ends in one, as does any change of the pins or the controls.
  useEffect(() => {
    if (map instanceof Libre && !map.isMoving()) hideCoveredPins(map.getContainer());
  });

  if (map === 'failed') return <MapUnavailable />;
  return (
    <>
      <style>{mapCss(colors)}</style>
      <div ref={container} />
      {map && viewport && !tiled && <TownNames map={map} viewport={viewport} markers={markers} />}
      {map &&
        markers.map(({ key, lat, lng, label: name, raised, view, onPress: choose }) => (
          <LibreMarker key={key} map={map} lat={lat} lng={lng} layer={raised ? 2 : choose ? 1 : 0}>
            {choose ? (
              <Touchable aria-label={name} feedback="fade" onPress={choose} style={styles.pin}>
                {view}
              </Touchable>
            ) : (
              <View role="img" aria-label={name}>
                {view}
              </View>
            )}
          </LibreMarker>
        ))}
      {/* On a phone, the room left above a panel is the pin's. */}
      {(medium || !uncover) && (
        <View style={styles.zoom}>
          <IconButton
            variant="raised"
            icon={Plus}
            label={t`Zoom in`}
            onPress={() => map?.zoomIn()}
          />
          <IconButton
            variant="raised"
            icon={Minus}
            label={t`Zoom out`}
            onPress={() => map?.zoomOut()}
          />
        </View>
      )}
    </>
  );
}

/** Undefined until the tile server answers, which it may never do. */
function useTileStyle() {
  const url = useConfig()?.mapStyleUrl;
  const [style, setStyle] = useState<StyleSpecification>();
  useEffect(() => {
    if (!url) return;
    fetch(url)
      .then(async (answer) => {
        if (answer.ok) setStyle((await answer.json()) as StyleSpecification);
      })
      .catch(() => undefined);
  }, [url]);
  return style;
}

const styles = StyleSheet.create({
  pin: { borderRadius: radius.full, pointerEvents: 'auto' },
  zoom: { position: 'absolute', top: space.sm, right: space.sm, zIndex: 3 },
});
