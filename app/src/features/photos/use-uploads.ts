import { useLingui } from '@lingui/react/macro';
import type { Photo } from '@tresse/contract/photos/schemas';
import { useState } from 'react';

import { errorCodeOf } from '@/platform/api/call-error';
import { describeError } from '@/platform/i18n/describe-error';
import { newId } from '@/platform/ids';
import type { Picture } from '@/platform/pictures/picture';

import { preparePicture, uploadPicture } from './upload-picture';

export interface Upload {
  key: string;
  /** Set once it is shrunk. */
  picture?: Picture;
  /** From 0 to 1. */
  progress: number;
  /** Set once the server has it. */
  photo?: Photo;
  error?: unknown;
  cancel: AbortController;
}

export interface Uploads {
  items: Upload[];
  /** How many more may be added. */
  room: number;
  photoIds: string[];
  /** In words, why the first that failed did. */
  failure: string | undefined;
  /** In words, why sending a form now would lose a photo. It suits a Button's `disabled`. */
  unsettled: string | undefined;
  add: (pictures: Picture[]) => void;
  retry: (upload: Upload) => void;
  remove: (upload: Upload) => void;
}

interface Options {
  max: number;
  /** Takes each photo over, which then leaves the list. If it rejects, the photo stays for a retry. */
  onUploaded?: (photo: Photo) => Promise<unknown> | void;
}

/** One at a time, so that photos arrive in the order picked and only one is decoded in memory. */
function singleFile() {
  let last: Promise<unknown> = Promise.resolve();
  return <Result>(task: () => Promise<Result>): Promise<Result> => {
    const result = last.then(task, task);
    last = result;
    return result;
  };
}

/** Shrinks and uploads pictures as soon as they are picked, with progress and retry. */
export function useUploads({ max, onUploaded }: Options): Uploads {
  const { t } = useLingui();
  const [items, setItems] = useState<Upload[]>([]);
  const [inTurnToShrink] = useState(singleFile);
  const [inTurnToSend] = useState(singleFile);
  const room = Math.max(0, max - items.length);

  const change = (key: string, changes: Partial<Upload>) =>
    setItems((all) => all.map((item) => (item.key === key ? { ...item, ...changes } : item)));

  function remove({ key, cancel }: Upload) {
    cancel.abort();
    setItems((all) => all.filter((item) => item.key !== key));
  }

  async function send(upload: Upload, picture: Picture) {
    const { key, cancel } = upload;
    if (cancel.signal.aborted) return;
    try {
      const onProgress = (progress: number) => change(key, { progress });
      const photo =
        upload.photo ?? (await uploadPicture(picture, { onProgress, signal: cancel.signal }));
      change(key, { photo, progress: 1 });
      if (!onUploaded || cancel.signal.aborted) return;
      await onUploaded(photo);
      remove(upload);
    } catch (error) {
      change(key, { error });
    }
  }

  function add(pictures: Picture[]) {
    for (const picked of pictures) {
      const upload: Upload = { key: newId(), progress: 0, cancel: new AbortController() };
      setItems((all) => [...all, upload]);
      void inTurnToShrink(() => preparePicture(picked)).then((picture) => {
        change(upload.key, { picture });
        return inTurnToSend(() => send(upload, picture));
      });
    }
  }

  function retry(upload: Upload) {
    const { key, picture } = upload;
    if (!picture) return;
    change(key, { error: undefined, progress: 0 });
    void inTurnToSend(() => send(upload, picture));
  }

  const failed = items.find(({ error }) => error !== undefined);
  let unsettled: string | undefined;
  if (failed) unsettled = t`A photo wasn’t sent. Remove it to go on without it.`;
  else if (items.some(({ photo }) => !photo)) unsettled = t`Your photos are still uploading.`;

  return {
    items,
    room,
    photoIds: items.flatMap(({ photo }) => photo?.id ?? []),
    failure: failed && describeError(failed.error),
    unsettled,
    add,
    retry,
    remove,
  };
}

/** The same file would only be refused again. */
export const isHopeless = (error: unknown): boolean =>
  ['not_a_picture', 'picture_too_large', 'too_large'].includes(errorCodeOf(error) ?? '');
