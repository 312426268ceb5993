import type { ProviderCard } from '@tresse/contract/discovery/schemas';
import type { ComponentProps, ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

import { useBreakpoint } from '@/ui/breakpoints';
import { columnGap, List } from '@/ui/list';
import { useSize } from '@/ui/size';
import { Skeleton } from '@/ui/skeleton';
import { Row, Stack } from '@/ui/stack';
import { useTextScale } from '@/ui/text-scale';
import { PHOTO_RATIO, space, widths } from '@/ui/tokens';

import { StylistCard } from './stylist-card';

type StylistGridProps = Pick<
  ComponentProps<typeof List<ProviderCard>>,
  'query' | 'failed' | 'empty' | 'header' | 'footer' | 'clearance'
> &
  Pick<ComponentProps<typeof StylistCard>, 'wishes'>;

/** The least room for a card and its gap, at the usual text size. */
const CARD_ROOM = { phone: 160, desk: 220 };
const MOST_COLUMNS = 4;

export function StylistGrid({ wishes, ...props }: StylistGridProps): ReactNode {
  const { medium, gutter } = useBreakpoint();
  const window = useWindowDimensions();
  const [{ width }, onLayout] = useSize({ ...window, width: Math.min(window.width, widths.wide) });
  const textScale = useTextScale();
  const room = width - 2 * gutter;
  const fitting = Math.floor(room / (CARD_ROOM[medium ? 'desk' : 'phone'] * textScale));
  const columns = Math.max(1, Math.min(MOST_COLUMNS, fitting));
  const photoWidth = (room - (columns - 1) * space[columnGap(medium)]) / columns;
  return (
    <Stack grow onLayout={onLayout}>
      <List
        {...props}
        columns={columns}
        gap="xl"
        loading={<CardSkeletons columns={columns} />}
        renderItem={(stylist, index) => (
          <StylistCard
            stylist={stylist}
            wishes={wishes}
            photoWidth={photoWidth}
            priority={index < columns}
          />
        )}
      />
    </Stack>
  );
}

/** One line: more would scroll, with nothing in it for a keyboard to reach. */
function CardSkeletons({ columns }: { columns: number }) {
  const { medium } = useBreakpoint();
  return (
    <Row gap={columnGap(medium)}>
      {Array.from({ length: columns }, (_, column) => (
        <Stack key={column} grow gap="md">
          <Skeleton ratio={PHOTO_RATIO} />
          <Skeleton width="60%" />
          <Skeleton width="85%" height={space.md} />
          <Skeleton width="40%" height={space.md} />
        </Stack>
      ))}
    </Row>
  );
}
