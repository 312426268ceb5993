import { useLingui } from '@lingui/react/macro';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { type ReactNode, useState } from 'react';
import { Platform, View } from 'react-native';

import { datesFrom, firstOfMonth, mondayOf } from '@tresse/contract/time/dates';
import { formatDate } from '@tresse/contract/time/format';

import { IconButton } from './icon-button';
import { monthKeys } from './keys';
import { useLanguage } from './language';
import { Row, Stack } from './stack';
import { Text } from './text';
import { makeStyles } from './theme';
import { radius, space, TARGET } from './tokens';
import { Touchable } from './touchable';

/** Days are written `2027-03-06`. */
export interface DayLimits {
  today: string;
  min?: string;
  max?: string;
  isDisabled?: (date: string) => boolean;
}

interface MonthGridProps extends DayLimits {
  value: string | null | undefined;
  /** The last day, when a range is chosen. */
  until?: string;
  onChange: (date: string) => void;
}

export function MonthGrid({
  today,
  min,
  max,
  isDisabled,
  value,
  until,
  onChange,
}: MonthGridProps): ReactNode {
  const { t } = useLingui();
  const styles = useStyles();
  const language = useLanguage();
  const [month, setMonth] = useState(firstOfMonth(value ?? (min && min > today ? min : today)));
  const next = firstOfMonth(month, 1);
  // Always six weeks, so that the arrows stay under the finger from month to month.
  const days = datesFrom(mondayOf(month), 42);
  const title = formatDate(month, language, 'monthYear');

  const isOff = (date: string) =>
    date < (min ?? date) || date > (max ?? date) || Boolean(isDisabled?.(date));
  const open = days.filter((date) => date >= month && date < next && !isOff(date));
  const tabStop = [value, today].find((date) => date && open.includes(date)) ?? open[0];

  function renderDay(date: string) {
    const end = date === value || date === until;
    const within = Boolean(value && until && date > value && date < until);
    const off = isOff(date);
    const name = formatDate(date, language, 'full');
    return (
      <Touchable
        aria-label={end || within ? t`${name}, selected` : name}
        disabled={off}
        tabIndex={date === tabStop || Platform.OS !== 'web' ? 0 : -1}
        feedback={end || within ? 'fade' : 'tint'}
        onPress={() => onChange(date)}
        style={[
          styles.day,
          date === today && styles.today,
          within && styles.within,
          end && styles.end,
          off && styles.off,
        ]}
      >
        <Text strong={!off} color={end ? 'onAccent' : 'ink'} maxFontSizeMultiplier={1.5}>
          {Number(date.slice(8))}
        </Text>
      </Touchable>
    );
  }

  return (
    <Stack gap="xs">
      <Row justify="space-between">
        <IconButton
          icon={ChevronLeft}
          label={t`Previous month`}
          disabled={min !== undefined && month <= min}
          onPress={() => setMonth(firstOfMonth(month, -1))}
        />
        <Text strong aria-live="polite" style={styles.title}>
          {title}
        </Text>
        <IconButton
          icon={ChevronRight}
          label={t`Next month`}
          disabled={max !== undefined && next > max}
          onPress={() => setMonth(next)}
        />
      </Row>
      <Row aria-hidden>
        {days.slice(0, 7).map((date) => (
          <Text
            key={date}
            variant="caption"
            muted
            align="center"
            numberOfLines={1}
            maxFontSizeMultiplier={1.3}
            style={styles.cell}
          >
            {formatDate(date, language, 'weekdayShort')}
          </Text>
        ))}
      </Row>
      <Row wrap role="group" aria-label={title} {...monthKeys}>
        {days.map((date) => (
          <View key={date} style={[styles.cell, styles.slot]}>
            {date >= month && date < next && renderDay(date)}
          </View>
        ))}
      </Row>
    </Stack>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  title: { textTransform: 'capitalize' },
  cell: { width: '14.28%' },
  slot: { height: TARGET + space.xxs, padding: 1 },
  day: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: radius.control },
  today: { borderWidth: 1, borderColor: colors.lineStrong },
  within: { backgroundColor: colors.accentSoft },
  end: { backgroundColor: colors.accent, borderColor: colors.accent },
  off: { opacity: 0.3 },
}));
