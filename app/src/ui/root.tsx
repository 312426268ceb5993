import { SourceSans3_400Regular } from '@expo-google-fonts/source-sans-3/400Regular';
import { SourceSans3_600SemiBold } from '@expo-google-fonts/source-sans-3/600SemiBold';
import { YoungSerif_400Regular } from '@expo-google-fonts/young-serif/400Regular';
import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { fonts } from './fonts';
import { useTheme } from './theme';

/** What the kit needs around it on a phone. */
export function Root({ children }: { children: ReactNode }): ReactNode {
  const { colors } = useTheme();
  const [loaded, error] = useFonts({
    [fonts.serif.fontFamily]: YoungSerif_400Regular,
    [fonts.regular.fontFamily]: SourceSans3_400Regular,
    [fonts.strong.fontFamily]: SourceSans3_600SemiBold,
  });
  return (
    <GestureHandlerRootView style={{ flex: 1, backgroundColor: colors.canvas }}>
      <StatusBar style="auto" />
      <KeyboardProvider>{(loaded || error !== null) && children}</KeyboardProvider>
    </GestureHandlerRootView>
  );
}
