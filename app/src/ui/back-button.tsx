import { useLingui } from '@lingui/react/macro';
import { type Href, router, useFocusEffect } from 'expo-router';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import { type ReactNode, useCallback } from 'react';
import { BackHandler, Platform } from 'react-native';

import { IconButton } from './icon-button';

/** Where to go when there is no history, as after a deep link; or what to do instead of leaving. */
export type Back = Href | (() => void);

export function BackButton({ to, raised }: { to: Back; raised?: boolean }): ReactNode {
  const { t } = useLingui();
  useAndroidBack(typeof to === 'function' ? to : undefined);
  function goBack() {
    if (typeof to === 'function') to();
    else if (router.canGoBack()) router.back();
    else router.replace(to);
  }
  return (
    <IconButton
      icon={ArrowLeft}
      label={t`Back`}
      variant={raised ? 'raised' : 'plain'}
      onPress={goBack}
    />
  );
}

/** Left alone, Android's own button would leave the screen. */
function useAndroidBack(instead: (() => void) | undefined) {
  useFocusEffect(
    useCallback(() => {
      if (!instead || Platform.OS !== 'android') return;
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        instead();
        return true;
      });
      return () => subscription.remove();
    }, [instead]),
  );
}
