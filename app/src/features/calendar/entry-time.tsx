import { useLingui } from '@lingui/react/macro';
import type { Margins } from '@tresse/contract/availability/margins';
import type { Calendar } from '@tresse/contract/calendar/schemas';
import { wallTimeOfMinute } from '@tresse/contract/time/dates';
import { wallTimeOf } from '@tresse/contract/time/zones';
import type { ReactNode } from 'react';

import { useHerTime } from '@/features/availability/use-her-time';
import type { Form } from '@/platform/forms/use-form';
import { RadioChips } from '@/ui/chip';
import { DateField } from '@/ui/date-field';
import { SideBySide } from '@/ui/panes';
import { Stack } from '@/ui/stack';
import { Text } from '@/ui/text';
import { TimeField } from '@/ui/time-field';

import { planDay } from './day-plan';
import { type EntryValues, lacksOption } from './entry-form';
import type { Menu } from './entry-menu';
import { openingsOf } from './fit';
import { visitInWords } from './summary';

interface EntryTimeProps {
  form: Form<EntryValues>;
  menu: Menu;
  calendar: Calendar | undefined;
  margins: Margins;
  /** The day on which the style that she books again is due. */
  due?: string;
}

/** The day and time, with what that day already holds and where the visit would fit. */
export function EntryTime({ form, menu, calendar, margins, due }: EntryTimeProps): ReactNode {
  const { t } = useLingui();
  const { format, now, today } = useHerTime();
  const { date, time, durationMin, serviceId } = form.values;
  const day = calendar && planDay(calendar, date);
  const visits = day?.visits ?? [];
  // Before an option is chosen, the duration is the shortest one's, which fits too easily.
  const needsOption = lacksOption(menu.services, form.values);
  const openings =
    day && serviceId && !needsOption && date >= today
      ? openingsOf(day, durationMin, margins)
          .map(wallTimeOfMinute)
          .filter((start) => date > today || start > wallTimeOf(now, format.zone))
      : undefined;
  const length = format.duration(durationMin);

  return (
    <Stack gap="md">
      <SideBySide>
        <DateField
          label={t`Day`}
          hint={date === due ? t`When the style is due` : undefined}
          today={today}
          value={date}
          onChange={(day) => form.set('date', day)}
        />

        <TimeField
          label={t`Starts at`}
          value={time}
          error={form.errorOf('time')}
          onChange={(start) => form.set('time', start)}
        />
      </SideBySide>
      {needsOption ? (
        <Text variant="small" muted>{t`Choose an option above to see when you’re free.`}</Text>
      ) : null}
      {openings?.length === 0 && (
        <Text
          variant="small"
          color="caution"
        >{t`No room for ${length} within your hours that day.`}</Text>
      )}
      {openings && openings.length > 0 && (
        <RadioChips
          label={t`Free for ${length}`}
          options={openings.map((start) => ({ value: start, label: start }))}
          value={time}
          onChange={(start) => form.set('time', start)}
        />
      )}
      {visits.length > 0 && (
        <Stack gap="xxs">
          <Text variant="small" strong muted>{t`Already that day`}</Text>
          {visits.map(({ booking }) => (
            <Text key={booking.id} variant="small" muted>
              {visitInWords(booking, format)}
            </Text>
          ))}
        </Stack>
      )}
    </Stack>
  );
}
