import type { Person } from '@tresse/contract/accounts/schemas';
import type { ReactNode } from 'react';

import { Avatar } from '@/ui/avatar';
import { useBreakpoint } from '@/ui/breakpoints';
import { Row, Stack } from '@/ui/stack';
import { Text } from '@/ui/text';

interface PortraitProps {
  name: string;
  photo: Person['photo'];
  facts: string;
}

export function Portrait({ name, photo, facts }: PortraitProps): ReactNode {
  const { medium, cramped } = useBreakpoint();
  return (
    <Row gap="lg" wrap={cramped}>
      <Avatar name={name} photo={photo} size="lg" />
      <Stack grow={!cramped} style={{ flexShrink: 1 }}>
        <Text variant={medium ? 'title' : 'heading'} level={2}>
          {name}
        </Text>
        <Text variant="small" muted selectable>
          {facts}
        </Text>
      </Stack>
    </Row>
  );
}
