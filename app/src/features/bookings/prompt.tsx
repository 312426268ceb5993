import type { ReactNode } from 'react';

import { Card } from '@/ui/card';
import { Stack } from '@/ui/stack';
import { Text } from '@/ui/text';

interface PromptProps {
  title: string;
  /** What the answer turns on, such as a time. */
  subject?: string;
  message: string;
  children: ReactNode;
}

/** A question about a booking, above the buttons that answer it. */
export function Prompt({ title, subject, message, children }: PromptProps): ReactNode {
  return (
    <Card>
      <Stack gap="xxs">
        <Text variant="heading" level={2}>
          {title}
        </Text>
        {subject && <Text strong>{subject}</Text>}
        <Text variant="small" muted>
          {message}
        </Text>
      </Stack>
      {children}
    </Card>
  );
}
