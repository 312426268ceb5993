import { useLingui } from '@lingui/react/macro';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { type ReactNode, useEffect, useRef, useState } from 'react';
import { Platform, ScrollView } from 'react-native';

import { useNow } from '@/platform/clock';
import { useFormat } from '@/platform/i18n/use-format';
import { useBreakpoint } from '@/ui/breakpoints';
import { IconButton } from '@/ui/icon-button';
import { MonthGrid } from '@/ui/month-grid';
import { Sheet } from '@/ui/sheet';
import { useSize } from '@/ui/size';
import { Row, Stack } from '@/ui/stack';
import { Text } from '@/ui/text';
import { useTextScale } from '@/ui/text-scale';
import { makeStyles } from '@/ui/theme';
import { radius, space } from '@/ui/tokens';
import { Touchable } from '@/ui/touchable';

import { type Day, isFree, isOpen } from './days';

const TILE_WIDTH = 60;
const WEEK = 7;

interface DayStripProps {
  days: Day[];
  value: string;
  onChange: (date: string) => void;
}

/** One line of days that keeps the chosen one in sight, with a calendar for longer jumps. */
export function DayStrip({ days, value, onChange }: DayStripProps): ReactNode {
  const { t } = useLingui();
  const format = useFormat();
  const today = format.localDate(useNow());
  const { medium, gutter } = useBreakpoint();
  const textScale = useTextScale();
  const [{ width }, onLayout] = useSize();
  const [calendarOpen, setCalendarOpen] = useState(false);
  const strip = useRef<ScrollView>(null);
  const offset = useRef(0);
  const alignedTo = useRef(0);

  const bleed = medium ? 0 : gutter;
  const tile = Math.max(TILE_WIDTH * textScale, medium ? (width + space.sm) / WEEK - space.sm : 0);
  const pitch = tile + space.sm;
  const index = days.findIndex(({ date }) => date === value);
  useEffect(() => {
    const left = index * pitch;
    const inSight = left >= offset.current && left + tile + bleed <= offset.current + width + 1;
    if (inSight && alignedTo.current === pitch) return;
    alignedTo.current = pitch;
    strip.current?.scrollTo({ x: Math.max(0, left - pitch), animated: false });
  }, [index, pitch, tile, bleed, width]);
  const turn = (weeks: number) =>
    strip.current?.scrollTo({ x: (Math.round(offset.current / pitch) + weeks * WEEK) * pitch });

  return (
    <Stack gap="xs">
      <Row>
        <Text strong style={{ flex: 1, textTransform: 'capitalize' }}>
          {format.date(value, 'monthYear')}
        </Text>
        {medium && (
          <IconButton icon={ChevronLeft} label={t`Earlier days`} onPress={() => turn(-1)} />
        )}
        {medium && <IconButton icon={ChevronRight} label={t`Later days`} onPress={() => turn(1)} />}
        <IconButton
          icon={CalendarDays}
          label={t`Open the calendar`}
          onPress={() => setCalendarOpen(true)}
        />
      </Row>
      <ScrollView
        ref={strip}
        horizontal
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={50}
        onScroll={({ nativeEvent }) => {
          offset.current = nativeEvent.contentOffset.x;
        }}
        onLayout={onLayout}
        // The focus ring is drawn outside a tile, and the strip would clip it.
        style={{ flexGrow: 0, marginHorizontal: -bleed, marginVertical: -space.xs }}
        contentContainerStyle={{ paddingHorizontal: bleed, paddingVertical: space.xs }}
      >
        <Row role="radiogroup" aria-label={t`Day`} gap="sm" align="stretch">
          {days.map((day) => (
            <DayTile
              key={day.date}
              day={day}
              width={tile}
              chosen={day.date === value}
              onPress={() => onChange(day.date)}
            />
          ))}
        </Row>
      </ScrollView>
      <Sheet open={calendarOpen} title={t`Choose a day`} onClose={() => setCalendarOpen(false)}>
        <MonthGrid
          today={today}
          min={days[0]?.date}
          max={days.at(-1)?.date}
          isDisabled={(date) => !days.some((day) => day.date === date && isOpen(day))}
          value={value}
          onChange={(date) => {
            setCalendarOpen(false);
            onChange(date);
          }}
        />
      </Sheet>
    </Stack>
  );
}

interface DayTileProps {
  day: Day;
  width: number;
  chosen: boolean;
  onPress: () => void;
}

function DayTile({ day, width, chosen, onPress }: DayTileProps) {
  const { t } = useLingui();
  const styles = useStyles();
  const format = useFormat();
  const free = isFree(day);
  const full = day.full && !free;
  const name = format.date(day.date, 'long');
  const small = { variant: 'caption', color: chosen ? 'onAccent' : 'inkMuted' } as const;
  return (
    <Touchable
      role="radio"
      aria-label={full ? t`${name}, full` : name}
      aria-checked={chosen}
      // At a keyboard the arrows reach the other days, so that Tab goes on to the times.
      tabIndex={chosen || Platform.OS !== 'web' ? 0 : -1}
      disabled={!isOpen(day)}
      feedback="fade"
      onPress={onPress}
      style={[
        styles.tile,
        { width },
        chosen ? styles.chosen : free ? styles.free : full ? styles.full : styles.closed,
      ]}
    >
      <Text {...small}>{format.date(day.date, 'weekdayShort')}</Text>
      <Text strong color={chosen ? 'onAccent' : free ? 'ink' : 'inkMuted'} style={styles.number}>
        {Number(day.date.slice(8))}
      </Text>
      <Text {...small}>{full ? t`Full` : format.date(day.date, 'monthShort')}</Text>
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  tile: {
    alignItems: 'center',
    paddingVertical: space.sm,
    borderWidth: 1,
    borderColor: 'transparent',
    borderRadius: radius.control,
  },
  number: { fontSize: 21, lineHeight: 28 },
  free: { borderColor: colors.line, backgroundColor: colors.surface },
  full: { backgroundColor: colors.sunken },
  closed: { opacity: 0.45 },
  chosen: { backgroundColor: colors.accent },
}));
