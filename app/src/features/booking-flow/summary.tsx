import { useLingui } from '@lingui/react/macro';
import { visitName } from '@tresse/contract/bookings/visit-name';
import { MINUTE } from '@tresse/contract/durations';
import { variantName } from '@tresse/contract/services/quote';
import { clocksAgree, zoneName } from '@tresse/contract/time/zones';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Clock from 'lucide-react-native/icons/clock';
import House from 'lucide-react-native/icons/house';
import Store from 'lucide-react-native/icons/store';
import type { ReactNode } from 'react';

import { BillLine } from '@/features/bookings/bill-line';
import { useFormat } from '@/platform/i18n/use-format';
import { Avatar } from '@/ui/avatar';
import { useBreakpoint } from '@/ui/breakpoints';
import { Divider } from '@/ui/divider';
import { type Glyph, Icon } from '@/ui/icon';
import { joined, timeSpan } from '@/ui/joined';
import { Row, Stack } from '@/ui/stack';
import { Rating } from '@/ui/stars';
import { Text } from '@/ui/text';

import type { Choices, Chosen } from './use-choices';

/** Who, when, where, and the price line by line. */
export function Summary({ choices }: { choices: Choices }): ReactNode {
  const { stylist, chosen } = choices;
  return (
    <>
      <Row gap="md">
        <Avatar name={stylist.displayName} photo={stylist.photo} />
        <Stack grow>
          <Text variant="name" maxFontSizeMultiplier={1.4}>
            {stylist.displayName}
          </Text>
          <Rating average={stylist.ratingAvg} count={stylist.ratingCount} />
        </Stack>
      </Row>
      {chosen && (
        <>
          <WhenAndWhere choices={{ ...choices, chosen }} />
          <Divider />
          <Bill choices={{ ...choices, chosen }} />
        </>
      )}
    </>
  );
}

/** The short form, for the fixed bar of a phone. */
export function TotalBar({ choices }: { choices: Chosen }): ReactNode {
  const { t } = useLingui();
  const format = useFormat();
  const { hours, duration, total } = useFigures(choices);
  const { startAt, chosen } = choices;
  const fee = format.price(chosen.quoted.homeVisitFeeCents, choices.stylist.currency);
  const travel = chosen.quoted.homeVisitFeeCents > 0 && t`with ${fee} for travel`;
  const facts = startAt ? [format.day(startAt), hours] : [duration, travel];
  const { cramped } = useBreakpoint();
  return (
    <Row gap="md" aria-live="polite">
      <Stack grow>
        <Text strong numberOfLines={1}>
          {visitName({ serviceName: chosen.service.name, extras: chosen.quoted.extras })}
        </Text>
        <Text variant="small" muted>
          {cramped ? facts.filter(Boolean).join('\n') : joined(...facts)}
        </Text>
      </Stack>
      <Text variant={chosen.quoted.needsVariant ? 'body' : 'figure'}>{total}</Text>
    </Row>
  );
}

function useFigures({ stylist, chosen: { quoted }, startAt }: Chosen) {
  const { t } = useLingui();
  const format = useFormat();
  const price = format.price(quoted.priceCents, stylist.currency);
  const duration = format.duration(quoted.durationMin);
  const end = startAt && Date.parse(startAt) + quoted.durationMin * MINUTE;
  return {
    hours: startAt && end ? timeSpan(format.time(startAt), format.time(end)) : undefined,
    duration: quoted.needsVariant ? t`${duration} or more` : duration,
    total: quoted.needsVariant ? t`From ${price}` : price,
  };
}

function WhenAndWhere({ choices }: { choices: Chosen }) {
  const { t } = useLingui();
  const { stylist, chosen, startAt } = choices;
  const format = useFormat();
  const there = useFormat(stylist.timezone);
  const { hours, duration } = useFigures(choices);
  const { town, salonAddress } = stylist;
  const zone = zoneName(stylist.timezone);
  const local =
    startAt && !clocksAgree(startAt, format.zone, there.zone) && there.dateTime(startAt);
  return (
    <Stack gap="sm">
      {startAt && <Fact icon={CalendarDays} text={format.day(startAt, 'long')} />}
      <Fact
        icon={Clock}
        text={hours ? `${hours} (${duration})` : duration}
        aside={local ? t`For the stylist: ${local}, ${zone} time` : undefined}
      />
      {chosen.visit.place === 'client' ? (
        <Fact icon={House} text={t`At my home`} />
      ) : (
        <Fact
          icon={Store}
          text={salonAddress ?? t`At the stylist’s, ${town}`}
          aside={
            startAt && !salonAddress
              ? t`The address is shared once the appointment is confirmed.`
              : undefined
          }
        />
      )}
    </Stack>
  );
}

function Fact({ icon, text, aside }: { icon: Glyph; text: string; aside?: string }) {
  return (
    <Row gap="md" align="flex-start">
      <Icon icon={icon} color="inkMuted" beside="small" />
      <Stack grow>
        <Text variant="small">{text}</Text>
        {aside ? (
          <Text variant="caption" muted>
            {aside}
          </Text>
        ) : null}
      </Stack>
    </Row>
  );
}

function Bill({ choices }: { choices: Chosen }) {
  const { t } = useLingui();
  const format = useFormat();
  const { service, quoted } = choices.chosen;
  const { variant, addOns, extras, homeVisitFeeCents } = quoted;
  const { total } = useFigures(choices);
  const price = (cents: number) => format.price(cents, choices.stylist.currency);
  return (
    <Stack gap="sm">
      <BillLine
        small
        label={service.name}
        detail={variant && variantName(variant)}
        amount={price((variant ?? service).priceCents)}
      />
      {addOns.map(({ id, name, priceCents }) => (
        <BillLine key={id} small label={name} amount={price(priceCents)} />
      ))}
      {extras.map((extra, index) => (
        <BillLine
          key={index}
          small
          label={extra.serviceName}
          detail={extra.variantName}
          amount={price(extra.priceCents)}
        />
      ))}
      {homeVisitFeeCents > 0 && (
        <BillLine small label={t`Travel fee`} amount={price(homeVisitFeeCents)} />
      )}
      <BillLine strong label={t`Total, to pay in person`} amount={total} />
    </Stack>
  );
}
