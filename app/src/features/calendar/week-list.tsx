import { useLingui } from '@lingui/react/macro';
import { type ReactNode, useRef } from 'react';
import { type LayoutChangeEvent, ScrollView, View } from 'react-native';

import { periodInWords } from '@/features/availability/period';
import { BookingRow } from '@/features/bookings/booking-row';
import type { Format } from '@/platform/i18n/use-format';
import { Ruled } from '@/ui/divider';
import { ListRow } from '@/ui/list-row';
import { Section } from '@/ui/section';
import { Stack } from '@/ui/stack';
import { useTheme } from '@/ui/theme';
import { space } from '@/ui/tokens';

import type { Presses } from './day-column';
import type { DayPlan } from './day-plan';

interface WeekListProps extends Pick<Presses, 'onPressTimeOff'> {
  days: DayPlan[];
  today: string;
  format: Format;
}

/** The week day by day, in place of the grid. It opens on today. */
export function WeekList({ days, today, format, onPressTimeOff }: WeekListProps): ReactNode {
  const { t } = useLingui();
  const { colors } = useTheme();
  const scroller = useRef<ScrollView>(null);
  const reveal = ({ nativeEvent: { layout } }: LayoutChangeEvent) =>
    scroller.current?.scrollTo({ y: layout.y - space.lg, animated: false });
  return (
    <ScrollView
      key={days[0]?.date}
      ref={scroller}
      tabIndex={0}
      style={{ borderTopWidth: 1, borderColor: colors.line }}
    >
      <Stack gap="xl" padding="lg" style={{ paddingBottom: 2 * space.huge }}>
        {days.map(({ date, visits, timeOff }) => (
          <View key={date} onLayout={date === today ? reveal : undefined}>
            <Section
              title={date === today ? t`Today` : format.date(date)}
              hint={visits.length + timeOff.length === 0 ? t`Nothing booked` : undefined}
            >
              <Ruled>
                {timeOff.map(({ timeOff }) => (
                  <ListRow
                    key={timeOff.id}
                    chevron
                    title={timeOff.note || t`Away`}
                    subtitle={periodInWords(timeOff, format)}
                    onPress={() => onPressTimeOff(timeOff)}
                  />
                ))}
                {visits.map(({ booking, continued }) => (
                  <BookingRow
                    key={booking.id}
                    withinDay={!continued}
                    booking={booking}
                    zone={format.zone}
                  />
                ))}
              </Ruled>
            </Section>
          </View>
        ))}
      </Stack>
    </ScrollView>
  );
}
