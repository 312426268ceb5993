import type { ReactNode } from 'react';
import { ActivityIndicator, type StyleProp, View, type ViewStyle } from 'react-native';

import { type Glyph, Icon } from './icon';
import { Stack } from './stack';
import { Text } from './text';
import { makeStyles, useTheme } from './theme';
import { type ColorName, radius, shadows, space, TARGET } from './tokens';
import { type Action, Touchable } from './touchable';

const INKS = {
  primary: 'onAccent',
  secondary: 'ink',
  soft: 'accent',
  quiet: 'accent',
  danger: 'danger',
  quietDanger: 'danger',
  floating: 'onAccent',
} as const satisfies Record<string, ColorName>;

export interface ButtonProps extends Action {
  label: string;
  /** A fuller name for screen readers, where several buttons share a label. */
  accessibilityLabel?: string;
  variant?: keyof typeof INKS;
  icon?: Glyph;
  compact?: boolean;
  /** Of a label that takes several lines. */
  align?: 'left' | 'center';
  /** Shares a Row's width equally with the other growing buttons. */
  grow?: boolean;
  busy?: boolean;
  /** A sentence disables the button and is shown beneath it as the reason. */
  disabled?: boolean | string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  accessibilityLabel = label,
  variant = 'primary',
  icon,
  compact,
  align = 'center',
  grow,
  busy = false,
  disabled = false,
  style,
  onPress,
  ...link
}: ButtonProps): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const off = Boolean(disabled);
  const quiet = variant === 'quiet' || variant === 'quietDanger';
  const ink = off ? 'inkMuted' : INKS[variant];
  return (
    <Stack gap="xs" style={[styles.frame, grow && styles.grow, style]}>
      <Touchable
        {...link}
        // A busy button stays enabled, or it would drop the keyboard's focus.
        onPress={busy ? undefined : onPress}
        disabled={off}
        aria-label={accessibilityLabel}
        aria-busy={busy}
        feedback={quiet || variant === 'secondary' ? 'tint' : 'fade'}
        style={[
          styles.button,
          compact && styles.compact,
          styles[variant],
          off && !quiet && styles.off,
        ]}
      >
        <View style={[styles.content, busy && styles.hidden]}>
          {icon && <Icon icon={icon} color={ink} />}
          <Text strong variant={compact ? 'small' : 'body'} color={ink} align={align}>
            {label}
          </Text>
        </View>
        {busy && <ActivityIndicator aria-hidden color={colors[ink]} style={styles.spinner} />}
      </Touchable>
      {typeof disabled === 'string' && off && (
        <Text variant="caption" muted align="center">
          {disabled}
        </Text>
      )}
    </Stack>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  frame: { maxWidth: '100%' },
  grow: { flex: 1 },
  button: {
    minHeight: TARGET,
    justifyContent: 'center',
    paddingHorizontal: space.xl,
    paddingVertical: space.sm,
    borderRadius: radius.control,
  },
  compact: { paddingHorizontal: space.lg },
  content: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: space.sm },
  hidden: { opacity: 0 },
  spinner: { position: 'absolute', alignSelf: 'center' },
  primary: { backgroundColor: colors.accent },
  secondary: { borderWidth: 1, borderColor: colors.lineStrong },
  soft: { backgroundColor: colors.accentSoft },
  quiet: { paddingHorizontal: space.md },
  danger: { backgroundColor: colors.dangerSoft },
  quietDanger: { paddingHorizontal: space.md },
  floating: { backgroundColor: colors.accent, borderRadius: radius.full, boxShadow: shadows.high },
  off: { backgroundColor: colors.sunken, borderColor: colors.sunken },
}));
