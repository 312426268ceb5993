import { SECOND } from '@tresse/contract/durations';
import { LONGEST_EDGE } from '@tresse/contract/photos/sizes';
import { Piscina } from 'piscina';
import sharp from 'sharp';

import { shipped } from '../../platform/shipped';

interface Decoded {
  width: number;
  height: number;
  data: Uint8ClampedArray;
}

const GIVE_UP_AFTER = 60 * SECOND;

// WebAssembly never gives memory back, so the thread ends soon after its last picture.
const decoder = new Piscina<Uint8Array, Decoded>({
  filename: shipped.worker('heic'),
  minThreads: 0,
  maxThreads: 1,
  idleTimeout: 10 * SECOND,
});

/**
 * sharp reads a HEIC's header but cannot decode it. The JPEG is already upright and carries no
 * EXIF, whose orientation would turn it a second time.
 */
export async function heicToJpeg(bytes: Uint8Array, profile: Buffer | undefined): Promise<Buffer> {
  const signal = AbortSignal.timeout(GIVE_UP_AFTER);
  const { data, width, height } = await decoder.run(bytes, { signal });
  const jpeg = await sharp(data, { raw: { width, height, channels: 4 } })
    .resize(LONGEST_EDGE, LONGEST_EDGE, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg({ quality: 98, chromaSubsampling: '4:4:4' })
    .toBuffer();
  return profile ? withProfile(jpeg, profile) : jpeg;
}

/**
 * Phones shoot in Display P3, and skin looks dull if those values are taken for sRGB. sharp cannot
 * name the profile of raw pixels, so it goes in as the APP2 segment that JPEG defines for it.
 */
function withProfile(jpeg: Buffer, profile: Buffer): Buffer {
  const header = Buffer.from('\xff\xe2..ICC_PROFILE\0\x01\x01', 'latin1');
  const length = header.length - 2 + profile.length;
  if (length > 0xffff) return jpeg;
  header.writeUInt16BE(length, 2);
  return Buffer.concat([jpeg.subarray(0, 2), header, profile, jpeg.subarray(2)]);
}
