import { DarkTheme, DefaultTheme, Stack, type Theme, ThemeProvider } from 'expo-router';
import { type ReactElement, useMemo } from 'react';

import { useSession } from '@/data/session/useSession';
import { useTheme } from '@/lib/theme/useTheme';

export function RootLayout(): ReactElement {
  const isSignedIn = useSession().scope !== undefined;

  return (
    <ThemeProvider value={useNavigationTheme()}>
      <Stack screenOptions={{ headerShown: false, animation: 'fade' }}>
        <Stack.Protected guard={isSignedIn}>
          <Stack.Screen name="(app)" />
        </Stack.Protected>
        <Stack.Protected guard={!isSignedIn}>
          <Stack.Screen name="(auth)" />
        </Stack.Protected>
      </Stack>
    </ThemeProvider>
  );
}

function useNavigationTheme(): Theme {
  const { colorScheme, colors } = useTheme();

  return useMemo(() => {
    const baseTheme = colorScheme === 'dark' ? DarkTheme : DefaultTheme;
    const { background, card, primary, text } = colors;

    return { ...baseTheme, colors: { ...baseTheme.colors, background, card, primary, text } };
  }, [colorScheme, colors]);
}
