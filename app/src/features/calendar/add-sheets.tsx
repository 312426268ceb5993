import { useLingui } from '@lingui/react/macro';
import { type Href, router } from 'expo-router';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import CalendarSync from 'lucide-react-native/icons/calendar-sync';
import Clock from 'lucide-react-native/icons/clock';
import ClockPlus from 'lucide-react-native/icons/clock-plus';
import { type ReactNode, useState } from 'react';

import { ExtraHoursSheet } from '@/features/availability/extra-hours-sheet';
import { TimeOffSheet } from '@/features/availability/time-off-sheet';
import { useHerTime } from '@/features/availability/use-her-time';
import { Divider } from '@/ui/divider';
import { ListRow } from '@/ui/list-row';
import { Sheet } from '@/ui/sheet';
import { Stack } from '@/ui/stack';

import type { Spot } from './day-column';

/** Asks what goes at this place in her diary, then opens its form. */
export function AddSheets({ spot, onClose }: { spot: Spot; onClose: () => void }): ReactNode {
  const { t } = useLingui();
  const { format, today } = useHerTime();
  const [form, setForm] = useState<'timeOff' | 'extraHours'>();

  if (form === 'extraHours') return <ExtraHoursSheet {...spot} onClose={onClose} />;
  if (form === 'timeOff') return <TimeOffSheet {...spot} onClose={onClose} />;

  const leadsTo = (href: Href) => ({
    chevron: true,
    onPress() {
      onClose();
      router.push(href);
    },
  });
  const title = [format.date(spot.date), spot.time].filter(Boolean).join(', ');
  return (
    <Sheet open title={title} onClose={onClose}>
      <Stack>
        <ListRow
          strong
          icon={CalendarPlus}
          title={t`Add an appointment`}
          subtitle={t`For anyone, with or without an account.`}
          {...leadsTo({ pathname: '/studio/new-booking', params: { ...spot } })}
        />
        {spot.date >= today && (
          <>
            <ListRow
              strong
              chevron
              icon={CalendarOff}
              title={t`Add time off`}
              subtitle={t`Nobody can book it.`}
              onPress={() => setForm('timeOff')}
            />
            <ListRow
              strong
              chevron
              icon={ClockPlus}
              title={t`Add extra hours`}
              subtitle={t`Open for bookings on this date only.`}
              onPress={() => setForm('extraHours')}
            />
          </>
        )}
      </Stack>
      {spot.time === undefined && (
        <Stack>
          <Divider />
          <ListRow icon={Clock} title={t`Weekly hours`} {...leadsTo('/studio/hours')} />
          <ListRow
            icon={CalendarSync}
            title={t`Calendar feed`}
            {...leadsTo('/studio/calendar-feed')}
          />
        </Stack>
      )}
    </Sheet>
  );
}
