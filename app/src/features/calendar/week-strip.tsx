import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Format } from '@/platform/i18n/use-format';
import { Row } from '@/ui/stack';
import { Text } from '@/ui/text';
import { makeStyles } from '@/ui/theme';
import { radius, space } from '@/ui/tokens';
import { Touchable } from '@/ui/touchable';

import type { DayPlan } from './day-plan';
import { summaryOf } from './summary';
import { GUTTER } from './time-grid';

const MAX_DOTS = 4;

interface WeekStripProps {
  dates: string[];
  /** Undefined until they have come. */
  days: DayPlan[] | undefined;
  /** Undefined when the whole week is shown, whose columns these then head. */
  chosen: string | undefined;
  today: string;
  format: Format;
  onChoose: (date: string) => void;
}

/** The seven days, each with a dot for a visit. */
export function WeekStrip({
  dates,
  days,
  chosen,
  today,
  format,
  onChoose,
}: WeekStripProps): ReactNode {
  const styles = useStyles();
  return (
    <Row align="stretch" style={chosen ? styles.alone : styles.heading}>
      {dates.map((date, index) => {
        const day = days?.[index];
        const visits = day?.visits.filter(({ continued }) => !continued) ?? [];
        const name = format.date(date, 'long');
        const isChosen = date === chosen;
        return (
          <Touchable
            key={index}
            aria-label={day && visits.length > 0 ? `${name}, ${summaryOf([day], format)}` : name}
            {...(isChosen && { 'aria-current': 'date' })}
            onPress={() => onChoose(date)}
            style={styles.day}
          >
            <Text variant="caption" muted numberOfLines={1} maxFontSizeMultiplier={1.2}>
              {format.date(date, 'weekdayShort')}
            </Text>
            <View style={[styles.disc, date === today && styles.today, isChosen && styles.chosen]}>
              <Text
                strong
                color={isChosen ? 'onAccent' : date === today ? 'accent' : 'ink'}
                maxFontSizeMultiplier={1.2}
              >
                {Number(date.slice(8))}
              </Text>
            </View>
            {chosen ? (
              <Row gap="xxs" style={styles.dots}>
                {visits.slice(0, MAX_DOTS).map(({ booking }) => (
                  <View
                    key={booking.id}
                    style={[styles.dot, booking.status !== 'requested' && styles.chosen]}
                  />
                ))}
              </Row>
            ) : null}
          </Touchable>
        );
      })}
    </Row>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  alone: { paddingHorizontal: space.xs },
  heading: { paddingLeft: GUTTER },
  day: { flex: 1, alignItems: 'center', paddingVertical: space.xs, borderRadius: radius.control },
  disc: {
    width: space.xxl,
    height: space.xxl,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
  },
  today: { backgroundColor: colors.accentSoft },
  chosen: { backgroundColor: colors.accent },
  dots: { height: space.sm, marginTop: space.xxs },
  dot: {
    width: 6,
    height: 6,
    borderWidth: 1,
    borderColor: colors.accent,
    borderRadius: radius.full,
  },
}));
