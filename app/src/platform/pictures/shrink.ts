import { LONGEST_EDGE } from '@tresse/contract/photos/sizes';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { Platform } from 'react-native';

import { type Picture, QUALITY } from './picture';

/** Android's JPEG would turn what is transparent black. */
const FORMAT = Platform.OS === 'android' ? SaveFormat.WEBP : SaveFormat.JPEG;

/** An upright picture no larger than the server keeps. Rejects if the device cannot decode it. */
export async function shrinkPicture({ uri }: Picture): Promise<Picture> {
  const context = ImageManipulator.manipulate(uri);
  try {
    // Measured once decoded, since a file's own width and height may be those before its rotation.
    const original = await context.renderAsync();
    const { width, height } = original;
    original.release();
    if (Math.max(width, height) > LONGEST_EDGE) {
      context.resize(width > height ? { width: LONGEST_EDGE } : { height: LONGEST_EDGE });
    }

    const shrunk = await context.renderAsync();
    const saved = await shrunk.saveAsync({ format: FORMAT, compress: QUALITY });
    shrunk.release();
    return { uri: saved.uri };
  } finally {
    context.release();
  }
}
