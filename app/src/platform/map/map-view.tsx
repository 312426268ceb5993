import type { Point } from '@tresse/contract/places/distance';
import { isRunningInExpoGo } from 'expo';
import Constants from 'expo-constants';
import { useIsFocused } from 'expo-router';
import { Fragment, type ReactNode, useEffect, useEffectEvent, useRef, useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import NativeMap, { Circle, Marker, type Region } from 'react-native-maps';

import { useSize } from '@/ui/size';
import { useTheme } from '@/ui/theme';

import { type Bounds, liftFor } from './geometry';
import type { MapProps, Viewport } from './map-props';
import { MapUnavailable } from './map-unavailable';

const onAndroid = Platform.OS === 'android';

/** Without a key, Google's map closes the app. Expo Go brings its own. */
const canDraw = () =>
  !onAndroid || Constants.expoConfig?.extra?.hasMapsKey === true || isRunningInExpoGo();

const coordinate = ({ lat, lng }: Point) => ({ latitude: lat, longitude: lng });

const MARGIN = 1.25;

const regionOf = ([west, south, east, north]: Bounds): Region => ({
  latitude: (south + north) / 2,
  longitude: (west + east) / 2,
  latitudeDelta: Math.min(170, (north - south) * MARGIN),
  longitudeDelta: Math.min(350, (east - west) * MARGIN),
});

const viewportOf = ({ latitude, longitude, longitudeDelta }: Region, width: number): Viewport => ({
  centre: { lat: latitude, lng: longitude },
  zoom: Math.log2((360 / longitudeDelta) * (width / 512)),
});

/** Fills its parent. */
export function MapView({
  label,
  frame,
  markers,
  ring,
  uncover,
  onPress,
  onViewportChange,
}: MapProps): ReactNode {
  const { colors, scheme } = useTheme();
  const map = useRef<NativeMap>(null);
  const [{ width, height }, onLayout] = useSize();
  const [isReady, setReady] = useState(false);
  // Behind another screen, Android's map loses track of its pins. It is made afresh on the way back.
  const isPutAway = !useIsFocused() && onAndroid;
  if (isPutAway && isReady) setReady(false);

  // A map that is not ready drops the order to move.
  const framed = useRef<Bounds>(null);
  useEffect(() => {
    if (!isReady || framed.current === frame) return;
    framed.current = frame;
    map.current?.animateToRegion(regionOf(frame));
  }, [frame, isReady]);

  // A map need not report the region on which it opens, and may do so before it is measured.
  const [region, setRegion] = useState(() => regionOf(frame));
  const report = useEffectEvent((viewport: Viewport) => onViewportChange?.(viewport));
  useEffect(() => {
    if (width > 0) report(viewportOf(region, width));
  }, [region, width]);

  const lift = useEffectEvent(({ lat, panelHeight }: NonNullable<MapProps['uncover']>) => {
    const degreesPerPoint = region.latitudeDelta / height;
    const y = height / 2 + (region.latitude - lat) / degreesPerPoint;
    const degrees = liftFor(y, height - panelHeight) * degreesPerPoint;
    if (degrees > 0)
      map.current?.animateToRegion({ ...region, latitude: region.latitude - degrees });
  });
  useEffect(() => {
    if (uncover) lift(uncover);
  }, [uncover]);

  if (!canDraw()) return <MapUnavailable />;
  if (isPutAway) return <View style={{ flex: 1 }} />;

  // Android shows a picture of a marker's view, which it takes again only if the size changes.
  const keyOf = (marker: MapProps['markers'][number]) =>
    [marker.key, marker.label, marker.raised, scheme].join();
  // It also overwrites a child when another is inserted before it, so all are replaced at once.
  const batch = onAndroid ? [Boolean(ring), ...markers.map(keyOf)].join() : undefined;
  return (
    <View style={{ flex: 1 }} onLayout={onLayout}>
      <NativeMap
        ref={map}
        aria-label={label}
        style={StyleSheet.absoluteFill}
        initialRegion={region}
        userInterfaceStyle={scheme}
        rotateEnabled={false}
        pitchEnabled={false}
        toolbarEnabled={false}
        moveOnMarkerPress={false}
        onPress={({ nativeEvent: { action, coordinate: at } }) => {
          if (action !== 'marker-press') onPress?.({ lat: at.latitude, lng: at.longitude });
        }}
        onMapReady={() => setReady(true)}
        onRegionChangeComplete={(shown) => setRegion(shown)}
      >
        <Fragment key={batch}>
          {ring && (
            <Circle
              center={coordinate(ring)}
              radius={ring.km * 1000}
              strokeColor={colors.accent}
              strokeWidth={1.5}
              fillColor={colors.hover}
            />
          )}
          {markers.map((marker) => (
            <Marker
              key={keyOf(marker)}
              coordinate={coordinate(marker)}
              anchor={{ x: 0.5, y: 0.5 }}
              zIndex={marker.raised ? 1 : 0}
              accessibilityLabel={marker.label}
              stopPropagation
              onPress={marker.onPress}
            >
              {/* That picture has the size of the first native child, without its margin. */}
              <View collapsable={false}>{marker.view}</View>
            </Marker>
          ))}
        </Fragment>
      </NativeMap>
    </View>
  );
}
