import type { ReactNode } from 'react';

import { useBreakpoint } from '@/ui/breakpoints';
import { Stack } from '@/ui/stack';
import { Text } from '@/ui/text';
import { space } from '@/ui/tokens';

interface BillLineProps {
  label: string;
  /** Beneath the label, such as the service's size and length. */
  detail?: string | null;
  amount?: string;
  strong?: boolean;
  /** For a narrow card. */
  small?: boolean;
}

export function BillLine({ label, detail, amount, strong, small }: BillLineProps): ReactNode {
  const { cramped } = useBreakpoint();
  const look = { strong, variant: small ? 'small' : 'body' } as const;
  return (
    <Stack style={!cramped && { flexDirection: 'row', gap: space.lg }}>
      <Stack grow={!cramped}>
        <Text {...look}>{label}</Text>
        {detail ? (
          <Text variant={small ? 'caption' : 'small'} muted>
            {detail}
          </Text>
        ) : null}
      </Stack>
      {amount ? (
        <Text {...look} align={cramped ? 'left' : 'right'}>
          {amount}
        </Text>
      ) : null}
    </Stack>
  );
}
