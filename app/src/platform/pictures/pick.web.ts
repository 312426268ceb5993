import { pictureOfBlob } from './blob.web';
import type { Picked, PictureSource } from './picture';

/** Only phones' browsers open the camera for a file input. */
export const hasCamera = (): boolean => matchMedia('(pointer: coarse)').matches;

/**
 * Expo's picker throws on a HEIC whose type the browser does not know. A file input cannot limit
 * how many are chosen, so there may be more than `max`.
 */
export function pickPictures(source: PictureSource, max: number): Promise<Picked> {
  const input = document.createElement('input');
  input.type = 'file';
  input.hidden = true;
  input.accept = hasCamera() ? 'image/*' : 'image/*,.heic,.heif';
  input.multiple = source === 'library' && max > 1;
  if (source === 'camera') input.setAttribute('capture', 'environment');

  return new Promise((resolve) => {
    input.onchange = input.oncancel = () => {
      resolve(Array.from(input.files ?? [], pictureOfBlob));
      input.remove();
    };
    // Safari sends no event to an input that is outside the page.
    document.body.append(input);
    input.click();
  });
}
