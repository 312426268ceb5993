import type { ProviderProfile } from '@tresse/contract/providers/schemas';
import type { ReactNode } from 'react';

import { useSkillNames } from '@/features/providers/skills';
import { Avatar } from '@/ui/avatar';
import { Badge } from '@/ui/badge';
import { useBreakpoint } from '@/ui/breakpoints';
import { Row, Stack } from '@/ui/stack';
import { Rating } from '@/ui/stars';
import { Text } from '@/ui/text';
import { space } from '@/ui/tokens';

export function Identity({ stylist }: { stylist: ProviderProfile }): ReactNode {
  const { medium } = useBreakpoint();
  return (
    <Row gap="lg">
      <Avatar name={stylist.displayName} photo={stylist.photo} size="lg" />
      <Stack grow>
        <Text level={1} variant={medium ? 'display' : 'title'}>
          {stylist.displayName}
        </Text>
        <Row wrap style={{ columnGap: space.md }}>
          <Rating average={stylist.ratingAvg} count={stylist.ratingCount} />
          <Text variant="small" muted>
            {stylist.town}
          </Text>
        </Row>
      </Stack>
    </Row>
  );
}

export function Bio({ stylist }: { stylist: ProviderProfile }): ReactNode {
  const skillNames = useSkillNames();
  return (
    <Stack gap="md">
      {stylist.bio ? <Text>{stylist.bio}</Text> : null}
      <Row wrap gap="sm">
        {stylist.skills.map((skill) => (
          <Badge key={skill} label={skillNames[skill]} />
        ))}
      </Row>
    </Stack>
  );
}
