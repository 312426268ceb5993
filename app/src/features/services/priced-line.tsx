import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { PriceField } from '@/ui/field';
import { Row } from '@/ui/stack';
import { useTextScale } from '@/ui/text-scale';
import { DurationField } from '@/ui/time-field';

import type { PricedPartProps } from './service-form';

interface PricedLineProps extends PricedPartProps {
  path: `rows.${number}.cells.${number}` | `addOns.${number}`;
  /** Tells these two fields from their neighbours, for screen readers. */
  name: string;
  durationMin: number;
  minutes?: { min: number; max: number };
  /** An empty price then means that it is not offered. */
  optional?: boolean;
}

/** A price and a duration, side by side where there is room and else one above the other. */
export function PricedLine({
  form,
  currency,
  path,
  name,
  durationMin,
  minutes,
  optional,
}: PricedLineProps): ReactNode {
  const { t } = useLingui();
  const textScale = useTextScale();
  const price = form.field(`${path}.priceCents`);
  const offered = !optional || price.value.trim() !== '';
  return (
    <Row wrap gap="sm" align="flex-start">
      {/* An error takes the whole line, or it would be a column of single words. */}
      <View
        style={{ flexGrow: 1, flexBasis: price.error ? '100%' : 88 * textScale, maxWidth: '100%' }}
      >
        <PriceField
          hideLabel
          label={t`Price: ${name}`}
          placeholder={optional ? '–' : t`Price`}
          currency={currency}
          {...price}
          error={price.error && !offered ? t`Give at least one price.` : price.error}
        />
      </View>
      <View style={{ flexGrow: 1, flexBasis: 120 * textScale, maxWidth: '100%' }}>
        <DurationField
          hideLabel
          label={t`Duration: ${name}`}
          placeholder="–"
          disabled={!offered}
          value={offered ? durationMin : null}
          onChange={(chosen) => form.set(`${path}.durationMin`, chosen)}
          {...minutes}
        />
      </View>
    </Row>
  );
}
