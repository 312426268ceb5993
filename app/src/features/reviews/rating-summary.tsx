import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import type { Rating } from '@tresse/contract/reviews/schemas';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useFormat } from '@/platform/i18n/use-format';
import { ProgressBar } from '@/ui/progress-bar';
import { Row, Stack } from '@/ui/stack';
import { Stars } from '@/ui/stars';
import { Text } from '@/ui/text';
import { space, widths } from '@/ui/tokens';

export const BEST_FIRST = [5, 4, 3, 2, 1];

/** The average beside one bar for each number of stars. Nothing before the first review. */
export function RatingSummary({ rating }: { rating: Rating }): ReactNode {
  const { t } = useLingui();
  const format = useFormat();
  const { ratingAvg, ratingCount: count, ratingBreakdown } = rating;
  if (ratingAvg === null) return null;
  return (
    <Row wrap gap="xl" style={styles.summary}>
      <Stack gap="xs">
        <Text aria-hidden variant="figure" style={styles.average}>
          {format.number(ratingAvg, 1)}
        </Text>
        <Stars value={ratingAvg} />
        <Text variant="small" muted>
          {t`${plural(count, { one: '# review', other: '# reviews' })}`}
        </Text>
      </Stack>
      <Stack grow gap="xxs" style={styles.bars}>
        {BEST_FIRST.map((stars) => (
          <Bar key={stars} stars={stars} count={ratingBreakdown[stars - 1] ?? 0} total={count} />
        ))}
      </Stack>
    </Row>
  );
}

function Bar({ stars, count, total }: { stars: number; count: number; total: number }) {
  const { t } = useLingui();
  const format = useFormat();
  const starsLabel = t`${plural(stars, { one: '# star', other: '# stars' })}`;
  const countLabel = t`${plural(count, { one: '# review', other: '# reviews' })}`;
  return (
    <Row gap="sm">
      <Text aria-hidden variant="caption" strong>
        {stars}
      </Text>
      <View style={styles.bar}>
        <ProgressBar label={`${starsLabel}, ${countLabel}`} value={count / total} color="ink" />
      </View>
      <Text aria-hidden variant="caption" muted style={styles.count}>
        {format.number(count)}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  summary: { maxWidth: widths.form },
  average: { fontSize: 48, lineHeight: 52 },
  bars: { minWidth: 140 },
  bar: { flex: 1 },
  count: { minWidth: space.xxl },
});
