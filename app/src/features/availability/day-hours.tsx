import { useLingui } from '@lingui/react/macro';
import Copy from 'lucide-react-native/icons/copy';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';

import { useBreakpoint } from '@/ui/breakpoints';
import { IconButton } from '@/ui/icon-button';
import { Row, Stack } from '@/ui/stack';
import { Text } from '@/ui/text';
import { space, TARGET } from '@/ui/tokens';

import { TimeRange, type Times, timesFrom } from './time-range';

const MAX_RANGES = 10;
const NAME_WIDTH = 120;

/** Two hours after a break of one, or else the morning that her evening leaves free. */
function nextRange(ranges: Times[]): Times {
  const lastEnd = ranges.reduce((latest, { end }) => (end > latest ? end : latest), '00:00');
  return timesFrom(lastEnd < '23:00' ? timesFrom(lastEnd, 60).end : '07:00', 120);
}

interface DayHoursProps {
  day: string;
  ranges: Times[];
  /** What a closed day opens with. */
  usual: Times[];
  onChange: (ranges: Times[]) => void;
  onCopy: () => void;
}

export function DayHours({ day, ranges, usual, onChange, onCopy }: DayHoursProps): ReactNode {
  const { t } = useLingui();
  const { wide } = useBreakpoint();
  const isOpen = ranges.length > 0;

  const name = (
    <Text strong level={2} muted={!isOpen} style={{ textTransform: 'capitalize' }}>
      {day}
    </Text>
  );
  const closed = !isOpen && <Text muted>{t`Closed`}</Text>;
  const buttons = (
    <Row justify="flex-end" style={{ minWidth: 2 * TARGET }}>
      {isOpen && (
        <IconButton
          icon={Copy}
          color="accent"
          label={t`Copy to other days: ${day}`}
          onPress={onCopy}
        />
      )}
      <IconButton
        icon={Plus}
        color="accent"
        label={t`Add hours: ${day}`}
        disabled={ranges.length >= MAX_RANGES}
        onPress={() => onChange(isOpen ? [...ranges, nextRange(ranges)] : usual)}
      />
    </Row>
  );
  const fields = ranges.map((range, index) => {
    const of = index === 0 ? day : `${day} (${index + 1})`;
    return (
      <Row key={index} gap="xs">
        <Stack grow>
          <TimeRange
            of={of}
            value={range}
            onChange={(times) => onChange(ranges.map((old) => (old === range ? times : old)))}
          />
        </Stack>
        <IconButton
          icon={X}
          color="inkMuted"
          label={t`Remove hours: ${of}`}
          onPress={() => onChange(ranges.filter((other) => other !== range))}
        />
      </Row>
    );
  });

  if (wide) {
    return (
      <Row gap="sm" align="flex-start" style={{ paddingVertical: space.md }}>
        <Row style={{ width: NAME_WIDTH, minHeight: TARGET }}>{name}</Row>
        <Stack grow gap="sm" justify="center" style={{ minHeight: TARGET }}>
          {closed || fields}
        </Stack>
        {buttons}
      </Row>
    );
  }
  return (
    <Stack style={{ paddingTop: space.xs, paddingBottom: isOpen ? space.lg : space.xs }}>
      <Row gap="md">
        <Row grow wrap style={{ columnGap: space.md }}>
          {name}
          {closed}
        </Row>
        {buttons}
      </Row>
      <Stack gap="sm">{fields}</Stack>
    </Stack>
  );
}
