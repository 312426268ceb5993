import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useFormat } from '@/platform/i18n/use-format';
import { useBreakpoint } from '@/ui/breakpoints';
import { Text } from '@/ui/text';
import { makeStyles } from '@/ui/theme';
import { radius, space, TARGET } from '@/ui/tokens';

/**
 * A leaf of a tear-off calendar. The date is also written beside it, so screen readers skip it and
 * large text takes its room.
 */
export function DateTile({ at, large }: { at: string; large?: boolean }): ReactNode {
  const styles = useStyles();
  const format = useFormat();
  if (useBreakpoint().cramped) return null;
  return (
    <View aria-hidden style={[styles.tile, large && styles.large]}>
      <Text strong variant={large ? 'figure' : 'body'} color={large ? 'onAccent' : 'ink'}>
        {Number(format.localDate(at).slice(-2))}
      </Text>
      <Text variant={large ? 'small' : 'caption'} strong color={large ? 'onAccent' : 'inkMuted'}>
        {format.day(at, 'monthShort')}
      </Text>
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  tile: {
    alignSelf: 'flex-start',
    alignItems: 'center',
    minWidth: TARGET + space.xs,
    paddingHorizontal: space.xs,
    paddingVertical: space.sm,
    borderRadius: radius.control,
    backgroundColor: colors.sunken,
  },
  large: {
    minWidth: TARGET + space.xl,
    paddingVertical: space.md,
    backgroundColor: colors.accent,
  },
}));
