import { rename, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import { DAY, HOUR } from '@tresse/contract/durations';
import { MAX_PICTURE_BYTES } from '@tresse/contract/photos/schemas';
import { PHOTO_SIZES, type PhotoSize } from '@tresse/contract/photos/sizes';
import sharp from 'sharp';
import { thumbHashToApproximateAspectRatio } from 'thumbhash';
import { beforeAll, describe, expect, test } from 'vitest';

import { testMarketplace } from '../../../test/marketplace';
import type { Person } from '../../../test/people';
import {
  GPS_TAGS,
  jpeg,
  phoneHeic,
  phoneJpeg,
  quartered,
  QUARTERS,
  quartersOf,
} from '../../../test/pictures/pictures';
import { QUOTA_BYTES } from './upload';

const market = testMarketplace({ LOG_LEVEL: 'silent' });
let awa: Person;
beforeAll(async () => {
  awa = await market.client();
});

async function served(id: string, size: PhotoSize = 'large'): Promise<Buffer> {
  return Buffer.from(await (await awa.getPhoto({ id, size })).arrayBuffer());
}

async function storedFiles(id: string): Promise<string[]> {
  const keys = [];
  for await (const key of market.scope.storage.keys()) if (key.includes(id)) keys.push(key);
  return keys;
}

/** Upright, unmirrored, and in its true colours but for what compression takes. */
async function expectQuartered(id: string): Promise<void> {
  const colours = await quartersOf(await served(id));
  const errors = colours.map((value, index) => Math.abs(value - (QUARTERS[index] ?? 0)));
  expect(Math.max(...errors)).toBeLessThan(6);
}

describe('what is accepted', () => {
  test.each([1, 2, 3, 4, 5, 6, 7, 8])('EXIF orientation %i comes out upright', async (turn) => {
    const photo = await awa.uploadPhoto(await phoneJpeg(turn));
    expect(photo).toMatchObject({ width: 80, height: 120 });
    await expectQuartered(photo.id);
  });

  test('a HEIC named .jpg is turned once and keeps its colours', async () => {
    const file = new File([new Uint8Array(phoneHeic())], 'IMG_0001.jpg', { type: 'image/jpeg' });
    const photo = await awa.uploadPhoto(file);
    expect(photo).toMatchObject({ width: 80, height: 120 });
    await expectQuartered(photo.id);
    expect((await served(photo.id)).includes(GPS_TAGS.IFD0.Make)).toBe(false);
  });

  test.each([
    ['WebP', () => quartered().webp({ lossless: true })],
    ['16-bit PNG', () => quartered().toColourspace('rgb16').png()],
    ['PNG with transparency', () => quartered().unflatten().png()],
    ['progressive JPEG', () => quartered().jpeg({ progressive: true })],
  ])('a %s', async (_, picture) => {
    await expectQuartered((await awa.uploadPhoto(await picture().toBuffer())).id);
  });

  test.each([
    ['grey', () => quartered().toColourspace('b-w').ensureAlpha().png()],
    ['CMYK', () => quartered().toColourspace('cmyk').jpeg()],
    ['one-pixel', () => quartered(1, 1).png()],
    ['thread-thin', () => quartered(9000, 2).png()],
  ])('a %s picture', async (_, picture) => {
    const { id } = await awa.uploadPhoto(await picture().toBuffer());
    expect(await sharp(await served(id)).metadata()).toMatchObject({ space: 'srgb', channels: 3 });
  });

  test('exactly 100 megapixels, or 25 MB', async () => {
    const create = { width: 10_000, height: 10_000, channels: 3, background: 'teal' } as const;
    const wide = await sharp({ create }).jpeg({ optimiseCoding: false }).toBuffer();
    expect(await awa.uploadPhoto(wide)).toMatchObject({ width: 2048, height: 2048 });

    const heavy = Buffer.concat([await jpeg()], MAX_PICTURE_BYTES);
    expect(await awa.uploadPhoto(heavy)).toMatchObject({ width: 80 });
  });
});

describe('what is kept', () => {
  test('four sizes and a thumbhash, with no metadata in any', async () => {
    const original = await quartered(2400, 3000).withExif(GPS_TAGS).jpeg().toBuffer();
    expect((await sharp(original).metadata()).exif).toBeDefined();
    const { id, thumbhash } = await awa.uploadPhoto(original);

    const sizes = [];
    for (const size of PHOTO_SIZES) {
      const { format, width, exif, xmp, icc } = await sharp(await served(id, size)).metadata();
      sizes.push([format, width]);
      expect([exif, xmp, icc]).toEqual([undefined, undefined, undefined]);
    }
    expect(sizes).toEqual([
      ['webp', 320],
      ['webp', 440],
      ['webp', 800],
      ['jpeg', 1638],
    ]);
    expect(await storedFiles(id)).toHaveLength(4);
    expect(thumbHashToApproximateAspectRatio(Buffer.from(thumbhash, 'base64'))).toBeLessThan(1);
  });

  test('a small picture is stored once, and answers for every size', async () => {
    const { id } = await awa.uploadPhoto(await jpeg());
    expect(await storedFiles(id)).toHaveLength(1);
    expect(await served(id, 'small')).toEqual(await served(id, 'large'));
  });

  test('an unused upload is swept after a day, and a replaced one within hours', async () => {
    const [unused, replaced, kept] = [
      await awa.uploadPhoto(await jpeg()),
      await awa.uploadPhoto(await jpeg()),
      await awa.uploadPhoto(await jpeg()),
    ];
    await awa.updateMe({ photoId: replaced.id });
    await awa.updateMe({ photoId: kept.id });
    const fileCounts = async (after: number) => {
      market.clock.advance(after);
      await market.runJobs();
      const files = await Promise.all([unused, replaced, kept].map(({ id }) => storedFiles(id)));
      return files.map(({ length }) => length);
    };

    expect(await fileCounts(HOUR)).toEqual([1, 0, 1]);
    expect(await fileCounts(DAY)).toEqual([0, 0, 1]);
    await expect(awa.updateMe({ photoId: unused.id })).rejects.toMatchObject({ status: 404 });
  });
});

describe('what is refused', () => {
  const svg = '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>';

  test.each([
    ['an empty file', async () => Buffer.alloc(0)],
    ['text', async () => Buffer.from('Rendez-vous samedi')],
    ['an SVG', async () => Buffer.from(svg)],
    ['a GIF', () => quartered().gif().toBuffer()],
    ['half a JPEG', async () => (await jpeg(600, 600)).subarray(0, 1500)],
    ['half a HEIC', async () => phoneHeic().subarray(0, 1000)],
  ])('%s', async (_, file) => {
    const upload = awa.uploadPhoto(await file());
    await expect(upload).rejects.toMatchObject({ status: 400, code: 'not_a_picture' });
  });

  test('more than 100 megapixels, from the header alone', async () => {
    const picture = await jpeg();
    const frame = picture.indexOf(Buffer.from([0xff, 0xc0]));
    picture.writeUInt16BE(10_001, frame + 5);
    picture.writeUInt16BE(10_000, frame + 7);
    const upload = awa.uploadPhoto(picture);
    await expect(upload).rejects.toMatchObject({ status: 413, code: 'picture_too_large' });
  });

  test('more than 25 MB', async () => {
    const upload = awa.uploadPhoto(Buffer.concat([await jpeg()], MAX_PICTURE_BYTES + 1));
    await expect(upload).rejects.toMatchObject({ status: 413, code: 'picture_too_large' });
  });

  test('an upload past the quota, until a photo is deleted', async () => {
    const ines = await market.client();
    const { id } = await ines.uploadPhoto(await jpeg());
    await ines.updateMe({ photoId: id });
    await market.db
      .updateTable('photos')
      .set({ bytes: QUOTA_BYTES })
      .where('id', '=', id)
      .execute();
    const upload = ines.uploadPhoto(await jpeg());
    await expect(upload).rejects.toMatchObject({ status: 409, code: 'photo_quota_reached' });

    await ines.updateMe({ photoId: null });
    await expect(ines.uploadPhoto(await jpeg())).resolves.toBeDefined();
  });

  test('an upload while the store is out of order, and not after', async () => {
    const ines = await market.client();
    const { id } = await ines.uploadPhoto(await jpeg());
    const folder = join(market.scope.config.dataDir, 'photos');
    await rename(folder, `${folder}.aside`);
    await writeFile(folder, 'A file in the place of the folder');

    const unavailable = { status: 503, code: 'storage_unavailable' };
    await expect(ines.uploadPhoto(await jpeg())).rejects.toMatchObject(unavailable);
    await expect(ines.getPhoto({ id, size: 'large' })).rejects.toMatchObject(unavailable);

    await rm(folder);
    await rename(`${folder}.aside`, folder);
    await expect(ines.uploadPhoto(await jpeg())).resolves.toBeDefined();

    market.clock.advance(DAY);
    await market.runJobs();
    const rows = market.db.selectFrom('photos').select('id').where('ownerId', '=', ines.id);
    expect(await rows.execute()).toEqual([]);
  });
});
