import { useLingui } from '@lingui/react/macro';
import type { Slots } from '@tresse/contract/availability/schemas';
import { clocksAgree, zoneName } from '@tresse/contract/time/zones';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import { type ReactNode, useMemo, useState } from 'react';

import { api } from '@/platform/api/api';
import { useFormat } from '@/platform/i18n/use-format';
import { Chip, ChipStrip, ChipWrap } from '@/ui/chip';
import { EmptyState } from '@/ui/empty-state';
import { Notice } from '@/ui/notice';
import { QueryView } from '@/ui/query-view';
import { Section } from '@/ui/section';
import { SkeletonRows } from '@/ui/skeleton';
import { Stack } from '@/ui/stack';

import type { Choices } from './use-choices';

export function TimeStep({
  providerId,
  serviceId,
  choices,
}: {
  providerId: string;
  serviceId: string;
  choices: Choices;
}): ReactNode {
  const { t } = useLingui();
  const { variantId, addOnIds, place } = choices;
  const query = api.getSlots.useQuery(
    { id: providerId, serviceId, variantId, place, ...(addOnIds.length > 0 && { addOnIds }) },
    { refetchOnMountOrArgChange: true },
  );
  return (
    <QueryView
      query={query}
      loading={<SkeletonRows />}
      failed={t`Could not load the free times`}
      empty={{
        when: ({ days }) => days.every(({ starts }) => starts.length === 0),
        view: (
          <EmptyState
            icon={CalendarX}
            title={t`No free time in the next 60 days`}
            message={t`Go back and try a shorter service.`}
          />
        ),
      }}
    >
      {(slots) => <FreeTimes slots={slots} onPick={(startAt) => choices.choose({ startAt })} />}
    </QueryView>
  );
}

function FreeTimes({ slots, onPick }: { slots: Slots; onPick: (startAt: string) => void }) {
  const { t } = useLingui();
  const format = useFormat();
  const [picked, setPicked] = useState<string>();
  // The server's days are the stylist's, and those shown are the device's.
  const starts = useMemo(
    () => slots.days.flatMap((day) => day.starts).map((at) => ({ at, date: format.localDate(at) })),
    [slots, format],
  );
  const dates = [...new Set(starts.map(({ date }) => date))];
  const date = dates.find((day) => day === picked) ?? dates[0];
  const times = starts
    .filter((start) => start.date === date)
    .map(({ at }) => ({ at, time: format.time(at) }));
  const parts = [
    [t`Morning`, '00:00', '12:00'],
    [t`Afternoon`, '12:00', '18:00'],
    [t`Evening`, '18:00', '24:00'],
  ] as const;
  const zone = zoneName(slots.timezone);

  return (
    <>
      <Stack role="radiogroup" aria-label={t`Day`}>
        <ChipStrip>
          {dates.map((day) => (
            <Chip
              key={day}
              role="radio"
              label={format.date(day)}
              selected={day === date}
              onPress={() => setPicked(day)}
            />
          ))}
        </ChipStrip>
      </Stack>
      {times[0] && !clocksAgree(times[0].at, format.zone, slots.timezone) && (
        <Notice message={t`Times are in your time zone. The stylist is on ${zone} time.`} />
      )}
      {parts.map(([title, from, until]) => {
        const inPart = times.filter(({ time }) => from <= time && time < until);
        return (
          inPart.length > 0 && (
            <Section key={title} title={title}>
              <ChipWrap>
                {inPart.map(({ at, time }) => (
                  <Chip key={at} label={time} onPress={() => onPick(at)} />
                ))}
              </ChipWrap>
            </Section>
          )
        );
      })}
    </>
  );
}
