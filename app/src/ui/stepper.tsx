import { useLingui } from '@lingui/react/macro';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';

import { IconButton } from './icon-button';
import { Labelled, type Labels, useBoxStyles } from './labelled';
import { Row } from './stack';
import { Text } from './text';
import { space } from './tokens';

interface StepperProps extends Labels {
  value: number;
  onChange: (value: number) => void;
  min: number;
  max: number;
  step?: number;
  format?: (value: number) => string;
}

export function Stepper({
  value,
  onChange,
  min,
  max,
  step = 1,
  format = String,
  ...labels
}: StepperProps): ReactNode {
  const { t } = useLingui();
  const box = useBoxStyles();
  const { label } = labels;
  return (
    <Labelled {...labels}>
      <Row role="group" aria-label={label} style={[box.box, { paddingHorizontal: 0 }]}>
        <IconButton
          icon={Minus}
          label={t`Decrease: ${label}`}
          color="accent"
          disabled={value <= min}
          onPress={() => onChange(Math.max(min, value - step))}
        />
        <Text
          strong
          align="center"
          aria-live="polite"
          style={{ flexGrow: 1, paddingVertical: space.sm }}
        >
          {format(value)}
        </Text>
        <IconButton
          icon={Plus}
          label={t`Increase: ${label}`}
          color="accent"
          disabled={value >= max}
          onPress={() => onChange(Math.min(max, value + step))}
        />
      </Row>
    </Labelled>
  );
}
