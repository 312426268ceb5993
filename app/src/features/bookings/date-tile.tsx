import { isOpen } from '@tresse/contract/bookings/lifecycle';
import type { Booking } from '@tresse/contract/bookings/schemas';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useFormat } from '@/platform/i18n/use-format';
import { useBreakpoint } from '@/ui/breakpoints';
import { Text } from '@/ui/text';
import { makeStyles } from '@/ui/theme';
import { radius, space, TARGET } from '@/ui/tokens';

/**
 * A leaf of a tear-off calendar. The date is also written beside it, so screen readers skip it and
 * large text takes its room. A large one is coloured until the booking is closed.
 */
export function DateTile({ booking, large }: { booking: Booking; large?: boolean }): ReactNode {
  const styles = useStyles();
  const format = useFormat();
  const coloured = large && isOpen(booking);
  if (useBreakpoint().cramped) return null;
  return (
    <View aria-hidden style={[styles.tile, large && styles.large, coloured && styles.coloured]}>
      <Text strong variant={large ? 'figure' : 'body'} color={coloured ? 'onAccent' : 'ink'}>
        {Number(format.localDate(booking.startAt).slice(-2))}
      </Text>
      <Text variant={large ? 'small' : 'caption'} strong color={coloured ? 'onAccent' : 'inkMuted'}>
        {format.day(booking.startAt, 'monthShort')}
      </Text>
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  tile: {
    alignSelf: 'flex-start',
    alignItems: 'center',
    minWidth: TARGET + space.xs,
    paddingHorizontal: space.sm,
    paddingVertical: space.sm,
    borderRadius: radius.control,
    backgroundColor: colors.sunken,
  },
  large: { minWidth: TARGET + space.xl, paddingVertical: space.md },
  coloured: { backgroundColor: colors.accent },
}));
