import type { ReactNode } from 'react';
import { Pressable, StyleSheet } from 'react-native';

/** The ground behind a sheet. Screen readers use the sheet's close button instead. */
export function Backdrop({ onPress }: { onPress: () => void }): ReactNode {
  return <Pressable aria-hidden style={StyleSheet.absoluteFill} onPress={onPress} />;
}
