import { useLingui } from '@lingui/react/macro';
import type { Photo as StoredPhoto } from '@tresse/contract/photos/schemas';
import { type ReactNode, useState } from 'react';

import { Grid } from '@/ui/panes';
import { Photo } from '@/ui/photo';
import { PhotoViewer } from '@/ui/photo-viewer';
import { Stack } from '@/ui/stack';
import { Text } from '@/ui/text';
import { Touchable } from '@/ui/touchable';

const FRAME_WIDTH = 140;

export function ContactSheet({
  items,
}: {
  items: { photo: StoredPhoto; caption?: string }[];
}): ReactNode {
  const { t } = useLingui();
  const [opened, setOpened] = useState<number | null>(null);
  if (items.length === 0) return null;
  return (
    <Stack>
      <Grid minWidth={FRAME_WIDTH}>
        {items.map(({ photo, caption }, index) => {
          const number = index + 1;
          return (
            <Stack key={photo.id} gap="xs">
              <Touchable
                feedback="fade"
                aria-label={t`Enlarge photo ${number}`}
                onPress={() => setOpened(index)}
              >
                <Photo photo={photo} alt="" width={FRAME_WIDTH * 1.5} />
              </Touchable>
              {caption ? (
                <Text variant="caption" muted>
                  {caption}
                </Text>
              ) : null}
            </Stack>
          );
        })}
      </Grid>
      <PhotoViewer photos={items} index={opened} onClose={() => setOpened(null)} />
    </Stack>
  );
}
