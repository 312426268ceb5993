import { useLingui } from '@lingui/react/macro';
import type { Photo as StoredPhoto } from '@tresse/contract/photos/schemas';
import { type ReactNode, useState } from 'react';

import { Grid } from '@/ui/panes';
import { Photo } from '@/ui/photo';
import { PhotoViewer } from '@/ui/photo-viewer';
import { Stack } from '@/ui/stack';
import { Text } from '@/ui/text';
import { useTextScale } from '@/ui/text-scale';
import { Touchable } from '@/ui/touchable';

const FRAME_WIDTH = 140;

export function ContactSheet({
  items,
}: {
  items: { photo: StoredPhoto; caption?: string }[];
}): ReactNode {
  const { t } = useLingui();
  const textScale = useTextScale();
  const [opened, setOpened] = useState<number | null>(null);
  const width = FRAME_WIDTH * (items.length === 1 ? 1.5 : textScale);
  if (items.length === 0) return null;
  return (
    <Stack>
      <Grid minWidth={width}>
        {items.map(({ photo, caption }, index) => {
          const number = index + 1;
          return (
            <Stack key={photo.id} gap="xs">
              <Touchable
                feedback="fade"
                aria-label={t`Enlarge photo ${number}`}
                onPress={() => setOpened(index)}
              >
                <Photo photo={photo} alt="" width={width * 1.5} />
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
