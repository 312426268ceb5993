import { useLingui } from '@lingui/react/macro';
import { type Href, router } from 'expo-router';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import type { ReactNode } from 'react';

import { IconButton } from './icon-button';

/** Where to go when there is no history, as after a deep link; or what to do instead of leaving. */
export type Back = Href | (() => void);

export function BackButton({ to, raised }: { to: Back; raised?: boolean }): ReactNode {
  const { t } = useLingui();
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
