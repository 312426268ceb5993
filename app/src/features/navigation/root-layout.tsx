import { DarkTheme, DefaultTheme, Stack, ThemeProvider } from 'expo-router';
import { type ReactNode, useMemo } from 'react';

import { PlatformProvider } from '@/platform/platform-provider';
import { ScreenGround } from '@/ui/screen-ground';
import { useTheme } from '@/ui/theme';

import { Background, keptSlices } from './background';
import { Frame } from './frame';

export function RootLayout(): ReactNode {
  const { scheme, colors } = useTheme();
  const theme = useMemo(() => {
    const base = scheme === 'dark' ? DarkTheme : DefaultTheme;
    return { ...base, colors: { ...base.colors, background: colors.canvas } };
  }, [scheme, colors]);

  return (
    <PlatformProvider keptSlices={keptSlices}>
      <ThemeProvider value={theme}>
        <Frame>
          <Stack
            screenOptions={{ headerShown: false }}
            screenLayout={({ children }) => <ScreenGround>{children}</ScreenGround>}
          />
        </Frame>
        <Background />
      </ThemeProvider>
    </PlatformProvider>
  );
}
