import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { type Glyph, Icon } from './icon';
import { Text } from './text';
import { useTheme } from './theme';
import { radius, space, type Tone, tones } from './tokens';

interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: Glyph;
}

/** A status, in a word and a colour. */
export function Badge({ label, tone = 'neutral', icon }: BadgeProps): ReactNode {
  const { colors } = useTheme();
  const { text, ground } = tones[tone];
  return (
    <View style={styles.frame}>
      <View style={[styles.badge, { backgroundColor: colors[ground] }]}>
        {icon && <Icon icon={icon} size="xs" color={text} />}
        <Text variant="caption" strong color={text}>
          {label}
        </Text>
      </View>
    </View>
  );
}

/** How many things wait. Nothing at zero. */
export function CountBadge({ count }: { count: number }): ReactNode {
  const { colors } = useTheme();
  if (count <= 0) return null;
  return (
    <View style={[styles.count, { backgroundColor: colors.accent }]}>
      <Text variant="caption" strong color="onAccent" align="center" maxFontSizeMultiplier={1.1}>
        {count > 99 ? '99+' : count}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flexDirection: 'row', maxWidth: '100%' },
  badge: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.sm,
    paddingVertical: space.xxs,
    borderRadius: radius.control,
  },
  count: { minWidth: 18, paddingHorizontal: space.xs, borderRadius: radius.full },
});
