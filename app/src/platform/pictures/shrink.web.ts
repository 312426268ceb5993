import { LONGEST_EDGE } from '@tresse/contract/photos/sizes';

import { blobOf, pictureOfBlob } from './blob.web';
import { type Picture, QUALITY } from './picture';

/** Expo's manipulator resamples in JavaScript, which freezes the page for each picture. */
export async function shrinkPicture(picture: Picture): Promise<Picture> {
  const original = await createImageBitmap(blobOf(picture));
  const scale = Math.min(1, LONGEST_EDGE / Math.max(original.width, original.height));
  const [width, height] = [Math.ceil(original.width * scale), Math.ceil(original.height * scale)];

  const canvas = new OffscreenCanvas(width, height);
  const context = canvas.getContext('2d');
  if (!context) throw new Error('No canvas is available');
  // A JPEG would turn what is transparent black.
  context.fillStyle = 'white';
  context.fillRect(0, 0, width, height);
  context.imageSmoothingQuality = 'high';
  context.drawImage(original, 0, 0, width, height);
  original.close();

  return pictureOfBlob(await canvas.convertToBlob({ type: 'image/jpeg', quality: QUALITY }));
}
