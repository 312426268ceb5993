import type { ReactNode } from 'react';

import { useBreakpoint, useColumnWidth } from './breakpoints';
import { Loading, Skeleton, SkeletonRows } from './skeleton';
import { Stack } from './stack';
import { space } from './tokens';

/**
 * A skeleton for a screen whose script has yet to arrive. Expo Router draws nothing meanwhile, and
 * takes no fallback for a lazy route, so a rule in `Root` hides this one once it has a sibling.
 */
export function ScreenGround({ children }: { children: ReactNode }): ReactNode {
  const { gutter } = useBreakpoint();
  const maxWidth = useColumnWidth('wide');
  return (
    <Stack grow>
      <div data-until-covered style={{ width: '100%', maxWidth, alignSelf: 'center' }}>
        <Loading>
          <Stack gap="lg" style={{ paddingTop: space.xl, paddingHorizontal: gutter }}>
            <Skeleton width="40%" height={space.xxl} />
            <SkeletonRows />
          </Stack>
        </Loading>
      </div>
      {children}
    </Stack>
  );
}
