import { Redirect } from 'expo-router';
import { Tabs } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useMe } from '@/platform/session/session';
import { useBreakpoint } from '@/ui/breakpoints';
import { BottomInsetHandled } from '@/ui/insets';

import { homeOf } from './home';
import { TabBar } from './tab-bar';

export function TabsLayout(): ReactNode {
  const { medium } = useBreakpoint();
  const { bottom } = useSafeAreaInsets();
  const home = homeOf(useMe());
  return (
    <Tabs
      backBehavior="history"
      screenOptions={{ headerShown: false, sceneStyle: { paddingBottom: medium ? bottom : 0 } }}
      tabBar={() => !medium && <TabBar />}
      screenLayout={({ route, children }) =>
        route.name === 'index' && home !== '/' ? (
          <Redirect href={home} />
        ) : (
          <BottomInsetHandled>{children}</BottomInsetHandled>
        )
      }
    />
  );
}
