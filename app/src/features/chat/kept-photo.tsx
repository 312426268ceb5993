import { useLingui } from '@lingui/react/macro';
import { type ComponentProps, type ReactNode, useEffect, useState } from 'react';

import { keptPicture } from '@/platform/pictures/keep';
import type { Picture } from '@/platform/pictures/picture';
import { Photo } from '@/ui/photo';

type KeptPhotoProps = { id: string } & Omit<ComponentProps<typeof Photo>, 'photo' | 'alt'>;

/** The picture of a draft or of a message that is not delivered yet. */
export function KeptPhoto({ id, ...look }: KeptPhotoProps): ReactNode {
  const { t } = useLingui();
  const [picture, setPicture] = useState<Picture>();
  useEffect(() => {
    keptPicture(id).then(setPicture, console.warn);
  }, [id]);
  return <Photo {...look} photo={picture && { uri: picture.uri }} alt={t`Photo`} />;
}
