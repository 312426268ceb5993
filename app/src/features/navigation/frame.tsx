import { useLingui } from '@lingui/react/macro';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { type ReactNode, useMemo } from 'react';
import { View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';

import { useOnline } from '@/platform/connection/use-online';
import { useBreakpoint } from '@/ui/breakpoints';
import { Icon } from '@/ui/icon';
import { Row, Stack } from '@/ui/stack';
import { Text } from '@/ui/text';
import { makeStyles } from '@/ui/theme';
import { space } from '@/ui/tokens';

import { SideBar } from './side-bar';

/** What stays around every screen: the side bar when there is room, and the offline banner. */
export function Frame({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  const { medium } = useBreakpoint();
  const online = useOnline();
  const insets = useSafeAreaInsets();
  const insetsLeft = useMemo(
    () => ({ ...insets, top: online ? insets.top : 0, left: medium ? 0 : insets.left }),
    [insets, online, medium],
  );

  return (
    <View style={styles.frame}>
      {medium && <SideBar />}
      <Stack grow>
        {!online && <OfflineBanner top={insets.top} />}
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

const useStyles = makeStyles(({ colors }) => ({
  frame: { flex: 1, flexDirection: 'row', backgroundColor: colors.canvas },
  banner: {
    paddingHorizontal: space.lg,
    paddingBottom: space.sm,
    backgroundColor: colors.cautionSoft,
  },
}));
