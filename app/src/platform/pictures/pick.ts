import {
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';

import type { Picked, PictureSource } from './picture';

export const hasCamera = (): boolean => true;

/** The library needs no permission: the system's picker hands over only what is chosen. */
export async function pickPictures(source: PictureSource, max: number): Promise<Picked> {
  if (source === 'camera' && !(await requestCameraPermissionsAsync()).granted) return 'denied';

  const { assets } = await (source === 'camera'
    ? launchCameraAsync({ mediaTypes: 'images' })
    : launchImageLibraryAsync({
        mediaTypes: 'images',
        allowsMultipleSelection: max > 1,
        selectionLimit: max,
        orderedSelection: true,
      }));
  return (assets ?? []).map(({ uri }) => ({ uri }));
}
