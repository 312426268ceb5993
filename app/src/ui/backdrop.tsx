import type { ReactNode } from 'react';
import { Pressable, StyleSheet } from 'react-native';

import { useMeantPress } from './double-tap';

/** The ground behind a sheet. Screen readers use the sheet's close button instead. */
export function Backdrop({ onPress }: { onPress: () => void }): ReactNode {
  const meantPress = useMeantPress(onPress);
  return <Pressable aria-hidden style={StyleSheet.absoluteFill} {...meantPress} />;
}
