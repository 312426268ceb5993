import { useLingui } from '@lingui/react/macro';
import { minuteOfWallTime } from '@tresse/contract/time/dates';
import { wallTimeOfMinute } from '@tresse/contract/time/dates';
import { memo, type ReactNode, useEffect, useRef } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import type { Format } from '@/platform/i18n/use-format';
import { useSize } from '@/ui/size';
import { Row } from '@/ui/stack';
import { Text } from '@/ui/text';
import { useTextScale } from '@/ui/text-scale';
import { makeStyles } from '@/ui/theme';
import { space } from '@/ui/tokens';

import { DayColumn, type Presses } from './day-column';
import { DAY_MINUTES, type DayPlan, firstBusyMinute, rulerOf } from './day-plan';
import type { Room } from './visit-block';

/** The width of the hours' labels, which the days' headings leave free too. */
export const GUTTER = 44;

/** Low enough for a day of long styles to fit, and high enough for half an hour to be pressed. */
const HOUR_HEIGHTS: Record<Room, number> = { ample: 54, column: 50, sliver: 50 };
/** With a visit of a quarter of an hour in view, so that its line can be read. */
const TALL_HOUR = 96;
const HOURS = Array.from({ length: 23 }, (_, index) => (index + 1) * 60);
const LEAST_COLUMN = 84;

interface TimeGridProps extends Presses {
  days: DayPlan[];
  format: Format;
  now: number;
  /** The time to open on. By default, the first that is worked. */
  time: string | undefined;
}

export function TimeGrid({ days, format, now, time, ...presses }: TimeGridProps): ReactNode {
  const { t } = useLingui();
  const styles = useStyles();
  const textScale = Math.max(1, useTextScale());
  const [{ width }, onLayout] = useSize(useWindowDimensions());
  const scroller = useRef<ScrollView>(null);

  const isNarrow = (width - GUTTER) / days.length < LEAST_COLUMN;
  const room: Room = days.length === 1 ? 'ample' : isNarrow ? 'sliver' : 'column';
  const hasBriefVisit = days.some(({ visits }) =>
    visits.some(({ booking }) => booking.durationMin < 30),
  );
  const minuteHeight = ((hasBriefVisit ? TALL_HOUR : HOUR_HEIGHTS[room]) * textScale) / 60;
  const today = format.localDate(now);
  const topMinute = Math.max(0, (time ? minuteOfWallTime(time) : firstBusyMinute(days)) - 30);

  const scrollToWork = () => {
    // An hour's label stands half above its line.
    const y = Math.max(0, topMinute * minuteHeight - space.sm);
    scroller.current?.scrollTo({ y, animated: false });
  };
  useEffect(scrollToWork, [topMinute, minuteHeight]);

  return (
    <ScrollView
      ref={scroller}
      role="group"
      aria-label={t`Hours of the day`}
      tabIndex={0}
      showsVerticalScrollIndicator={false}
      style={styles.scroller}
      onLayout={onLayout}
      onContentSizeChange={scrollToWork}
    >
      <View style={{ height: DAY_MINUTES * minuteHeight }}>
        <Row align="stretch" style={[styles.days, styles.closed]}>
          {days.map(({ open }, index) => (
            <View key={index} style={styles.ground}>
              {open.map(({ from, until }) => (
                <View
                  key={from}
                  style={[
                    styles.open,
                    { top: from * minuteHeight, height: (until - from) * minuteHeight },
                  ]}
                />
              ))}
            </View>
          ))}
        </Row>
        <HourLines minuteHeight={minuteHeight} />
        <Row align="stretch" style={styles.days}>
          {days.map((day, index) => (
            <DayColumn
              key={index}
              {...{ day, minuteHeight, topMinute, room, format }}
              {...presses}
              nowMinute={day.date === today ? rulerOf(today, format.zone).minuteOf(now) : undefined}
            />
          ))}
        </Row>
      </View>
    </ScrollView>
  );
}

const HourLines = memo(function HourLines({ minuteHeight }: { minuteHeight: number }) {
  const styles = useStyles();
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      {HOURS.map((minute) => (
        <View key={minute} style={[styles.line, { top: minute * minuteHeight }]}>
          <Text variant="caption" muted maxFontSizeMultiplier={1.15} style={styles.hour}>
            {wallTimeOfMinute(minute)}
          </Text>
        </View>
      ))}
    </View>
  );
});

const useStyles = makeStyles(({ colors, scheme }) => ({
  scroller: { flex: 1, borderTopWidth: 1, borderColor: colors.line },
  days: { position: 'absolute', top: 0, bottom: 0, left: GUTTER, right: 0 },
  ground: { flex: 1 },
  // In both themes her working hours are the lighter ground.
  closed: { backgroundColor: scheme === 'dark' ? colors.canvas : colors.sunken },
  open: {
    position: 'absolute',
    left: 0,
    right: 0,
    backgroundColor: scheme === 'dark' ? colors.sunken : colors.surface,
  },
  line: { position: 'absolute', left: GUTTER, right: 0, height: 1, backgroundColor: colors.line },
  hour: {
    position: 'absolute',
    top: -9,
    left: -GUTTER,
    width: GUTTER - space.xs,
    textAlign: 'right',
  },
}));
