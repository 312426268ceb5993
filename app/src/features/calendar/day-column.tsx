import { useLingui } from '@lingui/react/macro';
import type { TimeOff } from '@tresse/contract/availability/schemas';
import { wallTimeOfMinute } from '@tresse/contract/time/dates';
import { memo, type ReactNode, useDeferredValue } from 'react';
import { StyleSheet, View } from 'react-native';

import { periodInWords } from '@/features/availability/period';
import type { Format } from '@/platform/i18n/use-format';
import { Text } from '@/ui/text';
import { makeStyles } from '@/ui/theme';
import { radius, space } from '@/ui/tokens';
import { Touchable } from '@/ui/touchable';

import { type DayPlan, startAtTap, type Stretch, type Visit } from './day-plan';
import { Hatching } from './hatching';
import { LAYERS, type Room, VisitBlock } from './visit-block';

/** A place in her diary. */
export interface Spot {
  date: string;
  time?: string;
}

export interface Presses {
  onPressFree: (spot: Spot) => void;
  onPressTimeOff: (timeOff: TimeOff) => void;
}

interface DayColumnProps extends Presses {
  day: DayPlan;
  minuteHeight: number;
  /** The minute at the top of the screen when the grid opens. */
  topMinute: number;
  room: Room;
  format: Format;
  /** On today's column only. */
  nowMinute: number | undefined;
}

const boxAt = ({ from, until }: Stretch, minuteHeight: number) => ({
  top: from * minuteHeight + 1,
  height: (until - from) * minuteHeight - 1,
});

export function DayColumn(props: DayColumnProps): ReactNode {
  const { day, minuteHeight, topMinute, room, format, nowMinute } = props;
  const { t } = useLingui();
  const styles = useStyles();
  const boxOf = (stretch: Stretch) => boxAt(stretch, minuteHeight);
  // Drawn at once, a full week of visits would freeze the turn of the page.
  const visits = useDeferredValue(day.visits);

  return (
    <View role="group" aria-label={format.date(day.date, 'long')} style={styles.column}>
      {/* A shortcut for fingers. The Add button does the same for keyboards and screen readers. */}
      <View
        testID={`free-${day.date}`}
        style={StyleSheet.absoluteFill}
        onStartShouldSetResponder={() => true}
        onResponderRelease={({ nativeEvent }) => {
          const minute = startAtTap(day, nativeEvent.locationY / minuteHeight);
          props.onPressFree({ date: day.date, time: wallTimeOfMinute(minute) });
        }}
      />
      {day.timeOff.map(({ timeOff, ...stretch }) => {
        const words = timeOff.note || t`Away`;
        const hiddenAbove = stretch.until > topMinute + 60 ? topMinute - stretch.from : 0;
        return (
          <Touchable
            key={timeOff.id}
            aria-label={`${words}, ${periodInWords(timeOff, format)}`}
            feedback="fade"
            onPress={() => props.onPressTimeOff(timeOff)}
            style={[
              styles.timeOff,
              boxOf(stretch),
              { paddingTop: Math.max(0, hiddenAbove) * minuteHeight },
            ]}
          >
            <Hatching />
            {room !== 'sliver' && (
              <Text variant="caption" strong numberOfLines={1} style={styles.note}>
                {words}
              </Text>
            )}
          </Touchable>
        );
      })}
      {day.held.map((stretch) => (
        <View key={stretch.from} aria-hidden style={[styles.held, boxOf(stretch)]}>
          {room !== 'sliver' && stretch.until - stretch.from >= 30 && (
            <Text variant="caption" color="accent" numberOfLines={1}>
              {{ journey: t`Travel`, pause: t`Break`, both: t`Travel and break` }[stretch.use]}
            </Text>
          )}
        </View>
      ))}
      <Visits {...{ visits, minuteHeight, room, format }} />
      {nowMinute !== undefined && (
        <View testID="now" style={[styles.now, { top: nowMinute * minuteHeight - 1 }]}>
          <View style={styles.nowDot} />
        </View>
      )}
    </View>
  );
}

type VisitsProps = Pick<DayColumnProps, 'minuteHeight' | 'room' | 'format'> & { visits: Visit[] };

/** Keyed by rank, so that the next week reuses these blocks. */
const Visits = memo(function Visits({ visits, minuteHeight, ...look }: VisitsProps) {
  return visits.map((visit, rank) => (
    <VisitBlock
      key={rank}
      visit={visit}
      box={boxAt({ from: visit.from, until: visit.bookedUntil }, minuteHeight)}
      {...look}
    />
  ));
});

const useStyles = makeStyles(({ colors }) => ({
  column: { flex: 1, borderLeftWidth: 1, borderColor: colors.line },
  timeOff: {
    position: 'absolute',
    left: 0,
    right: 0,
    alignItems: 'flex-start',
    overflow: 'hidden',
    backgroundColor: colors.sunken,
  },
  note: {
    maxWidth: '90%',
    margin: space.xs,
    paddingHorizontal: space.xs,
    borderRadius: radius.photo,
    backgroundColor: colors.sunken,
  },
  held: {
    zIndex: LAYERS.held,
    position: 'absolute',
    left: 0,
    right: 0,
    justifyContent: 'center',
    paddingHorizontal: space.md,
    backgroundColor: colors.accentSoft,
    pointerEvents: 'none',
  },
  now: {
    zIndex: LAYERS.now,
    position: 'absolute',
    left: 0,
    right: 0,
    height: 2,
    backgroundColor: colors.danger,
    pointerEvents: 'none',
  },
  nowDot: {
    top: -4,
    left: -5,
    width: 10,
    height: 10,
    borderRadius: radius.full,
    backgroundColor: colors.danger,
  },
}));
