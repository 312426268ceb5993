import { useLingui } from '@lingui/react/macro';
import type { Photo } from '@tresse/contract/photos/schemas';
import type { ReactNode } from 'react';

import { PhotoStrip } from '@/features/photos/photo-strip';
import { Row, Stack } from '@/ui/stack';
import { Text } from '@/ui/text';

/** The portfolio photo behind "Book this look", as both sides see it. */
export function ChosenLook({ photo }: { photo: Photo }): ReactNode {
  const { t } = useLingui();
  return (
    <Row gap="md">
      <PhotoStrip photos={[photo]} label={t`Enlarge the chosen look`} />
      <Stack grow>
        <Text strong>{t`The chosen look`}</Text>
        <Text variant="small" muted>{t`This portfolio photo goes with the booking.`}</Text>
      </Stack>
    </Row>
  );
}
