import type { ReactNode } from 'react';
import { View } from 'react-native';

import { CountBadge } from './badge';
import { type Glyph, Icon } from './icon';
import { makeStyles } from './theme';
import { type ColorName, radius, shadows, space, TARGET } from './tokens';
import { type Action, Touchable } from './touchable';

interface IconButtonProps extends Action {
  icon: Glyph;
  label: string;
  /** `raised` stays legible over a photo or a map. */
  variant?: 'plain' | 'raised' | 'primary';
  color?: ColorName;
  filled?: boolean;
  /** Shown in the corner when above zero. Say it in the label too. */
  count?: number;
  disabled?: boolean;
}

export function IconButton({
  icon,
  label,
  variant = 'plain',
  color = variant === 'primary' ? 'onAccent' : 'ink',
  filled,
  count = 0,
  ...rest
}: IconButtonProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      {...rest}
      aria-label={label}
      feedback={variant === 'plain' ? 'tint' : 'fade'}
      style={[styles.target, rest.disabled && styles.off]}
    >
      <View style={[styles.disc, variant !== 'plain' && styles[variant]]}>
        <Icon icon={icon} color={color} filled={filled} size={variant === 'plain' ? 'lg' : 'md'} />
      </View>
      <View aria-hidden style={styles.count}>
        <CountBadge count={count} />
      </View>
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  target: { width: TARGET, height: TARGET, padding: space.xs, borderRadius: radius.full },
  off: { opacity: 0.35 },
  disc: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: radius.full },
  raised: { backgroundColor: colors.surface, boxShadow: shadows.low },
  primary: { backgroundColor: colors.accent },
  count: { position: 'absolute', top: 0, right: 0 },
}));
