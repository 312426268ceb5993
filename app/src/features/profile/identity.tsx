import { useLingui } from '@lingui/react/macro';
import type { ProviderProfile } from '@tresse/contract/providers/schemas';
import { type ReactNode, useState } from 'react';

import { useSkillNames } from '@/features/providers/skills';
import { Badge } from '@/ui/badge';
import { useBreakpoint } from '@/ui/breakpoints';
import { Button } from '@/ui/button';
import { Portrait } from '@/ui/portrait';
import { Row, Stack } from '@/ui/stack';
import { Rating } from '@/ui/stars';
import { Text } from '@/ui/text';
import { space } from '@/ui/tokens';

/** In characters. */
const LONG_BIO = 320;
const BIO_LINES = 5;

export function Identity({ stylist }: { stylist: ProviderProfile }): ReactNode {
  return (
    <Portrait level={1} name={stylist.displayName} photo={stylist.photo}>
      <Row wrap style={{ columnGap: space.md }}>
        <Rating average={stylist.ratingAvg} count={stylist.ratingCount} />
        <Text variant="small" muted>
          {stylist.town}
        </Text>
      </Row>
    </Portrait>
  );
}

export function Bio({ stylist }: { stylist: ProviderProfile }): ReactNode {
  const { t } = useLingui();
  const { medium } = useBreakpoint();
  const skillNames = useSkillNames();
  const [unfolded, setUnfolded] = useState(false);
  // On a phone, a long one would push the services out of sight.
  const folded = !medium && !unfolded && stylist.bio.length > LONG_BIO;
  return (
    <Stack gap="md">
      {stylist.bio ? (
        <Text numberOfLines={folded ? BIO_LINES : undefined}>{stylist.bio}</Text>
      ) : null}
      {folded && (
        <Button
          compact
          variant="quiet"
          label={t`Read more`}
          style={{ alignSelf: 'flex-start', margin: -space.md }}
          onPress={() => setUnfolded(true)}
        />
      )}
      <Row wrap gap="sm">
        {stylist.skills.map((skill) => (
          <Badge key={skill} label={skillNames[skill]} />
        ))}
      </Row>
    </Stack>
  );
}
