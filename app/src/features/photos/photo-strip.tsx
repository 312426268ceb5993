import { useLingui } from '@lingui/react/macro';
import type { Photo as StoredPhoto } from '@tresse/contract/photos/schemas';
import { type ReactNode, useState } from 'react';

import { Photo } from '@/ui/photo';
import { PhotoViewer } from '@/ui/photo-viewer';
import { Row } from '@/ui/stack';
import { Touchable } from '@/ui/touchable';

const THUMBNAIL_WIDTH = 88;

interface PhotoStripProps {
  photos: StoredPhoto[];
  /** Names a lone photo's button, in place of its number. */
  label?: string;
}

/** The few photos of a review or a booking, each opening full screen. */
export function PhotoStrip({ photos, label }: PhotoStripProps): ReactNode {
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
            aria-label={label ?? t`Enlarge photo ${number}`}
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
