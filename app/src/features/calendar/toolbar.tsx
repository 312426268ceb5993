import { useLingui } from '@lingui/react/macro';
import { addDays, mondayOf } from '@tresse/contract/time/dates';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import { useFormat } from '@/platform/i18n/use-format';
import { useBreakpoint } from '@/ui/breakpoints';
import { Button } from '@/ui/button';
import { Icon } from '@/ui/icon';
import { IconButton } from '@/ui/icon-button';
import { MonthGrid } from '@/ui/month-grid';
import { Sheet } from '@/ui/sheet';
import { Row } from '@/ui/stack';
import { Text } from '@/ui/text';
import { radius, space, TARGET } from '@/ui/tokens';
import { Touchable } from '@/ui/touchable';

interface ToolbarProps {
  date: string;
  today: string;
  /** Whether the screen already shows today. */
  isToday: boolean;
  isWeek: boolean;
  /** What the days on screen hold. */
  summary: string;
  onGo: (date: string) => void;
}

export function Toolbar({ date, today, isToday, isWeek, summary, onGo }: ToolbarProps): ReactNode {
  const { t } = useLingui();
  const { medium } = useBreakpoint();
  const format = useFormat();
  const [isPicking, setPicking] = useState(false);
  const month = format.date(date, date.startsWith(today.slice(0, 4)) ? 'month' : 'monthYear');
  const backToToday = { label: t`Today`, onPress: () => onGo(today) };
  const monday = format.date(mondayOf(date), 'dayMonthYear');
  const period = isWeek ? t`${month}, week of ${monday}` : format.date(date, 'dayMonthYear');

  return (
    <Row style={styles.bar}>
      <Row grow>
        <Touchable
          aria-label={t`${period}: ${summary}. Go to a date`}
          aria-haspopup="dialog"
          onPress={() => setPicking(true)}
          style={styles.month}
        >
          <Row gap="xs">
            <Text strong numberOfLines={2} maxFontSizeMultiplier={1.3} style={styles.name}>
              {month}
            </Text>
            <Icon icon={ChevronDown} size="sm" color="inkMuted" />
          </Row>
          <Text variant="caption" muted numberOfLines={2} maxFontSizeMultiplier={1.3}>
            {summary}
          </Text>
        </Touchable>
      </Row>
      {!isToday &&
        (medium ? (
          <Button compact variant="quiet" {...backToToday} />
        ) : (
          <IconButton icon={CalendarCheck} color="accent" {...backToToday} />
        ))}
      <IconButton
        icon={ChevronLeft}
        label={t`Previous week`}
        onPress={() => onGo(addDays(date, -7))}
      />
      <IconButton icon={ChevronRight} label={t`Next week`} onPress={() => onGo(addDays(date, 7))} />
      <Sheet open={isPicking} title={t`Go to a date`} onClose={() => setPicking(false)}>
        <MonthGrid
          today={today}
          value={date}
          onChange={(chosen) => {
            setPicking(false);
            onGo(chosen);
          }}
        />
      </Sheet>
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { paddingLeft: space.sm, paddingRight: space.xs },
  month: {
    flexShrink: 1,
    justifyContent: 'center',
    minHeight: TARGET,
    paddingHorizontal: space.sm,
    borderRadius: radius.control,
  },
  name: { textTransform: 'capitalize' },
});
