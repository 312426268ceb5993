import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import Star from 'lucide-react-native/icons/star';
import type { ReactNode } from 'react';

import { Badge } from './badge';
import { Icon } from './icon';
import { Labelled, type Labels } from './labelled';
import { Row } from './stack';
import { Text } from './text';
import { radius, space } from './tokens';
import { Touchable } from './touchable';

const FIVE = [1, 2, 3, 4, 5];

export function Stars({ value, size = 'sm' }: { value: number; size?: 'sm' | 'md' }): ReactNode {
  const { t, i18n } = useLingui();
  const stars = i18n.number(value, { maximumFractionDigits: 1 });
  return (
    <Row gap="xxs" accessible role="img" aria-label={t`${stars} out of 5`}>
      {FIVE.map((star) => {
        // 4.5 must not look like full marks.
        const lit = star < value + 0.5;
        return <Icon key={star} icon={Star} size={size} filled color={lit ? 'star' : 'line'} />;
      })}
    </Row>
  );
}

/** An average with its count, or "New" before the first review. */
export function Rating({ average, count }: { average: number | null; count: number }): ReactNode {
  const { t, i18n } = useLingui();
  if (average === null || count === 0) return <Badge tone="accent" label={t`New`} />;
  const stars = i18n.number(average, { minimumFractionDigits: 1, maximumFractionDigits: 1 });
  const label = t`${stars} out of 5, ${plural(count, { one: '# review', other: '# reviews' })}`;
  return (
    <Row gap="xs" accessible role="img" aria-label={label}>
      <Icon icon={Star} size="xs" color="star" filled />
      <Text variant="small" strong>
        {stars}
      </Text>
      <Text variant="small" muted>
        ({i18n.number(count)})
      </Text>
    </Row>
  );
}

interface StarInputProps extends Labels {
  value: number | null | undefined;
  onChange: (stars: number) => void;
}

export function StarInput({ value, onChange, ...labels }: StarInputProps): ReactNode {
  const { t } = useLingui();
  return (
    <Labelled {...labels}>
      <Row role="radiogroup" aria-label={labels.label} style={{ marginLeft: -space.sm }}>
        {FIVE.map((stars) => {
          const lit = stars <= (value ?? 0);
          return (
            <Touchable
              key={stars}
              role="radio"
              aria-checked={stars === value}
              aria-label={t`${plural(stars, { one: '# star', other: '# stars' })}`}
              onPress={() => onChange(stars)}
              style={{ padding: space.sm, borderRadius: radius.full }}
            >
              <Icon icon={Star} size="xl" filled={lit} color={lit ? 'star' : 'lineStrong'} />
            </Touchable>
          );
        })}
      </Row>
    </Labelled>
  );
}
