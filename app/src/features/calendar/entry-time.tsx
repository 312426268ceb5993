import { useLingui } from '@lingui/react/macro';
import type { HeldBooking } from '@tresse/contract/calendar/schemas';
import { addDays } from '@tresse/contract/time/dates';
import type { ReactNode } from 'react';

import { useHerTime } from '@/features/availability/use-her-time';
import { api } from '@/platform/api/api';
import type { Form } from '@/platform/forms/use-form';
import { DateField } from '@/ui/date-field';
import { Notice } from '@/ui/notice';
import { Row, Stack } from '@/ui/stack';
import { Text } from '@/ui/text';
import { TimeField } from '@/ui/time-field';

import { planDay } from './day-plan';
import type { EntryValues } from './entry-form';
import { fitOf } from './fit';

interface Props {
  form: Form<EntryValues>;
  /** Undefined until a time is chosen. */
  span: { start: number; end: number } | undefined;
}

/** The day and time, with what that day already holds. */
export function EntryTime({ form, span }: Props): ReactNode {
  const { t } = useLingui();
  const { format, now, today } = useHerTime();
  const { date, time } = form.values;
  const calendar = api.getCalendar.useQuery({ from: date, to: addDays(date, 1) }).currentData;
  const visits = calendar ? planDay(calendar, date).visits : [];
  // Once it is sent, the visit would be found overlapping itself.
  const fit = calendar && span && !form.isSubmitting && fitOf(calendar, span.start, span.end);

  const inWords = ({ startAt, endAt, clientName, serviceName }: HeldBooking) =>
    `${format.time(startAt)} – ${format.time(endAt)} · ${clientName ?? serviceName}`;

  function advice() {
    if (!fit) return null;
    if (fit.kind === 'overlap') {
      const other = inWords(fit.booking);
      const free = format.time(fit.booking.blockedUntil);
      return (
        <Notice tone="danger" message={t`This overlaps ${other}, which holds you until ${free}.`} />
      );
    }
    if (span.end <= now) {
      return <Notice message={t`This time is past. The visit will count in your revenue.`} />;
    }
    if (fit.kind === 'free') return null;
    return (
      <Notice
        tone="caution"
        message={
          fit.kind === 'time_off'
            ? t`This is during your time off. You can add it all the same.`
            : t`This is outside your hours. You can add it all the same.`
        }
      />
    );
  }

  return (
    <Stack gap="md">
      <Row gap="sm" align="flex-start">
        <Stack grow>
          <DateField
            label={t`Day`}
            today={today}
            value={date}
            onChange={(day) => form.set('date', day)}
          />
        </Stack>
        <Stack grow>
          <TimeField
            label={t`Starts at`}
            value={time}
            error={form.errorOf('time')}
            onChange={(start) => form.set('time', start)}
          />
        </Stack>
      </Row>
      {advice()}
      {visits.length > 0 && (
        <Stack gap="xxs">
          <Text variant="small" strong muted>{t`Already that day`}</Text>
          {visits.map(({ booking }) => (
            <Text key={booking.id} variant="small" muted>
              {inWords(booking)}
            </Text>
          ))}
        </Stack>
      )}
    </Stack>
  );
}
