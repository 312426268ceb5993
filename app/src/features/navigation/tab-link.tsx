import type { ReactNode } from 'react';
import { Platform, type StyleProp, type ViewStyle } from 'react-native';

import { Touchable } from '@/ui/touchable';

import type { Tab } from './use-tabs';

interface Props {
  tab: Tab;
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function TabLink({ tab, style, children }: Props): ReactNode {
  // On the web a link is current; phones only know of being selected.
  const state =
    Platform.OS === 'web'
      ? { 'aria-current': tab.current ? 'page' : undefined }
      : { 'aria-selected': tab.current };
  return (
    <Touchable href={tab.href} aria-label={tab.spoken} {...state} style={style}>
      {children}
    </Touchable>
  );
}
