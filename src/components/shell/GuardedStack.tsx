import { DarkTheme, Stack, ThemeProvider } from 'expo-router';

import { useCaptureAccess } from '@/hooks/useCaptureAccess';
import { colors } from '@/theme';

const THEME = { ...DarkTheme, colors: { ...DarkTheme.colors, background: colors.background } };

export function GuardedStack() {
  const hasCaptureAccess = useCaptureAccess();

  return (
    <ThemeProvider value={THEME}>
      <Stack screenOptions={{ headerShown: false }}>
        <Stack.Protected guard={hasCaptureAccess}>
          <Stack.Screen name="index" />
          <Stack.Screen name="gallery" />
          <Stack.Screen name="takes/[takeId]" />
          <Stack.Screen name="settings" />
          <Stack.Screen name="device-test" />
          <Stack.Screen name="+not-found" />
        </Stack.Protected>
        {/* Unguarded, so that it can still offer Photos once the required access is granted. */}
        <Stack.Screen name="permissions" />
      </Stack>
    </ThemeProvider>
  );
}
