import { MAX_PICTURE_PIXELS } from '@tresse/contract/photos/schemas';
import { LONGEST_EDGE, SHORT_EDGES, type PhotoSize } from '@tresse/contract/photos/sizes';
import pLimit from 'p-limit';
import sharp, { type Metadata, type Sharp } from 'sharp';
import { rgbaToThumbHash } from 'thumbhash';

import { Refusal } from '../../platform/refusal';
import { heicToJpeg } from './heic';

export interface Rendering {
  width: number;
  height: number;
  thumbhash: string;
  files: { size: PhotoSize; bytes: Buffer }[];
}

/** How JPEG, PNG, WebP and HEIC files begin. sharp reads more, such as SVG, and must not see them. */
const SIGNATURE = /^(?:\xff\xd8\xff|\x89PNG|RIFF....WEBP|....ftyp(?:hei[cx]|hev[cx]|m[is]f1))/s;

/**
 * A heavy picture can take seconds and a gigabyte, so those go one at a time and hold up no
 * ordinary one. Together the lanes leave one of Node's four threads free for files.
 */
const lanes = { ordinary: pLimit(2), heavy: pLimit(1) };
const HEAVY_PIXELS = 25_000_000;

const MAX_WAITING_BYTES = 256 * 1024 * 1024;
let waitingBytes = 0;

// No picture is read twice, so libvips's cache would only hold memory.
sharp.cache(false);

/** Makes a picture's sizes: upright, in sRGB, with no metadata. Its header decides any refusal. */
export async function render(bytes: Buffer): Promise<Rendering> {
  const { format, width, height, icc } = await readHeader(bytes);
  if (width * height > MAX_PICTURE_PIXELS) throw new Refusal('picture_too_large');
  if (waitingBytes + bytes.length > MAX_WAITING_BYTES) {
    throw new Refusal('too_often', { figures: { retryAfterSeconds: 10 } });
  }

  const isHeic = format === 'heif';
  const inLane = isHeic || width * height > HEAVY_PIXELS ? lanes.heavy : lanes.ordinary;
  waitingBytes += bytes.length;
  try {
    return await inLane(async () =>
      renderSizes(isHeic ? await heicToJpeg(bytes, icc).catch(refuse) : bytes),
    );
  } finally {
    waitingBytes -= bytes.length;
  }
}

async function readHeader(bytes: Buffer): Promise<Metadata> {
  if (!SIGNATURE.test(bytes.toString('latin1', 0, 12))) refuse();
  return sharp(bytes, { limitInputPixels: false, failOn: 'error' }).metadata().catch(refuse);
}

async function renderSizes(bytes: Buffer): Promise<Rendering> {
  // Some phones write JPEGs that draw a harmless warning, which by default would refuse them.
  const { data, info } = await sharp(bytes, { autoOrient: true, failOn: 'error' })
    .resize(LONGEST_EDGE, LONGEST_EDGE, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .toColourspace('srgb')
    .raw()
    .toBuffer({ resolveWithObject: true })
    .catch(refuse);
  const { width, height, channels } = info;
  const pixels = (): Sharp => sharp(data, { raw: { width, height, channels } });

  // The largest is a JPEG because it leaves the app, in link previews and downloads.
  const files: Rendering['files'] = [
    { size: 'large', bytes: await pixels().jpeg({ quality: 82 }).toBuffer() },
  ];
  for (const size of ['medium', 'card', 'small'] as const) {
    const edge = SHORT_EDGES[size];
    if (Math.min(width, height) <= edge) continue;
    const resized = pixels().resize(edge, edge, { fit: 'outside' });
    files.push({ size, bytes: await resized.webp({ quality: 76, effort: 2 }).toBuffer() });
  }
  return { width, height, files, thumbhash: await thumbhashOf(pixels()) };
}

/** The hash is computed on the main thread, and keeps too little detail to gain from more pixels. */
async function thumbhashOf(picture: Sharp): Promise<string> {
  const { data, info } = await picture
    .resize(32, 32, { fit: 'inside' })
    .ensureAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  return Buffer.from(rgbaToThumbHash(info.width, info.height, data)).toString('base64');
}

function refuse(): never {
  throw new Refusal('not_a_picture');
}
