import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import type { Dashboard } from '@tresse/contract/dashboard/schemas';
import { firstOfMonth } from '@tresse/contract/time/dates';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';

import { useFormat } from '@/platform/i18n/use-format';
import { Card } from '@/ui/card';
import { Chart } from '@/ui/chart';
import { Icon } from '@/ui/icon';
import { joined } from '@/ui/joined';
import { Row, Stack } from '@/ui/stack';
import { Stars } from '@/ui/stars';
import { Text } from '@/ui/text';
import { Touchable } from '@/ui/touchable';

export function Revenue(dashboard: Dashboard): ReactNode {
  const { t } = useLingui();
  const format = useFormat();
  const weekOf = useWeekLabel();
  const { currency, date, weeks, monthVisitCount: visits, monthExpectedCents } = dashboard;
  const price = (cents: number) => format.price(cents, currency);
  const month = format.date(date, 'month');
  const previousMonth = format.date(firstOfMonth(date, -1), 'month');
  const previous = price(dashboard.previousMonthRevenueCents);
  const expected = price(monthExpectedCents);
  const amounts = [
    { currency, cents: dashboard.monthRevenueCents },
    ...dashboard.otherMonthRevenue,
  ];
  return (
    <Figure
      href="/studio/takings"
      title={t`Revenue in ${month}`}
      value={amounts.map((amount) => format.price(amount.cents, amount.currency)).join(' + ')}
      note={joined(
        t({ message: plural(visits, { one: '# completed visit', other: '# completed visits' }) }),
        monthExpectedCents > 0 && t`${expected} more expected`,
        dashboard.previousMonthRevenueCents > 0 && t`${previous} in ${previousMonth}`,
      )}
    >
      {weeks.some((week) => week.revenueCents > 0) && (
        <Chart
          endsUnfinished
          label={t`Revenue over twelve weeks`}
          points={weeks.map((week) => ({ label: weekOf(week.monday), value: week.revenueCents }))}
          format={price}
          missing={price(0)}
        />
      )}
    </Figure>
  );
}

export function Satisfaction({ ratingAvg, ratingCount, weeks }: Dashboard): ReactNode {
  const { t } = useLingui();
  const format = useFormat();
  const weekOf = useWeekLabel();
  return (
    <Figure
      href="/studio/reviews"
      title={t`Average rating`}
      value={ratingAvg === null ? t`New` : format.number(ratingAvg, 1)}
      beside={ratingAvg !== null && <Stars value={ratingAvg} size="md" />}
      note={t({
        message: plural(ratingCount, {
          0: 'Clients can review a visit once it is completed.',
          one: '# verified review',
          other: '# verified reviews',
        }),
      })}
    >
      {weeks.some((week) => week.ratingAvg !== null) && (
        <Chart
          label={t`Rating over twelve weeks`}
          color="star"
          range={[1, 5]}
          points={weeks.map((week) => ({ label: weekOf(week.monday), value: week.ratingAvg }))}
          format={(stars) => format.number(stars, 1)}
          missing={t`No reviews`}
        />
      )}
    </Figure>
  );
}

function useWeekLabel() {
  const { t } = useLingui();
  const format = useFormat();
  return (monday: string) => {
    const day = format.date(monday, 'dayMonth');
    return t`Week of ${day}`;
  };
}

interface FigureProps {
  href: string;
  title: string;
  value: string;
  beside?: ReactNode;
  note: string;
  children: ReactNode;
}

function Figure({ href, title, value, beside, note, children }: FigureProps) {
  return (
    <Card gap="lg" style={{ flexGrow: 1, justifyContent: 'space-between' }}>
      <Touchable href={href} feedback="fade">
        <Stack gap="xxs">
          <Row gap="sm" justify="space-between">
            <Text variant="name" level={2}>
              {title}
            </Text>
            <Icon icon={ChevronRight} color="inkMuted" />
          </Row>
          <Row wrap gap="sm">
            <Text variant="figure">{value}</Text>
            {beside}
          </Row>
          <Text variant="small" muted>
            {note}
          </Text>
        </Stack>
      </Touchable>
      {children}
    </Card>
  );
}
