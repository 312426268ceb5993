import { useLingui } from '@lingui/react/macro';
import { usePathname } from 'expo-router';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useRequireSignIn } from '@/features/auth/require-sign-in';
import { useUserId } from '@/platform/session/session';
import { CountBadge } from '@/ui/badge';
import { useBreakpoint } from '@/ui/breakpoints';
import { Button } from '@/ui/button';
import { Icon } from '@/ui/icon';
import { Text } from '@/ui/text';
import { useTextScale } from '@/ui/text-scale';
import { makeStyles } from '@/ui/theme';
import { radius, space, TARGET } from '@/ui/tokens';

import { TabLink } from './tab-link';
import { useTabs } from './use-tabs';

const RAIL_WIDTH = 112;
const FULL_WIDTH = 232;
const MAX_GROWTH = 1.2;

/** A rail of stacked icons and labels, which opens into full rows on a wide screen. */
export function SideBar(): ReactNode {
  const { t } = useLingui();
  const styles = useStyles();
  const { wide } = useBreakpoint();
  const { top, left } = useSafeAreaInsets();
  const visitor = useUserId() === null;
  const signingIn = usePathname().startsWith('/sign-in');
  const requireSignIn = useRequireSignIn();
  const growth = Math.min(Math.max(1, useTextScale()), MAX_GROWTH);
  const width = left + (wide ? FULL_WIDTH : RAIL_WIDTH) * growth;

  return (
    <View
      role="navigation"
      aria-label={t`Main menu`}
      style={[styles.bar, { width, paddingTop: top, paddingLeft: left }]}
    >
      <ScrollView contentContainerStyle={[styles.content, wide && styles.roomy]}>
        <Text
          variant={wide ? 'title' : 'heading'}
          color="accent"
          align={wide ? 'left' : 'center'}
          maxFontSizeMultiplier={1}
          style={styles.name}
        >
          Tresse
        </Text>
        {useTabs().map((tab) => {
          const color = tab.current ? 'accent' : 'inkMuted';
          return (
            <TabLink
              key={tab.href}
              tab={tab}
              style={[styles.tab, wide && styles.row, tab.current && styles.current]}
            >
              <Icon icon={tab.icon} color={color} />
              <Text
                variant={wide ? 'body' : 'caption'}
                color={color}
                strong={tab.current}
                maxFontSizeMultiplier={MAX_GROWTH}
              >
                {tab.label}
              </Text>
              <View style={wide ? styles.badgeInRow : styles.badgeOnIcon}>
                <CountBadge count={tab.count} />
              </View>
            </TabLink>
          );
        })}
        {wide && visitor && !signingIn && (
          <View style={styles.foot}>
            <Button label={t`Sign in`} variant="secondary" onPress={() => requireSignIn()} />
          </View>
        )}
      </ScrollView>
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  bar: { borderRightWidth: 1, borderColor: colors.line, backgroundColor: colors.surface },
  content: { flexGrow: 1, gap: space.xs, padding: space.sm },
  roomy: { padding: space.lg },
  name: { flexShrink: 0, padding: space.md, marginTop: space.sm, marginBottom: space.md },
  tab: {
    minHeight: TARGET,
    alignItems: 'center',
    gap: space.xs,
    paddingVertical: space.md,
    borderRadius: radius.control,
  },
  row: { flexDirection: 'row', gap: space.md, paddingHorizontal: space.md },
  current: { backgroundColor: colors.accentSoft },
  badgeInRow: { marginLeft: 'auto' },
  badgeOnIcon: { position: 'absolute', top: space.xs, left: '54%' },
  foot: { marginTop: 'auto', paddingTop: space.lg },
}));
