import { useLingui } from '@lingui/react/macro';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { type ReactNode, useState } from 'react';

import { type Glyph, Icon } from './icon';
import { Labelled, type Labels, useBoxStyles } from './labelled';
import { Sheet } from './sheet';
import { Text } from './text';
import { space } from './tokens';
import { Touchable } from './touchable';

export interface PickerLabels extends Labels {
  placeholder?: string;
  disabled?: boolean;
}

interface PickerFieldProps extends PickerLabels {
  /** The current choice, in words. */
  text: string | undefined;
  icon?: Glyph;
  scroll?: boolean;
  children: (close: () => void) => ReactNode;
}

/** Looks like a field, and opens a sheet to choose its value in. */
export function PickerField({
  text,
  icon = ChevronDown,
  placeholder,
  disabled,
  scroll,
  children,
  ...labels
}: PickerFieldProps): ReactNode {
  const { t } = useLingui();
  const box = useBoxStyles();
  const [open, setOpen] = useState(false);
  const close = () => setOpen(false);
  const shown = text ?? placeholder ?? t`Choose`;
  return (
    <Labelled {...labels}>
      <Touchable
        aria-label={shown === labels.label ? shown : `${labels.label}, ${shown}`}
        aria-haspopup="dialog"
        disabled={disabled}
        feedback="fade"
        onPress={() => setOpen(true)}
        style={[box.box, Boolean(labels.error) && box.invalid, disabled && box.off]}
      >
        <Text muted={text === undefined} style={{ flexGrow: 1, paddingVertical: space.sm }}>
          {shown}
        </Text>
        <Icon icon={icon} color="inkMuted" />
      </Touchable>
      <Sheet open={open} title={labels.label} onClose={close} scroll={scroll}>
        {open && children(close)}
      </Sheet>
    </Labelled>
  );
}
