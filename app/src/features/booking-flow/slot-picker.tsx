import { useLingui } from '@lingui/react/macro';
import type { Slots } from '@tresse/contract/availability/schemas';
import { MINUTE } from '@tresse/contract/durations';
import { clocksAgree, zoneName } from '@tresse/contract/time/zones';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import Globe from 'lucide-react-native/icons/globe';
import { type ReactNode, useMemo, useState } from 'react';

import { useFormat } from '@/platform/i18n/use-format';
import { Button, type ButtonProps } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import { Notice } from '@/ui/notice';
import { Grid } from '@/ui/panes';
import { Stack } from '@/ui/stack';
import { Text } from '@/ui/text';
import { useTextScale } from '@/ui/text-scale';
import { makeStyles } from '@/ui/theme';
import { radius, space, TARGET } from '@/ui/tokens';
import { Touchable } from '@/ui/touchable';

import { DayStrip } from './day-strip';
import { daysIn, isFree, isOpen } from './days';

const TIME_WIDTH = 80;

interface TimeChoice {
  value?: string | null;
  onChange: (startAt: string) => void;
  /** With it, each start also says when the visit would end. */
  durationMin?: number;
}

interface SlotPickerProps extends TimeChoice {
  slots: Slots;
  /** The day to open on, if it is free or full. Otherwise the next free one. */
  firstDate?: string;
  onDateChange?: (date: string) => void;
  /** Drawn under a day that only bookings keep from having a start. */
  renderFullDay?: (date: string) => ReactNode;
  /** Why no day has a start, where more can be said than that the stylist has no room. */
  noRoom?: string;
  /** The way on when no day has a start. */
  otherwise?: ButtonProps;
}

/** A strip of days and the chosen day's free times, on the device's clock. */
export function SlotPicker({
  slots,
  firstDate,
  onDateChange,
  renderFullDay,
  noRoom,
  otherwise,
  ...choice
}: SlotPickerProps): ReactNode {
  const { t } = useLingui();
  const format = useFormat();
  const days = useMemo(() => daysIn(format.zone, slots), [format.zone, slots]);
  const [picked, setPicked] = useState<string>();
  const wanted = picked ?? firstDate ?? (choice.value ? format.localDate(choice.value) : '');
  const nextFree = (from: string) => days.find((day) => day.date > from && isFree(day));
  const day =
    days.find((other) => other.date === wanted && isOpen(other)) ??
    nextFree(wanted) ??
    days.find(isFree) ??
    days.find(isOpen);
  if (!day) {
    return (
      <EmptyState
        icon={CalendarX}
        title={t`Nothing available in the next 60 days`}
        message={noRoom ?? t`The stylist has no room for this appointment at the moment.`}
        action={otherwise}
      />
    );
  }

  function pickDay(date: string) {
    setPicked(date);
    onDateChange?.(date);
  }

  const [start] = day.starts;
  const zone = zoneName(slots.timezone);
  const other = nextFree(day.date) ?? days.findLast(isFree);
  const name = format.date(day.date, 'long');
  const gone =
    !picked && !choice.value && firstDate && firstDate !== day.date
      ? format.date(firstDate, 'long')
      : null;
  const otherName = other && format.date(other.date);
  return (
    <Stack gap="xl">
      <DayStrip days={days} value={day.date} onChange={pickDay} />
      {gone && <Notice message={t`No time is free on ${gone}. Here is ${name}.`} />}
      {start && !clocksAgree(start, format.zone, slots.timezone) && (
        <Notice
          icon={Globe}
          message={t`Times are in your time zone. The stylist is on ${zone} time.`}
        />
      )}
      {start ? (
        <Times starts={day.starts} {...choice} />
      ) : (
        <Text variant="heading" level={2} align="center">{t`Fully booked on ${name}`}</Text>
      )}
      {day.full && renderFullDay?.(day.date)}
      {!start && other && (
        <Button
          variant="quiet"
          label={t`See the times on ${otherName}`}
          onPress={() => pickDay(other.date)}
        />
      )}
    </Stack>
  );
}

function Times({ starts, ...choice }: TimeChoice & { starts: string[] }) {
  const { t } = useLingui();
  const format = useFormat();
  const textScale = useTextScale();
  const parts = [
    [t`Night`, '00:00', '05:00'],
    [t`Morning`, '05:00', '12:00'],
    [t`Afternoon`, '12:00', '18:00'],
    [t`Evening`, '18:00', '24:00'],
  ] as const;
  const times = starts.map((startAt) => ({ startAt, time: format.time(startAt) }));

  return parts.map(([title, from, until]) => {
    const inPart = times.filter(({ time }) => from <= time && time < until);
    if (inPart.length === 0) return null;
    return (
      <Stack key={from} gap="sm">
        <Text variant="name" level={2}>
          {title}
        </Text>
        <Grid minWidth={TIME_WIDTH * textScale} gap="sm">
          {inPart.map((start) => (
            <Time key={start.startAt} {...start} {...choice} />
          ))}
        </Grid>
      </Stack>
    );
  });
}

function Time(props: TimeChoice & { startAt: string; time: string }) {
  const { startAt, time, value, onChange, durationMin } = props;
  const { t } = useLingui();
  const styles = useStyles();
  const format = useFormat();
  const chosen = startAt === value;
  const end = durationMin && format.time(Date.parse(startAt) + durationMin * MINUTE);
  const until = end ? t`until ${end}` : undefined;
  const name = until ? `${time}, ${until}` : time;
  return (
    <Touchable
      aria-label={chosen ? t`${name}, selected` : name}
      feedback={chosen ? 'fade' : 'tint'}
      onPress={() => onChange(startAt)}
      style={[styles.time, chosen && styles.chosen]}
    >
      <Text strong color={chosen ? 'onAccent' : 'accent'}>
        {time}
      </Text>
      {until && (
        <Text variant="caption" color={chosen ? 'onAccent' : 'inkMuted'}>
          {until}
        </Text>
      )}
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  time: {
    minHeight: TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    padding: space.xs,
    borderWidth: 1,
    borderColor: colors.line,
    borderRadius: radius.control,
    backgroundColor: colors.surface,
  },
  chosen: { borderColor: colors.accent, backgroundColor: colors.accent },
}));
