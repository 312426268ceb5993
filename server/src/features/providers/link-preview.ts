import { photoPath } from '@tresse/contract/photos/sizes';

import type { Services } from '../../platform/scope';
import type { LinkPreview } from '../../platform/web/link-preview';
import { readProfile } from './public-profile';

/** Read as a stranger, whoever asks: messaging apps keep what they are shown. */
export async function previewOfLink({ db, config }: Services, id: string): Promise<LinkPreview> {
  const { handle, displayName, town, bio, services, portfolio } = await readProfile(
    { db, caller: null },
    { id: id.toLowerCase() },
  );
  const cover = portfolio[0]?.photo;
  return {
    url: `${config.publicUrl}/stylists/${handle}`,
    heading: displayName,
    title: `${displayName} · ${town} · Tresse`,
    description: bio || services.map(({ name }) => name).join(' · '),
    photo: cover
      ? {
          shown: photoPath(cover.id, 'card'),
          shared: config.publicUrl + photoPath(cover.id, 'large'),
        }
      : null,
  };
}
