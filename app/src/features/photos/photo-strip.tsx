import { useLingui } from '@lingui/react/macro';
import type { Photo as StoredPhoto } from '@tresse/contract/photos/schemas';
import { type ReactNode, useState } from 'react';

import { Photo } from '@/ui/photo';
import { PhotoViewer } from '@/ui/photo-viewer';
import { Row } from '@/ui/stack';
import { Touchable } from '@/ui/touchable';

const THUMBNAIL_WIDTH = 88;

/** The few photos of a review or a booking, each opening full screen. */
export function PhotoStrip({ photos }: { photos: StoredPhoto[] }): ReactNode {
  const { t } = useLingui();
  const [opened, setOpened] = useState<number | null>(null);
  if (photos.length === 0) return null;
  return (
    <Row wrap gap="sm">
      {photos.map((photo, index) => {
        const number = index + 1;
        return (
          <Touchable
            key={photo.id}
            feedback="fade"
            aria-label={t`Enlarge photo ${number}`}
            onPress={() => setOpened(index)}
          >
            <Photo fixed photo={photo} alt="" width={THUMBNAIL_WIDTH} />
          </Touchable>
        );
      })}
      <PhotoViewer
        photos={photos.map((photo) => ({ photo }))}
        index={opened}
        onClose={() => setOpened(null)}
      />
    </Row>
  );
}
