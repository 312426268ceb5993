import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';

import { useAnnouncement } from './announce';
import { Icon } from './icon';
import { Row, Stack } from './stack';
import { Text } from './text';
import { makeStyles } from './theme';
import { radius, space, TARGET } from './tokens';

export interface Labels {
  label: string;
  /** Where the surroundings already name the control. Screen readers still get the label. */
  hideLabel?: boolean;
  hint?: string;
  error?: string;
}

interface LabelledProps extends Labels {
  /** The id by which the control refers to its hint or error. */
  noteId?: string;
  aside?: ReactNode;
  children: ReactNode;
}

/** The label above a control, and the hint or error beneath it. */
export function Labelled({
  label,
  hideLabel,
  hint,
  error,
  noteId,
  aside,
  children,
}: LabelledProps): ReactNode {
  useAnnouncement(error);
  return (
    <Stack gap="xs">
      {!hideLabel && (
        <Row gap="sm" justify="space-between">
          <Text variant="small" strong>
            {label}
          </Text>
          {aside}
        </Row>
      )}
      {children}
      {error ? (
        <Row gap="xs" id={noteId} role="alert">
          <Icon icon={CircleAlert} size="sm" color="danger" />
          <Text variant="small" color="danger">
            {error}
          </Text>
        </Row>
      ) : hint ? (
        <Text variant="small" muted id={noteId}>
          {hint}
        </Text>
      ) : null}
    </Stack>
  );
}

/** The box that text fields and pickers share. */
export const useBoxStyles = makeStyles(({ colors }) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: TARGET + space.xxs,
    paddingHorizontal: space.md,
    borderWidth: 1,
    borderColor: colors.lineStrong,
    borderRadius: radius.control,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.accent, boxShadow: `0 0 0 1px ${colors.accent}` },
  invalid: { borderColor: colors.danger },
  focusedInvalid: { boxShadow: `0 0 0 1px ${colors.danger}` },
  off: { backgroundColor: colors.sunken, borderColor: colors.line },
}));
