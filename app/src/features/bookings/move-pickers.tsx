import { useLingui } from '@lingui/react/macro';
import type { Booking } from '@tresse/contract/bookings/schemas';
import { instantAt } from '@tresse/contract/time/zones';
import type { ReactNode } from 'react';

import { SlotPicker } from '@/features/booking-flow/slot-picker';
import { WaitToMove } from '@/features/waitlist/wait-to-move';
import { api } from '@/platform/api/api';
import { useNow } from '@/platform/clock';
import { useFormat } from '@/platform/i18n/use-format';
import { DateField } from '@/ui/date-field';
import { QueryView } from '@/ui/query-view';
import { SkeletonRows } from '@/ui/skeleton';
import { TimeField } from '@/ui/time-field';

import { useIsStylist } from './use-other-party';

interface PickerProps {
  booking: Booking;
  value: string | undefined;
  onChange: (startAt: string) => void;
}

interface FreeTimesProps extends PickerProps {
  onDateChange: (date: string) => void;
}

export function FreeTimes({ booking, ...choice }: FreeTimesProps): ReactNode {
  const { t } = useLingui();
  const format = useFormat();
  const query = api.listMoveSlots.useQuery({ id: booking.id }, { refetchOnMountOrArgChange: true });
  const isStylist = useIsStylist(booking);
  return (
    <QueryView
      query={query}
      loading={<SkeletonRows />}
      failed={t`Could not load the available times`}
      empty={null}
    >
      {(slots) => (
        <SlotPicker
          {...choice}
          slots={{
            ...slots,
            days: slots.days.map((day) => ({
              ...day,
              starts: day.starts.filter((start) => start !== booking.startAt),
            })),
          }}
          durationMin={booking.durationMin}
          noRoom={
            isStylist
              ? t`Your hours and booking rules leave no start for it. You can still choose one under “Any other time”.`
              : undefined
          }
          firstDate={format.localDate(choice.value ?? booking.startAt)}
          renderFullDay={(date) => !isStylist && <WaitToMove booking={booking} date={date} />}
        />
      )}
    </QueryView>
  );
}

/** A stylist may go outside her hours. */
export function AnyTime({ booking, value = booking.startAt, onChange }: PickerProps): ReactNode {
  const { t } = useLingui();
  const format = useFormat();
  const today = format.localDate(useNow());
  const [date, time] = [format.localDate(value), format.time(value)];
  return (
    <>
      <DateField
        label={t`Day`}
        today={today}
        min={booking.clientId ? today : undefined}
        value={date}
        onChange={(day) => onChange(instantAt(day, time, format.zone))}
      />
      <TimeField
        label={t`Starts at`}
        hint={t`It can be outside your hours, but can’t overlap another visit.`}
        value={time}
        onChange={(start) => onChange(instantAt(date, start, format.zone))}
      />
    </>
  );
}
