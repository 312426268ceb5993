import type { Person } from '@tresse/contract/accounts/schemas';
import type { ReactNode } from 'react';

import { Avatar } from '@/ui/avatar';
import { Row, Stack } from '@/ui/stack';
import { Text } from '@/ui/text';

interface PortraitProps {
  name: string;
  photo: Person['photo'];
  facts: string;
}

export function Portrait({ name, photo, facts }: PortraitProps): ReactNode {
  return (
    <Row gap="lg">
      <Avatar name={name} photo={photo} size="lg" />
      <Stack grow>
        <Text variant="title" level={2}>
          {name}
        </Text>
        <Text variant="small" muted selectable>
          {facts}
        </Text>
      </Stack>
    </Row>
  );
}
