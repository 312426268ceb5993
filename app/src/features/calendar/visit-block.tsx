import { useLingui } from '@lingui/react/macro';
import { describeServices, visitName } from '@tresse/contract/bookings/visit-name';
import type { Booking } from '@tresse/contract/bookings/schemas';
import CalendarSync from 'lucide-react-native/icons/calendar-sync';
import Check from 'lucide-react-native/icons/check';
import Hourglass from 'lucide-react-native/icons/hourglass';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import House from 'lucide-react-native/icons/house';
import UserX from 'lucide-react-native/icons/user-x';
import type { ReactNode } from 'react';

import { isSilent } from '@/features/bookings/is-silent';
import { useOtherParty } from '@/features/bookings/use-other-party';
import type { Format } from '@/platform/i18n/use-format';
import { useBreakpoint } from '@/ui/breakpoints';
import { type Glyph, Icon } from '@/ui/icon';
import { joined, timeSpan } from '@/ui/joined';
import { Row } from '@/ui/stack';
import { Text, typeStyles } from '@/ui/text';
import { useTextScale } from '@/ui/text-scale';
import { makeStyles } from '@/ui/theme';
import { type ColorName, radius, space } from '@/ui/tokens';
import { Touchable } from '@/ui/touchable';

import type { Visit } from './day-plan';

/** How much a column can hold: a day alone, one of seven on a desk, or one of seven on a phone. */
export type Room = 'ample' | 'column' | 'sliver';

/** What is drawn over what. Another visit and its journey may lie in a no-show's freed time. */
export const LAYERS = { freed: 0, held: 1, visit: 2, now: 3 };

const BORDER = 1.5;

/** Where there is room for one word of a name, this would tell her nothing. */
const TITLE =
  /^(?:m|mme|mlle|madame|monsieur|mr|mrs|ms|miss|dr|tata|tante|tantine|maman|auntie)\.? /i;

type Look = 'requested' | 'confirmed' | 'completed' | 'no_show';

const LOOKS: Record<Look, { ink: ColorName; icon?: Glyph }> = {
  requested: { ink: 'accent', icon: Hourglass },
  confirmed: { ink: 'onAccent' },
  completed: { ink: 'accent', icon: Check },
  no_show: { ink: 'danger', icon: UserX },
};

const lookOf = ({ status }: Booking): Look => (status in LOOKS ? (status as Look) : 'confirmed');

interface VisitBlockProps {
  visit: Visit;
  box: { top: number; height: number };
  room: Room;
  format: Format;
}

export function VisitBlock({ visit, box, room, format }: VisitBlockProps): ReactNode {
  const { t } = useLingui();
  const styles = useStyles();
  const textScale = useTextScale();
  const { cramped } = useBreakpoint();
  const { booking } = visit;
  const isFreed = visit.until < visit.bookedUntil;
  const look = lookOf(booking);
  const { ink, icon } = LOOKS[look];

  const status = {
    requested: t`Awaiting an answer`,
    confirmed: t`Confirmed`,
    completed: t`Completed`,
    no_show: t`No-show`,
  }[look];
  const { name } = useOtherParty(booking);
  const sitters = [...new Set([booking, ...booking.extras].map(({ forName }) => forName ?? name))];
  const who = sitters.includes(name) ? sitters.join(' + ') : `${name} (${sitters.join(' + ')})`;
  const start = format.time(booking.startAt);
  const times = timeSpan(start, format.time(booking.endAt));
  const service = describeServices(booking);
  const price = format.price(booking.paidCents ?? booking.priceCents, booking.currency);
  const atHome = booking.place === 'client';
  const home = atHome ? joined(t`Home visit`, booking.town) : '';
  const silence = isSilent(booking) ? t`Attendance not confirmed` : '';
  const flag = booking.proposal ? t`New time suggested` : look === 'confirmed' ? silence : status;

  const variant = room === 'ample' ? 'small' : 'caption';
  const type = { variant, color: ink } as const;
  const lineHeight = typeStyles[variant].lineHeight * textScale;
  const lineCount = Math.floor((box.height - space.sm) / lineHeight);
  const inside = (box.height - 2 * BORDER) / textScale;
  const squeezed = box.height < lineHeight && { fontSize: inside, lineHeight: inside + space.xs };
  const addOns = booking.addOns.map((addOn) => `+ ${addOn.name}`).join(' ');
  const [headline = '', ...details] = {
    ample:
      lineCount < 2
        ? [joined(`${start} ${who}`, visitName(booking))]
        : [
            who,
            ...(lineCount > 3 ? [times, service] : [joined(times, service)]),
            flag,
            cramped ? price : '',
            home,
            addOns,
            booking.note,
          ],
    column: lineCount < 2 ? [`${start} ${who}`] : [who, times, visitName(booking), flag, home],
    sliver: [
      ...name
        .replace(TITLE, '')
        .split(' ')
        .slice(0, lineCount > 3 ? 2 : 1),
      start,
    ],
  }[room].filter(Boolean);
  const glyphs = [
    icon,
    booking.proposal ? CalendarSync : isSilent(booking) && CircleQuestionMark,
    atHome && House,
  ].filter((glyph) => !!glyph);
  const marks = glyphs.map((glyph, index) => (
    <Icon key={index} icon={glyph} size="xs" color={ink} />
  ));
  // In a sliver they take a line, if need be that of the start, which the grid already gives.
  const hasLineOfMarks = room === 'sliver' && lineCount > 1 && marks.length > 0;
  const shown = details.slice(0, Math.max(0, lineCount - (hasLineOfMarks ? 2 : 1)));
  const linesEach = room !== 'sliver' && lineCount >= 2 * (1 + details.length) ? 2 : 1;

  return (
    <Touchable
      href={`/bookings/${booking.id}`}
      aria-label={[who, format.day(booking.startAt), times, service, flag || status, home]
        .filter(Boolean)
        .join(', ')}
      feedback="fade"
      style={[
        styles.block,
        styles[look],
        styles[room],
        box,
        lineCount < 2 && styles.oneLine,
        { zIndex: isFreed ? LAYERS.freed : LAYERS.visit },
        isFreed && room !== 'sliver' && styles.freed,
      ]}
    >
      <Row gap="xs">
        <Text
          strong
          {...type}
          numberOfLines={linesEach}
          ellipsizeMode={room === 'sliver' ? 'clip' : 'tail'}
          style={[styles.headline, squeezed]}
        >
          {headline}
        </Text>
        {room !== 'sliver' && !squeezed && marks}
        {room === 'ample' && !cramped && (
          <Text strong {...type} style={[styles.price, squeezed]}>
            {price}
          </Text>
        )}
      </Row>
      {shown.map((line, index) => (
        <Text key={index} {...type} numberOfLines={linesEach}>
          {line}
        </Text>
      ))}
      {hasLineOfMarks && <Row gap="xxs">{marks}</Row>}
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  block: {
    position: 'absolute',
    overflow: 'hidden',
    paddingVertical: space.xxs,
    borderWidth: BORDER,
  },
  ample: {
    left: space.xs,
    right: space.sm,
    paddingHorizontal: space.sm,
    paddingTop: space.xs,
    borderRadius: 2 * radius.photo,
  },
  column: {
    left: space.xxs,
    right: space.xs,
    paddingHorizontal: space.xs,
    borderRadius: 1.5 * radius.photo,
  },
  sliver: { left: 1, right: 1, paddingLeft: 1, borderRadius: radius.photo },
  // It leaves a strip of the time that is free again, to see and to tap.
  freed: { right: '25%' },
  oneLine: { justifyContent: 'center', paddingTop: 0, paddingBottom: 0 },
  headline: { flexGrow: 1 },
  price: { flexShrink: 0 },
  requested: { borderStyle: 'dashed', borderColor: colors.accent, backgroundColor: colors.surface },
  confirmed: { borderColor: colors.accent, backgroundColor: colors.accent },
  completed: { borderColor: colors.accent, backgroundColor: colors.accentSoft },
  no_show: { borderColor: colors.dangerSoft, backgroundColor: colors.dangerSoft },
}));
