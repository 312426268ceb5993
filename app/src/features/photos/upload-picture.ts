import { photosEndpoints } from '@tresse/contract/photos/endpoints';
import { MAX_PICTURE_BYTES, Photo } from '@tresse/contract/photos/schemas';
import * as v from 'valibot';

import { type CallError, errorOfAnswer } from '@/platform/api/call-error';
import { prepareRequest } from '@/platform/api/request';
import type { Picture, Sending } from '@/platform/pictures/picture';
import { sendPicture } from '@/platform/pictures/send';
import { shrinkPicture } from '@/platform/pictures/shrink';

/** What the device cannot decode, as most browsers cannot a HEIC, is left for the server to judge. */
export const preparePicture = (picture: Picture): Promise<Picture> =>
  shrinkPicture(picture).catch(() => picture);

const fail = (error: CallError): Promise<never> => Promise.reject(error);

/** Rejects with a `CallError`, like any other call. */
export async function uploadPicture(
  picture: Picture,
  options: Pick<Sending, 'onProgress' | 'signal'> = {},
): Promise<Photo> {
  if ((picture.blob?.size ?? 0) > MAX_PICTURE_BYTES) return fail({ code: 'picture_too_large' });

  const { url, headers } = prepareRequest(photosEndpoints.uploadPhoto);
  const { status, body } = await sendPicture(picture, { url, headers, ...options }).catch(() =>
    fail({ code: 'offline' }),
  );
  if (status !== 200) return fail(errorOfAnswer(status, body));

  const read = v.safeParse(v.pipe(v.string(), v.parseJson(), Photo), body);
  return read.success ? read.output : fail({ code: 'unreadable_answer' });
}
