import type { Picture } from './picture';

export const pictureOfBlob = (blob: Blob): Picture => ({ uri: URL.createObjectURL(blob), blob });

export function blobOf({ blob }: Picture): Blob {
  if (!blob) throw new Error('This picture did not come from the browser');
  return blob;
}
