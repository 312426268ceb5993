import { readFileSync } from 'node:fs';

import sharp, { type Sharp } from 'sharp';

/** Red, green, blue and white, in reading order, so that any turn or mirroring shows. */
export const QUARTERS = [200, 60, 60, 60, 200, 60, 60, 60, 200, 255, 255, 255];

export const GPS_TAGS = {
  IFD0: { Make: 'Fictional phone' },
  IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '48/1 51/1 30/1' },
};

export function quartered(width = 80, height = 120): Sharp {
  const raw = { width: 2, height: 2, channels: 3 } as const;
  return sharp(Buffer.from(QUARTERS), { raw }).resize(width, height, {
    fit: 'fill',
    kernel: 'nearest',
  });
}

export const jpeg = (width?: number, height?: number): Promise<Buffer> =>
  quartered(width, height).jpeg().toBuffer();

/** How a camera lays out the pixels for each EXIF orientation, from 1 to 8. */
const AS_SHOT: [mirrored: boolean, degrees: number][] = [
  [false, 0],
  [true, 0],
  [false, 180],
  [true, 180],
  [true, 270],
  [false, 270],
  [true, 90],
  [false, 90],
];

/** The quartered picture as a phone writes it: turned, in Display P3, with its position. */
export async function phoneJpeg(orientation: number): Promise<Buffer> {
  const [mirrored, degrees] = AS_SHOT[orientation - 1] ?? [];
  const unturned = await sharp(await quartered().png().toBuffer())
    .flop(mirrored)
    .toBuffer();
  return sharp(unturned)
    .rotate(degrees)
    .withMetadata({ orientation })
    .withIccProfile('p3')
    .withExif(GPS_TAGS)
    .jpeg({ quality: 95 })
    .toBuffer();
}

/**
 * `phoneJpeg(6)` as a HEIC, which sharp cannot write. Like an iPhone's, it has both an EXIF
 * orientation and a container rotation. libheif 1.15 writes none, so it replaces an optional box:
 *
 *     heif-enc -q 90 phone.jpg -o phone.heic && perl -0777 -pi -e 's/pixi\0/irot\x03/' phone.heic
 */
export const phoneHeic = (): Buffer => readFileSync(new URL('phone.heic', import.meta.url));

/** The colour in the middle of each quarter, to compare with `QUARTERS`. */
export async function quartersOf(picture: Buffer): Promise<number[]> {
  const { data, info } = await sharp(picture).raw().toBuffer({ resolveWithObject: true });
  return [0.25, 0.75].flatMap((y) =>
    [0.25, 0.75].flatMap((x) => {
      const at = (Math.floor(y * info.height) * info.width + Math.floor(x * info.width)) * 3;
      return [...data.subarray(at, at + 3)];
    }),
  );
}
