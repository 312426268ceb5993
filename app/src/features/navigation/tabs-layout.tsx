import { useFocusEffect, useNavigation } from 'expo-router';
import { Tabs } from 'expo-router/js-tabs';
import { type ReactNode, useCallback } from 'react';
import { Platform } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useMe } from '@/platform/session/session';
import { useBreakpoint } from '@/ui/breakpoints';
import { BottomInsetHandled } from '@/ui/insets';
import { ScreenGround } from '@/ui/screen-ground';

import { homeOf } from './home';
import { TabBar } from './tab-bar';

export function TabsLayout(): ReactNode {
  const { medium } = useBreakpoint();
  const { bottom } = useSafeAreaInsets();
  const home = homeOf(useMe());
  return (
    <Tabs
      // A browser's Back retraces every step, and gets an entry only when this history grows.
      backBehavior={Platform.OS === 'web' ? 'fullHistory' : 'history'}
      screenOptions={{ headerShown: false, sceneStyle: { paddingBottom: medium ? bottom : 0 } }}
      tabBar={() => !medium && <TabBar />}
      screenLayout={({ route, children }) =>
        route.name === 'index' && home !== '/' ? (
          <StartAt home={home} />
        ) : (
          <BottomInsetHandled>
            <ScreenGround>{children}</ScreenGround>
          </BottomInsetHandled>
        )
      }
    />
  );
}

/** A redirect would leave Discover in the tabs' history, and Back would only ever come here again. */
function StartAt({ home }: { home: string }) {
  const navigation = useNavigation();
  useFocusEffect(
    useCallback(() => {
      const name = navigation
        .getState()
        ?.routeNames.find((each) => [home, `${home}/index`].includes(`/${each}`));
      navigation.dispatch({ type: 'RESET', payload: { routes: [{ name }] } });
    }, [navigation, home]),
  );
  return null;
}
