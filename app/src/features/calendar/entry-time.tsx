import { useLingui } from '@lingui/react/macro';
import type { Calendar, HeldBooking } from '@tresse/contract/calendar/schemas';
import { wallTimeOfMinute } from '@tresse/contract/time/dates';
import { wallTimeOf } from '@tresse/contract/time/zones';
import type { ReactNode } from 'react';

import { useHerTime } from '@/features/availability/use-her-time';
import type { Form } from '@/platform/forms/use-form';
import type { Format } from '@/platform/i18n/use-format';
import { RadioChips } from '@/ui/chip';
import { DateField } from '@/ui/date-field';
import { SideBySide } from '@/ui/panes';
import { Stack } from '@/ui/stack';
import { Text } from '@/ui/text';
import { TimeField } from '@/ui/time-field';

import { planDay } from './day-plan';
import type { EntryValues } from './entry-form';
import { fitOf, type Margins, openingsOf } from './fit';

const inWords = ({ startAt, endAt, clientName, serviceName }: HeldBooking, format: Format) =>
  `${format.time(startAt)} – ${format.time(endAt)} · ${clientName ?? serviceName}`;

interface EntryTimeProps {
  form: Form<EntryValues>;
  calendar: Calendar | undefined;
  margins: Margins;
}

/** The day and time, with what that day already holds and where the visit would fit. */
export function EntryTime({ form, calendar, margins }: EntryTimeProps): ReactNode {
  const { t } = useLingui();
  const { format, now, today } = useHerTime();
  const { date, time, durationMin, serviceId } = form.values;
  const day = calendar && planDay(calendar, date);
  const visits = day?.visits ?? [];
  const openings =
    day && serviceId && date >= today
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
      {openings && (
        <RadioChips
          label={t`Free for ${length}`}
          hint={openings.length === 0 ? t`Nothing within your hours that day.` : undefined}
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
              {inWords(booking, format)}
            </Text>
          ))}
        </Stack>
      )}
    </Stack>
  );
}

interface EntrySpanProps {
  start: number;
  end: number;
  margins: Margins;
  calendar: Calendar | undefined;
}

/** When the visit ends, and anything that she should know of that time. */
export function EntrySpan({ start, end, margins, calendar }: EntrySpanProps): ReactNode {
  const { t } = useLingui();
  const { format, now } = useHerTime();
  const fit = calendar && fitOf(calendar, start, end, margins);

  function advice() {
    if (fit?.kind === 'overlap') {
      const other = inWords(fit.booking, format);
      if (end <= Date.parse(fit.booking.startAt) || start >= Date.parse(fit.booking.blockedUntil)) {
        return t`This leaves no time for your pause or journey, next to ${other}.`;
      }
      const free = format.time(fit.booking.blockedUntil);
      return t`This overlaps ${other}, which holds you until ${free}.`;
    }
    if (end <= now) return t`This time is past. The visit will count in your revenue.`;
    if (fit?.kind === 'time_off')
      return t`This is during your time off. You can add it all the same.`;
    if (fit?.kind === 'outside_hours')
      return t`This is outside your hours. You can add it all the same.`;
    return undefined;
  }
  const words = advice();

  return (
    <Stack aria-live="polite">
      <Text variant="small" strong align="center">
        {`${format.day(start)}, ${format.time(start)} – ${format.time(end)}`}
      </Text>
      {words ? (
        <Text variant="small" align="center" color={fit?.kind === 'overlap' ? 'danger' : 'caution'}>
          {words}
        </Text>
      ) : null}
    </Stack>
  );
}
