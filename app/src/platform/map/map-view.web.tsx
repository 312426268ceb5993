import { lazy, type ReactNode, Suspense } from 'react';
import { View } from 'react-native';

import { useTheme } from '@/ui/theme';

import type { MapProps } from './map-props';
import { MapUnavailable } from './map-unavailable';

// MapLibre weighs more than half of the rest of the app.
const LibreMap = lazy<(props: MapProps) => ReactNode>(() =>
  import('./libre-map.web').then(
    (loaded) => ({ default: loaded.LibreMap }),
    () => ({ default: MapUnavailable }),
  ),
);

export function MapView(props: MapProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View style={{ flex: 1, backgroundColor: colors.sunken }}>
      <Suspense>
        <LibreMap {...props} />
      </Suspense>
    </View>
  );
}
