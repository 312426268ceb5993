import type { Point } from '@tresse/contract/places/distance';
import * as Location from 'expo-location';

export type Refused = 'denied' | 'unavailable';

/** To about a hundred metres: no search needs more, so no more leaves the device. */
async function position(): Promise<Point> {
  const { coords } = await Location.getCurrentPositionAsync({
    accuracy: Location.Accuracy.Balanced,
  });
  return { lat: Number(coords.latitude.toFixed(3)), lng: Number(coords.longitude.toFixed(3)) };
}

/** Never prompts. Null unless the person has already agreed and the device knows where it is. */
export const positionIfAllowed = (): Promise<Point | null> =>
  Location.getForegroundPermissionsAsync()
    .then(({ granted }) => (granted ? position() : null))
    .catch(() => null);

export const askForPosition = (): Promise<Point | Refused> =>
  Location.requestForegroundPermissionsAsync()
    .then<Point | Refused>(({ granted }) => (granted ? position() : 'denied'))
    .catch(() => 'unavailable' as const);
