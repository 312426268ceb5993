import type { ReactNode } from 'react';

import { RadioGroup } from './choices';
import type { OneOf } from './option';
import { PickerField, type PickerLabels } from './picker-field';

export function Select<Value>({
  options,
  value,
  onChange,
  ...labels
}: PickerLabels & OneOf<Value>): ReactNode {
  return (
    <PickerField {...labels} text={options.find((option) => option.value === value)?.label}>
      {(close) => (
        <RadioGroup
          plain
          hideLabel
          label={labels.label}
          options={options}
          value={value}
          onChange={(chosen) => {
            close();
            onChange(chosen);
          }}
        />
      )}
    </PickerField>
  );
}
