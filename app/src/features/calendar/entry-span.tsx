import { useLingui } from '@lingui/react/macro';
import { marginsOf } from '@tresse/contract/availability/margins';
import type { Booking } from '@tresse/contract/bookings/schemas';
import { MINUTE } from '@tresse/contract/durations';
import { wallTimeOfMinute } from '@tresse/contract/time/dates';
import { instantAt } from '@tresse/contract/time/zones';
import type { ReactNode } from 'react';

import { useHerTime } from '@/features/availability/use-her-time';
import { api } from '@/platform/api/api';
import type { Format } from '@/platform/i18n/use-format';
import { timeSpan } from '@/ui/joined';
import { Notice } from '@/ui/notice';
import { Stack } from '@/ui/stack';
import { Text } from '@/ui/text';

import { planDay } from './day-plan';
import { fitOf, openingsOf } from './fit';
import { visitInWords } from './summary';
import { useDaysFrom } from './use-days-from';

interface EntrySpanProps extends Pick<Booking, 'id' | 'durationMin' | 'place'> {
  start: number;
  /** That of the screen's other times. */
  format: Format;
  /** The server has said that this time is taken. */
  refused: boolean;
}

/** When a visit that she enters or moves would end, and anything that she should know of that time. */
export function EntrySpan({
  id,
  start,
  durationMin,
  place,
  format,
  refused,
}: EntrySpanProps): ReactNode {
  const { t } = useLingui();
  const { format: hers, now } = useHerTime();
  const date = hers.localDate(start);
  const calendar = useDaysFrom(date);
  const rules = api.getOwnProvider.useQuery().data?.rules;
  const end = start + durationMin * MINUTE;
  const others = calendar && {
    ...calendar,
    bookings: calendar.bookings.filter((other) => other.id !== id),
  };
  const margins = rules && marginsOf(rules, place);
  const fit = others && margins && fitOf(others, start, end, margins);

  function advice() {
    if (others && margins && fit?.kind === 'overlap') {
      const other = visitInWords(fit.booking, format);
      const clash =
        end <= Date.parse(fit.booking.startAt) || start >= Date.parse(fit.booking.endAt)
          ? t`This leaves no time for your break or travel next to another appointment (${other}).`
          : t`This overlaps another appointment (${other}).`;
      const opening = openingsOf(planDay(others, date), durationMin, margins)
        .map((minute) => Date.parse(instantAt(date, wallTimeOfMinute(minute), hers.zone)))
        .find((time) => time > start);
      if (!opening) return clash;
      const free = format.time(opening);
      return `${clash} ${t`It would fit at ${free}.`}`;
    }
    if (end <= now) return t`This time has passed. The visit will count towards your revenue.`;
    const onlyByTravel =
      others && fitOf(others, start, end, { journey: 0, pause: 0 }).kind !== fit?.kind;
    if (fit?.kind === 'time_off')
      return onlyByTravel
        ? t`With travel, this runs into your time off. You can still choose it.`
        : t`This is during your time off. You can still choose it.`;
    if (fit?.kind === 'outside_hours')
      return onlyByTravel
        ? t`With travel, this runs outside your hours. You can still choose it.`
        : t`This is outside your hours. You can still choose it.`;
    return undefined;
  }
  const words = advice();
  const overlaps = fit?.kind === 'overlap';

  return (
    <>
      <Stack aria-live="polite">
        <Text variant="small" strong align="center">
          {`${format.day(start)}, ${timeSpan(format.time(start), format.time(end))}`}
        </Text>
        {words && !refused ? (
          <Text variant="small" align="center" color={overlaps ? 'danger' : 'caution'}>
            {words}
          </Text>
        ) : null}
      </Stack>
      {refused && (
        <Notice
          tone="danger"
          message={(overlaps && words) || t`This time isn’t free. Choose another.`}
        />
      )}
    </>
  );
}
