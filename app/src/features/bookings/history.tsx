import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import type { EventKind, Side } from '@tresse/contract/bookings/lifecycle';
import type { BookingDetail } from '@tresse/contract/bookings/schemas';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useFormat } from '@/platform/i18n/use-format';
import { joined } from '@/ui/joined';
import { Section } from '@/ui/section';
import { Row, Stack } from '@/ui/stack';
import { Text, typeStyles } from '@/ui/text';
import { useTextScale } from '@/ui/text-scale';
import { makeStyles } from '@/ui/theme';
import { radius, space } from '@/ui/tokens';

const EVENTS: Record<EventKind, MessageDescriptor> = {
  requested: msg`Request sent`,
  instant: msg`Booked and confirmed instantly`,
  entered: msg`Added to the calendar`,
  accepted: msg`Request accepted`,
  declined: msg`Request declined`,
  withdrawn: msg`Request withdrawn`,
  expired: msg`Request expired`,
  attendance_confirmed: msg`Attendance confirmed`,
  move_proposed: msg`New time suggested`,
  move_declined: msg`New time declined`,
  move_withdrawn: msg`Suggestion withdrawn`,
  move_dropped: msg`Suggested time no longer possible`,
  moved: msg`Appointment moved`,
  amended: msg`Details changed`,
  ended_early: msg`Closed before its booked end`,
  cancelled: msg`Appointment cancelled`,
  completed: msg`Visit completed`,
  amount_corrected: msg`Amount corrected`,
  no_show: msg`Marked as a no-show`,
  no_show_retracted: msg`No-show withdrawn`,
  disputed: msg`No-show disputed`,
  dispute_upheld: msg`Counted as attended`,
  no_show_lifted: msg`Counted as cancelled by the stylist`,
  dispute_dismissed: msg`No-show kept`,
};

interface HistoryProps extends Pick<BookingDetail, 'history' | 'currency'> {
  /** What to call each side. */
  names: Record<Side, string>;
  reminders?: BookingDetail['reminders'];
}

/** Who did what and when, then the reminders still to come. */
export function History({ history, currency, names, reminders = [] }: HistoryProps): ReactNode {
  const { t } = useLingui();
  const format = useFormat();
  const styles = useStyles();
  const aboveDot = (typeStyles.small.lineHeight * useTextScale() - space.md) / 2;
  const actors = {
    ...names,
    curator: t`A curator`,
    system: t`Automatic`,
  };
  const entries = [
    ...history.map(({ kind, at, actor, startAt, amountCents }) => ({
      what: joined(
        // A suspension ends a request in one side's place, without judging it.
        actor === 'curator' && (kind === 'declined' || kind === 'withdrawn')
          ? t`Request cancelled`
          : t(EVENTS[kind]),
        startAt && format.dateTime(startAt),
        // A visit that someone else closed only took its booked total.
        actor === 'provider' && amountCents !== null && format.price(amountCents, currency),
      ),
      when: joined(format.dateTime(at), actors[actor]),
      planned: false,
    })),
    ...reminders.map(({ sendAt }) => ({
      what: t`Reminder planned`,
      when: format.dateTime(sendAt),
      planned: true,
    })),
  ];

  return (
    <Section title={t`History`}>
      <View role="list">
        {entries.map(({ what, when, planned }, index) => (
          <Row key={index} role="listitem" gap="md" align="stretch">
            <Stack align="center">
              <View style={[styles.dot, { marginTop: aboveDot }, planned && styles.hollow]} />
              {index < entries.length - 1 && <View style={styles.thread} />}
            </Stack>
            <Stack grow style={styles.entry}>
              <Text variant="small" strong={!planned} muted={planned}>
                {what}
              </Text>
              <Text variant="caption" muted>
                {when}
              </Text>
            </Stack>
          </Row>
        ))}
      </View>
    </Section>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  dot: {
    width: space.md,
    height: space.md,
    marginBottom: space.xs,
    borderWidth: 2,
    borderRadius: radius.full,
    borderColor: colors.lineStrong,
    backgroundColor: colors.lineStrong,
  },
  hollow: { backgroundColor: colors.canvas },
  thread: { flex: 1, width: 2, backgroundColor: colors.line },
  entry: { paddingBottom: space.md },
}));
