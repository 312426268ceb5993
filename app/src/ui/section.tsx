import type { ReactNode } from 'react';

import { Row, Stack } from './stack';
import { Text } from './text';
import { space } from './tokens';

interface SectionProps {
  title: string;
  hint?: string;
  /** A quiet compact Button or an IconButton. */
  action?: ReactNode;
  children: ReactNode;
}

export function Section({ title, hint, action, children }: SectionProps): ReactNode {
  return (
    <Stack gap="md">
      <Stack gap="xxs">
        <Row wrap justify="space-between" style={{ columnGap: space.sm }}>
          <Text variant="heading" level={2}>
            {title}
          </Text>
          {action}
        </Row>
        {hint ? (
          <Text variant="small" muted>
            {hint}
          </Text>
        ) : null}
      </Stack>
      {children}
    </Stack>
  );
}
