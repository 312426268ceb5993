import {
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';
import { Platform } from 'react-native';

import type { Picked, PictureSource } from './picture';

/**
 * iOS answers as its picker starts to slide away, and never says when it has gone. A sheet closed
 * beneath it meanwhile would stay on screen and take every touch.
 */
const PICKER_LEAVES_IN = 700;

export const hasCamera = (): boolean => true;

/** The library needs no permission: the system's picker hands over only what is chosen. */
export async function pickPictures(source: PictureSource, max: number): Promise<Picked> {
  if (source === 'camera' && !(await requestCameraPermissionsAsync()).granted) return 'denied';

  try {
    const { assets } = await (source === 'camera'
      ? launchCameraAsync({ mediaTypes: 'images' })
      : launchImageLibraryAsync({
          mediaTypes: 'images',
          allowsMultipleSelection: max > 1,
          selectionLimit: max,
          orderedSelection: true,
        }));
    return (assets ?? []).map(({ uri }) => ({ uri }));
  } finally {
    if (Platform.OS === 'ios') await new Promise((gone) => setTimeout(gone, PICKER_LEAVES_IN));
  }
}
