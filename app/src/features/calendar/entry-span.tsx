import { useLingui } from '@lingui/react/macro';
import type { Calendar } from '@tresse/contract/calendar/schemas';
import type { ReactNode } from 'react';

import { useHerTime } from '@/features/availability/use-her-time';
import { timeSpan } from '@/ui/joined';
import { Stack } from '@/ui/stack';
import { Text } from '@/ui/text';

import { fitOf, type Margins } from './fit';
import { visitInWords } from './summary';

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
      const other = visitInWords(fit.booking, format);
      if (end <= Date.parse(fit.booking.startAt) || start >= Date.parse(fit.booking.blockedUntil)) {
        return t`This leaves no time for your break or travel next to ${other}.`;
      }
      const free = format.time(fit.booking.blockedUntil);
      return t`This overlaps ${other}, which keeps you busy until ${free}.`;
    }
    if (end <= now) return t`This time has passed. The visit will count towards your revenue.`;
    if (fit?.kind === 'time_off') return t`This is during your time off. You can still add it.`;
    if (fit?.kind === 'outside_hours') return t`This is outside your hours. You can still add it.`;
    return undefined;
  }
  const words = advice();

  return (
    <Stack aria-live="polite">
      <Text variant="small" strong align="center">
        {`${format.day(start)}, ${timeSpan(format.time(start), format.time(end))}`}
      </Text>
      {words ? (
        <Text variant="small" align="center" color={fit?.kind === 'overlap' ? 'danger' : 'caution'}>
          {words}
        </Text>
      ) : null}
    </Stack>
  );
}
