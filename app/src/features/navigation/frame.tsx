import { useLingui } from '@lingui/react/macro';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { type ReactNode, useMemo } from 'react';
import { View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';

import { useOnline } from '@/platform/connection/use-online';
import { useMe } from '@/platform/session/session';
import { useBreakpoint } from '@/ui/breakpoints';
import { Icon } from '@/ui/icon';
import { Row, Stack } from '@/ui/stack';
import { Text } from '@/ui/text';
import { makeStyles } from '@/ui/theme';
import { space } from '@/ui/tokens';
import { Touchable } from '@/ui/touchable';

import { SideBar } from './side-bar';

/** What stays around every screen: the side bar when there is room, and a banner if need be. */
export function Frame({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  const { medium } = useBreakpoint();
  const online = useOnline();
  const suspended = Boolean(useMe()?.suspension);
  const hasBanner = !online || suspended;
  const insets = useSafeAreaInsets();
  const insetsLeft = useMemo(
    () => ({ ...insets, top: hasBanner ? 0 : insets.top, left: medium ? 0 : insets.left }),
    [insets, hasBanner, medium],
  );

  return (
    <View style={styles.frame}>
      {medium && <SideBar />}
      <Stack grow>
        {!online && <OfflineBanner top={insets.top} />}
        {online && suspended && <SuspensionBanner top={insets.top} />}
        <SafeAreaInsetsContext value={insetsLeft}>{children}</SafeAreaInsetsContext>
      </Stack>
    </View>
  );
}

function OfflineBanner({ top }: { top: number }) {
  const { t } = useLingui();
  const styles = useStyles();
  return (
    <Row
      role="alert"
      aria-live="polite"
      gap="sm"
      justify="center"
      style={[styles.banner, { paddingTop: top + space.sm }]}
    >
      <Icon icon={CloudOff} size="sm" color="caution" />
      <Text variant="small" color="caution" maxFontSizeMultiplier={1.5}>
        <Text strong>{t`Offline`}</Text> · {t`showing what was last saved`}
      </Text>
    </Row>
  );
}

function SuspensionBanner({ top }: { top: number }) {
  const { t } = useLingui();
  const styles = useStyles();
  return (
    <View role="region" aria-label={t`Your account is suspended`}>
      <Touchable href="/account" feedback="fade" style={[styles.suspension, { paddingTop: top }]}>
        <Text
          variant="small"
          color="danger"
          align="center"
          maxFontSizeMultiplier={1.5}
          style={styles.words}
        >
          <Text strong>{t`Your account is suspended`}</Text> · {t`see why`}
        </Text>
      </Touchable>
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  frame: { flex: 1, flexDirection: 'row', backgroundColor: colors.canvas },
  suspension: { paddingHorizontal: space.lg, backgroundColor: colors.dangerSoft },
  words: { paddingVertical: space.md + space.xxs },
  banner: {
    paddingHorizontal: space.lg,
    paddingBottom: space.sm,
    backgroundColor: colors.cautionSoft,
  },
}));
