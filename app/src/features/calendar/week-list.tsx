import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';

import { periodInWords } from '@/features/availability/period';
import { BookingRow } from '@/features/bookings/booking-row';
import type { Format } from '@/platform/i18n/use-format';
import { Ruled } from '@/ui/divider';
import { ListRow } from '@/ui/list-row';
import { Section } from '@/ui/section';
import { Stack } from '@/ui/stack';
import { space } from '@/ui/tokens';

import type { Presses } from './day-column';
import type { DayPlan } from './day-plan';

interface WeekListProps extends Pick<Presses, 'onPressTimeOff'> {
  days: DayPlan[];
  format: Format;
}

/** The week day by day, in place of the grid. */
export function WeekList({ days, format, onPressTimeOff }: WeekListProps): ReactNode {
  const { t } = useLingui();
  return (
    <ScrollView key={days[0]?.date} tabIndex={0}>
      <Stack gap="xl" padding="lg" style={{ paddingBottom: 2 * space.huge }}>
        {days.map(({ date, visits, timeOff }) => (
          <Section
            key={date}
            title={format.date(date)}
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
                <BookingRow key={booking.id} withinDay={!continued} booking={booking} />
              ))}
            </Ruled>
          </Section>
        ))}
      </Stack>
    </ScrollView>
  );
}
