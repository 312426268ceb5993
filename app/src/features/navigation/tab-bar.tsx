import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CountBadge } from '@/ui/badge';
import { useBreakpoint } from '@/ui/breakpoints';
import { RING_INSIDE } from '@/ui/focus-ring';
import { Icon } from '@/ui/icon';
import { Text } from '@/ui/text';
import { makeStyles } from '@/ui/theme';
import { radius, space, TARGET } from '@/ui/tokens';

import { TabLink } from './tab-link';
import { useTabs } from './use-tabs';

export function TabBar(): ReactNode {
  const { t } = useLingui();
  const styles = useStyles();
  const { cramped } = useBreakpoint();
  const { bottom } = useSafeAreaInsets();
  return (
    <View
      role="navigation"
      aria-label={t`Main menu`}
      style={[styles.bar, { paddingBottom: bottom }]}
    >
      {useTabs().map((tab) => {
        const color = tab.current ? 'accent' : 'inkMuted';
        return (
          <TabLink key={tab.href} tab={tab} style={styles.tab}>
            <View style={[styles.pill, tab.current && styles.currentPill]}>
              <Icon icon={tab.icon} color={color} />
              <View style={styles.badge}>
                <CountBadge count={tab.count} />
              </View>
            </View>
            <Text
              variant="caption"
              color={color}
              strong={tab.current}
              numberOfLines={1}
              // Five French labels fill a small phone as they are.
              maxFontSizeMultiplier={cramped ? 1 : 1.1}
            >
              {tab.label}
            </Text>
          </TabLink>
        );
      })}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.surface,
  },
  // A long label borrows room from the short ones.
  tab: {
    ...RING_INSIDE,
    flexGrow: 1,
    flexShrink: 1,
    minWidth: TARGET,
    alignItems: 'center',
    gap: space.xxs,
    paddingTop: space.sm,
    paddingBottom: space.xs,
  },
  pill: { paddingHorizontal: space.lg, paddingVertical: space.xs, borderRadius: radius.full },
  currentPill: { backgroundColor: colors.accentSoft },
  badge: { position: 'absolute', top: -space.xs, left: space.xxl - space.xxs },
}));
