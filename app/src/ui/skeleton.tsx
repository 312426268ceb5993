import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { type DimensionValue, View } from 'react-native';

import { Row, Stack } from './stack';
import { useTheme } from './theme';
import { radius, space, TARGET } from './tokens';

interface SkeletonProps {
  width?: DimensionValue;
  height?: number;
  /** Width over height, instead of a height. */
  ratio?: number;
  shape?: keyof typeof radius;
}

/** Holds the place of something that is loading. By default, a line of text. */
export function Skeleton({
  width = '100%',
  height = space.lg,
  ratio,
  shape = 'photo',
}: SkeletonProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View
      style={[
        { width, borderRadius: radius[shape], backgroundColor: colors.sunken },
        ratio ? { aspectRatio: ratio } : { height },
      ]}
    />
  );
}

export function SkeletonRows({
  count = 4,
  avatar,
}: {
  count?: number;
  avatar?: boolean;
}): ReactNode {
  return Array.from({ length: count }, (_, index) => (
    <Row key={index} gap="md" style={{ paddingVertical: space.lg }}>
      {avatar && <Skeleton width={TARGET} height={TARGET} shape="full" />}
      <Stack grow gap="sm">
        <Skeleton width="55%" />
        <Skeleton width="80%" height={space.md} />
      </Stack>
    </Row>
  ));
}

/** Tells screen readers that its skeletons mean "loading". */
export function Loading({ children }: { children: ReactNode }): ReactNode {
  const { t } = useLingui();
  return (
    <View accessible role="progressbar" aria-label={t`Loading`}>
      {children}
    </View>
  );
}
