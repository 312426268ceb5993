import { useLingui } from '@lingui/react/macro';
import type { TimeOff } from '@tresse/contract/availability/schemas';
import { addDays, datesFrom, mondayOf } from '@tresse/contract/time/dates';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactNode, useState } from 'react';
import { ScrollView, View } from 'react-native';

import { TimeOffSheet } from '@/features/availability/time-off-sheet';
import { useHerTime } from '@/features/availability/use-her-time';
import { useBreakpoint } from '@/ui/breakpoints';
import { Button } from '@/ui/button';
import { MonthGrid } from '@/ui/month-grid';
import { Notice } from '@/ui/notice';
import { Waiting } from '@/ui/query-view';
import { Screen } from '@/ui/screen';
import { Segmented } from '@/ui/segmented';
import { SkeletonRows } from '@/ui/skeleton';
import { Row, Stack } from '@/ui/stack';
import { InBar } from '@/ui/text';
import { useTextScale } from '@/ui/text-scale';
import { makeStyles } from '@/ui/theme';
import { UnderToasts } from '@/ui/toast';
import { radius, space } from '@/ui/tokens';

import { AddSheets } from './add-sheets';
import { ClockNotes } from './clock-notes';
import type { Spot } from './day-column';
import { summaryOf } from './summary';
import { TimeGrid } from './time-grid';
import { Toolbar } from './toolbar';
import { usePage } from './use-page';
import { useSwipe } from './use-swipe';
import { useWeek } from './use-week';
import { WeekList } from './week-list';
import { WeekStrip } from './week-strip';

export function CalendarScreen(): ReactNode {
  const { t } = useLingui();
  const styles = useStyles();
  const { medium, wide, gutter } = useBreakpoint();
  const { format, now, today } = useHerTime();
  const [{ date = today, view = medium ? 'week' : 'day', time }, turnTo] = usePage();
  const [spot, setSpot] = useState<Spot>();
  const [timeOff, setTimeOff] = useState<TimeOff>();
  const hasLargeText = useTextScale() > 1.2;

  const isWeek = view === 'week';
  // Seven columns cannot hold enlarged words.
  const isList = isWeek && hasLargeText && !wide;
  const dates = datesFrom(mondayOf(date), 7);
  const { query, days } = useWeek(mondayOf(date));
  const shown = isWeek ? days : days?.filter((day) => day.date === date);
  const swipe = useSwipe((direction) =>
    turnTo({ date: addDays(date, direction * (isWeek ? 7 : 1)) }),
  );
  const add = { icon: Plus, label: t`Add`, onPress: () => setSpot({ date }) };

  return (
    <Screen
      title={t`Calendar`}
      width="wide"
      scroll={false}
      actions={
        <Row gap="md">
          <Segmented
            label={t`View`}
            options={[
              { value: 'day' as const, label: t`Day` },
              { value: 'week' as const, label: t`Week` },
            ]}
            value={view}
            onChange={(chosen) => turnTo({ view: chosen })}
          />
          {medium && <Button compact {...add} />}
        </Row>
      }
    >
      <Row
        grow
        gap="xxl"
        align="stretch"
        style={medium && { paddingHorizontal: gutter - space.lg }}
      >
        <Stack grow>
          {query.data?.hours.length === 0 && <NoHours />}
          <Toolbar
            date={date}
            today={today}
            isToday={isWeek ? dates.includes(today) : date === today}
            isWeek={isWeek}
            summary={shown ? summaryOf(shown, format) : query.error ? t`Not loaded` : t`Loading`}
            onGo={(day) => turnTo({ date: day })}
          />
          {!isList && (
            <WeekStrip
              {...{ dates, days, today, format }}
              chosen={isWeek ? undefined : date}
              onChoose={(day) => turnTo({ date: day, view: 'day' })}
            />
          )}
          {shown && <ClockNotes days={shown} zone={format.zone} now={now} />}
          <View {...swipe} style={styles.page}>
            {shown && isList ? (
              <WeekList days={shown} today={today} format={format} onPressTimeOff={setTimeOff} />
            ) : shown ? (
              <TimeGrid
                days={shown}
                format={format}
                now={now}
                time={time}
                onPressFree={setSpot}
                onPressTimeOff={setTimeOff}
              />
            ) : (
              <ScrollView contentContainerStyle={styles.waiting}>
                <Waiting
                  query={query}
                  loading={<SkeletonRows />}
                  failed={t`Could not load your calendar`}
                />
              </ScrollView>
            )}
          </View>
        </Stack>
        {wide && !isWeek && (
          <View style={styles.month}>
            <MonthGrid
              key={date.slice(0, 7)}
              today={today}
              value={date}
              onChange={(day) => turnTo({ date: day })}
            />
          </View>
        )}
      </Row>
      {!medium && (
        <UnderToasts style={styles.add}>
          <InBar>
            <Button variant="floating" compact {...add} />
          </InBar>
        </UnderToasts>
      )}
      {spot && <AddSheets spot={spot} onClose={() => setSpot(undefined)} />}
      {timeOff && <TimeOffSheet timeOff={timeOff} onClose={() => setTimeOff(undefined)} />}
    </Screen>
  );
}

function NoHours() {
  const { t } = useLingui();
  return (
    <Stack style={useStyles().noHours}>
      <InBar>
        <Notice
          message={t`You have no weekly hours yet.`}
          action={{ label: t`Set my hours`, href: '/studio/hours' }}
        />
      </InBar>
    </Stack>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  page: { flex: 1, userSelect: 'none' },
  waiting: { paddingHorizontal: space.lg, paddingBottom: space.xxl },
  noHours: { paddingHorizontal: space.lg, paddingBottom: space.sm },
  month: { width: 336, paddingRight: space.lg },
  // The ring keeps the button apart from the visits, which are of its colour.
  add: {
    position: 'absolute',
    right: space.md,
    bottom: space.md,
    padding: 3,
    borderRadius: radius.full,
    backgroundColor: colors.canvas,
  },
}));
