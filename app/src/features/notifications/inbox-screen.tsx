import { useLingui } from '@lingui/react/macro';
import type { NotificationKind } from '@tresse/contract/notifications/kinds';
import type { Notification } from '@tresse/contract/notifications/schemas';
import { clocksAgree, zoneName } from '@tresse/contract/time/zones';
import { type Href, useIsFocused } from 'expo-router';
import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Bell from 'lucide-react-native/icons/bell';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Star from 'lucide-react-native/icons/star';
import { type ReactNode, useEffect, useState } from 'react';
import { View } from 'react-native';

import { api, itemsOf } from '@/platform/api/api';
import { useInForeground } from '@/platform/connection/use-in-foreground';
import { useOnline } from '@/platform/connection/use-online';
import { useFormat } from '@/platform/i18n/use-format';
import { useBreakpoint } from '@/ui/breakpoints';
import { EmptyState } from '@/ui/empty-state';
import { type Glyph, Icon } from '@/ui/icon';
import { List } from '@/ui/list';
import { ListRow } from '@/ui/list-row';
import { Screen } from '@/ui/screen';
import { SkeletonRows } from '@/ui/skeleton';
import { Row } from '@/ui/stack';
import { Text } from '@/ui/text';
import { makeStyles, useTheme } from '@/ui/theme';
import { radius, space, type Tone, tones } from '@/ui/tokens';

import { PushOffer } from './push-offer';
import { useRecency } from './use-recency';

const LOOKS: Record<NotificationKind, [Glyph, Tone]> = {
  booking_requested: [CalendarPlus, 'accent'],
  booking_confirmed: [CalendarCheck, 'positive'],
  booking_instant: [CalendarCheck, 'positive'],
  booking_entered: [CalendarCheck, 'positive'],
  booking_amended: [CalendarCheck, 'neutral'],
  booking_declined: [CalendarX, 'neutral'],
  booking_cancelled: [CalendarX, 'danger'],
  booking_completed: [Star, 'caution'],
  booking_no_show: [CircleAlert, 'danger'],
  booking_resumed: [CalendarCheck, 'positive'],
  booking_moved: [CalendarClock, 'positive'],
  move_proposed: [CalendarClock, 'caution'],
  move_declined: [CalendarClock, 'neutral'],
  move_withdrawn: [CalendarClock, 'neutral'],
  move_dropped: [CalendarClock, 'caution'],
  move_unanswered: [CalendarClock, 'caution'],
  attendance_confirmed: [CalendarCheck, 'positive'],
  reminder_h24: [AlarmClock, 'accent'],
  reminder_h2: [AlarmClock, 'accent'],
  no_show_disputed: [CircleAlert, 'caution'],
  counted_as_attended: [BadgeCheck, 'positive'],
  dispute_dismissed: [CircleAlert, 'neutral'],
  no_show_lifted: [CircleAlert, 'neutral'],
  review_received: [Star, 'caution'],
  review_replied: [MessageCircle, 'accent'],
  application_approved: [BadgeCheck, 'positive'],
  application_rejected: [CircleAlert, 'caution'],
  account_suspended: [CircleAlert, 'danger'],
  account_reinstated: [BadgeCheck, 'positive'],
  slot_freed: [CalendarPlus, 'positive'],
  style_due: [CalendarPlus, 'accent'],
  message_received: [MessageCircle, 'accent'],
};

export function InboxScreen(): ReactNode {
  const { t } = useLingui();
  const inbox = api.listNotifications.useInfiniteQuery({});
  const wasUnread = useReadOnSight(itemsOf(inbox.currentData));
  return (
    <Screen title={t`Notifications`} back="/" scroll={false}>
      <List
        query={inbox}
        loading={<SkeletonRows avatar />}
        failed={t`Could not load your notifications`}
        header={<PushOffer about="inbox" />}
        empty={
          <EmptyState
            icon={Bell}
            title={t`Nothing new yet`}
            message={t`Appointment updates, reminders and reviews will appear here.`}
          />
        }
        renderItem={(item) => <InboxRow notification={item} isNew={wasUnread.includes(item.id)} />}
      />
    </Screen>
  );
}

/** Opening the inbox reads it. Returns what was unread, which stays marked for this visit. */
function useReadOnSight(notifications: Notification[]): number[] {
  const [readNotifications] = api.readNotifications.useMutation();
  const [wasUnread, setWasUnread] = useState<number[]>([]);
  const unread = notifications.filter(({ read }) => !read).map(({ id }) => id);
  const unnoted = unread.filter((id) => !wasUnread.includes(id));
  if (unnoted.length > 0) setWasUnread([...wasUnread, ...unnoted]);

  const online = useOnline();
  const inForeground = useInForeground();
  const isFocused = useIsFocused();
  const to = online && inForeground && isFocused ? notifications[0]?.id : undefined;
  useEffect(() => {
    if (to) void readNotifications({ to });
  }, [readNotifications, to]);
  return wasUnread;
}

function InboxRow({ notification, isNew }: { notification: Notification; isNew: boolean }) {
  const { t } = useLingui();
  const styles = useStyles();
  const { colors } = useTheme();
  const recency = useRecency();
  const { kind, title, body, timezone, path, createdAt } = notification;
  const format = useFormat();
  const zone = timezone && !clocksAgree(createdAt, format.zone, timezone) && zoneName(timezone);
  const [icon, tone] = LOOKS[kind];
  const { cramped } = useBreakpoint();
  return (
    <ListRow
      href={path as Href}
      chevron={false}
      title={title}
      subtitle={body}
      strong={isNew}
      leading={
        !cramped && (
          <View style={[styles.disc, { backgroundColor: colors[tones[tone].ground] }]}>
            <Icon icon={icon} color={tones[tone].text} />
          </View>
        )
      }
    >
      {zone ? <Text variant="small" muted>{t`In ${zone} time`}</Text> : null}
      <Row gap="sm">
        {isNew && <View accessible role="img" aria-label={t`Unread`} style={styles.dot} />}
        <Text variant="caption" color={isNew ? 'accent' : 'inkMuted'}>
          {recency(createdAt)}
        </Text>
      </Row>
    </ListRow>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  disc: { alignSelf: 'flex-start', padding: space.md, borderRadius: radius.full },
  dot: {
    width: space.sm,
    height: space.sm,
    borderRadius: radius.full,
    backgroundColor: colors.accent,
  },
}));
