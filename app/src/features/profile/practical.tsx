import { useLingui } from '@lingui/react/macro';
import { placesOffered } from '@tresse/contract/providers/places-offered';
import type { ProviderProfile } from '@tresse/contract/providers/schemas';
import { datesFrom, mondayOf, weekdayOf } from '@tresse/contract/time/dates';
import { clocksAgree, zoneName } from '@tresse/contract/time/zones';
import House from 'lucide-react-native/icons/house';
import Store from 'lucide-react-native/icons/store';
import type { ReactNode } from 'react';

import { useNow } from '@/platform/clock';
import { useDeviceZone } from '@/platform/device-zone';
import { useFormat } from '@/platform/i18n/use-format';
import { useFlag } from '@/platform/public-config';
import { openDirections } from '@/platform/sharing/links';
import { useBreakpoint } from '@/ui/breakpoints';
import { timeSpan } from '@/ui/joined';
import { ListRow } from '@/ui/list-row';
import { Section } from '@/ui/section';
import { Stack } from '@/ui/stack';
import { Text } from '@/ui/text';
import { space } from '@/ui/tokens';

export function Whereabouts({ stylist }: { stylist: ProviderProfile }): ReactNode {
  const { t } = useLingui();
  const format = useFormat();
  const homeVisits = useFlag('mobileMode');
  const { town, salonAddress, travelRadiusKm: km, homeVisitFeeCents } = stylist;
  const places = placesOffered(stylist.mode);
  const fee = format.price(homeVisitFeeCents, stylist.currency);
  return (
    <Section title={t`Where`}>
      <Stack>
        {places.includes('salon') &&
          (salonAddress ? (
            <ListRow
              chevron
              icon={Store}
              title={salonAddress}
              subtitle={t`Get directions`}
              onPress={() => void openDirections(salonAddress)}
            />
          ) : (
            <ListRow
              icon={Store}
              title={t`Sees clients in ${town}`}
              subtitle={t`The address is shared once the appointment is confirmed.`}
            />
          ))}
        {places.includes('client') && (
          <ListRow
            icon={House}
            title={t`Home visits up to ${km} km from ${town}`}
            subtitle={
              !homeVisits
                ? t`Home visits can’t be booked at the moment.`
                : homeVisitFeeCents > 0
                  ? t`Travel fee: ${fee}`
                  : t`No travel fee`
            }
          />
        )}
      </Stack>
    </Section>
  );
}

export function Hours({ stylist: { hours, timezone } }: { stylist: ProviderProfile }): ReactNode {
  const { t } = useLingui();
  const format = useFormat(timezone);
  const now = useNow();
  const deviceZone = useDeviceZone();
  const today = format.localDate(now);
  const { cramped } = useBreakpoint();
  const city = zoneName(timezone);
  return (
    <Section
      title={t`Hours`}
      hint={clocksAgree(now, timezone, deviceZone) ? undefined : t`${city} time`}
    >
      <Stack gap="sm">
        {datesFrom(mondayOf(today), 7).map((date) => {
          const ranges = hours.filter(({ weekday }) => weekday === weekdayOf(date));
          const look = { strong: date === today, muted: ranges.length === 0 };
          return (
            <Stack key={date} style={!cramped && { flexDirection: 'row', gap: space.md }}>
              <Text {...look} style={{ textTransform: 'capitalize' }}>
                {format.date(date, 'weekday')}
              </Text>
              <Text {...look} align={cramped ? 'left' : 'right'} style={{ flexGrow: 1 }}>
                {ranges.map(({ start, end }) => timeSpan(start, end)).join('\n') || t`Closed`}
              </Text>
            </Stack>
          );
        })}
      </Stack>
    </Section>
  );
}
