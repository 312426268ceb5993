import { SECOND } from '@tresse/contract/durations';
import type { Point } from '@tresse/contract/places/distance';
import * as Location from 'expo-location';

export type Refused = 'denied' | 'unavailable';

/** Indoors, a device can look for its position for ever. */
const PATIENCE = 15 * SECOND;

/** To about a hundred metres: no search needs more, so no more leaves the device. */
async function position({ mayPrompt }: { mayPrompt: boolean }): Promise<Point> {
  const { coords } = await new Promise<Location.LocationObject>((resolve, reject) => {
    const timer = setTimeout(() => reject(new Error('No position was found in time')), PATIENCE);
    void Location.getCurrentPositionAsync({
      accuracy: Location.Accuracy.Balanced,
      // Android's offer to turn location on.
      mayShowUserSettingsDialog: mayPrompt,
    })
      .then(resolve, reject)
      .finally(() => clearTimeout(timer));
  });
  return { lat: Number(coords.latitude.toFixed(3)), lng: Number(coords.longitude.toFixed(3)) };
}

/** Never prompts. Null unless the person has already agreed and the device knows where it is. */
export const positionIfAllowed = (): Promise<Point | null> =>
  Location.getForegroundPermissionsAsync()
    .then(({ granted }) => (granted ? position({ mayPrompt: false }) : null))
    .catch(() => null);

export const askForPosition = (): Promise<Point | Refused> =>
  Location.requestForegroundPermissionsAsync()
    .then<Point | Refused>(({ granted }) => (granted ? position({ mayPrompt: true }) : 'denied'))
    .catch(() => 'unavailable' as const);
