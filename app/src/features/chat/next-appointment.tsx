import { useLingui } from '@lingui/react/macro';
import { visitName } from '@tresse/contract/bookings/visit-name';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';

import { StandingBadge } from '@/features/bookings/status-badge';
import { useSuggestion } from '@/features/bookings/use-summary';
import { api, itemsOf } from '@/platform/api/api';
import { useFormat } from '@/platform/i18n/use-format';
import { useBreakpoint } from '@/ui/breakpoints';
import { Icon } from '@/ui/icon';
import { joined } from '@/ui/joined';
import { useIsSqueezed } from '@/ui/keyboard';
import { Stack } from '@/ui/stack';
import { Text } from '@/ui/text';
import { makeStyles } from '@/ui/theme';
import { radius, space, TARGET } from '@/ui/tokens';
import { Touchable } from '@/ui/touchable';

export function NextAppointment({ userId }: { userId: string }): ReactNode {
  const { t } = useLingui();
  const styles = useStyles();
  const { gutter } = useBreakpoint();
  const format = useFormat();
  const upcoming = api.listBookings.useInfiniteQuery({ view: 'upcoming', userId, limit: 1 });
  const [booking] = itemsOf(upcoming.currentData);
  const suggestion = useSuggestion(booking);
  const isSqueezed = useIsSqueezed();
  if (!booking || isSqueezed) return null;
  const awaitsAnswer = booking.status === 'requested' || booking.proposal !== null;
  return (
    <Touchable
      href={`/bookings/${booking.id}`}
      feedback="fade"
      style={[styles.pin, { marginHorizontal: gutter }]}
    >
      <Icon icon={CalendarDays} color="accent" label={t`Next appointment`} />
      <Stack grow>
        <Text variant="small" strong>
          {format.dateTime(booking.startAt)}
        </Text>
        <Text variant="caption" muted numberOfLines={1}>
          {joined(format.price(booking.priceCents, booking.currency), visitName(booking))}
        </Text>
        {suggestion ? (
          <Text variant="caption" strong>
            {suggestion}
          </Text>
        ) : null}
        {awaitsAnswer && (
          <Stack style={styles.standing}>
            <StandingBadge booking={booking} />
          </Stack>
        )}
      </Stack>
      <Icon icon={ChevronRight} color="inkMuted" />
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  pin: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: TARGET,
    marginBottom: space.sm,
    paddingVertical: space.sm,
    paddingHorizontal: space.md,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.surface,
  },
  standing: { paddingTop: space.xs },
}));
