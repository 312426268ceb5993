import type { Point } from '@tresse/contract/places/distance';
import { isRunningInExpoGo } from 'expo';
import Constants from 'expo-constants';
import { type ReactNode, useEffect, useRef } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import NativeMap, { Circle, Marker, type Region } from 'react-native-maps';

import { useSize } from '@/ui/size';
import { useTheme } from '@/ui/theme';

import type { Bounds } from './geometry';
import type { MapProps } from './map-props';
import { MapUnavailable } from './map-unavailable';

/** Without a key, Google's map closes the app. Expo Go brings its own. */
const canDraw = () =>
  Platform.OS !== 'android' ||
  Constants.expoConfig?.extra?.hasMapsKey === true ||
  isRunningInExpoGo();

const coordinate = ({ lat, lng }: Point) => ({ latitude: lat, longitude: lng });

const MARGIN = 1.25;

const regionOf = ([west, south, east, north]: Bounds): Region => ({
  latitude: (south + north) / 2,
  longitude: (west + east) / 2,
  latitudeDelta: Math.min(170, (north - south) * MARGIN),
  longitudeDelta: Math.min(350, (east - west) * MARGIN),
});

/** Fills its parent. */
export function MapView({
  label,
  frame,
  markers,
  ring,
  onPress,
  onViewportChange,
}: MapProps): ReactNode {
  const { colors, scheme } = useTheme();
  const map = useRef<NativeMap>(null);
  const [{ width }, onLayout] = useSize();
  useEffect(() => {
    map.current?.animateToRegion(regionOf(frame));
  }, [frame]);

  if (!canDraw()) return <MapUnavailable />;
  return (
    <View style={{ flex: 1 }} onLayout={onLayout}>
      <NativeMap
        ref={map}
        aria-label={label}
        style={StyleSheet.absoluteFill}
        initialRegion={regionOf(frame)}
        userInterfaceStyle={scheme}
        rotateEnabled={false}
        pitchEnabled={false}
        toolbarEnabled={false}
        moveOnMarkerPress={false}
        onPress={({ nativeEvent: { action, coordinate: at } }) => {
          if (action !== 'marker-press') onPress?.({ lat: at.latitude, lng: at.longitude });
        }}
        onRegionChangeComplete={({ latitude, longitude, longitudeDelta }) => {
          onViewportChange?.({
            centre: { lat: latitude, lng: longitude },
            zoom: Math.log2((360 / longitudeDelta) * (width / 512)),
          });
        }}
      >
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
            key={marker.key}
            coordinate={coordinate(marker)}
            anchor={{ x: 0.5, y: 0.5 }}
            zIndex={marker.raised ? 1 : 0}
            accessibilityLabel={marker.label}
            stopPropagation
            onPress={marker.onPress}
          >
            {marker.view}
          </Marker>
        ))}
      </NativeMap>
    </View>
  );
}
